import { createBlankDesign } from '@/domain/design/createDesign';

import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { expect, test } from '../support/fixtures';

const villa = createFamilyVilla();

// Every stroke misses its position, as a finger would, so each wall's distance is typed afterwards.
const ROUGH_WALLS = [
  { from: [8.5, 6.1], to: [8.7, 20.2], label: 'Space on the left', distanceM: 4 },
  { from: [4.1, 10.5], to: [8.4, 10.4], label: 'Space above', distanceM: 4 },
  { from: [4.1, 14.5], to: [8.6, 14.7], label: 'Space above', distanceM: 4.4 },
  { from: [8.5, 12], to: [16.2, 11.8], label: 'Space above', distanceM: 5.5 },
  { from: [12, 12], to: [11.9, 20], label: 'Space on the left', distanceM: 3.4 },
  { from: [12, 13.6], to: [16, 13.7], label: 'Space above', distanceM: 2 },
  { from: [12, 15.8], to: [16, 15.6], label: 'Space above', distanceM: 1.5 },
];

const ROOMS = [
  { position: [6, 8], type: 'kitchen', areaM2: 16 },
  { position: [6, 18], type: 'majlis', areaM2: 20 },
  { position: [6, 12.5], type: 'other', areaM2: 17.6 },
  { position: [12, 8], type: 'living', areaM2: 41.25 },
  { position: [14, 18], type: 'bedroom', areaM2: 17.2 },
  { position: [14, 12.7], type: 'bath', areaM2: 8 },
  { position: [15.3, 14.9], type: 'storage', areaM2: 6 },
  { position: [10, 17], type: 'corridor', areaM2: 27.2 },
];

test('a ground floor of eight exact rooms is drawn in at most 45 gestures', async ({ app, page }) => {
  await app.openDesign(createBlankDesign('Empty house', villa.plot, villa.footprints[0].vertices));
  await page.evaluate(() => {
    window.gestureCount = 0;
    document.addEventListener('touchstart', () => (window.gestureCount += 1), true);
  });

  for (const { from, to, label, distanceM } of ROUGH_WALLS) {
    await app.canvas.drag(from, to);
    await app.typeNumber(label, distanceM);
  }
  await app.setMode('rooms');
  for (const { position, type } of ROOMS) {
    await app.canvas.tap(position);
    await app.tapChoice(app.t(`common.roomTypes.${type}`));
  }

  const getStoredAreas = async () => (await app.listStoredDesigns())[0].rooms.map(({ areaM2 }) => areaM2);
  await expect.poll(getStoredAreas).toEqual(ROOMS.map(({ areaM2 }) => areaM2));
  expect(await page.evaluate(() => window.gestureCount)).toBe(38);
});

test('dragging a wall updates both rooms live, and one undo restores them', async ({ app }) => {
  await app.openDesign(villa);

  await app.canvas.press([7.5, 10.25]);
  await app.canvas.moveTo([7.5, 9.25]);
  await expect(app.getText('12.00 m²')).toBeVisible();
  await expect(app.getText('21.60 m²')).toBeVisible();
  await app.canvas.release();

  await app.tapButton('Undo');
  await expect(app.getText('16.00 m²')).toBeVisible();
  await expect(app.getControl('button', 'Undo')).toBeDisabled();
});

test('a room size that cannot fit names the largest that can', async ({ app, page }) => {
  await app.openDesign(villa);
  await app.canvas.tap([14, 14.6]);
  await app.typeNumber('Depth', 12);

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/\d\.\d\d m/);
});

test('deleting a wall shows the merged room first', async ({ app }) => {
  await app.openDesign(villa);
  await app.setMode('walls');
  await app.canvas.tap([7.3, 10.25]);
  await app.tapButton('Delete wall');

  await expect(app.getText('34.00 m²')).toBeVisible();
  await expect(app.getControl('button', 'Undo')).toBeDisabled();
  await app.tapButton('Delete');
  await expect.poll(async () => (await app.listStoredDesigns())[0].rooms.length).toBe(villa.rooms.length - 1);
});

test('a pinch zooms the plan, and the fit button restores it', async ({ app }) => {
  await app.openDesign(villa);
  const getZoom = async () => (await app.canvas.getViewport()).pointsPerMeter;
  const fittedZoom = await getZoom();

  await app.canvas.pinch([10, 13], 2);
  expect(await getZoom()).toBeCloseTo(fittedZoom * 2, 0);

  await app.tapButton('Fit to screen');
  expect(await getZoom()).toBeCloseTo(fittedZoom, 0);
});
