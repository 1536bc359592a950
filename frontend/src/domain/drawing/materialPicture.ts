import type { Appearance, Point, Polygon } from '@/types/entities';

import { resolveColor, shadeColor } from './color';
import { NAMED_COLORS } from './colorNames';
import { tracePolygons, traceSegments } from './path';
import type { Picture } from './picture';
import { createPath, type Shape } from './shape';
import { expandBounds, getBounds } from '../geometry/bounds';
import { insetInterval, splitInterval, type Interval } from '../geometry/interval';

const LENGTH_M = 0.4;
const HEIGHT_M = 0.2;
const BAR_PROJECTION_M = 0.11;

function projectIsometric(x: number, y: number, z: number): Point {
  return { x: (x - y) * Math.cos(Math.PI / 6), y: (x + y) / 2 - z };
}

function projectTopRectangle([left, right]: Interval, [back, front]: Interval): Polygon {
  return [
    projectIsometric(left, back, HEIGHT_M),
    projectIsometric(right, back, HEIGHT_M),
    projectIsometric(right, front, HEIGHT_M),
    projectIsometric(left, front, HEIGHT_M),
  ];
}

function projectSide(start: Point, end: Point): Polygon {
  return [
    projectIsometric(start.x, start.y, 0),
    projectIsometric(start.x, start.y, HEIGHT_M),
    projectIsometric(end.x, end.y, HEIGHT_M),
    projectIsometric(end.x, end.y, 0),
  ];
}

function drawCavities(yRange: Interval, fill: string): Shape {
  const cavities = splitInterval(insetInterval(LENGTH_M, 0.025), 0.12, 0.025).map((xRange) =>
    projectTopRectangle(xRange, yRange),
  );
  return createPath(tracePolygons(cavities), { fill });
}

function drawDetails(key: string, depthM: number, color: string): Shape[] {
  const cavityColor = shadeColor(color, -0.5);
  switch (key) {
    case 'hollowBlock':
      return [drawCavities(insetInterval(depthM, 0.025), cavityColor)];
    case 'insulatedBlock': {
      const insulation = [
        projectTopRectangle([0, LENGTH_M], [0.04, 0.1]),
        projectSide({ x: LENGTH_M, y: 0.04 }, { x: LENGTH_M, y: 0.1 }),
      ];
      return [
        drawCavities([0.125, 0.175], cavityColor),
        createPath(tracePolygons(insulation), { fill: NAMED_COLORS.skyBlue }),
      ];
    }
    case 'concrete': {
      const bars = [0.045, 0.155].flatMap((y) =>
        [0.06, 0.15].map((z) => ({
          start: projectIsometric(LENGTH_M, y, z),
          end: projectIsometric(LENGTH_M + BAR_PROJECTION_M, y, z),
        })),
      );
      return [createPath(traceSegments(bars), { stroke: NAMED_COLORS.brown, strokeWidthM: 0.018, lineCap: 'round' })];
    }
    default:
      return [];
  }
}

/** An isometric view of a block, or of a length of reinforced concrete. */
export function drawMaterialPicture({ key, colors }: Appearance): Picture {
  const color = resolveColor(colors[0], NAMED_COLORS.silver);
  const depthM = key === 'hollowBlock' ? 0.11 : 0.2;
  const nearCorner = { x: LENGTH_M, y: depthM };
  const faces = [
    { polygon: projectTopRectangle([0, LENGTH_M], [0, depthM]), fill: shadeColor(color, 0.35) },
    { polygon: projectSide({ x: 0, y: depthM }, nearCorner), fill: color },
    { polygon: projectSide(nearCorner, { x: LENGTH_M, y: 0 }), fill: shadeColor(color, -0.18) },
  ];
  const outline = { stroke: shadeColor(color, -0.3), strokeWidthM: 0.004, lineCap: 'round' } as const;
  return {
    shapes: [
      ...faces.map(({ polygon, fill }) => createPath(tracePolygons([polygon]), { fill, ...outline })),
      ...drawDetails(key, depthM, color),
    ],
    bounds: expandBounds(getBounds(faces.flatMap(({ polygon }) => polygon)), 0.1),
  };
}
