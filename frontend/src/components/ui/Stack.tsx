import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap = 'none', align, justify, flex, style, ...viewProps }: StackProps) {
  const layoutStyle = { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify, flex };
  return <View {...viewProps} style={[layoutStyle, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      {...stackProps}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
