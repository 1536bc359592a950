import type { Catalog, Design } from '@/types/entities';

import { drawFace } from './drawFace';
import { drawShading } from './drawShading';
import type { ElevationSide } from './elevationSides';
import { projectFaces } from './projectFaces';
import { getWallAreas, type WallArea } from './wallAreas';
import { expandBounds, getBounds, getBoundsPolygon } from '../../geometry/bounds';
import { traceRectangle } from '../path';
import type { Picture } from '../picture';
import { createGroup, createPath } from '../shape';

/** In metres. x is 0 at the house's left edge; y is 0 on the ground and negative above it. */
export interface Elevation extends Picture {
  readonly wallAreas: readonly WallArea[];
}

const MARGIN_M = 0.25;
const GROUND_LINE_COLOR = '#9C917A';
const GROUND_LINE_HEIGHT_M = 0.06;

/** An orthographic view of one side of the house on a ground line, with a transparent background. */
export function drawElevation(design: Design, catalog: Catalog | null, side: ElevationSide): Elevation {
  const faces = projectFaces(design, side);
  const bounds = expandBounds(getBounds(faces.flatMap(getBoundsPolygon)), MARGIN_M);
  const faceShapes = faces.map((face) =>
    createGroup([...drawFace(face, design, catalog), ...('wall' in face ? drawShading(face, faces) : [])]),
  );
  const groundLine = createPath(traceRectangle(bounds.minX, 0, bounds.maxX - bounds.minX, GROUND_LINE_HEIGHT_M), {
    fill: GROUND_LINE_COLOR,
  });
  return { shapes: [...faceShapes, groundLine], bounds, wallAreas: getWallAreas(faces) };
}
