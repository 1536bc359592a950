import type { CatalogItem } from '@/types/entities';

import { createItemParts } from './createItemParts';
import { getPartCorners, isPointInPart, tracePart } from './partOutline';
import { type ItemPart, PART_COLORS, transformParts } from './parts';
import { getCyclicItem, groupBy } from '../../collections';
import { getDirection } from '../../geometry/point';
import { createDependencyCache, memoizeByIdentity } from '../../memoize';
import { isDarkColor, mixColors, shadeColor } from '../color';
import type { PlanPalette } from '../palette';
import { traceArrowhead, traceEllipse, tracePolyline } from '../path';
import { createGroup, createPath, type Shape } from '../shape';

const SHADOW_OFFSET_M = { x: 0.02, y: 0.03 };
const MIN_SHADOW_HEIGHT_M = 0.1;
const OUTLINE_WIDTH_M = 0.014;
const MIN_VISIBLE_SIZE_PT = 1.5;
const MIN_MAIN_PART_AREA_M2 = 0.07;

/** From the lowest to the highest, without the parts that a higher one hides. */
function getVisibleParts(parts: readonly ItemPart[]): ItemPart[] {
  const sortedParts = parts.filter((part) => part.role !== 'lid').sort((a, b) => a.topM - b.topM);
  return sortedParts.filter((part) => {
    const corners = getPartCorners(part);
    return !sortedParts.some(
      (other) => other.topM > part.topM && corners.every((corner) => isPointInPart(corner, other)),
    );
  });
}

/** Parts of one height and colour share a path. */
function drawParts(parts: readonly ItemPart[]): Shape[] {
  const groups = groupBy(parts, ({ topM, color, role }) => `${topM} ${color} ${role}`);
  return [...groups.values()].map((group) => {
    const { color, role, widthM, depthM } = getCyclicItem(group, 0);
    return createPath(group.map(tracePart).join(''), {
      fill: color,
      stroke: role === 'decal' ? undefined : shadeColor(color, -0.38),
      strokeWidthM: OUTLINE_WIDTH_M,
      minPointsPerMeter: MIN_VISIBLE_SIZE_PT / Math.max(widthM, depthM),
    });
  });
}

function createFurnitureSymbol(item: CatalogItem | undefined, colorCode: string | undefined): Shape {
  const parts = getVisibleParts(createItemParts(item, colorCode));
  const flatParts = parts.filter((part) => part.topM < MIN_SHADOW_HEIGHT_M);
  const raisedParts = parts.filter((part) => part.topM >= MIN_SHADOW_HEIGHT_M);
  const shadowParts = transformParts(
    raisedParts.filter(({ role }) => role === 'solid' || role === 'leaf'),
    SHADOW_OFFSET_M,
  );
  const shadow = createPath(shadowParts.map(tracePart).join(''), { fill: PART_COLORS.black, fillOpacity: 0.16 });
  return createGroup([...drawParts(flatParts), shadow, ...drawParts(raisedParts)]);
}

const getSymbolsByColor = memoizeByIdentity<CatalogItem, Map<string | undefined, Shape>>(() => new Map());

/** The top view of a furniture item around its centre. Every placement of one item and colour shares it. */
export function drawFurnitureSymbol(item: CatalogItem | undefined, colorCode?: string): Shape {
  const symbols = item && getSymbolsByColor(item);
  const symbol = symbols?.get(colorCode) ?? createFurnitureSymbol(item, colorCode);
  symbols?.set(colorCode, symbol);
  return symbol;
}

const getCachedOutline = createDependencyCache<Shape>();

/** The main parts of a furniture item as one faint path, over which room labels stay legible. */
export function drawFurnitureOutline(item: CatalogItem | undefined, palette: PlanPalette): Shape {
  return getCachedOutline(item ?? palette, [palette], () => {
    const mainParts = getVisibleParts(createItemParts(item)).filter(
      (part) => part.role === 'solid' && part.widthM * part.depthM >= MIN_MAIN_PART_AREA_M2,
    );
    return createPath(mainParts.map(tracePart).join(''), {
      fill: palette.highlight,
      fillOpacity: 0.3,
      stroke: palette.hatch,
      strokeOpacity: 0.3,
      strokeWidthPt: 0.6,
    });
  });
}

/** The treads of a stair around its centre, with an arrow that leads away from the floor being shown. */
export function drawStairSymbol(item: CatalogItem | undefined, direction: 'up' | 'down', treadColor?: string): Shape {
  const treads = createItemParts(item, treadColor);
  // A stair that is not in the cached catalogue is a single box.
  if (treads.length < 2) return drawFurnitureSymbol(item, treadColor);

  const { color } = getCyclicItem(treads, 0);
  const lineColor = isDarkColor(color) ? PART_COLORS.steel : PART_COLORS.black;
  const traceTreads = (count: number) => treads.slice(0, count).map(tracePart).join('');
  // Overlapping translucent fills darken the stair towards its foot.
  const depthShading = [0.25, 0.5, 0.75].map((ratio) =>
    createPath(traceTreads(treads.length * ratio), {
      fill: PART_COLORS.black,
      fillOpacity: direction === 'down' ? 0.09 : 0.03,
    }),
  );
  const walkingLine = direction === 'up' ? treads : [...treads].reverse();
  const end = getCyclicItem(walkingLine, -1);
  const arrowhead = traceArrowhead(end, getDirection(getCyclicItem(walkingLine, -2), end), 0.28, 0.24);
  return createGroup([
    createPath(traceTreads(treads.length), {
      fill: color,
      stroke: mixColors(color, lineColor, 0.5),
      strokeWidthM: 0.018,
    }),
    ...depthShading,
    createPath(tracePolyline(walkingLine.slice(0, -1)), { stroke: lineColor, strokeWidthM: 0.03, lineCap: 'round' }),
    createPath(traceEllipse(getCyclicItem(walkingLine, 0), 0.06) + arrowhead, { fill: lineColor }),
  ]);
}
