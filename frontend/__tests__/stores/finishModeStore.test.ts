import { useCatalogStore } from '@/stores/catalogStore';
import { closeDesign, commitDesign, focusEditor, openDesign, useEditorStore } from '@/stores/editorStore';
import {
  chooseScope,
  selectAdjacentSurface,
  showSide,
  showSurfaceKind,
  startFinishMode,
  useFinishModeStore,
} from '@/stores/finishModeStore';

import { createCourtHouse } from '../../../dev/fixtures/shapedHouses';
import { sampleCatalog } from '../../../scripts/catalog/sampleCatalog';
import { changeSampleItem, createCornerRoomHouse } from '../support/estimateFixtures';

const house = createCornerRoomHouse({
  rooms: [['bedroom', 7, 7, ['ceramic-tile', undefined, 'gypsum-board']]],
  outdoors: [['terrace', [5, 17, 9, 19]]],
});
const bedroom = { kind: 'room', id: house.rooms[0].id };
const backWall = { kind: 'wall', id: house.walls[0].id };

const focusSelection = (selection) => focusEditor({ floor: 1, mode: 'finishes', selection });
const getSelectedId = () => useEditorStore.getState().selection?.id ?? null;

let stopFinishMode;

beforeEach(() => {
  useCatalogStore.setState({ catalog: sampleCatalog });
  openDesign(house);
  stopFinishMode = startFinishMode();
});

afterEach(() => {
  closeDesign();
  stopFinishMode();
});

test.each([
  ['an exterior wall', backWall, { surfaceKind: 'facade', side: 'back' }],
  ['a terrace', { kind: 'outdoor', id: house.outdoors[0].id }, { surfaceKind: 'outdoor' }],
  ['a room whose walls have no finish', bedroom, { surfaceKind: 'wall' }],
  ['the ceiling of a room', { ...bedroom, surface: 'ceiling' }, { surfaceKind: 'ceiling' }],
])('focusing %s shows its tab', (_, selection, expectedState) => {
  focusSelection(selection);

  expect(useFinishModeStore.getState()).toMatchObject(expectedState);
});

test('a selection made before the mode starts sets the tab too', () => {
  stopFinishMode();
  focusSelection(bedroom);
  stopFinishMode = startFinishMode();

  expect(useFinishModeStore.getState().surfaceKind).toBe('wall');
});

test('a discontinued finish comes before a missing one', () => {
  useCatalogStore.setState({ catalog: changeSampleItem('gypsum-board', { active: false }) });
  focusSelection(bedroom);

  expect(useFinishModeStore.getState().surfaceKind).toBe('ceiling');
});

test('a room stays selected across its tabs', () => {
  focusSelection(bedroom);
  showSurfaceKind('ceiling');

  expect(useEditorStore.getState().selection).toEqual({ ...bedroom, surface: 'ceiling' });
});

test('a new selection resets the scope', () => {
  chooseScope('house');
  focusSelection(bedroom);

  expect(useFinishModeStore.getState().chosenScope).toBeNull();
});

test('showing another side moves the selection to a wall of that side', () => {
  focusSelection(backWall);
  showSide('left');

  expect(getSelectedId()).toBe(house.walls[3].id);
});

test('stepping reaches all 20 exterior walls of a house with a court', () => {
  const design = createCourtHouse();
  openDesign(design);
  const visitedIds = design.walls.map(() => {
    selectAdjacentSurface({ kind: 'facade', ownerId: getSelectedId(), floor: 1 }, 1);
    return getSelectedId();
  });

  expect(new Set(visitedIds).size).toBe(20);
});

test('the outdoor tab closes with the last outdoor area', () => {
  showSurfaceKind('outdoor');
  commitDesign({ ...house, outdoors: [] });

  expect(useFinishModeStore.getState().surfaceKind).toBe('floor');
});
