import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Grid } from '@/components/canvas/Grid';

const STATE_MANAGER = { activate: jest.fn(), end: jest.fn(), fail: jest.fn() };

/** Gives the rendered canvas a size, without which it draws nothing. */
export async function layOutCanvas() {
  fireEvent(await screen.findByTestId('plan-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}

/** The viewport as of the last finished gesture. */
export function getSettledViewport() {
  return screen.UNSAFE_getByType(Grid.type).props.viewport;
}

/** Sends one event to the canvas gesture and waits a frame. `positions` holds each finger's [x, y] in plan metres. */
export async function sendTouches(handlerName, ...positions) {
  const { left, top, pointsPerMeter } = getSettledViewport();
  const touches = positions.map(([x, y], id) => ({ id, x: left + x * pointsPerMeter, y: top + y * pointsPerMeter }));
  await act(async () => {
    getByGestureTestId('canvas-gesture').handlers[handlerName](
      { allTouches: touches, changedTouches: touches },
      STATE_MANAGER,
    );
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

export async function tapCanvas(position) {
  await sendTouches('onTouchesDown', position);
  await sendTouches('onTouchesUp', position);
}

export async function dragCanvas(from, to) {
  await sendTouches('onTouchesDown', from);
  await sendTouches('onTouchesMove', to);
  await sendTouches('onTouchesUp', to);
}
