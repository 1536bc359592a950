import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SignInScreen } from '@/screens/SignInScreen';
import { useAuthStore } from '@/stores/authStore';
import { requestSignInCode } from '@/stores/sessionActions';

import { setUpApp } from '../support/appHarness';
import { pressControl } from '../support/pressControls';
import { renderWithProviders } from '../support/renderWithProviders';

const app = setUpApp();

const typeCode = (text) => fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
const waitUntilSignedIn = () => waitFor(() => expect(useAuthStore.getState().status).toBe('signedIn'));

function submitEmail(text) {
  fireEvent.changeText(screen.getByLabelText('Email'), text);
  pressControl('button', 'Sign in');
}

async function requestCode(typedEmail = app.email) {
  submitEmail(typedEmail);
  await screen.findByText('Check your email');
  return app.server.getLatestCode(app.email);
}

beforeEach(() => renderWithProviders(<SignInScreen />));

test.each([
  ['  ', 'Type your email address.'],
  ['noura@example', 'This is not a full email address. Type it like name@example.com.'],
])('the address "%s" is refused beside the field', (typedEmail, expectedMessage) => {
  submitEmail(typedEmail);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('an address with capitals, spaces and a bidi mark gets its code', async () => {
  expect(await requestCode(` \u200F${app.email.toUpperCase()} `)).toMatch(/^\d{6}$/);
});

test('a pasted code with Arabic digits and spaces signs in', async () => {
  const code = await requestCode();
  typeCode(code.replace(/\d/g, (digit) => `${'٠١٢٣٤٥٦٧٨٩'[digit]} `));

  await waitUntilSignedIn();
});

test('an incomplete code is refused beside the field', async () => {
  await requestCode();
  typeCode('123');
  pressControl('button', 'Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('Type all 6 digits of the code.');
});

test('Retry sends the same code again after the server was unreachable', async () => {
  const code = await requestCode();
  app.server.setOffline(true);
  typeCode(code);
  await screen.findByText(/could not reach the server/);
  app.server.setOffline(false);
  pressControl('button', 'Retry');

  await waitUntilSignedIn();
});

test('Retry mails a new code when the last one has expired', async () => {
  const expiredCode = await requestCode();
  app.server.database.exec('DELETE FROM sign_in_codes');
  typeCode(expiredCode);
  await screen.findByText(/no longer works/);
  pressControl('button', 'Retry');
  await screen.findByRole('button', { name: 'Sign in', busy: false });
  typeCode(app.server.getLatestCode(app.email));

  await waitUntilSignedIn();
});

test('a rate limit says how long to wait', async () => {
  for (let requestCount = 0; requestCount < 5; requestCount += 1) await requestSignInCode(app.email);
  submitEmail(app.email);

  expect(await screen.findByRole('alert')).toHaveTextContent('Too many attempts. Try again in 15 minutes.');
});

test('a new code can be requested after the countdown', async () => {
  await requestCode();
  expect(screen.getByRole('button', { name: /^New code in 0:\d\d$/ })).toBeDisabled();

  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 45_000);
  fireEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));
  clockSpy.mockRestore();

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
});

test('"Change email" returns to the typed address', async () => {
  await requestCode();
  pressControl('button', 'Change email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(app.email);
});

test('switching the language keeps the typed address', () => {
  fireEvent.changeText(screen.getByLabelText('Email'), 'noura@');
  fireEvent.press(screen.getByRole('tab', { name: 'العربية' }));

  expect(screen.getByLabelText('البريد الإلكتروني')).toHaveDisplayValue('noura@');
});

test('a refused token is explained', () => {
  act(() => useAuthStore.setState({ signOutReason: 'tokenRefused' }));

  expect(screen.getByText(/Your designs and edits are safe/)).toBeOnTheScreen();
});
