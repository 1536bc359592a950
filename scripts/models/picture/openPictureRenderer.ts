import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import type { PictureRequest, renderExterior } from './renderExterior';
import { CHROMIUM_OPTIONS } from '../../../e2e/support/chromium';

/** The page's global that holds the exports of the bundle. */
declare const pictureBundle: { renderExterior: typeof renderExterior };

/** Runs the app's 3D renderer in Chromium, because Node has no WebGL. */
export async function openPictureRenderer() {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'renderExterior.ts')],
    bundle: true,
    globalName: 'pictureBundle',
    write: false,
  });
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const page = await browser.newPage();
  for (const { text } of outputFiles) await page.addScriptTag({ content: text });

  return {
    async renderPicture(request: PictureRequest): Promise<Buffer> {
      const dataUrl = await page.evaluate((pageRequest) => pictureBundle.renderExterior(pageRequest), request);
      return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    },
    close: () => browser.close(),
  };
}
