import { createFinishTool } from '@/domain/tools/finishTool';

import { createCornerRoomHouse } from '../../support/estimateFixtures';

const design = createCornerRoomHouse({ outdoors: [['terrace', [5, 17, 9, 19]]] });

function tapPlan(surfaceKind, x, y) {
  return createFinishTool(surfaceKind).tap(
    { design, catalog: null, floor: 1, selection: null, hitRadiusM: 1 },
    { x, y },
  );
}

test('on the facade tab a tap just inside an exterior wall selects the wall', () => {
  expect(tapPlan('facade', 5.6, 7).selection).toEqual({ kind: 'wall', id: design.walls[3].id });
});

test('on a room tab the same tap selects the room and keeps the tab', () => {
  expect(tapPlan('ceiling', 5.6, 7).selection).toEqual({ kind: 'room', id: design.rooms[0].id, surface: 'ceiling' });
});

test('a tap selects a terrace', () => {
  expect(tapPlan('floor', 7, 18).selection).toEqual({ kind: 'outdoor', id: design.outdoors[0].id });
});

test('a tap selects a region with no room type', () => {
  expect(tapPlan('floor', 12, 14).selection).toEqual({ kind: 'region', point: { x: 12, y: 14 } });
});

test('a tap on an interior wall changes nothing', () => {
  expect(tapPlan('floor', 9.25, 7)).toEqual({});
});

test('a tap outside the house clears the selection', () => {
  expect(tapPlan('facade', 1, 1)).toEqual({ selection: null });
});
