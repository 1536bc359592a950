import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { formatViewBox } from '@/domain/drawing/path';
import { fitPicture, type Picture } from '@/domain/drawing/picture';
import { LEFT_TO_RIGHT_STYLE } from '@/theme/tokens';

import { Shapes } from './Shapes';

export interface PictureViewProps {
  picture: Picture;
  width: number;
  height: number;
  /** Read by screen readers. Without it the picture is decorative and hidden from them. */
  label?: string;
  /** For `toDataURL`. */
  svgRef?: Ref<Svg>;
}

/** A static drawing, centred in a view of a fixed size. It never mirrors. */
export function PictureView({ picture, width, height, label, svgRef }: PictureViewProps) {
  const { pointsPerMeter, visibleBounds } = fitPicture(picture, width, height);
  const hasLabel = label !== undefined;
  return (
    <View
      role="img"
      accessible={hasLabel}
      aria-label={label}
      aria-hidden={!hasLabel}
      style={[styles.frame, LEFT_TO_RIGHT_STYLE, { width, height }]}
    >
      {pointsPerMeter > 0 && (
        <Svg ref={svgRef} width={width} height={height} viewBox={formatViewBox(visibleBounds)}>
          <Shapes shapes={picture.shapes} pointsPerMeter={pointsPerMeter} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
