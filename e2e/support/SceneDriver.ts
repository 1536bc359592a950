import { hash } from 'node:crypto';

import { expect } from '@playwright/test';

/** Touches the 3D view. Positions are [x, y] as ratios of its width and height. */
export class SceneDriver {
  constructor(app) {
    this.app = app;
    this.picture = app.page.getByTestId('scene-viewport').locator('[aria-busy]').first();
  }

  async waitForFrame() {
    await this.app.page.getByRole('dialog').waitFor({ state: 'hidden' });
    await expect(this.picture).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
    await this.app.page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
  }

  async openView() {
    await this.app.tapButton(this.app.t('editor.view3d'));
    await this.waitForFrame();
  }

  async setMode(mode) {
    await this.app.tapTab(this.app.t(`scene.modes.${mode}`));
    await this.waitForFrame();
  }

  async toScreenPoint([xRatio, yRatio]) {
    const { x, y, width, height } = await this.picture.boundingBox();
    return { x: x + width * xRatio, y: y + height * yRatio };
  }

  async tap(position) {
    await this.waitForFrame();
    const { x, y } = await this.toScreenPoint(position);
    await this.app.page.touchscreen.tap(x, y);
  }

  async drag(from, to) {
    const { canvas } = this.app;
    const midpoint = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
    await canvas.dispatchTouch('touchStart', [await this.toScreenPoint(from)]);
    for (const position of [midpoint, to])
      await canvas.dispatchTouch('touchMove', [await this.toScreenPoint(position)]);
    await canvas.release();
  }

  async spreadFingers() {
    const { canvas } = this.app;
    const { x, y } = await this.toScreenPoint([0.5, 0.5]);
    const getTouchPoints = (radius) => [-radius, radius].map((offset) => ({ x: x + offset, y }));
    await canvas.dispatchTouch('touchStart', getTouchPoints(40));
    for (const radius of [65, 80, 100]) await canvas.dispatchTouch('touchMove', getTouchPoints(radius));
    await canvas.release();
  }

  /** A hash of the middle of the picture, which is clear of every floating control. */
  async capturePicture() {
    await this.waitForFrame();
    const { x, y, width, height } = await this.picture.boundingBox();
    const clip = { x, y: y + height * 0.35, width, height: height * 0.3 };
    return hash('sha1', await this.app.page.screenshot({ clip }));
  }
}

/** Makes the page behave like a phone whose GL context cannot be created. */
export function disableWebGl(page) {
  return page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}

/** Call it before the app loads. Returns a function that reads how often each of `methodNames` has been called. */
export async function countGlCalls(page, methodNames) {
  await page.addInitScript((names) => {
    window.glCallCounts = Object.fromEntries(names.map((name) => [name, 0]));
    for (const name of names) {
      const method = WebGL2RenderingContext.prototype[name];
      WebGL2RenderingContext.prototype[name] = function countCall(...parameters) {
        window.glCallCounts[name] += 1;
        return method.apply(this, parameters);
      };
    }
  }, methodNames);
  return () => page.evaluate(() => window.glCallCounts);
}
