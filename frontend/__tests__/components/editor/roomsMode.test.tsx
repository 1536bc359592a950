import { screen } from '@testing-library/react-native';

import { getOpenDesign, useEditorStore } from '@/stores/editorStore';

import { buildDesign } from '../../../../dev/fixtures/buildDesign';
import { layOutCanvas } from '../../support/canvasTouch';
import { pressControl } from '../../support/pressControls';
import { renderMode } from '../../support/renderMode';

const footprint = [5, 5, 15, 15];
const groundFloor = {
  footprint,
  partitions: [
    [9.25, 5.2, 9.25, 14.8],
    [5.2, 9.25, 9.25, 9.25],
  ],
  rooms: [
    ['bedroom', 7, 7],
    ['bedroom', 7, 12],
  ],
};
const house = buildDesign('House', [20, 25], [groundFloor]);
const roomSelection = { kind: 'room', id: house.rooms[0].id };

test.each([roomSelection, { kind: 'region', point: { x: 12, y: 10 } }])(
  'a room can be added while a $kind is selected',
  (selection) => {
    renderMode('rooms', house, { selection });

    expect(screen.getByRole('button', { name: 'Add a room' })).toBeOnTheScreen();
  },
);

test.each(['rooms', 'furniture'])('the plan numbers repeated rooms in %s mode', async (mode) => {
  renderMode(mode, house);
  await layOutCanvas();

  expect(screen.getByText('Bedroom 2')).toBeOnTheScreen();
});

test('a resize that leaves a step offers to move the whole wall', () => {
  renderMode('rooms', house, { selection: roomSelection });
  for (let count = 0; count < 5; count++) pressControl('button', 'Increase Width');
  pressControl('button', 'Move the whole wall');

  expect(getOpenDesign().rooms.map(({ areaM2 }) => areaM2)).toEqual([18, 24.75]);
});

test('a stair that a wall runs through has a notice that leads to it', () => {
  const design = buildDesign(
    'House',
    [20, 25],
    [{ ...groundFloor, stairs: [['straight-stair', 9.3, 10]] }, { footprint }],
  );
  renderMode('rooms', design);
  pressControl('button', 'Show');

  expect(useEditorStore.getState()).toMatchObject({ mode: 'structure', selection: { id: design.stairs[0].id } });
});
