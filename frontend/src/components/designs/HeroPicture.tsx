import type { StyleProp, ViewStyle } from 'react-native';

import { BrandMark } from '../ui/BrandMark';
import { Column } from '../ui/Stack';

/** The decorative picture of Sign-in and the empty list. It fits into the box that `style` gives it. */
export function HeroPicture({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <Column aria-hidden align="center" justify="center" style={style}>
      <BrandMark size={96} />
    </Column>
  );
}
