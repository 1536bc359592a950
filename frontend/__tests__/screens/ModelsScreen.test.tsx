import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { ModelsScreen } from '@/screens/ModelsScreen';
import { setAppServices } from '@/services/platform/appServices';
import { useCatalogStore } from '@/stores/catalogStore';
import { useNetworkStore } from '@/stores/networkStore';

import models from '../../../backend/seeds/models.json';
import { createSmallDesign } from '../../../dev/fixtures/smallDesign';
import { sampleCatalog } from '../../../scripts/catalog/sampleCatalog';
import { renderWithProviders } from '../support/renderWithProviders';
import { createTestServices } from '../support/testServices';

// FlatList mounts its later rows on a timer, which would fire outside act().
jest.useFakeTimers();

/** It has 37.2 m³ of concrete and 1,650 blocks. */
const smallModel = { ...models[0], nameEn: 'Villa', builtAreaM2: 120, payload: createSmallDesign('Villa') };

const createFlatCatalog = (unitPrice) => ({
  ...sampleCatalog,
  items: sampleCatalog.items.map((item) => ({ ...item, unitPrice })),
});

async function renderGallery({ isOnline = true, ...catalogState } = {}) {
  setAppServices(createTestServices('http://127.0.0.1'));
  useNetworkStore.setState({ isOnline });
  useCatalogStore.setState({ catalog: sampleCatalog, models, status: 'loaded', ...catalogState });
  renderWithProviders(<ModelsScreen />);
  await act(async () => undefined);
}

function chooseFilter(groupName, name) {
  fireEvent.press(within(screen.getByLabelText(groupName)).getByRole('radio', { name }));
}

/** A FlatList mounts only its first rows in a test, so this reads its data. */
const listModelNames = () => screen.getByTestId('model-gallery').props.data.map(({ nameEn }) => nameEn);
const queryImage = () => screen.queryByTestId('model-image', { includeHiddenElements: true });

test('a card shows the name, base cost, bedrooms, floors and built area', async () => {
  await renderGallery({ models: [smallModel], catalog: createFlatCatalog(10) });

  expect(screen.getByTestId('model-card')).toHaveTextContent(/VillaSAR 16,872.*2 bedrooms.*1 floor.*120 m²/u);
});

test("a card's cost follows a price change", async () => {
  await renderGallery({ models: [smallModel], catalog: createFlatCatalog(10) });

  act(() => useCatalogStore.setState({ catalog: createFlatCatalog(20) }));

  expect(screen.getByText('SAR 33,744')).toBeOnTheScreen();
});

test('without a catalogue a card says that the cost is unavailable', async () => {
  await renderGallery({ models: [smallModel], catalog: null });

  expect(screen.getByText('Cost unavailable')).toBeOnTheScreen();
});

test('an image that failed is requested again after the next refresh', async () => {
  await renderGallery({ models: [smallModel], status: 'failed' });
  fireEvent(queryImage(), 'error', { nativeEvent: { error: 'Offline' } });
  expect(queryImage()).toBeNull();

  act(() => useCatalogStore.setState({ status: 'loaded' }));

  expect(queryImage()).not.toBeNull();
});

test('5+ bedrooms includes the six-bedroom villa', async () => {
  await renderGallery();

  chooseFilter('Bedrooms', /5\+/);

  expect(listModelNames()).toEqual(['Najd villa', 'Corniche villa', 'Tuwaiq villa']);
});

test('the bedroom and floor filters combine', async () => {
  await renderGallery();

  chooseFilter('Bedrooms', '3');
  chooseFilter('Floors', '2');

  expect(listModelNames()).toEqual(['Hejaz townhouse']);
});

test('the no-match state clears both filters', async () => {
  await renderGallery();
  chooseFilter('Bedrooms', '2');
  chooseFilter('Floors', '3');
  expect(screen.getByText('No model matches')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Show all models'));

  expect(listModelNames()).toHaveLength(8);
});

test('offline, the cached models show with a notice', async () => {
  await renderGallery({ isOnline: false });

  expect(screen.getByText('You are offline. These are the models saved on this phone.')).toBeOnTheScreen();
  expect(screen.getByText('Sidra house')).toBeOnTheScreen();
});

test('a failed refresh keeps the cached models and offers Retry', async () => {
  await renderGallery({ status: 'failed' });

  expect(screen.getByText('Retry')).toBeOnTheScreen();
  expect(screen.getByText('Sidra house')).toBeOnTheScreen();
});

test('the first download shows skeletons', async () => {
  await renderGallery({ models: null, status: 'loading' });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('with no published model the gallery offers a blank design', async () => {
  await renderGallery({ models: [] });

  expect(screen.getByRole('button', { name: 'New blank design' })).toBeOnTheScreen();
});
