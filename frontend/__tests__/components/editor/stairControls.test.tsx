import { fireEvent, screen } from '@testing-library/react-native';

import { getOpenDesign } from '@/stores/editorStore';

import { addUpperFloor, createHouse, drawWalls } from '../../support/houseFixtures';
import { MIDDLE_PARTITION, placeItems } from '../../support/placementFixtures';
import { pressControl } from '../../support/pressControls';
import { renderMode } from '../../support/renderMode';

const stairHouse = placeItems(addUpperFloor(createHouse()), ['l-stair', 4.5, 5]);
const selection = { kind: 'stair', id: stairHouse.stairs[0].id };

test('a single-floor design is told to add a floor first', () => {
  renderMode('structure', createHouse());
  pressControl('button', 'Add stair');
  expect(screen.getByRole('alert')).toHaveTextContent('A stair needs a floor above it. Add a floor first.');
});

test('on the top floor, the new stair rises from the floor below', () => {
  renderMode('structure', addUpperFloor(createHouse()), { floor: 2 });
  pressControl('button', 'Add stair');
  fireEvent.press(screen.getByText('U-shaped stair'));
  expect(screen.getByText(/Ground to First/)).toBeOnTheScreen();
});

test('Mirror turns the stair the other way', () => {
  renderMode('structure', stairHouse, { selection });
  pressControl('button', 'Mirror');
  expect(getOpenDesign().stairs[0].isMirrored).toBe(true);
});

test('a stair under a new wall of the floor above can be moved clear', () => {
  renderMode('structure', drawWalls(stairHouse, [MIDDLE_PARTITION], 2), { selection });
  pressControl('button', 'Find a spot');
  expect(getOpenDesign().stairs[0]).toMatchObject({ x: 3.75, y: 5 });
});
