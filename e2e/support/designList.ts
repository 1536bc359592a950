import { expect } from '@playwright/test';

import { cloneDesign } from '@/domain/design/createDesign';
import { createApiClient } from '@/services/api/apiClient';

import { createFamilyVilla } from '../../dev/fixtures/familyVilla';

export function createNamedVilla(name, overrides = {}) {
  return cloneDesign(createFamilyVilla(), { name, ...overrides });
}

export function getCard(app, name) {
  return app.page.getByTestId('design-card').filter({ has: app.page.getByText(name, { exact: true }), visible: true });
}

export function expectSyncState(app, name, syncState) {
  return expect(getCard(app, name)).toContainText(app.t(`sync.states.${syncState}`));
}

export async function chooseMenuAction(app, name, actionLabel) {
  await app.tapButton(app.t('designs.menu', { name }));
  await app.tapButton(actionLabel);
}

export async function renameFromMenu(app, name, newName) {
  await chooseMenuAction(app, name, app.t('designs.rename'));
  await app.submitInput(newName);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

/** Drags a card from its end towards its start, which reveals its actions. */
export async function swipeCard(app, name) {
  await getCard(app, name).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await getCard(app, name).boundingBox();
  const getTouchPoint = (offset) => ({ x: x + width / 2 + (app.format.isRtl ? -offset : offset), y: y + height / 2 });
  await app.canvas.dispatchTouch('touchStart', [getTouchPoint(100)]);
  for (const offset of [70, 40, 0, -50, -100]) await app.canvas.dispatchTouch('touchMove', [getTouchPoint(offset)]);
  await app.canvas.dispatchTouch('touchEnd', []);
}

export async function setOffline(app, isOffline) {
  await app.page.context().setOffline(isOffline);
  // NetInfo reads navigator.onLine when the connection's change event fires, and Chromium updates the two separately.
  await app.page.waitForFunction((isOnline) => navigator.onLine === isOnline, !isOffline);
  await app.page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** Deletes a design that `app.storeDesign` stored, as another device would. */
export function deleteOnServer(app, designId) {
  return createApiClient({ apiUrl: app.server.url, token: app.token }).deleteDesign(designId);
}
