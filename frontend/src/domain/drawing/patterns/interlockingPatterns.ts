import type { Polygon } from '@/types/entities';

import { fillPolygons, varyTones, type PatternOptions, type PatternTile } from './primitives';
import { createRange, getCyclicItem } from '../../collections';
import { createRectangle } from '../../geometry/bounds';
import { offsetPolygon } from '../../geometry/clipping';
import { roundToMillimeter } from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import { getPointAtOffset, getSegmentLength } from '../../geometry/segment';

const HEXAGON_COUNT_PER_SIDE = 6;
const HERRINGBONE_ROW_COUNT = 8;

// In half columns and thirds of a row, in which every vertex of a hexagonal grid has integer coordinates.
const HEXAGON_VERTICES = [
  [0, -2],
  [1, -1],
  [1, 1],
  [0, 2],
  [-1, 1],
  [-1, -1],
] as const;

/** A hexagonal grid whose shared vertices move at random by up to `jitter` modules. The jitter repeats with the tile. */
function createHexagonCells(
  { moduleWidthM, moduleHeightM, getRandom }: PatternOptions,
  jitter: number,
  jointWidthM: number,
) {
  const rowHeightM = roundToMillimeter((moduleHeightM * Math.sqrt(3)) / 2);
  const shifts = createRange(HEXAGON_COUNT_PER_SIDE * 2).map(() =>
    createRange(HEXAGON_COUNT_PER_SIDE * 3).map(() => ({
      x: getRandom(-jitter, jitter),
      y: getRandom(-jitter, jitter),
    })),
  );
  const getVertex = (xIndex: number, yIndex: number) => {
    const shift = getCyclicItem(getCyclicItem(shifts, xIndex), yIndex);
    return { x: (xIndex / 2 + shift.x) * moduleWidthM, y: (yIndex / 3 + shift.y) * rowHeightM };
  };
  const cells = createRange(HEXAGON_COUNT_PER_SIDE).flatMap((row) =>
    createRange(HEXAGON_COUNT_PER_SIDE).flatMap((column) => {
      const hexagon = HEXAGON_VERTICES.map(([x, y]) => getVertex(column * 2 + (row % 2) + x, row * 3 + y));
      return offsetPolygon(hexagon, -jointWidthM / 2);
    }),
  );
  return { widthM: HEXAGON_COUNT_PER_SIDE * moduleWidthM, heightM: HEXAGON_COUNT_PER_SIDE * rowHeightM, cells };
}

function chamferPolygon(polygon: Polygon): Polygon {
  return getEdges(polygon).flatMap((edge) =>
    [0.14, 0.86].map((ratio) => getPointAtOffset(edge, getSegmentLength(edge) * ratio)),
  );
}

export function createHexagonPattern(options: PatternOptions): PatternTile {
  const { cells, ...size } = createHexagonCells(options, 0, 0.012);
  const polygons = [...fillPolygons(cells, options.baseColor), ...varyTones(cells, 0.08, options)];
  return { ...size, baseColor: options.accentColor, polygons };
}

export function createRubblePattern(options: PatternOptions): PatternTile {
  const { cells, ...size } = createHexagonCells(options, 0.24, 0.018);
  const stones = cells.map(chamferPolygon);
  const contrastingStones = stones.filter(() => options.getRandom(0, 1) < 0.22);
  const polygons = [
    ...fillPolygons(stones, options.baseColor),
    ...varyTones(stones, 0.11, options),
    ...fillPolygons(contrastingStones, getCyclicItem(options.accentColors, -1), 0.8),
  ];
  return { ...size, baseColor: options.accentColor, polygons };
}

export function createHerringbonePattern(options: PatternOptions): PatternTile {
  const { baseColor, accentColor, moduleWidthM, moduleHeightM } = options;
  // Units are laid out on an axis-aligned grid whose step is their width, and the grid is then turned by 45°.
  const length = Math.max(2, Math.round(moduleWidthM / moduleHeightM));
  const joint = 0.006 / moduleHeightM;
  const stepM = roundToMillimeter(moduleHeightM / Math.SQRT2);
  const convertToTile = (polygon: Polygon) => polygon.map(({ x, y }) => ({ x: (x - y) * stepM, y: (x + y) * stepM }));

  const units = [0, length].flatMap((shift) =>
    createRange(HERRINGBONE_ROW_COUNT).flatMap((row) => [
      { x: row + shift, y: row - shift, width: length, height: 1 },
      { x: row + shift, y: row - shift + 1, width: 1, height: length },
    ]),
  );
  const joints = units.map(({ x, y, width, height }) => [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + joint },
    { x: x + joint, y: y + joint },
    { x: x + joint, y: y + height },
    { x, y: y + height },
  ]);
  const cells = units.map(({ x, y, width, height }) =>
    createRectangle(x + joint, y + joint, width - joint, height - joint),
  );
  return {
    widthM: 4 * length * stepM,
    heightM: 2 * HERRINGBONE_ROW_COUNT * stepM,
    baseColor,
    polygons: [
      ...varyTones(cells.map(convertToTile), 0.09, options),
      ...fillPolygons(joints.map(convertToTile), accentColor),
    ],
  };
}
