import {
  Colors,
  type DxfWriter,
  LWPolylineFlags,
  point3d,
  TextHorizontalAlignment,
  TextVerticalAlignment,
} from '@tarikjabiri/dxf';

import { convertToDegrees } from '@/domain/geometry/angle';
import { getCrossProduct, subtractPoints } from '@/domain/geometry/point';
import { roundHalfUp } from '@/domain/rounding';
import type { Point, Polygon } from '@/types/entities';

const LAYER_COLORS = {
  PLOT: Colors.Green,
  WALLS: Colors.White,
  DOORS: Colors.Red,
  WINDOWS: Colors.Cyan,
  ROOMS: Colors.Blue,
  OUTDOOR: Colors.Green,
  STAIRS: Colors.Yellow,
  FURNITURE: Colors.Magenta,
  TEXT: Colors.White,
};
type LayerKind = keyof typeof LAYER_COLORS;

/** A line break would end the value, "^" starts a control character, and "%%" starts a symbol code. */
function escapeText(text: string): string {
  return text
    .replace(/[\r\n]/g, ' ')
    .replace(/\^/g, '^ ')
    .replace(/%{2,}/g, (percentSigns) => percentSigns.repeat(3));
}

/** Adds the layers of `floor`, and returns functions that draw on them in plan coordinates. */
export function createFloorWriter(dxf: DxfWriter, floor: number, offsetXM: number) {
  const selectLayer = (kind: string) => ({ layerName: `F${floor}-${kind}` });
  for (const [kind, color] of Object.entries(LAYER_COLORS)) dxf.addLayer(selectLayer(kind).layerName, color);

  // y grows upward in a DXF drawing, and downward on the plan.
  const convertPoint = ({ x, y }: Point) => point3d(roundHalfUp(x + offsetXM, 3), roundHalfUp(-y, 3));
  const getAngleDeg = ({ x, y }: Point) => roundHalfUp(convertToDegrees(Math.atan2(-y, x)) + 360, 6) % 360;

  return {
    addPolygon(kind: LayerKind, polygon: Polygon) {
      const vertices = polygon.map((point) => ({ point: convertPoint(point) }));
      dxf.addLWPolyline(vertices, { ...selectLayer(kind), flags: LWPolylineFlags.Closed });
    },
    addLine(kind: LayerKind, start: Point, end: Point) {
      dxf.addLine(convertPoint(start), convertPoint(end), selectLayer(kind));
    },
    addQuarterArc(kind: LayerKind, center: Point, start: Point, end: Point) {
      const [a, b] = [subtractPoints(start, center), subtractPoints(end, center)];
      // A DXF arc runs counterclockwise.
      const [from, to] = getCrossProduct(a, b) < 0 ? [a, b] : [b, a];
      const radiusM = roundHalfUp(Math.hypot(a.x, a.y), 3);
      dxf.addArc(convertPoint(center), radiusM, getAngleDeg(from), getAngleDeg(to), selectLayer(kind));
    },
    addText(kind: LayerKind, center: Point, heightM: number, text: string) {
      dxf.addText(convertPoint(center), heightM, escapeText(text), {
        ...selectLayer(kind),
        secondAlignmentPoint: convertPoint(center),
        horizontalAlignment: TextHorizontalAlignment.Center,
        verticalAlignment: TextVerticalAlignment.Middle,
      });
    },
  };
}

export type FloorWriter = ReturnType<typeof createFloorWriter>;
