import * as fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { parseColor } from '@/domain/drawing/color';
import { createPatternTile } from '@/domain/drawing/patterns/createPatternTile';
import { drawFinish } from '@/domain/drawing/patterns/drawFinish';
import { serializeShapes } from '@/domain/drawing/svgMarkup';
import { createRectangle } from '@/domain/geometry/bounds';
import { getPolygonArea } from '@/domain/geometry/polygon';

import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { listPaths } from '../../support/shapes';

const PATTERNED_FINISHES = sampleCatalog.items.filter(
  (item) => item.category === 'finish' && item.material !== 'paint',
);
const APPEARANCES = [...new Map(PATTERNED_FINISHES.map(({ appearance }) => [appearance.key, appearance])).values()];
const HALF_METER_TILE = { key: 'tile', colors: ['#EEEEEE', '#111111'], moduleWidthM: 0.5 };
const SQUARE_METER = createRectangle(0, 0, 1, 1);

describe.each(APPEARANCES)('the $key pattern', (appearance) => {
  test('is not a plain fill', () => {
    expect(createPatternTile(appearance).polygons).not.toHaveLength(0);
  });

  test('is the same each time it is generated', () => {
    expect(createPatternTile({ ...appearance })).toEqual(createPatternTile(appearance));
  });

  test('stays inside its tile', () => {
    const { widthM, heightM, polygons } = createPatternTile(appearance);
    const points = polygons.flatMap((polygon) => polygon.points);
    expect(points.filter(({ x, y }) => !(x >= 0 && x <= widthM && y >= 0 && y <= heightM))).toEqual([]);
  });

  test('takes at most 14 paths', () => {
    expect(listPaths([drawFinish(appearance, [SQUARE_METER])]).length).toBeLessThanOrEqual(14);
  });

  test.each([6, 14, 70])('has under 300 kB of path data on a square of %i m', (sideM) => {
    const paths = listPaths([drawFinish(appearance, [createRectangle(0, 0, sideM, sideM)])]);
    expect(sumBy(paths, (path) => path.pathData.length)).toBeLessThan(300_000);
  });
});

test('an unknown key is a plain fill of the base colour', () => {
  expect(drawFinish({ key: 'seashell', colors: ['#123456'] }, [SQUARE_METER])).toEqual({
    kind: 'path',
    pathData: 'M0 0L100 0L100 100L0 100Z',
    fill: '#123456',
    fillRule: 'evenodd',
  });
});

test('a missing appearance is a neutral fill', () => {
  expect(drawFinish(undefined, [SQUARE_METER])).toMatchObject({ kind: 'path', fill: '#DDD9D0' });
});

test('joints lie at multiples of the module from the origin, as one strip across the surface', () => {
  const paths = listPaths([drawFinish(HALF_METER_TILE, [createRectangle(-1.2, 3.2, 0.6, 0.6)])]);
  expect(paths.find((path) => path.fill === '#111111').pathData).toBe('M-100 320h1.2v60h-1.2ZM-120 350h60v1.2h-60Z');
});

test('a pattern is clipped to the outline and its holes', () => {
  const shape = drawFinish(HALF_METER_TILE, [createRectangle(0, 0, 3, 3), createRectangle(1, 1, 1, 1)]);
  expect(shape.children[1].clipPathData).toBe('M0 0L300 0L300 300L0 300ZM100 100L200 100L200 200L100 200Z');
});

test('units that cross the edge of a tile keep their whole area', () => {
  const { polygons } = createPatternTile({ key: 'hexagon', colors: ['#888888', '#FFFFFF'], moduleWidthM: 1.012 });
  const hexagons = polygons.filter((polygon) => polygon.color === '#888888');
  // 36 hexagons that are 1 m across, at 0.866 m² each.
  expect(sumBy(hexagons, ({ points }) => getPolygonArea(points))).toBeCloseTo(31.18, 1);
});

test('a surface too large for its units takes their colour, not that of the joints', () => {
  const [base] = listPaths([drawFinish(getSampleItem('hexagon-tile').appearance, [createRectangle(0, 0, 70, 70)])]);
  const [red] = parseColor(base.fill);
  // The tiles have a red channel of 191 and the joints of 244.
  expect(red).toBeLessThan(200);
});

test('any module size and colour list draws finite geometry in valid colours', () => {
  const sizeM = fc.option(fc.double({ min: 0.0001, max: 50, noNaN: true }), { nil: undefined });
  const appearances = fc.record({
    key: fc.constantFrom(...APPEARANCES.map(({ key }) => key)),
    colors: fc.array(fc.constantFrom('#000000', '#ffffff', 'sand', ''), { maxLength: 4 }),
    moduleWidthM: sizeM,
    moduleHeightM: sizeM,
  });
  fc.assert(
    fc.property(appearances, (appearance) => {
      expect(serializeShapes([drawFinish(appearance, [SQUARE_METER])], 500)).not.toMatch(
        /NaN|Infinity|fill="(?!#[0-9a-f]{6}")/i,
      );
    }),
    { seed: 1, numRuns: 150 },
  );
});
