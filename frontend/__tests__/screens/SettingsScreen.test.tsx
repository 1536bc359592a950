import { act, fireEvent, screen } from '@testing-library/react-native';

import { SettingsScreen } from '@/screens/SettingsScreen';
import { syncAccount } from '@/stores/accountActions';
import { useCatalogStore } from '@/stores/catalogStore';
import { addDesign } from '@/stores/designsStore';

import { createSmallDesign } from '../../../dev/fixtures/smallDesign';
import { setUpApp } from '../support/appHarness';
import { pressText } from '../support/pressControls';
import { renderWithProviders } from '../support/renderWithProviders';

const app = setUpApp();

async function submitDisplayName(typedName) {
  await pressText('Display name');
  fireEvent.changeText(screen.getByDisplayValue(/.*/), typedName);
  await pressText('Done');
  await act(syncAccount);
}

beforeEach(async () => {
  app.server.database.exec("UPDATE price_list SET effective_date = '2027-03-01'");
  await app.signIn();
  renderWithProviders(<SettingsScreen />);
});

test('the address of the account is shown', () => {
  expect(screen.getByText(new RegExp(app.email))).toBeOnTheScreen();
});

test('the price list date is shown', () => {
  expect(screen.getByText('1 March 2027')).toBeOnTheScreen();
});

test('without a catalogue the price list asks for a connection', () => {
  act(() => useCatalogStore.setState({ catalog: null }));

  expect(screen.getByText('Connect once to load prices')).toBeOnTheScreen();
});

test.each([
  ['noura', 'N'],
  [' Noura  bint Saad ', 'N\u200CS'],
  ['نورة العتيبي', 'ن\u200Cع'],
])('the name "%s" has the initials "%s"', async (typedName, expectedInitials) => {
  await submitDisplayName(typedName);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a display name over 60 characters is refused', async () => {
  await submitDisplayName('a'.repeat(61));

  expect(screen.getByRole('alert')).toHaveTextContent(/60 characters or fewer/);
});

test('Sign out syncs the pending edits first', async () => {
  await addDesign(createSmallDesign());
  await pressText('Sign out');
  await screen.findByText(/All your designs are saved to your account/);

  expect((await (await app.connectOtherDevice()).listDesignChanges(null)).designs).toHaveLength(1);
});

test('Sign out warns about edits that could not be synced', async () => {
  await addDesign(createSmallDesign());
  await app.setOffline(true);
  await pressText('Sign out');

  expect(await screen.findByText(/1 design has changes that have not reached your account/)).toBeOnTheScreen();
});

test('a failed account deletion is shown', async () => {
  app.server.setOffline(true);
  await pressText('Delete account');
  await pressText('Delete everything');

  expect(await screen.findByRole('alert')).toHaveTextContent(/did not confirm the deletion/);
});
