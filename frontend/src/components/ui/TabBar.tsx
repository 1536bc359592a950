import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { createStyleHook } from '@/theme/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';

export interface TabIcons {
  readonly icon: IconName;
  readonly activeIcon: IconName;
}

interface TabBarProps<Value> {
  tabs: readonly (TabIcons & { value: Value; label: string })[];
  value: Value;
  onChange: (value: Value) => void;
  /** Stacks the tabs in a column at the side of the screen. */
  isRail?: boolean;
}

/** The bottom bar of the home tabs and of the editor's modes. */
export function TabBar<Value extends string>({ tabs, value, onChange, isRail }: TabBarProps<Value>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return (
    <View role="tablist" style={[styles.bar, isRail ? styles.rail : { paddingBottom: bottom }]}>
      {tabs.map((tab) => {
        const isActive = tab.value === value;
        const color = isActive ? 'accent' : 'supportingText';
        return (
          <PressableScale
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={isActive}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isRail ? styles.railTab : isWideLayout && styles.wideTab]}
          >
            <View style={[styles.iconPatch, isActive && styles.activeIconPatch]}>
              <Icon name={isActive ? tab.activeIcon : tab.icon} color={color} />
            </View>
            <Text
              variant="microStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {tab.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: 7,
  },
  rail: { width: 72, flexDirection: 'column', borderEndWidth: 1, borderColor: colors.divider },
  railTab: { gap: 0, paddingVertical: 1 },
  wideTab: { flexDirection: 'row', gap: SPACING.xs },
  iconPatch: {
    flexShrink: 1,
    width: 48,
    height: 31,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
  },
  activeIconPatch: { backgroundColor: colors.accentTint },
}));
