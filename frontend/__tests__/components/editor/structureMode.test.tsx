import { act, fireEvent, screen } from '@testing-library/react-native';

import { getFootprint } from '@/domain/design/selectors';
import { getOpenDesign, undoEdit, useEditorStore } from '@/stores/editorStore';
import { useOutlineOptionsStore } from '@/stores/outlineOptionsStore';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { dragCanvas, layOutCanvas, tapCanvas } from '../../support/canvasTouch';
import { createBox, createHouse, createPolygon, getPartitions } from '../../support/houseFixtures';
import { pressControl } from '../../support/pressControls';
import { renderMode } from '../../support/renderMode';

jest.mock('expo-haptics');

async function renderStructureMode(design = createHouse([[0, 5.05, 10, 5.05]])) {
  useOutlineOptionsStore.setState(useOutlineOptionsStore.getInitialState());
  renderMode('structure', design);
  await layOutCanvas();
}

async function typeWallLength(currentM, text) {
  fireEvent.press(screen.getAllByLabelText(`Wall length: ${currentM}.00`)[0]);
  fireEvent.changeText(screen.getByDisplayValue(String(currentM)), text);
  await act(async () => pressControl('button', 'Done'));
}

test('a new floor is shown', async () => {
  await renderStructureMode();
  pressControl('tab', '2');
  expect(useEditorStore.getState().floor).toBe(2);
});

test('a new floor can copy the walls below', async () => {
  await renderStructureMode();
  pressControl('tab', '2');
  pressControl('button', 'Copy walls from below');
  expect(getPartitions(getOpenDesign(), 2)).toEqual([[0.2, 5.05, 9.8, 5.05]]);
});

test('an empty floor is removed without a question', async () => {
  await renderStructureMode();
  pressControl('tab', '2');
  pressControl('tab', '1');
  expect(getOpenDesign().floors).toBe(1);
});

test('a floor with content is removed only after a confirmation', async () => {
  await renderStructureMode(createFamilyVilla());
  pressControl('tab', '1');
  expect(getOpenDesign().floors).toBe(2);
  pressControl('button', 'Remove');
  expect(getOpenDesign().floors).toBe(1);
});

test('removing a floor can be undone', async () => {
  const villa = createFamilyVilla();
  await renderStructureMode(villa);
  pressControl('tab', '1');
  pressControl('button', 'Remove');
  act(undoEdit);
  expect(getOpenDesign()).toBe(villa);
});

test('a typed wall length is exact', async () => {
  await renderStructureMode();
  await typeWallLength(10, '١١٫٢٥');
  expect(getFootprint(getOpenDesign(), 1)).toEqual(createBox(0, 0, 11.25, 12));
});

test('a typed wall length that would strand a partition is refused with the reason', async () => {
  await renderStructureMode();
  await typeWallLength(12, '3');
  expect(screen.getByText(/^A wall inside would end up outside the house/)).toBeOnTheScreen();
});

test('half of a wall is pulled out after a corner is added', async () => {
  await renderStructureMode();
  await tapCanvas([2.5, 0]);
  pressControl('button', 'Add corner');
  await dragCanvas([7.5, 0], [7.5, -2]);
  expect(getFootprint(getOpenDesign(), 1)).toEqual(createPolygon([0, 0], [5, 0], [5, -2], [10, -2], [10, 12], [0, 12]));
});

test('a corner moves alone once "Keep square" is off', async () => {
  await renderStructureMode();
  await tapCanvas([10, 12]);
  pressControl('checkbox', 'Keep square');
  pressControl('button', 'Move down');
  expect(getFootprint(getOpenDesign(), 1)).toEqual(createPolygon([0, 0], [10, 0], [10, 12.1], [0, 12]));
});
