import type { Catalog, Design, Opening } from '@/types/entities';

import type { Face, OutdoorFace, WallFace } from './face';
import { findCatalogItem } from '../../catalog/lookup';
import { createRange } from '../../collections';
import { SLAB_THICKNESS_M } from '../../design/constants';
import { getFloorLayout } from '../../design/floorLayout';
import { getWallOpenings } from '../../design/layoutQueries';
import { getSillHeight } from '../../design/openings/openingGeometry';
import { type Bounds, getBoundsPolygon } from '../../geometry/bounds';
import { COPING_HEIGHT_M, FACADE_COLORS, SILL_OVERHANG_M, SURROUND_WIDTH_M } from '../facadeDetails';
import { getFinishAppearance } from '../finishAppearance';
import { drawOpeningFront } from '../fronts/drawOpeningFront';
import { createTransform, tracePolygon, traceRectangle, traceSegments } from '../path';
import { getFinishColor } from '../patterns/createPatternTile';
import { drawFinish } from '../patterns/drawFinish';
import { createGroup, createPath, type Shape, type ShapeStyle } from '../shape';

const OUTLINE_STYLE = { stroke: '#3B342A', strokeOpacity: 0.35, strokeWidthPt: 0.6 };
const TRIM_STYLE = { ...OUTLINE_STYLE, fill: FACADE_COLORS.trim, strokeOpacity: 0.2 };
const PLINTH_STYLE = { ...OUTLINE_STYLE, fill: FACADE_COLORS.plinth };
const GLASS_STYLE = { fill: FACADE_COLORS.glass, fillOpacity: 0.5 };

const PAVING_HEIGHT_M = 0.07;
const MAX_POST_SPACING_M = 1.4;

function drawRectangle(bounds: Bounds, style: ShapeStyle): Shape {
  return createPath(tracePolygon(getBoundsPolygon(bounds)), style);
}

/** The opening's top left corner is at the origin. */
function drawFramedOpening({ kind, widthM, heightM, catalogItemId }: Opening, catalog: Catalog | null): Shape[] {
  const surround = { minX: -SURROUND_WIDTH_M, minY: -SURROUND_WIDTH_M, maxX: widthM + SURROUND_WIDTH_M, maxY: heightM };
  const sill = traceRectangle(-SILL_OVERHANG_M, heightM, widthM + 2 * SILL_OVERHANG_M, SURROUND_WIDTH_M);
  return [
    drawRectangle(surround, TRIM_STYLE),
    ...drawOpeningFront(findCatalogItem(catalog, catalogItemId)?.appearance, kind, widthM, heightM),
    ...(kind === 'window' ? [createPath(sill, TRIM_STYLE)] : []),
  ];
}

/** Draws the finish and the openings at true size, and foreshortens them together. */
function drawWallSurface(face: WallFace, design: Design, catalog: Catalog | null): Shape {
  const { wall, scaleX } = face;
  const surface = {
    minX: face.minX / scaleX,
    minY: face.minY,
    maxX: face.maxX / scaleX,
    maxY: face.maxY - SLAB_THICKNESS_M,
  };
  const appearance = getFinishAppearance(catalog, 'facade', wall.finishExteriorId);
  const openings = face.kind === 'wall' ? getWallOpenings(getFloorLayout(design, wall.floor), wall) : [];
  const openingShapes = openings.map((opening) => {
    const x = face.isReversed ? surface.maxX - opening.offsetM - opening.widthM : surface.minX + opening.offsetM;
    const y = surface.maxY - getSillHeight(opening) - opening.heightM;
    return createGroup(drawFramedOpening(opening, catalog), { key: opening.id, transform: createTransform({ x, y }) });
  });
  return createGroup([drawFinish(appearance, [getBoundsPolygon(surface)]), ...openingShapes], {
    transform: [scaleX, 0, 0, 1, 0, 0],
  });
}

function drawWall(face: WallFace, design: Design, catalog: Catalog | null): Shape[] {
  const isOnGround = face.kind === 'wall' && face.wall.floor === 1;
  return [
    drawWallSurface(face, design, catalog),
    drawRectangle({ ...face, minY: face.maxY - SLAB_THICKNESS_M }, isOnGround ? PLINTH_STYLE : TRIM_STYLE),
    ...(face.kind === 'parapet' ? [drawRectangle({ ...face, maxY: face.minY + COPING_HEIGHT_M }, TRIM_STYLE)] : []),
    drawRectangle(face, OUTLINE_STYLE),
  ];
}

function drawDeck(face: OutdoorFace, catalog: Catalog | null): Shape[] {
  const finish = findCatalogItem(catalog, face.outdoor.finishId);
  const paving = { ...face, maxY: face.minY + PAVING_HEIGHT_M };
  return [
    drawRectangle(face, { ...TRIM_STYLE, ...OUTLINE_STYLE }),
    ...(finish ? [drawRectangle(paving, { ...OUTLINE_STYLE, fill: getFinishColor(finish.appearance) })] : []),
  ];
}

function drawRailing(face: OutdoorFace): Shape[] {
  const { minX, minY, maxX, maxY, scaleX } = face;
  const panelCount = Math.ceil((maxX - minX) / scaleX / MAX_POST_SPACING_M);
  const posts = createRange(panelCount + 1).map((index) => {
    const x = minX + ((maxX - minX) * index) / panelCount;
    return { start: { x, y: minY }, end: { x, y: maxY } };
  });
  const handrail = { start: { x: minX, y: minY }, end: { x: maxX, y: minY } };
  return [
    drawRectangle(face, GLASS_STYLE),
    createPath(traceSegments(posts), { stroke: FACADE_COLORS.railing, strokeWidthM: 0.03 }),
    createPath(traceSegments([handrail]), { stroke: FACADE_COLORS.railing, strokeWidthM: 0.06, lineCap: 'round' }),
  ];
}

export function drawFace(face: Face, design: Design, catalog: Catalog | null): Shape[] {
  if ('wall' in face) return drawWall(face, design, catalog);
  return face.kind === 'deck' ? drawDeck(face, catalog) : drawRailing(face);
}
