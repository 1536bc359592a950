import { expect } from '@playwright/test';

/** Taps a size field of the Plot screen and types into it. */
export async function typeSize(app, label, text) {
  const field = app.getControl('textbox', label);
  await field.tap();
  await field.fill(String(text));
}

export async function typeWidthAndDepth(app, [width, depth]) {
  await typeSize(app, app.t('common.width'), width);
  await typeSize(app, app.t('common.depth'), depth);
}

/** Goes from My Designs to the building step, on a rectangular plot whose top left corner is (0, 0). */
export async function enterRectangularPlot(app, plotSize) {
  await app.tapButton(app.t('designs.newBlank'));
  await typeWidthAndDepth(app, plotSize);
  await app.tapButton(app.t('common.next'));
  await expect(app.getText(app.t('plot.titles.building'))).toBeVisible();
}

/** Goes from My Designs to the editor. Sizes are [width, depth]. Returns the top left corner of the house. */
export async function createRectangularDesign(app, { plot, house }) {
  const previousIds = (await app.listStoredDesigns()).map(({ id }) => id);
  const findNewDesign = async () => (await app.listStoredDesigns()).find(({ id }) => !previousIds.includes(id));

  await enterRectangularPlot(app, plot);
  await typeWidthAndDepth(app, house);
  await app.tapButton(app.t('common.next'));
  await expect(app.getControl('tab', app.t('editor.modes.walls'))).toBeVisible();

  await expect.poll(findNewDesign).toBeDefined();
  return (await findNewDesign()).footprints[0].vertices[0];
}

/** On the plot step. `lengths` holds the sides and then the diagonals; an empty string skips one. */
export async function enterDeed(app, sideCount, lengths) {
  await app.tapTab(app.t('plot.shapes.deed'));
  await app.tapChoice(String(sideCount));
  await app.tapButton(app.t('plot.deed.typeLengths'));
  for (const length of lengths) await submitDeedLength(app, length);
}

export async function submitDeedLength(app, length) {
  const field = app.page.getByRole('textbox').last();
  await field.fill(String(length));
  await field.press('Enter');
}
