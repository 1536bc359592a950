import DxfParser from 'dxf-parser';

import { sumBy } from '@/domain/collections';
import { getBounds } from '@/domain/geometry/bounds';
import { getSignedArea } from '@/domain/geometry/polygon';
import { FORMATTERS } from '@/i18n/formatters';
import { createDxf } from '@/services/export/createDxf';

import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { createCornerRoomHouse } from '../../support/estimateFixtures';

const METER_UNIT_CODE = 6;

function readDxf(design, catalog = sampleCatalog) {
  return new DxfParser().parseSync(createDxf(design, catalog, FORMATTERS.en));
}

function readLayer(design, layerName) {
  return readDxf(design).entities.filter((entity) => entity.layer === layerName);
}

function readLayerBounds(design, layerName) {
  return getBounds(readLayer(design, layerName).flatMap((entity) => entity.vertices ?? []));
}

test('the drawing is in metres, and needs no catalogue', () => {
  expect(readDxf(createCornerRoomHouse(), null).header.$INSUNITS).toBe(METER_UNIT_CODE);
});

test('a room is a closed outline at its clear size, with y growing upward', () => {
  const outlines = readLayer(createCornerRoomHouse(), 'F1-ROOMS');

  expect(outlines.map(({ shape, vertices }) => ({ isClosed: shape, ...getBounds(vertices) }))).toContainEqual({
    isClosed: true,
    minX: 5.2,
    maxX: 9.2,
    minY: -10.2,
    maxY: -5.2,
  });
});

test('wall outlines enclose the wall area, less the gap of a door', () => {
  const outlines = readLayer(createCornerRoomHouse({ openings: [['wooden-door', 9.2, 7]] }), 'F1-WALLS');

  expect(Math.abs(sumBy(outlines, ({ vertices }) => getSignedArea(vertices)))).toBeCloseTo(9.46, 6);
});

test.each([
  ['start', { x: 9.2, y: -6.55 }, 180],
  ['end', { x: 9.2, y: -7.45 }, 90],
])('a door hinged at its %s swings a quarter turn into the room', (hingeSide, center, startAngleDeg) => {
  const design = createCornerRoomHouse({ openings: [['wooden-door', 9.2, 7, hingeSide]] });

  expect(readLayer(design, 'F1-DOORS').find(({ type }) => type === 'ARC')).toMatchObject({
    center,
    radius: 0.9,
    startAngle: expect.closeTo((startAngleDeg * Math.PI) / 180),
    angleLength: expect.closeTo(Math.PI / 2),
  });
});

test('a rotated stair covers its place on the plan', () => {
  const design = createCornerRoomHouse({ stairs: [['straight-stair', 10, 14, 90]] }, [{ footprint: [5, 5, 15, 17] }]);

  expect(readLayerBounds(design, 'F1-STAIRS')).toEqual({ minX: 7.9, maxX: 12.1, minY: -14.55, maxY: -13.45 });
});

test('an upper floor lies beside the plot, on its own layers', () => {
  const design = createCornerRoomHouse({}, [{ footprint: [5, 5, 15, 11] }]);

  expect(readLayerBounds(design, 'F2-WALLS')).toEqual({ minX: 35, maxX: 45, minY: -11, maxY: -5 });
});

test.each([
  ['=1+1', '=1+1'],
  ['<b>A & "B"</b>', '<b>A & "B"</b>'],
  ['a/b:c', 'a/b:c'],
  ['فيلا، العائلة', 'فيلا، العائلة'],
  ['A\n0\nEOF', 'A 0 EOF'],
])('the design name %j is read back as the text %j', (name, expectedText) => {
  expect(readLayer({ ...createCornerRoomHouse(), name }, 'F1-TEXT').map(({ text }) => text)).toContain(expectedText);
});
