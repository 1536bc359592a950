import { getBounds } from '@/domain/geometry/bounds';
import { createOpeningTool } from '@/domain/tools/openings/openingTool';

import { getSampleItem } from '../../../../scripts/catalog/sampleCatalog';
import { addOutdoorArea, addUpperFloor, createBox, createHouse } from '../../support/houseFixtures';
import { createToolContext, MIDDLE_PARTITION, placeOnTopWall, runDrag } from '../../support/placementFixtures';

const windowTool = createOpeningTool(getSampleItem('aluminium-window'));

describe('openings', () => {
  const design = placeOnTopWall(createHouse([MIDDLE_PARTITION]), ['wooden-door', 1]);
  const context = createToolContext(design);
  const doorSelection = { kind: 'opening', id: design.openings[0].id };

  test('a tap near a wall adds the product and leaves nothing selected', () => {
    const outcome = windowTool.tap(context, { x: 7.5, y: -0.5 });
    expect(outcome).toMatchObject({ design: { openings: [{}, { kind: 'window', offsetM: 6.7 }] }, selection: null });
  });

  test('a window goes in the exterior wall when a partition is nearer', () => {
    expect(windowTool.tap(context, { x: 5.2, y: 0.6 }).design.openings[1].wallId).toBe(design.openings[0].wallId);
  });

  test('a terrace can be attached by tapping a door', () => {
    expect(createOpeningTool('terrace').tap(context, { x: 1.5, y: 0.1 }).design.outdoors).toHaveLength(1);
  });

  test('a tap far from every wall adds nothing', () => {
    expect(windowTool.tap(context, { x: 7.5, y: 6 })).toEqual({ selection: null });
  });

  test('a tap on a wall only clears an existing selection', () => {
    expect(windowTool.tap({ ...context, selection: doorSelection }, { x: 7.5, y: 0 })).toEqual({ selection: null });
  });

  test.each([
    ['in the wall', { x: 1.5, y: 0.1 }],
    ['by its leaf', { x: 1.1, y: 1 }],
  ])('a tap selects a door %s', (_, point) => {
    expect(windowTool.tap(context, point)).toEqual({ selection: doorSelection });
  });

  test.each([
    ['follows the finger on the grid', [3.53, 2], 3],
    ['snaps to the middle of the room', [2.7, 0], 2.15],
    ['stops before a junction', [5, 0], 4.05],
    ['jumps over a junction', [5.5, 0], 5.15],
    ['stops at the end of the wall', [15, 0], 8.8],
  ])('a dragged door %s', (_, position, expectedOffsetM) => {
    expect(runDrag(windowTool, context, [1.5, 0.1], position).outcome.design.openings[0].offsetM).toBe(expectedOffsetM);
  });

  test('a drag on a bare wall pans', () => {
    expect(windowTool.startDrag(context, { x: 5.05, y: 6 })).toBeNull();
  });
});

describe('outdoor areas', () => {
  const design = addOutdoorArea(addUpperFloor(createHouse()), 2, 'balcony', createBox(3, -1.5, 7, 0));
  const context = createToolContext(design, { floor: 2, selection: { kind: 'outdoor', id: design.outdoors[0].id } });

  test('a new terrace is selected', () => {
    const outcome = createOpeningTool('terrace').tap(createToolContext(createHouse()), { x: 5, y: 0 });
    expect(outcome.selection).toEqual({ kind: 'outdoor', id: outcome.design.outdoors[0].id });
  });

  test.each([
    ['the body slides it along the wall', [5, -0.7], [6.02, -3], [4, -1.5, 8, 0]],
    ['the body stops at the end of the wall', [5, -0.7], [15, -0.7], [6, -1.5, 10, 0]],
    ['the left side keeps the right side', [3, -0.7], [2, -0.7], [2, -1.5, 7, 0]],
    ['the right side stops at the minimum width', [7, -0.7], [0, -0.7], [3, -1.5, 3.5, 0]],
    ['the front of a balcony stops at 2 m', [5, -1.5], [5, -4], [3, -2, 7, 0]],
  ])('dragging %s', (_, from, to, expectedBounds) => {
    const { outcome } = runDrag(windowTool, context, from, to);
    expect(Object.values(getBounds(outcome.design.outdoors[0].polygon))).toEqual(expectedBounds);
  });
});
