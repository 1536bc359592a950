import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_MARK_PATH, BRAND_MARK_STROKE_WIDTH } from '@/theme/brand';
import { LIGHT_COLORS } from '@/theme/colors';

export function BrandMark({ size }: { size: number }) {
  const { accentFill, onFill } = LIGHT_COLORS;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={accentFill} />
      <Path
        d={BRAND_MARK_PATH}
        fill={onFill}
        stroke={onFill}
        strokeWidth={BRAND_MARK_STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
