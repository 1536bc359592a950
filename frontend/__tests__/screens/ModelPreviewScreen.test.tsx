import { act, screen, waitFor, within } from '@testing-library/react-native';

import { createRange } from '@/domain/collections';
import { ModelPreviewScreen } from '@/screens/ModelPreviewScreen';
import { useCatalogStore } from '@/stores/catalogStore';
import { addDesign, loadDesign, useDesignsStore } from '@/stores/designsStore';
import { useToastStore } from '@/stores/toastStore';

import models from '../../../backend/seeds/models.json';
import { createSmallDesign } from '../../../dev/fixtures/smallDesign';
import { setUpApp } from '../support/appHarness';
import { layOutCanvas, tapCanvas } from '../support/canvasTouch';
import { pressButton } from '../support/pressControls';
import { renderWithProviders } from '../support/renderWithProviders';

const mockOpenEditor = jest.fn();
jest.mock('@/hooks/useOpenEditor', () => ({ useOpenEditor: () => mockOpenEditor }));

const app = setUpApp();
const najdVilla = models.find(({ nameEn }) => nameEn === 'Najd villa');

async function renderPreview() {
  renderWithProviders(<ModelPreviewScreen route={{ params: { modelId: najdVilla.id } }} />);
  await layOutCanvas();
}

beforeEach(() => app.signIn());

test('tapping a room shows its size and area', async () => {
  await renderPreview();
  const canvas = within(screen.getByTestId('plan-canvas'));

  await tapCanvas([6, 15]);

  expect(canvas.getByText(/4\.80 × 5\.50/)).toBeOnTheScreen();
  expect(canvas.getByText('26.40 m²')).toBeOnTheScreen();
});

test('choosing an upstairs room from the list shows its floor', async () => {
  await renderPreview();

  await pressButton(/Main bedroom/);

  expect(screen.getByLabelText('Plan of Najd villa: First floor')).toBeOnTheScreen();
});

test('without a catalogue the summary asks for a connection', async () => {
  useCatalogStore.setState({ catalog: null });

  await renderPreview();

  expect(screen.getByText('Connect once to load prices')).toBeOnTheScreen();
});

test('"Use this model" stores a draft copy and opens it', async () => {
  await renderPreview();

  await pressButton('Use this model');

  await waitFor(() => expect(mockOpenEditor).toHaveBeenCalledTimes(1));
  const [designId] = mockOpenEditor.mock.lastCall;
  expect(await loadDesign(designId)).toMatchObject({
    name: 'Najd villa',
    sourceModelId: najdVilla.id,
    status: 'draft',
  });
});

test('a copy whose name is taken gets a number', async () => {
  await addDesign(createSmallDesign('Najd villa'));
  await renderPreview();

  await pressButton('Use this model');

  await waitFor(() => expect(useDesignsStore.getState().summaries.map(({ name }) => name)).toContain('Najd villa 2'));
});

test('with full storage "Use this model" shows an error and stays available', async () => {
  await renderPreview();
  app.setStorageFull(true);

  await pressButton('Use this model');

  await waitFor(() => expect(useToastStore.getState().toast?.kind).toBe('error'));
  expect(mockOpenEditor).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Use this model' })).toBeEnabled();
});

test.each(['Use this model', 'Put it on my plot'])('at 50 designs "%s" explains the limit', async (buttonName) => {
  for (const index of createRange(50)) await addDesign(createSmallDesign(`Design ${index}`));
  await renderPreview();

  await pressButton(buttonName);

  expect(useToastStore.getState().toast.message).toContain('50 designs');
  expect(useDesignsStore.getState().summaries).toHaveLength(50);
});

test('a model that is withdrawn while open says so', async () => {
  await renderPreview();

  act(() => useCatalogStore.setState({ models: [] }));

  expect(screen.getByText('This house is no longer available')).toBeOnTheScreen();
});
