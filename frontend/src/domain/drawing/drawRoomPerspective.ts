import type { Appearance, Catalog, Design, Point, Room } from '@/types/entities';

import { getFinishAppearance } from './finishAppearance';
import { drawOpeningFront } from './fronts/drawOpeningFront';
import { createTransform, tracePolygon, tracePolygons } from './path';
import { createPatternTile } from './patterns/createPatternTile';
import type { Picture } from './picture';
import { createGroup, createPath, type Shape } from './shape';
import { findCatalogItem } from '../catalog/lookup';
import { createRange, getCyclicItem, groupBy, sumBy } from '../collections';
import { getFloorLayout } from '../design/floorLayout';
import { getOpeningRegions } from '../design/layoutQueries';
import { getSillHeight } from '../design/openings/openingGeometry';
import { createCenteredBounds, createRectangle, getBounds } from '../geometry/bounds';
import { ORIGIN } from '../geometry/point';

/** A rectangular surface of the room, and the projection of a point on it into the picture. */
interface Plane {
  readonly widthM: number;
  readonly heightM: number;
  readonly projectPoint: (point: Point) => Point;
}

export const PERSPECTIVE_ASPECT_RATIO = 1.5;

const SHADE_COLOR = '#2A2118';
/** From the far wall, which is drawn at true size. */
const CAMERA_DISTANCE_M = 4.5;
/** Pattern repeats can reach past the picture's frame. They are cut off here, before they reach the camera. */
const MAX_DEPTH_M = 4.2;
const FRAME_TO_WALL_HEIGHT_RATIO = 2;
/** In wall heights. Within these limits the far wall and both side walls show. */
const MIN_WIDTH_RATIO = 0.9;
const MAX_WIDTH_RATIO = 1.8;
const MAX_PLANE_VERTEX_COUNT = 4000;

/** A pattern too fine for `MAX_PLANE_VERTEX_COUNT` is enlarged, which also keeps it legible in a small picture. */
function drawPlane(
  appearance: Appearance | undefined,
  { widthM, heightM, projectPoint }: Plane,
  shadeOpacity: number,
): Shape {
  const tile = createPatternTile(appearance);
  const verticesPerM2 = sumBy(tile.polygons, ({ points }) => points.length) / (tile.widthM * tile.heightM);
  const scale = Math.max(1, Math.sqrt((verticesPerM2 * widthM * heightM) / MAX_PLANE_VERTEX_COUNT));
  const tileOrigins = createRange(Math.ceil(widthM / scale / tile.widthM)).flatMap((column) =>
    createRange(Math.ceil(heightM / scale / tile.heightM)).map((row) => ({
      x: column * tile.widthM,
      y: row * tile.heightM,
    })),
  );

  const layers = Array.from(
    groupBy(tile.polygons, ({ color, opacity }) => `${color} ${opacity}`).values(),
    (motifs) => {
      const polygons = tileOrigins
        .flatMap((origin) =>
          motifs.map(({ points }) =>
            points.map(({ x, y }) => ({ x: (origin.x + x) * scale, y: (origin.y + y) * scale })),
          ),
        )
        .filter((points) => points.some(({ x, y }) => x < widthM && y < heightM));
      const { color, opacity } = getCyclicItem(motifs, 0);
      return createPath(tracePolygons(polygons.map((points) => points.map(projectPoint))), {
        fill: color,
        fillOpacity: opacity,
      });
    },
  );

  const outline = tracePolygon(createRectangle(0, 0, widthM, heightM).map(projectPoint));
  return createGroup([
    createPath(outline, { fill: tile.baseColor }),
    createGroup(layers, { clipPathData: outline }),
    createPath(outline, {
      fill: SHADE_COLOR,
      fillOpacity: shadeOpacity,
      stroke: SHADE_COLOR,
      strokeOpacity: 0.14,
      strokeWidthPt: 0.6,
    }),
  ]);
}

/** The room's first window, centred on the far wall. */
function drawWindow(design: Design, catalog: Catalog | null, room: Room, wallWidthM: number): Shape[] {
  const layout = getFloorLayout(design, room.floor);
  const opening = layout.openings.find(
    (candidate) =>
      candidate.kind === 'window' &&
      candidate.widthM < wallWidthM &&
      Object.values(getOpeningRegions(layout, candidate)).some((region) => region?.room?.id === room.id),
  );
  if (!opening) return [];

  const { widthM, heightM, catalogItemId } = opening;
  const position = { x: -widthM / 2, y: design.wallHeightM / 2 - getSillHeight(opening) - heightM };
  const front = drawOpeningFront(findCatalogItem(catalog, catalogItemId)?.appearance, 'window', widthM, heightM);
  return [createGroup(front, { transform: createTransform(position) })];
}

/** A one-point perspective of a box with the proportions and finishes of `room`. The origin is the vanishing point. */
export function drawRoomPerspective(design: Design, catalog: Catalog | null, room: Room): Picture {
  const heightM = design.wallHeightM;
  const { minX, minY, maxX, maxY } = getBounds(room.polygon);
  const widthM = Math.min(Math.max(maxX - minX, maxY - minY, heightM * MIN_WIDTH_RATIO), heightM * MAX_WIDTH_RATIO);
  const frameHeightM = heightM * FRAME_TO_WALL_HEIGHT_RATIO;
  const frameWidthM = frameHeightM * PERSPECTIVE_ASPECT_RATIO;
  const depthM = CAMERA_DISTANCE_M * (1 - Math.min(widthM / frameWidthM, heightM / frameHeightM));

  // (x, y) is measured from the far wall's top left corner, and z from the far wall to the camera.
  const projectToPicture = (x: number, y: number, z: number) => {
    const scale = CAMERA_DISTANCE_M / (CAMERA_DISTANCE_M - Math.min(z, MAX_DEPTH_M));
    return { x: (x - widthM / 2) * scale, y: (y - heightM / 2) * scale };
  };
  const getHorizontalPlane = (y: number): Plane => ({
    widthM,
    heightM: depthM,
    projectPoint: (point) => projectToPicture(point.x, y, point.y),
  });
  const getSidePlane = (x: number): Plane => ({
    widthM: depthM,
    heightM,
    projectPoint: (point) => projectToPicture(x, point.y, point.x),
  });

  const wallAppearance = getFinishAppearance(catalog, 'wall', room.wallFinishId);
  return {
    shapes: [
      drawPlane(getFinishAppearance(catalog, 'ceiling', room.ceilingFinishId), getHorizontalPlane(0), 0.02),
      drawPlane(getFinishAppearance(catalog, 'floor', room.floorFinishId), getHorizontalPlane(heightM), 0),
      drawPlane(wallAppearance, getSidePlane(0), 0.13),
      drawPlane(wallAppearance, getSidePlane(widthM), 0.08),
      drawPlane(wallAppearance, { widthM, heightM, projectPoint: ({ x, y }) => projectToPicture(x, y, 0) }, 0.03),
      ...drawWindow(design, catalog, room, widthM),
    ],
    bounds: createCenteredBounds(ORIGIN, frameWidthM, frameHeightM),
    fit: 'cover',
  };
}
