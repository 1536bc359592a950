import { fireEvent, screen } from '@testing-library/react-native';

import { FinishPickerSheet } from '@/components/finishes/FinishPickerSheet';
import { useCatalogStore } from '@/stores/catalogStore';
import { getOpenDesign, openDesign, useEditorStore } from '@/stores/editorStore';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { changeSampleItem } from '../../support/estimateFixtures';
import { renderWithProviders } from '../../support/renderWithProviders';

const villa = createFamilyVilla();
const majlis = villa.rooms.find(({ type }) => type === 'majlis');

function renderCeilingPicker(catalog = sampleCatalog) {
  const onClose = jest.fn();
  useCatalogStore.setState({ catalog, status: 'loaded' });
  openDesign(villa);
  renderWithProviders(
    <FinishPickerSheet target={{ kind: 'ceiling', ownerId: majlis.id, floor: 1 }} onClose={onClose} />,
  );
  return onClose;
}

const pressText = async (text) => fireEvent.press(await screen.findByText(text));

function listRoomTypes(slug) {
  return getOpenDesign()
    .rooms.filter(({ ceilingFinishId }) => ceilingFinishId === getSampleItem(slug).id)
    .map(({ type }) => type);
}

test('a swatch finishes the room and closes the sheet', async () => {
  const onClose = renderCeilingPicker();
  await pressText('Carved gypsum');

  expect(listRoomTypes('carved-gypsum')).toEqual(['majlis']);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('all rooms leave out kitchens and baths for a finish that does not suit them, in one undo step', async () => {
  renderCeilingPicker();
  await pressText('All rooms');
  await pressText('Carved gypsum');
  await screen.findByText('10 rooms will change.');
  await pressText('Apply');

  expect(listRoomTypes('carved-gypsum')).toHaveLength(10);
  expect(useEditorStore.temporal.getState().pastStates).toHaveLength(1);
});

test('a whole floor asks first when the finish does not suit its kitchen', async () => {
  renderCeilingPicker();
  await pressText('This floor');
  await pressText('Carved gypsum');

  expect(await screen.findByText('This finish is not made for kitchens and baths.')).toBeOnTheScreen();
  expect(getOpenDesign()).toBe(villa);
});

test('the details of a paint show the litres that the room needs', async () => {
  renderCeilingPicker();
  fireEvent.press(await screen.findByLabelText('Details of Anti-mould ceiling paint'));

  expect(await screen.findByText('4 L')).toBeOnTheScreen();
});

test('the current finish can be removed from its details', async () => {
  renderCeilingPicker();
  await pressText('Gypsum board');
  await pressText('Remove this finish');

  expect(listRoomTypes('gypsum-board')).toEqual(['living']);
});

test('a discontinued finish is replaced in every room that has it', async () => {
  renderCeilingPicker(changeSampleItem('gypsum-board', { active: false }));
  await screen.findByText('discontinued — choose replacement');
  await pressText('Replace everywhere');
  await pressText('Carved gypsum');

  expect(listRoomTypes('carved-gypsum')).toEqual(['majlis', 'living']);
});

test('a finish with no image, appearance or material can be chosen', async () => {
  renderCeilingPicker(
    changeSampleItem('carved-gypsum', { imageKey: null, appearance: undefined, material: undefined }),
  );
  await pressText('Other');
  await pressText('Carved gypsum');

  expect(listRoomTypes('carved-gypsum')).toEqual(['majlis']);
});

test('with no catalogue the sheet asks for one connection', async () => {
  renderCeilingPicker(null);

  expect(await screen.findByText('Connect once to load prices')).toBeOnTheScreen();
});
