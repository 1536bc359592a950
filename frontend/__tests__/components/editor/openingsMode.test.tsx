import { fireEvent, screen } from '@testing-library/react-native';

import { getBounds } from '@/domain/geometry/bounds';
import { getOpenDesign, useEditorStore } from '@/stores/editorStore';

import { layOutCanvas, sendTouches, tapCanvas } from '../../support/canvasTouch';
import { changeSampleItem } from '../../support/estimateFixtures';
import { addNamedRoom, addOutdoorArea, addUpperFloor, createBox, createHouse } from '../../support/houseFixtures';
import { placeOnTopWall } from '../../support/placementFixtures';
import { pressControl } from '../../support/pressControls';
import { renderMode } from '../../support/renderMode';

const doorHouse = placeOnTopWall(createHouse(), ['wooden-door', 2]);

test('without a catalogue the picker asks to connect', () => {
  renderMode('openings', createHouse(), { catalog: null });
  expect(screen.getByText('Connect once to load prices')).toBeOnTheScreen();
});

test('each tap on a wall adds the picked product', async () => {
  renderMode('openings', createHouse());
  await layOutCanvas();
  pressControl('tab', 'Window');
  fireEvent.press(screen.getByText('Bath window'));

  await tapCanvas([3, 0]);
  await tapCanvas([10, 5]);

  expect(getOpenDesign().openings).toMatchObject([
    { widthM: 0.6, offsetM: 2.7 },
    { widthM: 0.6, offsetM: 4.7 },
  ]);
});

test('the first tap on a wall adds a door while a finding has its room selected', async () => {
  const design = addNamedRoom(createHouse(), 2, 2, 'bedroom');
  renderMode('openings', design, { selection: { kind: 'room', id: design.rooms[0].id } });
  await layOutCanvas();

  await tapCanvas([3, 0]);

  expect(getOpenDesign().openings).toHaveLength(1);
});

test('the distances to both corners follow a drag', async () => {
  renderMode('openings', doorHouse);
  await layOutCanvas();

  await sendTouches('onTouchesDown', [2.5, 0.1]);
  await sendTouches('onTouchesMove', [3.5, 0.1]);

  expect(screen.getByLabelText('From left corner: 2.80')).toBeOnTheScreen();
  expect(screen.getByLabelText('From right corner: 5.90')).toBeOnTheScreen();
});

test.each([
  ['wooden-door', ['Flip hinge', 'Flip swing']],
  ['double-door', ['Flip swing']],
  ['sliding-door', []],
  ['bath-window', ['Sill height']],
])('the panel of a %s offers %j', (slug, expectedLabels) => {
  const design = placeOnTopWall(createHouse(), [slug, 2]);
  renderMode('openings', design, { selection: { kind: 'opening', id: design.openings[0].id } });
  expect(['Flip hinge', 'Flip swing', 'Sill height'].filter((label) => screen.queryByText(label))).toEqual(
    expectedLabels,
  );
});

test('a discontinued door is marked on the plan', async () => {
  renderMode('openings', doorHouse, { catalog: changeSampleItem('wooden-door', { active: false }) });
  await layOutCanvas();
  expect(screen.getByLabelText('discontinued — choose replacement')).toBeOnTheScreen();
});

test('a terrace is positioned from the left, on a wall that is stored right to left', () => {
  const design = addOutdoorArea(createHouse(), 1, 'terrace', createBox(1, 12, 5, 14));
  renderMode('openings', design, { selection: { kind: 'outdoor', id: design.outdoors[0].id } });
  pressControl('button', 'Increase From left corner');
  expect(getBounds(getOpenDesign().outdoors[0].polygon)).toEqual({ minX: 1.1, minY: 12, maxX: 5.1, maxY: 14 });
});

test.each([
  ['Add an upper floor', createHouse()],
  ['Go to the first floor', addUpperFloor(createHouse())],
])('choosing a balcony on the ground floor offers "%s"', (label, design) => {
  renderMode('openings', design);
  pressControl('tab', 'Balcony');
  pressControl('button', label);
  expect(useEditorStore.getState()).toMatchObject({ floor: 2, design: { floors: 2 } });
});
