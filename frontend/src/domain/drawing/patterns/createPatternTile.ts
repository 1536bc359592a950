import type { Appearance, Polygon } from '@/types/entities';

import {
  createAshlarPattern,
  createBrickPattern,
  createCheckerPattern,
  createMarblePattern,
  createMosaicPattern,
  createPlankPattern,
  createTerrazzoPattern,
  createTilePattern,
  createTravertinePattern,
} from './coursedPatterns';
import { createHerringbonePattern, createHexagonPattern, createRubblePattern } from './interlockingPatterns';
import {
  createCofferPattern,
  createGeometricPattern,
  createSlatPattern,
  createStripePattern,
  createTrellisPattern,
} from './ornamentalPatterns';
import type { PatternOptions, PatternTile } from './primitives';
import { createCarpetPattern, createPlainPattern, createPlasterPattern } from './texturedPatterns';
import { clampToRange } from '../../geometry/axisRange';
import { createRectangle, getBounds } from '../../geometry/bounds';
import { intersectPolygons } from '../../geometry/clipping';
import { roundPoint, roundToMillimeter } from '../../geometry/point';
import { memoizeByIdentity } from '../../memoize';
import { isHexColor, resolveColor, shadeColor } from '../color';
import { createRandomSource } from '../randomSource';

const PATTERN_FACTORIES = new Map<string, (options: PatternOptions) => PatternTile>([
  ['ashlar', createAshlarPattern],
  ['brick', createBrickPattern],
  ['carpet', createCarpetPattern],
  ['checker', createCheckerPattern],
  ['coffer', createCofferPattern],
  ['geometric', createGeometricPattern],
  ['herringbone', createHerringbonePattern],
  ['hexagon', createHexagonPattern],
  ['marble', createMarblePattern],
  ['mosaic', createMosaicPattern],
  ['plank', createPlankPattern],
  ['plaster', createPlasterPattern],
  ['rubble', createRubblePattern],
  ['slat', createSlatPattern],
  ['stripe', createStripePattern],
  ['terrazzo', createTerrazzoPattern],
  ['tile', createTilePattern],
  ['travertine', createTravertinePattern],
  ['trellis', createTrellisPattern],
]);

const DEFAULT_APPEARANCE: Appearance = { key: 'plain', colors: [] };
const DEFAULT_COLOR = '#DDD9D0';
const DEFAULT_MODULE_M = 0.4;
const MODULE_RANGE_M = { min: 0.03, max: 5 };

export function getFinishColor(appearance: Appearance | undefined): string {
  return resolveColor(appearance?.colors[0], DEFAULT_COLOR);
}

function clampModule(sizeM: number): number {
  return roundToMillimeter(clampToRange(sizeM, MODULE_RANGE_M));
}

function resolveOptions(appearance: Appearance): PatternOptions {
  const { colors, moduleWidthM = DEFAULT_MODULE_M, moduleHeightM = moduleWidthM } = appearance;
  const baseColor = getFinishColor(appearance);
  const [accentColor = shadeColor(baseColor, -0.2), ...otherColors] = colors.slice(1).filter(isHexColor);
  return {
    baseColor,
    accentColor,
    accentColors: [accentColor, ...otherColors],
    moduleWidthM: clampModule(moduleWidthM),
    moduleHeightM: clampModule(moduleHeightM),
    getRandom: createRandomSource(),
  };
}

/** Cuts `polygon` at the tile's edges and moves each piece that lies outside in through the opposite edge. */
function wrapPolygon(polygon: Polygon, widthM: number, heightM: number): Polygon[] {
  const { minX, minY, maxX, maxY } = getBounds(polygon);
  if (minX >= 0 && minY >= 0 && maxX <= widthM && maxY <= heightM) return [polygon];

  const pieces: Polygon[] = [];
  for (let row = Math.floor(minY / heightM); row * heightM < maxY; row++) {
    for (let column = Math.floor(minX / widthM); column * widthM < maxX; column++) {
      const shiftedPolygon = polygon.map(({ x, y }) => ({ x: x - column * widthM, y: y - row * heightM }));
      pieces.push(...intersectPolygons([shiftedPolygon], [createRectangle(0, 0, widthM, heightM)]));
    }
  }
  return pieces;
}

const getCachedTile = memoizeByIdentity((appearance: Appearance): PatternTile => {
  const createPattern = PATTERN_FACTORIES.get(appearance.key) ?? createPlainPattern;
  const tile = createPattern(resolveOptions(appearance));
  const widthM = roundToMillimeter(tile.widthM);
  const heightM = roundToMillimeter(tile.heightM);
  const polygons = tile.polygons.flatMap((polygon) =>
    wrapPolygon(polygon.points.map(roundPoint), widthM, heightM).map((points) => ({ ...polygon, points })),
  );
  return { widthM, heightM, baseColor: tile.baseColor, polygons };
});

/**
 * One seamless repeat of a finish at true scale, with every polygon inside the tile. Deterministic and memoized.
 * A missing appearance or an unknown key gives a plain fill.
 */
export function createPatternTile(appearance: Appearance | undefined): PatternTile {
  return getCachedTile(appearance ?? DEFAULT_APPEARANCE);
}
