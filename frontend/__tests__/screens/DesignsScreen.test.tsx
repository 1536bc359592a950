import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRange } from '@/domain/collections';
import { DesignsScreen } from '@/screens/DesignsScreen';
import { useCatalogStore } from '@/stores/catalogStore';
import { addDesign, saveDesign } from '@/stores/designsStore';
import { syncAllData, syncDesigns } from '@/stores/sessionActions';
import { useToastStore } from '@/stores/toastStore';

import { createSmallDesign } from '../../../dev/fixtures/smallDesign';
import { setUpApp } from '../support/appHarness';
import { pressButton } from '../support/pressControls';
import { renderWithProviders } from '../support/renderWithProviders';

const app = setUpApp();
let design;

async function renderScreen() {
  renderWithProviders(<DesignsScreen />);
  await act(async () => undefined);
}

async function chooseMenuAction(actionName) {
  await pressButton('Options for Villa');
  await pressButton(actionName);
}

async function submitName(typedName) {
  await chooseMenuAction('Rename');
  fireEvent.changeText(screen.getByDisplayValue('Villa'), typedName);
  await pressButton('Done');
}

/** The design has 37.2 m³ of concrete and 1,650 blocks. */
function setUnitPrices(unitPrice) {
  app.server.database.prepare('UPDATE catalog_items SET unit_price = ?').run(unitPrice);
}

async function fillAccount() {
  for (const index of createRange(49)) await addDesign(createSmallDesign(`Design ${index}`));
}

beforeEach(async () => {
  design = createSmallDesign('Villa');
  setUnitPrices(10);
  await app.signIn();
  await addDesign(design);
  await syncDesigns();
});

test('a card shows the name, area, total, sync state, status and edit time', async () => {
  await renderScreen();

  expect(screen.getByTestId('design-card')).toHaveTextContent(/Villa120 m² · 1 floorSAR 16,872.*SyncedDraftJust now/);
});

test("a card's total follows a price change", async () => {
  await renderScreen();
  setUnitPrices(20);
  await act(syncAllData);

  expect(await screen.findByText('SAR 33,744')).toBeOnTheScreen();
});

test('a total with an unpriced line is marked incomplete', async () => {
  saveDesign({ ...design, stairs: [{ id: design.id, catalogItemId: design.id, floor: 1, x: 9, y: 9, rotation: 0 }] });
  await renderScreen();

  expect(await screen.findByText('Incomplete')).toBeOnTheScreen();
});

test('without a catalogue the cost is unavailable', async () => {
  useCatalogStore.setState(useCatalogStore.getInitialState());
  await renderScreen();

  expect(screen.getByText('Cost unavailable')).toBeOnTheScreen();
});

test('opening a list of 50 designs reads the content of the first 5 only', async () => {
  await fillAccount();
  await syncDesigns();
  AsyncStorage.getItem.mockClear();
  await app.restart();
  await renderScreen();

  const contentKeys = AsyncStorage.getItem.mock.calls.flat().filter((key) => key.includes('/revisions/'));
  expect(new Set(contentKeys).size).toBe(5);
});

test('pull to refresh brings a design from another device', async () => {
  await renderScreen();
  await (await app.connectOtherDevice()).putDesign(createSmallDesign('Annex'), 'key');
  await act(screen.getByTestId('design-list').props.refreshControl.props.onRefresh);

  expect(screen.getByText('Annex')).toBeOnTheScreen();
});

test('Rename shows the new name on the card', async () => {
  await renderScreen();
  await submitName(' Sea  view ');

  expect(screen.getByRole('button', { name: 'Options for Sea view' })).toBeOnTheScreen();
});

test.each([
  [' ', 'Type a name.'],
  ['a'.repeat(61), 'This name is too long. Use 60 characters or fewer.'],
])('Rename refuses "%s"', async (typedName, expectedMessage) => {
  await renderScreen();
  await submitName(typedName);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a design can be marked as complete', async () => {
  await renderScreen();
  await chooseMenuAction('Mark as complete');

  expect(screen.getByText('Complete')).toBeOnTheScreen();
});

test.each([
  ['Cancel', 'Villa'],
  ['Delete', 'No designs yet'],
])('answering "%s" to the delete question shows "%s"', async (answer, expectedText) => {
  await renderScreen();
  await chooseMenuAction('Delete');
  await pressButton(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('at 50 designs, starting another explains the limit', async () => {
  await fillAccount();
  await renderScreen();
  await pressButton('New blank design');

  expect(useToastStore.getState().toast.message).toMatch(/You have 50 designs/);
});

test('a design that the server refuses says so', async () => {
  saveDesign({ ...design, wallHeightM: 99 });
  await syncDesigns();
  await renderScreen();

  expect(screen.getByText(/did not accept this design/)).toBeOnTheScreen();
});

test('a failed save is shown until Retry succeeds', async () => {
  await renderScreen();
  app.setStorageFull(true);
  await submitName('Sea view');
  expect(screen.getByRole('alert')).toHaveTextContent(/latest changes are not saved/);

  app.setStorageFull(false);
  await pressButton('Retry');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByText('Sea view')).toBeOnTheScreen();
});

test('an unreadable design is announced and can be restored', async () => {
  const recordKey = (await AsyncStorage.getAllKeys()).find((key) => key.endsWith('/record'));
  await AsyncStorage.setItem(recordKey, '{"truncated');
  await app.restart();
  await renderScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/1 design on this phone cannot be opened/);

  await pressButton('Restore');
  await waitFor(() => expect(screen.getByText('Villa')).toBeOnTheScreen());
});

test('a design in conflict opens a dialog with the cost of each version', async () => {
  await (await app.connectOtherDevice()).putDesign({ ...design, version: 1, wallHeightM: 4 }, 'key');
  saveDesign({ ...design, name: 'Mine' });
  await syncDesigns();
  await renderScreen();
  await act(async () => fireEvent.press(screen.getByText('Mine')));

  expect(screen.getByLabelText('This phone')).toHaveTextContent(/Mine.*SAR 16,872/);
  expect(screen.getByLabelText('Server')).toHaveTextContent(/Villa.*SAR 22,372/);
});
