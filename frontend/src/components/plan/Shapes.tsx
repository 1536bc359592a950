import { memo, type ReactNode, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { getPathAttributes, isPathVisible, type Shape } from '@/domain/drawing/shape';

interface ShapesProps {
  readonly shapes: readonly Shape[];
  /** The scale on screen, which sets hairline widths and hides detail that is too fine to see. */
  readonly pointsPerMeter: number;
}

function ClippedGroup({ pathData, children }: { pathData: string; children: ReactNode }) {
  const clipId = `clip${useId()}`;
  return (
    <>
      <Defs>
        {/* Android caches the first outline of a ClipPath, so a new outline needs a new native view. */}
        <ClipPath key={pathData} id={clipId}>
          <Path d={pathData} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} clipRule="evenodd">
        {children}
      </G>
    </>
  );
}

const ShapeNode = memo(function ShapeNode({ shape, pointsPerMeter }: { shape: Shape; pointsPerMeter: number }) {
  if (shape.kind === 'path') {
    return isPathVisible(shape, pointsPerMeter) ? <Path {...getPathAttributes(shape, pointsPerMeter)} /> : null;
  }
  const children = <Shapes shapes={shape.children} pointsPerMeter={pointsPerMeter} />;
  const content = shape.clipPathData ? <ClippedGroup pathData={shape.clipPathData}>{children}</ClippedGroup> : children;
  // A group without a transform needs no native view.
  return shape.transform ? <G transform={[...shape.transform]}>{content}</G> : content;
});

/** Renders shapes inside an `Svg`, in drawing units. A shape that keeps its identity is not rendered again. */
export const Shapes = memo(function Shapes({ shapes, pointsPerMeter }: ShapesProps): ReactNode {
  return shapes.map((shape, index) => (
    <ShapeNode key={(shape.kind === 'group' && shape.key) || index} shape={shape} pointsPerMeter={pointsPerMeter} />
  ));
});
