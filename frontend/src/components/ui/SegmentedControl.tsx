import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/theme';
import { SHADOWS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'supportingText'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: 14, backgroundColor: colors.track },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 11,
  },
  selectedSegment: { backgroundColor: colors.thumb, boxShadow: SHADOWS.card },
}));
