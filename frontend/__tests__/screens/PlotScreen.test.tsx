import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PlotScreen } from '@/screens/PlotScreen';
import { useCatalogStore } from '@/stores/catalogStore';
import { addDesign, loadDesign } from '@/stores/designsStore';
import { useToastStore } from '@/stores/toastStore';

import { createFamilyVilla } from '../../../dev/fixtures/familyVilla';
import { validateDesign } from '../../../dev/fixtures/validateDesign';
import { setUpApp } from '../support/appHarness';
import { dragCanvas, layOutCanvas, sendTouches, tapCanvas } from '../support/canvasTouch';
import { createBox, createHouse } from '../support/houseFixtures';
import { DEED_SIDES } from '../support/plotFixtures';
import { renderWithProviders } from '../support/renderWithProviders';

const mockOpenEditor = jest.fn();
jest.mock('@/hooks/useOpenEditor', () => ({ useOpenEditor: () => mockOpenEditor }));

const app = setUpApp();

const pressLastLabeled = (label) => act(async () => fireEvent.press(screen.getAllByLabelText(label).at(-1)));
const getNextButton = () => screen.getByLabelText('Next');

async function renderScreen(params = undefined) {
  renderWithProviders(<PlotScreen route={{ params }} />);
  await layOutCanvas();
}

async function reopenScreen(params = undefined) {
  await act(async () => screen.unmount());
  await renderScreen(params);
}

async function typeSize(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

async function typeDeedSides(lengths) {
  await pressLastLabeled('From the deed');
  await pressLastLabeled(String(lengths.length));
  await pressLastLabeled('Type the lengths');
  for (const length of lengths) {
    fireEvent.changeText(screen.getByLabelText(/^Side \d–\d$/), String(length));
    await pressLastLabeled('Next');
  }
}

async function saveAndLoadDesign() {
  await pressLastLabeled('Next');
  await waitFor(() => expect(mockOpenEditor).toHaveBeenCalled());
  return loadDesign(mockOpenEditor.mock.lastCall[0]);
}

beforeEach(() => app.signIn());

describe('the plot step', () => {
  beforeEach(() => renderScreen());

  test.each(['٢٠٫٥', '20,5'])('reads a width of %s as 20.5', async (text) => {
    await typeSize('Width', text);
    expect(screen.getByLabelText('Plot area: 512.5 m²')).toBeOnTheScreen();
  });

  test('keeps unreadable text, names the cause and blocks Next', async () => {
    await typeSize('Width', '20.555');
    expect(screen.getByDisplayValue('20.555')).toBeOnTheScreen();
    expect(screen.getByText(/^Width: Use at most two decimals/)).toBeOnTheScreen();
    expect(getNextButton()).toBeDisabled();
  });

  test('validates a size that was typed just before Next', async () => {
    fireEvent.changeText(screen.getByLabelText('Width'), '3');
    await pressLastLabeled('Next');
    expect(screen.getByText('A plot must be at least 100 m². Make it larger.')).toBeOnTheScreen();
  });

  test('shows the area during a drag', async () => {
    await sendTouches('onTouchesDown', [20, 5]);
    await sendTouches('onTouchesMove', [22, 5]);
    expect(screen.getByLabelText('Plot area: 550 m²')).toBeOnTheScreen();
  });

  test('undoes and redoes a drag as one step', async () => {
    await dragCanvas([20, 5], [22, 5]);
    await pressLastLabeled('Undo');
    expect(screen.getByLabelText('Undo')).toBeDisabled();
    await pressLastLabeled('Redo');
    expect(screen.getByLabelText('Plot area: 550 m²')).toBeOnTheScreen();
  });

  test('selects a corner that is added to a side', async () => {
    await tapCanvas([0, 5]);
    await pressLastLabeled('Add corner');
    expect(screen.getByText('Corner 5')).toBeOnTheScreen();
  });

  test('refuses to delete a corner of a triangle', async () => {
    for (const corner of [
      [0, 0],
      [20, 0],
    ]) {
      await tapCanvas(corner);
      await pressLastLabeled('Delete corner');
    }
    expect(screen.getByText('A shape needs at least 3 corners. Add another first.')).toBeOnTheScreen();
  });

  test('calls the area of a deed without diagonals approximate', async () => {
    await typeDeedSides(DEED_SIDES);
    await pressLastLabeled('Skip');
    await pressLastLabeled('Skip');
    expect(screen.getByLabelText('Approximate area: 461.53 m²')).toBeOnTheScreen();
  });

  test('names an impossible deed side', async () => {
    await typeDeedSides([22, 133.4, 9.22, 19, 20]);
    expect(screen.getByText(/^Side 2–3 is too long .* at most 70.21 m/)).toBeOnTheScreen();
  });

  test('returns to an impossible deed side', async () => {
    await typeDeedSides([22, 133.4, 9.22, 19, 20]);
    expect(screen.getByDisplayValue('133.4')).toBeOnTheScreen();
  });
});

describe('the building step', () => {
  beforeEach(async () => {
    await renderScreen();
    await typeSize('Depth', '30');
    await pressLastLabeled('Next');
  });

  test('stores the typed size and distance in the new design', async () => {
    await typeSize('Width', '10');
    await pressLastLabeled('To street 3–4: 8.00');
    fireEvent.changeText(screen.getByDisplayValue('8'), '5.25');
    await pressLastLabeled('Done');
    expect(await saveAndLoadDesign()).toMatchObject({
      name: 'My house',
      plot: { areaM2: 600 },
      footprints: [{ vertices: createBox(4, 10.75, 14, 24.75) }],
    });
  });

  test('keeps a sheet open when its keyboard shrinks the plan', async () => {
    await pressLastLabeled('Wall length: 12.00');
    const canvas = screen.getByTestId('plan-canvas', { includeHiddenElements: true });
    await act(async () => fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 390, height: 150 } } }));
    expect(screen.getByDisplayValue('12')).toBeOnTheScreen();
  });

  test('advises on a crossed setback without blocking Next', async () => {
    await typeSize('Width', '19');
    expect(screen.getByText(/^We advise 3 m from a street/)).toBeOnTheScreen();
    expect(getNextButton()).toBeEnabled();
  });

  test('is restored after leaving', async () => {
    await pressLastLabeled('L shape');
    await reopenScreen();
    expect(screen.getByLabelText('Building: 138 m²')).toBeOnTheScreen();
  });

  test('is not restored once the design exists', async () => {
    await saveAndLoadDesign();
    await reopenScreen();
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  test('can be saved again after storage has refused', async () => {
    app.setStorageFull(true);
    await pressLastLabeled('Next');
    await waitFor(() => expect(useToastStore.getState().toast.kind).toBe('error'));
    app.setStorageFull(false);
    expect((await saveAndLoadDesign()).plot.areaM2).toBe(600);
  });

  test('starts over after a confirmation', async () => {
    await pressLastLabeled('Start over');
    await pressLastLabeled('Start over');
    expect(screen.getByLabelText('Plot area: 500 m²')).toBeOnTheScreen();
  });
});

