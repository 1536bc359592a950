import { getFloorLayout } from '@/domain/design/floorLayout';
import { roundToMillimeter } from '@/domain/geometry/point';
import { getSegmentLength } from '@/domain/geometry/segment';
import { furnitureTool } from '@/domain/tools/furnitureTool';
import { createPlacementTool } from '@/domain/tools/placementTool';

import { addUpperFloor, createHouse } from '../../support/houseFixtures';
import {
  CHAMFERED_RECTANGLE,
  createToolContext,
  getPoses,
  MIDDLE_PARTITION,
  placeItems,
  runDrag,
} from '../../support/placementFixtures';

const design = placeItems(createHouse([MIDDLE_PARTITION]), ['three-seat-sofa', 3, 3], ['plant', 1, 8]);
const [sofa, plant] = design.furniture;
const context = createToolContext(design);
const dragSofa = (...positions) => runDrag(furnitureTool, context, [3, 3], ...positions);

describe('tap', () => {
  test('selects an item smaller than a touch target from beside it', () => {
    expect(furnitureTool.tap(context, { x: 1.6, y: 8 })).toEqual({ selection: { kind: 'furniture', id: plant.id } });
  });

  test('prefers the item under the finger to a small neighbour', () => {
    const crowdedContext = createToolContext(placeItems(design, ['plant', 4.35, 3]));
    expect(furnitureTool.tap(crowdedContext, { x: 4, y: 3 }).selection.id).toBe(sofa.id);
  });

  test('selects the region on free floor', () => {
    expect(furnitureTool.tap(context, { x: 8, y: 8 })).toEqual({
      selection: { kind: 'region', point: { x: 8, y: 8 } },
    });
  });

  test('selects an empty room rather than a small item behind its wall', () => {
    const crowdedContext = createToolContext(placeItems(design, ['plant', 4.75, 8]));
    expect(furnitureTool.tap(crowdedContext, { x: 5.3, y: 8 }).selection.kind).toBe('region');
  });

  test('clears the selection outside the house', () => {
    expect(furnitureTool.tap(context, { x: -2, y: 8 })).toEqual({ selection: null });
  });
});

describe('drag', () => {
  test.each([
    ['to the grid', [2.83, 5.02], [2.8, 5.05], undefined],
    ['flush with a wall from free floor', [3.72, 5.05], [3.9, 5.05], 'wall'],
    ['flush with a wall from slightly inside it', [4.1, 5.05], [3.9, 5.05], 'wall'],
    ['into a corner', [1.2, 0.8], [1.3, 0.65], 'corner'],
    ['flush and in line with a neighbour', [2.5, 8.04], [2.35, 8], 'guide'],
  ])('snaps %s', (_, position, [x, y], expectedSnapKind) => {
    const { preview, outcome } = dragSofa(position);
    expect(outcome.design.furniture[0]).toMatchObject({ x, y });
    expect(preview.snap?.kind).toBe(expectedSnapKind);
  });

  test('snaps flush with a slanted wall', () => {
    const house = placeItems(createHouse([], CHAMFERED_RECTANGLE), ['three-seat-sofa', 3, 3]);
    const { outcome } = runDrag(furnitureTool, createToolContext(house), [3, 3], [7.3, 3]);
    expect(outcome.design.furniture[0]).toMatchObject({ x: expect.closeTo(7.167, 2), y: expect.closeTo(3, 2) });
  });

  test('measures the clear distance to the walls', () => {
    const { measurements } = dragSofa([3.9, 5.05]).preview;
    expect(measurements.map(getSegmentLength).map(roundToMillimeter)).toEqual([2.6, 4.4, 6.3]);
  });

  test.each([
    ['a wall', [5.05, 3], 'placementOverlapsWall'],
    ['another item', [1.5, 8], 'placementOverlapsItem'],
  ])('on %s the item is red, and the drop commits nothing', (_, position, code) => {
    const { preview, outcome } = dragSofa([3, 5], position);
    expect(preview.collidingId).toBe(sofa.id);
    expect(outcome).toEqual({ error: { code } });
  });

  test('passes through a wall into the next room', () => {
    expect(getPoses(dragSofa([5.05, 3], [7.5, 3.05]).outcome.design.furniture)[0]).toEqual([7.5, 3.05, 0]);
  });

  test('dragging a sofa that touches a wall leaves the walls and regions as they were', () => {
    const house = placeItems(createHouse([MIDDLE_PARTITION]), ['three-seat-sofa', 3.9, 3]);
    const { outcome } = runDrag(furnitureTool, createToolContext(house), [4.99, 3], [4, 6]);
    expect(outcome.design.furniture[0].x).toBe(2.9);
    expect(getFloorLayout(outcome.design, 1)).toBe(getFloorLayout(house, 1));
  });

  test('does not start without a catalogue', () => {
    expect(furnitureTool.startDrag({ ...context, catalog: null }, sofa)).toBeNull();
  });
});

describe('stairs', () => {
  const house = placeItems(addUpperFloor(createHouse()), ['straight-stair', 5, 5]);

  test('the furniture tool does not move a stair', () => {
    expect(furnitureTool.startDrag(createToolContext(house), { x: 5, y: 5 })).toBeNull();
  });

  test('the stair tool moves a stair from the floor where it arrives', () => {
    const { outcome } = runDrag(createPlacementTool('stair'), createToolContext(house, { floor: 2 }), [5, 5], [0.9, 5]);
    expect(outcome.design.stairs).toMatchObject([{ floor: 1, x: 0.75, y: 5 }]);
  });
});
