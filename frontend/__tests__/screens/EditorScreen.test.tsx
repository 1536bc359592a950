import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Path } from 'react-native-svg';

import { TabBar } from '@/components/ui/TabBar';
import { EditorScreen } from '@/screens/EditorScreen';
import { addDesign, flushAutosave, loadDesign } from '@/stores/designsStore';
import { getOpenDesign } from '@/stores/editorStore';
import { syncDesigns } from '@/stores/sessionActions';

import { createFamilyVilla } from '../../../dev/fixtures/familyVilla';
import { setUpApp } from '../support/appHarness';
import { dragCanvas, getSettledViewport, layOutCanvas, sendTouches, tapCanvas } from '../support/canvasTouch';
import { pressButton } from '../support/pressControls';
import { renderWithProviders } from '../support/renderWithProviders';

const app = setUpApp();
const onRender = jest.fn();
// The wall between the 4 × 4 m kitchen and the dining room.
const WALL_POSITION = [7, 10.25];
const MOVED_WALL_POSITION = [7, 9.25];

async function renderEditor(design = createFamilyVilla()) {
  await app.signIn();
  await addDesign(design);
  await syncDesigns();
  renderWithProviders(
    <Profiler id="editor" onRender={onRender}>
      <EditorScreen route={{ params: { designId: design.id } }} />
    </Profiler>,
  );
  await layOutCanvas();
  await screen.findByRole('button', { name: 'Hide tips' });
}

test('a wall drag shows both areas live before it commits', async () => {
  await renderEditor();
  const design = getOpenDesign();
  await sendTouches('onTouchesDown', WALL_POSITION);
  await sendTouches('onTouchesMove', MOVED_WALL_POSITION);

  expect(screen.getByText('12.00 m²')).toBeOnTheScreen();
  expect(screen.getByText('21.60 m²')).toBeOnTheScreen();
  expect(getOpenDesign()).toBe(design);
});

test('a finished drag is saved on the phone', async () => {
  await renderEditor();
  await dragCanvas(WALL_POSITION, MOVED_WALL_POSITION);
  await act(flushAutosave);

  const { rooms } = await loadDesign(getOpenDesign().id);
  expect(rooms.find(({ type }) => type === 'kitchen').areaM2).toBe(12);
});

test('one undo restores everything that a long wall drag changed', async () => {
  await renderEditor();
  const design = getOpenDesign();
  await sendTouches('onTouchesDown', WALL_POSITION);
  for (const y of [9.85, 9.55, 9.25]) await sendTouches('onTouchesMove', [7, y]);
  await sendTouches('onTouchesUp', MOVED_WALL_POSITION);
  expect(getOpenDesign()).not.toBe(design);

  await pressButton('Undo');
  expect(getOpenDesign()).toBe(design);
});

test('after a change of mode, delete removes the selected sofa and not the wall selected before', async () => {
  await renderEditor();
  const { walls, furniture } = getOpenDesign();
  fireEvent.press(screen.getByRole('tab', { name: 'Walls' }));
  await tapCanvas(WALL_POSITION);
  fireEvent.press(screen.getByRole('tab', { name: 'Furniture' }));
  await tapCanvas([furniture[0].x, furniture[0].y]);
  await pressButton('Delete');

  expect(getOpenDesign().walls).toBe(walls);
  expect(getOpenDesign().furniture).toEqual(furniture.slice(1));
});

test('a second finger cancels a drag', async () => {
  await renderEditor();
  const design = getOpenDesign();
  await sendTouches('onTouchesDown', WALL_POSITION);
  await sendTouches('onTouchesMove', MOVED_WALL_POSITION);
  await sendTouches('onTouchesDown', MOVED_WALL_POSITION, [14, 9]);
  await sendTouches('onTouchesUp', MOVED_WALL_POSITION, [14, 9]);

  expect(getOpenDesign()).toBe(design);
  expect(screen.getByText('16.00 m²')).toBeOnTheScreen();
});

test.each([
  ['pan', [[2, 13]], [[6, 15]]],
  [
    'pinch',
    [
      [8, 13],
      [12, 13],
    ],
    [
      [6, 13],
      [14, 13],
    ],
  ],
])('a %s causes no React render until it ends', async (_, startPositions, endPositions) => {
  await renderEditor();
  const viewport = getSettledViewport();
  onRender.mockClear();
  await sendTouches('onTouchesDown', ...startPositions);
  await sendTouches('onTouchesMove', ...endPositions);
  expect(onRender).not.toHaveBeenCalled();

  await sendTouches('onTouchesUp', ...endPositions);
  expect(getSettledViewport()).not.toEqual(viewport);
});

test('a drag step renders only what changed', async () => {
  await renderEditor();
  // A component that renders again gives its children new props objects.
  const listProps = () =>
    [...screen.UNSAFE_getAllByType(Path), screen.UNSAFE_getByType(TabBar), screen.getByText('Majlis')].map(
      ({ props }) => props,
    );
  await sendTouches('onTouchesDown', WALL_POSITION);
  await sendTouches('onTouchesMove', [7, 9.75]);
  const previousProps = new Set(listProps());
  await sendTouches('onTouchesMove', [7, 9.65]);

  const hasRendered = listProps().map((props) => !previousProps.has(props));
  expect(hasRendered.slice(-2)).toEqual([false, false]);
  expect(hasRendered.filter(Boolean).length).toBeLessThanOrEqual(12);
});

test('a screen reader steps through the rooms without touching the plan', async () => {
  await renderEditor();
  for (const actionName of ['selectNext', 'selectNext', 'selectNext', 'selectPrevious']) {
    fireEvent(screen.getByLabelText('Plan: Ground floor'), 'accessibilityAction', { nativeEvent: { actionName } });
  }

  expect(screen.getByLabelText('Rename room')).toHaveTextContent(/Dining/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Dining');
});

test('a room width typed in Arabic digits is applied exactly', async () => {
  await renderEditor();
  await tapCanvas([6, 17]);
  await pressButton('Width');
  fireEvent.changeText(screen.getByDisplayValue('4'), '٤٫١٥');
  await pressButton('Done');

  expect(getOpenDesign().rooms.find(({ type }) => type === 'majlis').areaM2).toBe(20.75);
});

test('a design that cannot be read shows an error with Retry', async () => {
  await app.signIn();
  renderWithProviders(<EditorScreen route={{ params: { designId: 'missing' } }} />);

  expect(await screen.findByText('This design could not be opened')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
