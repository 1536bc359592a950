import { act, fireEvent, screen } from '@testing-library/react-native';

export function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

/** Resolves once the updates that the press started have been rendered. */
export function pressButton(name) {
  return act(async () => pressControl('button', name));
}

export function pressText(text) {
  return act(async () => fireEvent.press(screen.getByText(text)));
}
