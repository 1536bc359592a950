import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EstimateScreen } from '@/screens/EstimateScreen';
import { setAppServices } from '@/services/platform/appServices';
import { useCatalogStore } from '@/stores/catalogStore';
import { getOpenDesign, openDesign, useEditorStore } from '@/stores/editorStore';

import { sampleCatalog } from '../../../scripts/catalog/sampleCatalog';
import { changeSampleItem, createCornerRoomHouse, removeSampleItem } from '../support/estimateFixtures';
import { renderWithProviders } from '../support/renderWithProviders';
import { createTestServices } from '../support/testServices';

function renderEstimate({ design = createCornerRoomHouse(), catalog = sampleCatalog, models = [], ...params } = {}) {
  const services = createTestServices('http://127.0.0.1');
  setAppServices(services);
  useCatalogStore.setState({ catalog, models, status: catalog ? 'loaded' : 'failed' });
  openDesign(design);
  renderWithProviders(<EstimateScreen route={{ params }} />);
  return services;
}

function pressText(text) {
  fireEvent.press(screen.getByText(text));
}

test('tapping an area shows it on the plan', () => {
  renderEstimate({ tab: 'areas' });

  pressText('Bedroom');

  expect(screen.getByLabelText('Plan: Bedroom')).toBeOnTheScreen();
});

test('tapping a quantity shows its gross area, deduction and factor', () => {
  renderEstimate({ tab: 'quantities', design: createCornerRoomHouse({ openings: [['aluminium-window', 7, 5]] }) });

  pressText('Insulated block 20 cm');

  expect(
    screen.getByText('10.00 m × 3.00 m = 30.00 m² less 2.24 m² of openings 27.76 m² × 12.5 blocks per m²'),
  ).toBeOnTheScreen();
});

test('new prices close the working, so that it shows no stale cost', () => {
  renderEstimate({ tab: 'quantities' });
  pressText('Ceramic tile');
  expect(screen.getByText('1,050.00')).toBeOnTheScreen();

  act(() => useCatalogStore.setState({ catalog: changeSampleItem('ceramic-tile', { unitPrice: 60 }) }));

  expect(screen.queryByText('1,050.00')).toBeNull();
});

test('an unpriced line is named without a tap', () => {
  renderEstimate({ catalog: removeSampleItem('concrete') });

  expect(screen.getByText('Concrete')).toBeOnTheScreen();
});

test('without allowances, the budget is not promised to be enough', () => {
  renderEstimate({
    design: { ...createCornerRoomHouse(), budget: 500_000 },
    catalog: { ...sampleCatalog, allowances: [] },
  });

  expect(screen.getByText(/^At most [\d,]+ to spare$/)).toBeOnTheScreen();
});

test('an unfinished room leads to its finishes', () => {
  renderEstimate();

  pressText('Needs your attention');
  pressText('No finish yet: Walls, Ceiling');

  expect(useEditorStore.getState()).toMatchObject({ mode: 'finishes', selection: { id: getOpenDesign().rooms[0].id } });
});

test('a budget can be removed', () => {
  renderEstimate({ design: { ...createCornerRoomHouse(), budget: 500_000 } });

  pressText('Budget SAR 500,000');
  pressText('Remove budget');

  expect(getOpenDesign().budget).toBeNull();
});

test('a model shows its own total and no budget', () => {
  const payload = createCornerRoomHouse({ partitions: [], rooms: [] });
  renderEstimate({ modelId: 'model', models: [{ id: 'model', nameEn: 'Shell', roomNames: [], payload }] });

  expect(screen.getByText('49,575.00')).toBeOnTheScreen();
  expect(screen.queryByText('Set a budget')).toBeNull();
});

test('with no catalogue, the drawing can still be shared', async () => {
  const { fileSharer } = renderEstimate({ catalog: null });

  pressText('Export');
  pressText('DXF drawing');

  await waitFor(() =>
    expect(fileSharer.shareFile).toHaveBeenCalledWith('file:///exports/Corner room.dxf', expect.anything()),
  );
});

test('the crash report of a failed export omits the name of the design', async () => {
  const { fileSharer, crashReporter } = renderEstimate();
  fileSharer.shareFile.mockRejectedValue(
    Object.assign(new Error('Cannot read "Corner room.pdf"'), { code: 'ERR_FILE' }),
  );

  pressText('Export');
  pressText('PDF document');
  await screen.findByRole('alert');

  expect(crashReporter.recordError).toHaveBeenCalledWith(new Error('Export of format "pdf" failed with ERR_FILE'));
});
