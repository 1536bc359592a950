import { isDeedApproximate } from '@/domain/design/plot/deed';
import { canLeaveStep, findDraftProblem, getStepArea } from '@/domain/design/plot/draftProblems';
import { turnSideToBottom } from '@/domain/design/plot/orientation';
import { setDeedLength, setDeedSideCount, setPlotMethod } from '@/domain/design/plot/plotEdits';

import { createDeedDraft, DEED_DIAGONALS, DEED_SIDES, getSideLengths } from '../../../support/plotFixtures';

describe('a deed with sides and diagonals', () => {
  const draft = createDeedDraft(DEED_SIDES, DEED_DIAGONALS);

  test('gives 459.5 m² within 0.2', () => {
    expect(Math.abs(draft.plot.areaM2 - 459.5)).toBeLessThan(0.2);
  });

  test('has the typed sides', () => {
    expect(getSideLengths(draft.plot.vertices)).toEqual([22, 13.34, 9.22, 19, 20]);
  });

  test('has its last side at the bottom, on the street', () => {
    const { vertices, streetEdgeIndexes } = draft.plot;
    expect([vertices[4], vertices[0], streetEdgeIndexes]).toEqual([{ x: 20, y: 25 }, { x: 0, y: 25 }, [4]]);
  });

  test('is still there after trying another method', () => {
    expect(setPlotMethod(setPlotMethod(draft, 'rectangle'), 'deed').plot.areaM2).toBeCloseTo(draft.plot.areaM2, 1);
  });

  test('keeps its rotation when a length is corrected', () => {
    const turnedDraft = turnSideToBottom(draft, 1);
    expect(setDeedLength(turnedDraft, 1, 13.4).draft.plot.vertices[0]).toEqual(turnedDraft.plot.vertices[0]);
  });

  test('can be concave', () => {
    expect(createDeedDraft([20, 10, 10, 10, 10, 20], [22.36, 14.14, 22.36]).plot.areaM2).toBeCloseTo(300, 0);
  });
});

describe('a deed with sides only', () => {
  test('starts as a rectangle when opposite sides are equal', () => {
    expect(createDeedDraft([30, 20, 30, 20]).plot.areaM2).toBe(600);
  });

  test('is approximate, and does not block Next', () => {
    const draft = createDeedDraft(DEED_SIDES);
    expect([isDeedApproximate(draft.deed), canLeaveStep(draft)]).toEqual([true, true]);
  });

  test('is exact for a triangle', () => {
    const draft = createDeedDraft([30, 50, 40]);
    expect([draft.plot.areaM2, isDeedApproximate(draft.deed)]).toEqual([600, false]);
  });

  test('closes when one side is almost as long as the others together', () => {
    expect(getSideLengths(createDeedDraft([20, 59, 20, 20]).plot.vertices)).toEqual([20, 59, 20, 20]);
  });
});

test('a deed with a missing side has no area and blocks Next without an error', () => {
  const draft = createDeedDraft([22, 13.34, null, null]);
  expect([getStepArea(draft), canLeaveStep(draft), findDraftProblem(draft)]).toEqual([null, false, null]);
});

test('changing the number of sides keeps the typed lengths', () => {
  expect(setDeedSideCount(createDeedDraft([22, 13, 9, 19], [28]), 5).deed.lengthsM).toEqual([
    22,
    13,
    9,
    19,
    null,
    28,
    null,
  ]);
});

describe('impossible lengths', () => {
  test('name a side that is longer than the others together', () => {
    expect(findDraftProblem(createDeedDraft([22, 133.4, 9.22, 19, 20]))).toMatchObject({
      error: { code: 'deedSideTooLong', values: { from: 2, to: 3, maxM: 70.21 } },
      sideIndexes: [1],
    });
  });

  test('name a diagonal and the sides that it does not fit', () => {
    expect(findDraftProblem(createDeedDraft(DEED_SIDES, [38.18]))).toMatchObject({
      error: { code: 'deedDiagonalMismatch', values: { from: 1, to: 3, minM: 8.67, maxM: 35.33 } },
      sideIndexes: [0, 1],
    });
  });

  test('name a side that was changed after the diagonals', () => {
    const { draft } = setDeedLength(createDeedDraft(DEED_SIDES, DEED_DIAGONALS), 1, 1.33);
    expect(findDraftProblem(draft).error).toMatchObject({
      code: 'deedSideMismatch',
      values: { from: 2, to: 3, minM: 6.19 },
    });
  });

  test('include a flat triangle', () => {
    expect(findDraftProblem(createDeedDraft([10.1, 20.2, 30.3])).error.code).toBe('deedSideTooLong');
  });

  test('leave no area on show', () => {
    expect(getStepArea(createDeedDraft(DEED_SIDES, [38.18]))).toBeNull();
  });

  test.each([0, 501])('refuse a length of %d m at once', (lengthM) => {
    expect(setDeedLength(createDeedDraft(DEED_SIDES), 0, lengthM).error.code).toBe('lengthOutOfRange');
  });
});
