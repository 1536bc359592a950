import { LIGHT_PLAN_PALETTE } from '@/domain/drawing/palette';

import { buildDesign } from '../../dev/fixtures/buildDesign';
import { expect, test } from '../support/fixtures';

const createHouse = (furniture) =>
  buildDesign(
    'Two rooms',
    [20, 25],
    [
      {
        footprint: [5, 5, 15, 15],
        partitions: [[10.05, 5.2, 10.05, 14.8]],
        rooms: [
          ['living', 7, 9],
          ['bedroom', 12, 9],
        ],
        furniture,
      },
    ],
  );

const getRedItems = (page) => page.getByTestId('plan-canvas').locator(`path[fill="${LIGHT_PLAN_PALETTE.invalid}"]`);

async function expectWallGaps(app, fromLeft, fromTop) {
  await app.tapButton('Position and item');
  await expect(app.getControl('button', 'From left wall')).toHaveText(fromLeft);
  await expect(app.getControl('button', 'From top wall')).toHaveText(fromTop);
}

test('check 6: a sofa dragged onto a wall turns red and returns to its last valid spot', async ({ app, page }) => {
  await app.openDesign(createHouse([['three-seat-sofa', 7.3, 9.65]]));
  await app.setMode('furniture');

  await app.canvas.press([7.3, 9.65]);
  await app.canvas.moveTo([10.05, 11]);
  await expect(getRedItems(page)).toHaveCount(1);
  await app.canvas.release();

  await expect(app.getText(app.t('errors.placementOverlapsWall'))).toBeVisible();
  await expect(getRedItems(page)).toHaveCount(0);
  await expect(app.getControl('button', 'Undo')).toBeDisabled();
  await expectWallGaps(app, '1.00 m', '4.00 m');
});

test('a bed found by search lands in the tapped room and snaps into its corner', async ({ app, page }) => {
  await app.openDesign(createHouse([]));
  await app.setMode('furniture');

  await app.canvas.tap([12, 12]);
  await app.tapButton('Add item');
  await app.getControl('textbox', 'Search').fill('double bed');
  await page.getByRole('radio', { name: /^Double bed/ }).tap();
  await expect(page.getByText('· Bedroom')).toBeVisible();

  await app.canvas.drag([13.75, 10], [11.25, 6.2]);
  await expectWallGaps(app, '0.00 m', '0.00 m');
});

test('a wall dragged into a sofa flags it, and the count leads to a fix', async ({ app, page }) => {
  await app.openDesign(createHouse([['three-seat-sofa', 8.9, 7]]));
  await app.setMode('rooms');
  await app.canvas.drag([10.05, 13], [9.45, 13]);
  await expect(getRedItems(page)).toHaveCount(1);

  await app.setMode('furniture');
  await expect(app.getText('1 item needs a new place')).toBeVisible();
  await app.tapButton('Show');
  await app.tapButton('Find a spot');
  await expect(getRedItems(page)).toHaveCount(0);
});
