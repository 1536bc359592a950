/**
 * Drawings are built from metres but described in centimetres, because Android rasterises very small SVG coordinates
 * imprecisely. Path data and transforms are therefore in drawing units; `path.ts` does the conversion.
 */
export const DRAWING_UNITS_PER_METER = 100;

export interface ShapeStyle {
  readonly fill?: string;
  readonly fillOpacity?: number;
  /** Defaults to "nonzero". Use "evenodd" for a polygon with holes. */
  readonly fillRule?: 'evenodd' | 'nonzero';
  readonly stroke?: string;
  readonly strokeOpacity?: number;
  /** A width that scales with the drawing. */
  readonly strokeWidthM?: number;
  /** A width that stays the same on screen at every zoom. Used when `strokeWidthM` is absent; defaults to 1. */
  readonly strokeWidthPt?: number;
  readonly dashPt?: readonly number[];
  readonly lineCap?: 'butt' | 'round';
  /** Renderers skip the path at a smaller scale, where it is too fine to see. */
  readonly minPointsPerMeter?: number;
}

export interface PathShape extends ShapeStyle {
  readonly kind: 'path';
  readonly pathData: string;
}

/** An affine matrix in SVG order (a, b, c, d, e, f). */
export type Transform = readonly [number, number, number, number, number, number];

export interface GroupShape {
  readonly kind: 'group';
  /** Identifies the group among its siblings, so that a renderer can skip it while its object identity holds. */
  readonly key?: string;
  readonly transform?: Transform;
  /** Even-odd path data in the coordinates of `children`. */
  readonly clipPathData?: string;
  readonly children: readonly Shape[];
}

/** One description of a drawing, shared by the editor, previews, thumbnails and exports. It never holds text. */
export type Shape = PathShape | GroupShape;

export function createPath(pathData: string, style: ShapeStyle): PathShape {
  return { kind: 'path', pathData, ...style };
}

export function createGroup(
  children: readonly Shape[],
  options: Omit<GroupShape, 'kind' | 'children'> = {},
): GroupShape {
  return { kind: 'group', children, ...options };
}

export function isPathVisible(shape: PathShape, pointsPerMeter: number): boolean {
  return shape.pathData !== '' && pointsPerMeter >= (shape.minPointsPerMeter ?? 0);
}

/** Resolves a path to SVG attributes for a drawing shown at `pointsPerMeter`. */
export function getPathAttributes(shape: PathShape, pointsPerMeter: number) {
  const fillAttributes = {
    d: shape.pathData,
    fill: shape.fill ?? 'none',
    fillOpacity: shape.fillOpacity,
    fillRule: shape.fillRule,
  };
  if (!shape.stroke) return fillAttributes;

  const unitsPerPoint = DRAWING_UNITS_PER_METER / pointsPerMeter;
  const { strokeWidthM, strokeWidthPt = 1 } = shape;
  return {
    ...fillAttributes,
    stroke: shape.stroke,
    strokeOpacity: shape.strokeOpacity,
    strokeWidth: strokeWidthM === undefined ? strokeWidthPt * unitsPerPoint : strokeWidthM * DRAWING_UNITS_PER_METER,
    strokeDasharray: shape.dashPt?.map((lengthPt) => lengthPt * unitsPerPoint).join(' '),
    strokeLinecap: shape.lineCap,
    strokeLinejoin: shape.lineCap === 'round' ? shape.lineCap : undefined,
  };
}
