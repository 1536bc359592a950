import path from 'node:path';

import { expect, test } from '@playwright/test';

import { FORMATTERS } from '@/i18n/formatters';

import { CanvasDriver } from './CanvasDriver';

export const TEST_EMAIL = 'customer@midmak.test';

/** One phone that runs the app against the test's server, in the language of the `locale` option. */
export class AppDriver {
  constructor(page, server, locale) {
    this.page = page;
    this.server = server;
    this.canvas = new CanvasDriver(page);
    this.format = FORMATTERS[locale.startsWith('ar') ? 'ar' : 'en'];
    this.t = this.format.t;
  }

  launch() {
    return this.page.goto(`${process.env.E2E_APP_URL}/?apiUrl=${this.server.url}`);
  }

  /** Finds a control in the top sheet when one is open, and otherwise on the visible screen. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  tapButton(name) {
    return this.getControl('button', name).tap();
  }

  /** Taps a home tab, an editor mode or a segment. */
  tapTab(name) {
    return this.getControl('tab', name).tap();
  }

  /** Taps a chip or a choice card. */
  tapChoice(name) {
    return this.getControl('radio', name).tap();
  }

  setMode(mode) {
    return this.tapTab(this.t(`editor.modes.${mode}`));
  }

  /** Types into the open input sheet and taps Done. */
  async submitInput(text) {
    await this.page.getByRole('dialog').last().getByRole('textbox').fill(String(text));
    await this.tapButton(this.t('common.done'));
  }

  /** Taps the stepper or dimension named `label` and types a value. */
  async typeNumber(label, text) {
    await this.tapButton(label);
    await this.submitInput(text);
  }

  async signIn(email = TEST_EMAIL) {
    await this.launch();
    await this.getControl('textbox', this.t('auth.email')).fill(email);
    await this.tapButton(this.t('auth.signIn'));
    const codeField = this.getControl('textbox', this.t('auth.code'));
    await codeField.waitFor();
    await codeField.fill(await this.server.getLatestCode(email));
    await expect(this.getControl('tab', this.t('common.tabs.designs'))).toBeVisible();
  }

  /** Calls the server as TEST_EMAIL, beside the app. */
  async requestApi(method, route, body) {
    this.token ??= (await this.server.signIn(TEST_EMAIL, this.format.locale)).token;
    const response = await fetch(this.server.url + route, {
      method,
      headers: { authorization: `Bearer ${this.token}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${await response.text()}`);
    return response.json();
  }

  storeDesign(design) {
    return this.requestApi('PUT', `/designs/${design.id}`, design);
  }

  async listStoredDesigns() {
    return (await this.requestApi('GET', '/designs')).designs;
  }

  /** Stores `design` on the server, signs in and opens it in the editor. */
  async openDesign(design) {
    await this.storeDesign(design);
    await this.signIn();
    await this.getText(design.name).tap();
    await this.canvas.getViewport();
  }

  async captureScreenshot(name) {
    const variantName = test.info().project.name;
    // Images and deferred drawings have no common signal for being finished.
    await this.page.waitForTimeout(400);
    await this.page.screenshot({ path: path.join(__dirname, '../output/screenshots', variantName, `${name}.png`) });
  }
}
