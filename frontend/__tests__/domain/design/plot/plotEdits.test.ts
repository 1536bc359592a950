import { setNorthAngle, toggleStreet, turnSideToBottom } from '@/domain/design/plot/orientation';
import { setPlotSideLength, setPlotSize, setPlotVertices } from '@/domain/design/plot/plotEdits';
import { insertCorner, moveCorner, removeCorner } from '@/domain/design/structure/outlineEdits';
import { getBounds } from '@/domain/geometry/bounds';

import { createBox, createPolygon } from '../../../support/houseFixtures';
import { createBuildingDraft, createPlotDraft, getSideLengths } from '../../../support/plotFixtures';

const rectangle = createPlotDraft();
const pentagon = createPlotDraft(createPolygon([0, 25], [0, 3], [13, 0], [20, 6], [20, 25]));

test('a typed width is exact to the centimetre', () => {
  expect(setPlotSize(rectangle, 'width', 20.57).draft.plot).toMatchObject({
    vertices: createBox(0, 0, 20.57, 30),
    areaM2: 617.1,
  });
});

test('a typed side keeps a rectangle rectangular', () => {
  expect(getSideLengths(setPlotSideLength(rectangle, 1, 32.5).draft.plot.vertices)).toEqual([20, 32.5, 20, 32.5]);
});

test('typing every side of an irregular plot keeps the sides typed before', () => {
  const lengthsM = [22.4, 13.1, 9.55, 18.72, 20.3];
  const draft = lengthsM.reduce(
    (current, lengthM, index) => setPlotSideLength(current, index, lengthM).draft,
    pentagon,
  );
  expect(getSideLengths(draft.plot.vertices)).toEqual(lengthsM);
});

test('moving a corner of a rectangle makes it a drawn plot', () => {
  expect(setPlotVertices(rectangle, moveCorner(rectangle.plot.vertices, 1, { x: 22, y: 1 })).method).toBe('draw');
});

describe('streets', () => {
  test('toggle on and off', () => {
    expect(toggleStreet(toggleStreet(rectangle, 1), 2).plot.streetEdgeIndexes).toEqual([1]);
  });

  test('cover both halves of a split side', () => {
    expect(setPlotVertices(rectangle, insertCorner(rectangle.plot.vertices, 2)).plot.streetEdgeIndexes).toEqual([2, 3]);
  });

  test('stay on their side when an earlier corner is deleted', () => {
    expect(setPlotVertices(pentagon, removeCorner(pentagon.plot.vertices, 2)).plot.streetEdgeIndexes).toEqual([3]);
  });
});

test('a north angle over 360° is refused', () => {
  expect(setNorthAngle(rectangle, 361).error.code).toBe('angleOutOfRange');
});

describe('turning a side to the bottom', () => {
  test('makes it horizontal and lowest', () => {
    const { vertices } = turnSideToBottom(pentagon, 2).plot;
    const { maxY } = getBounds(vertices);
    expect([vertices[2].y, vertices[3].y]).toEqual([maxY, maxY]);
  });

  test('turns north with the plot', () => {
    expect(turnSideToBottom(rectangle, 1).plot.northAngleDeg).toBe(90);
  });

  test('carries the building along', () => {
    const draft = turnSideToBottom({ ...createBuildingDraft(), footprint: createBox(1, 2, 11, 14) }, 0);
    expect(getBounds(draft.footprint)).toEqual({ minX: 9, minY: 16, maxX: 19, maxY: 28 });
  });
});
