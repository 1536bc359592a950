import { act, fireEvent, screen } from '@testing-library/react-native';

import { SceneScreen } from '@/screens/SceneScreen';
import { setAppServices } from '@/services/platform/appServices';
import { useCatalogStore } from '@/stores/catalogStore';
import { openDesign } from '@/stores/editorStore';

import { createFamilyVilla } from '../../../dev/fixtures/familyVilla';
import { sampleCatalog } from '../../../scripts/catalog/sampleCatalog';
import { renderWithProviders } from '../support/renderWithProviders';
import { createTestServices } from '../support/testServices';

// A GL view that never delivers a context.
jest.mock('expo-gl', () => ({ GLView: () => null }));

const villa = createFamilyVilla();
const model = { id: 'model', nameEn: 'Model villa', nameAr: 'فيلا', roomNames: [], payload: villa };

function renderScene({ catalog = sampleCatalog, modelId } = {}) {
  setAppServices(createTestServices('http://127.0.0.1'));
  useCatalogStore.setState({ catalog, models: [model] });
  openDesign(villa);
  renderWithProviders(<SceneScreen route={{ params: { modelId } }} />);
  fireEvent(screen.getByTestId('scene-viewport'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}

function selectFrontWall() {
  fireEvent.press(screen.getByLabelText('Finishes in this view'));
  fireEvent.press(screen.getByText('Front wall · Ground floor'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('27.68 m² of stone at 165 a square metre shows as SAR 4,567', () => {
  renderScene();

  selectFrontWall();

  expect(screen.getByText('SAR 4,567')).toBeTruthy();
});

test('the finishes of a model cannot be changed', () => {
  renderScene({ modelId: 'model' });

  selectFrontWall();

  expect(screen.getByText('Riyadh stone')).toBeTruthy();
  expect(screen.queryByText('Change')).toBeNull();
});

test('without a catalogue the cost of a surface is unavailable', () => {
  renderScene({ catalog: null });

  selectFrontWall();

  expect(screen.getByText('Connect once to load prices')).toBeTruthy();
});

test('a model whose GL context never arrives shows its elevations', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  renderScene({ modelId: 'model' });

  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByText('The 3D view could not start')).toBeTruthy();
  expect(screen.getByLabelText('The house from outside: Front')).toBeTruthy();
});
