import { createEditDraft, setDeedArea, setPlotMethod } from '@/domain/design/plot/plotEdits';
import { isRightAngle } from '@/domain/design/structure/outlineEdits';
import { startPlotDrag, tapPlot } from '@/domain/tools/plotTool';

import { createBox, createHouse, createPolygon } from '../../support/houseFixtures';
import {
  createBuildingDraft,
  createDeedDraft,
  createPlotDraft,
  DEED_DIAGONALS,
  DEED_SIDES,
  getSideLengths,
  RULES,
} from '../../support/plotFixtures';

const createContext = (draft, options) => ({
  draft,
  rules: RULES,
  hitRadiusM: 1.6,
  shouldKeepRightAngles: true,
  ...options,
});

const tapAt = (draft, [x, y]) => tapPlot(createContext(draft), { x, y });

const sketchPlot = (...positions) =>
  positions.reduce((draft, position) => tapAt(draft, position).result.draft, setPlotMethod(createPlotDraft(), 'draw'));

/** Returns the committed draft with the last snap, or null when the touch pans. */
function dragFrom(draft, [startX, startY], [x, y], options) {
  const drag = startPlotDrag(createContext(draft, options), { x: startX, y: startY });
  if (!drag) return null;
  const preview = drag.move({ x, y });
  return { ...preview, draft: drag.finish?.(preview.draft) ?? preview.draft };
}

describe('sketching', () => {
  test('squares rough taps, and closes on the first corner', () => {
    const draft = sketchPlot([0, 0], [20.02, 0.4], [19.6, 30], [0.5, 29.7], [0.8, 0.6]);
    expect(draft).toMatchObject({ sketch: null, plot: { vertices: createBox(0, 0, 20, 30), areaM2: 600 } });
  });

  test('cannot close with two corners', () => {
    expect(tapAt(sketchPlot([0, 0], [20, 0]), [0, 0]).result.error.code).toBe('tooFewCorners');
  });

  test('counts a double tap as one corner', () => {
    expect(sketchPlot([0, 0], [20, 0], [20.1, 0.1]).sketch).toHaveLength(2);
  });

  test('lets a corner be dragged before closing', () => {
    expect(dragFrom(sketchPlot([0, 0], [20, 0]), [20, 0], [22, 3]).draft.sketch).toEqual(
      createPolygon([0, 0], [22, 3]),
    );
  });
});

describe('on the plot', () => {
  const draft = createPlotDraft();

  test.each([
    [[19, 0.5], { kind: 'corner', index: 1 }],
    [[21, 15], { kind: 'side', index: 1 }],
    [[10, 15], null],
  ])('a tap at %j selects %j', (position, expectedSelection) => {
    expect(tapAt(draft, position).selection).toEqual(expectedSelection);
  });

  test('a corner moves alone, and keeps its distance from the finger', () => {
    expect(dragFrom(draft, [21, 1], [26, 3]).draft.plot.vertices).toEqual(
      createPolygon([0, 0], [25, 2], [20, 30], [0, 30]),
    );
  });

  test('a corner snaps in line with another', () => {
    expect(dragFrom(draft, [20, 0], [24, 0.3]).snap).toMatchObject({ kind: 'guide', point: { x: 24, y: 0 } });
  });

  test('a corner snaps to a slanted right angle', () => {
    const triangle = createPlotDraft(createPolygon([0, 30], [10, 5], [50, 30]));
    const { draft: draggedDraft, snap } = dragFrom(triangle, [10, 5], [18, 6.2]);
    expect([snap.kind, isRightAngle(draggedDraft.plot.vertices, 1)]).toEqual(['rightAngle', true]);
  });

  test('a drag inside pans', () => {
    expect(dragFrom(draft, [10, 15], [12, 15])).toBeNull();
  });
});

describe('on a deed', () => {
  const draft = createDeedDraft([30, 20, 30, 20]);

  test('a corner drag changes the area and holds the sides', () => {
    const { plot } = dragFrom(draft, [20, -5], [14, 1]).draft;
    expect(getSideLengths(plot.vertices)).toEqual([30, 20, 30, 20]);
    expect(plot.areaM2).toBeLessThan(595);
  });

  test('the bottom side is back in place after a drag', () => {
    const { vertices } = dragFrom(draft, [20, -5], [26, -5]).draft.plot;
    expect([vertices[0], vertices[3].y]).toEqual([{ x: 0, y: 25 }, 25]);
  });

  test('a corner drag that passes the area on the deed snaps to it', () => {
    const deedDraft = setDeedArea(draft, 590).draft;
    const steps = [21, 22, 23, 24, 25, 26, 27, 28].map((x) => dragFrom(deedDraft, [20, -5], [x, -5]));
    expect(steps.find(({ snap }) => snap?.kind === 'deedArea').draft.plot.areaM2).toBeCloseTo(590, 1);
  });

  test('a shape that its diagonals fix cannot be dragged', () => {
    expect(dragFrom(createDeedDraft(DEED_SIDES, DEED_DIAGONALS), [13, 0], [15, 2])).toBeNull();
  });
});

describe('on the building', () => {
  const draft = createBuildingDraft();

  test('a corner drag keeps the right angles', () => {
    expect(dragFrom(draft, [16, 22], [14.03, 19.98]).draft.footprint).toEqual(createBox(4, 8, 14, 20));
  });

  test('a corner moves alone when right angles are not kept', () => {
    const { footprint } = dragFrom(draft, [16, 22], [13, 19], { shouldKeepRightAngles: false }).draft;
    expect(footprint).toEqual(createPolygon([4, 8], [16, 8], [13, 19], [4, 22]));
  });

  test('a side snaps to the setback line', () => {
    expect(dragFrom(draft, [16, 12], [18.3, 13]).draft.footprint).toEqual(createBox(4, 8, 18.5, 22));
  });

  test('a drag inside moves all of it along the grid', () => {
    expect(dragFrom(draft, [10, 15], [11.04, 16.96]).draft.footprint).toEqual(createBox(5, 10, 17, 24));
  });

  test('an existing house moves as a whole, also from its corner', () => {
    const houseDraft = { ...createEditDraft(createHouse()), step: 'building' };
    expect(dragFrom(houseDraft, [0.1, 0.1], [2.1, 1.1]).draft.footprint).toEqual(createBox(2, 1, 12, 13));
  });
});
