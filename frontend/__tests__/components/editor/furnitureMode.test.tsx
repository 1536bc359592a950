import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { getOpenDesign, setMode, useEditorStore } from '@/stores/editorStore';
import { useSpringBackStore } from '@/stores/springBackStore';

import { getSampleItem } from '../../../../scripts/catalog/sampleCatalog';
import { dragCanvas, layOutCanvas, tapCanvas } from '../../support/canvasTouch';
import { addNamedRoom, addUpperFloor, createBox, createHouse, drawWalls } from '../../support/houseFixtures';
import { MIDDLE_PARTITION, placeItems } from '../../support/placementFixtures';
import { pressControl } from '../../support/pressControls';
import { renderMode } from '../../support/renderMode';

jest.mock('expo-haptics');

const sofaHouse = placeItems(createHouse([MIDDLE_PARTITION]), ['three-seat-sofa', 3, 3]);
const REGION_SELECTION = { kind: 'region', point: { x: 1, y: 1 } };

function renderFirstItem(design) {
  renderMode('furniture', design, { selection: { kind: 'furniture', id: design.furniture[0].id } });
}

function openBathCatalog() {
  renderMode('furniture', addNamedRoom(createHouse([], createBox(0, 0, 2, 2)), 1, 1, 'bath'), {
    selection: REGION_SELECTION,
  });
  pressControl('button', 'Add item');
}

test('without a catalogue the panel asks to connect', () => {
  renderMode('furniture', sofaHouse, { catalog: null });
  expect(screen.getByText('Connect once to load prices')).toBeOnTheScreen();
});

test('the catalogue opens on the type of the selected room', () => {
  openBathCatalog();
  expect(screen.getByRole('radio', { name: 'Bath' })).toBeChecked();
});

test('a search covers every room type', () => {
  openBathCatalog();
  fireEvent.changeText(screen.getByPlaceholderText('Search'), 'ثلاجه');
  expect(screen.getByText('Side-by-side fridge')).toBeOnTheScreen();
});

test('the catalogue says when an item does not fit', () => {
  openBathCatalog();
  fireEvent.press(screen.getByText('Bathtub'));
  expect(screen.getByRole('alert')).toHaveTextContent(
    'It does not fit here. It needs free floor 1.70 m wide and 0.75 m deep.',
  );
});

test('a colour is chosen by its name', () => {
  renderFirstItem(sofaHouse);
  pressControl('radio', 'Burgundy');
  expect(getOpenDesign().furniture[0].colorCode).toBe('#8C3944');
});

test('a stepper moves the item', () => {
  renderFirstItem(sofaHouse);
  pressControl('button', 'Increase From left wall');
  expect(getOpenDesign().furniture[0]).toMatchObject({ x: 3.1, y: 3 });
});

test('a refused drop springs back with a haptic and no undo step', async () => {
  const rejectedPlacements = [];
  const unsubscribe = useSpringBackStore.subscribe((state) => rejectedPlacements.push(state.rejectedPlacement));
  renderMode('furniture', sofaHouse);
  await layOutCanvas();
  notificationAsync.mockClear();

  await dragCanvas([3, 3], [5.05, 4]);
  unsubscribe();

  expect(rejectedPlacements.filter(Boolean)).toMatchObject([{ x: 5.05, y: 4 }]);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(useEditorStore.temporal.getState().pastStates).toEqual([]);
});

test('after selecting a wall and then a sofa, Delete removes only the sofa', async () => {
  renderMode('walls', sofaHouse, { selection: { kind: 'wall', id: sofaHouse.walls.at(-1).id } });
  await layOutCanvas();
  act(() => setMode('furniture'));
  await tapCanvas([3, 3]);
  pressControl('button', 'Delete');
  expect(getOpenDesign()).toEqual({ ...sofaHouse, furniture: [] });
});

test('a discontinued sofa is marked', () => {
  renderFirstItem(placeItems(createHouse(), ['classic-sofa', 3, 3]));
  expect(screen.getByText('discontinued — choose replacement')).toBeOnTheScreen();
});

test.each([
  ['Only here', ['three-seat-sofa', 'classic-sofa']],
  ['Everywhere (2)', ['three-seat-sofa', 'three-seat-sofa']],
])('a discontinued sofa is replaced: %s', (scopeLabel, expectedSlugs) => {
  renderFirstItem(placeItems(createHouse(), ['classic-sofa', 3, 3], ['classic-sofa', 3, 6]));
  pressControl('button', 'Replace');
  pressControl('tab', scopeLabel);
  fireEvent.press(screen.getByText('Three-seat sofa'));
  expect(getOpenDesign().furniture.map(({ catalogItemId }) => catalogItemId)).toEqual(
    expectedSlugs.map((slug) => getSampleItem(slug).id),
  );
});

test('the flag count leads to each item in turn, across floors', () => {
  const furnished = placeItems(addUpperFloor(createHouse()), ['plant', 5, 3], ['palm', 5, 6, 0, 2]);
  renderMode('furniture', drawWalls(drawWalls(furnished, [MIDDLE_PARTITION]), [MIDDLE_PARTITION], 2));

  pressControl('button', 'Show');
  expect(screen.getByText('Potted plant')).toBeOnTheScreen();
  pressControl('button', 'Next');
  expect(screen.getByText('Indoor palm')).toBeOnTheScreen();
  expect(useEditorStore.getState().floor).toBe(2);
});