test('a design can be started with no catalogue', async () => {
  useCatalogStore.setState({ catalog: null });
  await renderScreen();
  await pressLastLabeled('Next');
  expect(validateDesign(await saveAndLoadDesign())).toEqual([]);
});

describe('putting a model on a plot', () => {
  const createModel = (payload) => ({ id: payload.id, nameAr: 'نموذج', nameEn: 'Palm', roomNames: [], payload });
  const models = [createModel(createFamilyVilla()), createModel(createHouse())];
  const getParams = (model) => ({ purpose: 'placeModel', modelId: model.id });

  beforeEach(() => useCatalogStore.setState({ models }));

  test('ends in a copy of the model on the plot of another design', async () => {
    await addDesign(createHouse());
    await renderScreen(getParams(models[0]));
    await pressLastLabeled('Use a plot from my designs');
    fireEvent.press(await screen.findByText('900 m²'));
    await pressLastLabeled('Next');
    await pressLastLabeled('Rotate 90°');
    const design = await saveAndLoadDesign();
    expect(design).toMatchObject({ name: 'Palm', sourceModelId: models[0].id, floors: 2, plot: { areaM2: 900 } });
    expect(validateDesign(design)).toEqual([]);
  });

  test('numbers a name that another design has', async () => {
    await addDesign({ ...createHouse(), name: 'Palm' });
    await renderScreen(getParams(models[1]));
    await pressLastLabeled('Next');
    expect((await saveAndLoadDesign()).name).toBe('Palm 2');
  });

  test('blocks Next when the house does not fit', async () => {
    await renderScreen(getParams(models[0]));
    await typeSize('Width', '10');
    await pressLastLabeled('Next');
    expect(screen.getByText(/^Part of the house is outside the plot/)).toBeOnTheScreen();
    expect(getNextButton()).toBeDisabled();
  });

  test('keeps the plot for the next model', async () => {
    await renderScreen(getParams(models[0]));
    await typeSize('Width', '10');
    await reopenScreen(getParams(models[1]));
    expect(screen.getByLabelText('Plot area: 250 m²')).toBeOnTheScreen();
  });

  test('says so when the model is gone', async () => {
    renderWithProviders(<PlotScreen route={{ params: getParams({ id: 'removed' }) }} />);
    expect(await screen.findByText('This house is no longer available')).toBeOnTheScreen();
  });
});
