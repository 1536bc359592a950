import { readFile } from 'node:fs/promises';

export async function openEstimate(app, design) {
  await app.openDesign(design);
  await app.tapButton(app.t('editor.openEstimate'));
}

/** The pressable row that shows `text`. */
export function getRow(app, text) {
  const { page } = app;
  return page
    .getByRole('button')
    .filter({ has: page.getByText(text, { exact: true }) })
    .first();
}

export async function readDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path(), 'utf8');
}

/** The export sheet must be open. In the browser preview, a PDF arrives as its HTML. */
export function exportFile(app, format) {
  return readDownload(app.page, () => getRow(app, app.t(`exporting.formats.${format}.title`)).tap());
}
