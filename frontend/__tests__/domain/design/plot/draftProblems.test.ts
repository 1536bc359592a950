import { createRange } from '@/domain/collections';
import { canLeaveStep, findDraftProblem } from '@/domain/design/plot/draftProblems';
import { turnSideToBottom } from '@/domain/design/plot/orientation';
import { getBounds } from '@/domain/geometry/bounds';
import { rotatePoint } from '@/domain/geometry/point';

import { createBox, createPolygon } from '../../../support/houseFixtures';
import { createBuildingDraft, createPlotDraft, NOTCHED_PLOT } from '../../../support/plotFixtures';

const createRegularPolygon = (cornerCount) =>
  createRange(cornerCount).map((index) =>
    rotatePoint({ x: 15, y: 0 }, { x: 0, y: 0 }, (2 * Math.PI * index) / cornerCount),
  );

describe('a plot', () => {
  test.each([
    ['100 m²', createBox(0, 0, 10, 10)],
    ['5,000 m²', createBox(0, 0, 50, 100)],
    ['3 corners', createRegularPolygon(3)],
    ['20 corners', createRegularPolygon(20)],
    ['a corner on a straight side', createPolygon([0, 0], [10, 0], [20, 0], [20, 30], [0, 30])],
  ])('with %s is valid', (_, vertices) => {
    expect(canLeaveStep(createPlotDraft(vertices))).toBe(true);
  });

  test.each([
    ['plotTooSmall', createBox(0, 0, 10, 9.99), { sideIndexes: [0, 1, 2, 3] }],
    ['plotTooLarge', createBox(0, 0, 50, 100.01), { sideIndexes: [0, 1, 2, 3] }],
    ['plotTooFar', createBox(9990, 0, 10_010, 20), {}],
    ['tooManyCorners', createRegularPolygon(21), { cornerIndexes: [20] }],
    ['sidesCross', createPolygon([0, 0], [30, 30], [30, 0], [0, 20]), { sideIndexes: [0, 2] }],
    ['cornerRepeated', createPolygon([0, 0], [20, 0], [20, 0], [20, 30], [0, 30]), { cornerIndexes: [1, 2] }],
    ['cornerSpike', createPolygon([0, 0], [25, 0], [20, 0], [20, 30], [0, 30]), { cornerIndexes: [1] }],
  ])('with %s marks the part at fault', (code, vertices, expectedMarks) => {
    expect(findDraftProblem(createPlotDraft(vertices))).toMatchObject({ error: { code }, ...expectedMarks });
  });
});

describe('a footprint', () => {
  const findProblem = (footprint, plotVertices) =>
    findDraftProblem({ ...createBuildingDraft(plotVertices), footprint });

  test('may cross the setbacks and touch the boundary', () => {
    expect(findProblem(createBox(0, 0, 20, 30))).toBeNull();
  });

  test('has its part outside the plot marked', () => {
    expect(findProblem(createBox(12, 5, 23, 15)).outsideParts.map(getBounds)).toEqual([
      { minX: 20, minY: 5, maxX: 23, maxY: 15 },
    ]);
  });

  test('is outside where only an edge crosses a notch', () => {
    const problem = findProblem(createBox(5, 6, 25, 20), NOTCHED_PLOT);
    expect(problem.outsideParts.map(getBounds)).toEqual([{ minX: 14, minY: 6, maxX: 16, maxY: 10 }]);
  });

  test('has a wall under 0.5 m marked', () => {
    const footprint = createPolygon([4, 4], [14, 4], [14.2, 4.2], [14.2, 14], [4, 14]);
    expect(findProblem(footprint)).toMatchObject({ error: { code: 'wallTooShort' }, sideIndexes: [1] });
  });
});

test('a plot that a turn rounds past the largest area is refused in the building step', () => {
  const draft = turnSideToBottom(createBuildingDraft(createPolygon([0, 0], [100, 0], [120, 50], [20, 50])), 1);

  expect(findDraftProblem(draft).error).toEqual({ code: 'plotTooLarge' });
});
