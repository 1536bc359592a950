import { parse as parseCsv } from 'csv-parse/sync';
import DxfParser from 'dxf-parser';

import { createFamilyVilla } from '../../dev/fixtures/familyVilla';
import { createCornerRoomHouse } from '../../frontend/__tests__/support/estimateFixtures';
import { exportFile, getRow, openEstimate, readDownload } from '../support/estimateActions';
import { expect, test } from '../support/fixtures';

async function openPdfHtml(app) {
  const html = await exportFile(app, 'pdf');
  const documentPage = await app.page.context().newPage();
  await documentPage.setContent(html);
  return documentPage;
}

test('the total is the same on the design card, in the editor, on Cost and in each export, offline', async ({
  app,
}) => {
  await app.storeDesign(createCornerRoomHouse());
  await app.signIn();
  await expect(app.getText('SAR 52,246')).toBeVisible();

  await app.getText('Corner room').tap();
  await expect(app.getControl('button', app.t('editor.openEstimate'))).toContainText('SAR 52,246');

  app.server.setOffline(true);
  await app.tapButton(app.t('editor.openEstimate'));
  await expect(app.getText('52,245.94')).toBeVisible();

  await app.tapButton('Export');
  expect(await exportFile(app, 'txt')).toContain('Total: SAR\u00A052,245.94');
  expect(parseCsv(await exportFile(app, 'csv'), { bom: true })).toContainEqual([
    'Total',
    '',
    '',
    '',
    '',
    '',
    '52245.94',
    '',
  ]);
  await expect((await openPdfHtml(app)).locator('tr.total', { hasText: 'Total' })).toHaveText('Total52,245.94');
});

test('a budget shows what is over or spare, on Cost and in the editor', async ({ app }) => {
  await openEstimate(app, createFamilyVilla());

  await app.tapButton('Set a budget');
  await app.submitInput('٦٠٠٬٠٠٠');
  await expect(app.getText('57,602 over budget')).toBeVisible();
  await expect(app.getControl('button', 'Fit to budget')).toBeVisible();

  await getRow(app, 'Budget SAR 600,000').tap();
  await app.submitInput('700,000');
  await app.tapButton('Back');

  await expect(app.getControl('tab', 'Furniture')).toBeVisible();
  await expect(app.getText('42,398 to spare')).toBeVisible();
});

test('a discontinued item leads to it in the editor', async ({ app }) => {
  await openEstimate(app, createCornerRoomHouse({ furniture: [['classic-sofa', 7, 7]] }));

  await getRow(app, 'discontinued — choose replacement').tap();

  await expect(app.getControl('tab', 'Furniture')).toHaveAttribute('aria-selected', 'true');
});

test('with no cached catalogue, areas work and cost waits for one connection', async ({ app, page }) => {
  await page.route('**/catalogue', (route) => route.abort());
  await openEstimate(app, createCornerRoomHouse());
  await expect(app.getText('Connect once to load prices')).toBeVisible();

  await app.tapTab('Areas');
  await expect(getRow(app, 'Bedroom')).toContainText('20.00 m²');

  await app.tapTab('Cost');
  await page.unroute('**/catalogue');
  await app.tapButton('Retry');
  await expect(app.getText('52,245.94')).toBeVisible();
});

test('a failed export says so, and Retry completes it', async ({ app, page }) => {
  await openEstimate(app, createCornerRoomHouse());
  await app.tapButton('Export');
  // The preview's file store keeps each file behind an object URL.
  const createObjectUrl = await page.evaluateHandle(() => URL.createObjectURL);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });

  await getRow(app, 'Text summary').tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(app.t('exporting.failed'));

  await createObjectUrl.evaluate((original) => void (URL.createObjectURL = original));
  expect(await readDownload(page, () => app.tapButton('Retry'))).toContain('Corner room');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeHidden();
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('a name with markup, a formula and path characters exports as text', async ({ app }) => {
    const name = '=1+1 <b>A & "B"</b> a/b:c فيلا، العائلة';
    await openEstimate(app, { ...createCornerRoomHouse(), name });
    await app.tapButton(app.t('exporting.title'));

    expect((await exportFile(app, 'txt')).split('\n')[0]).toBe(name);
    expect(parseCsv(await exportFile(app, 'csv'), { bom: true })[0][1]).toBe(`'${name}`);
    expect(new DxfParser().parseSync(await exportFile(app, 'dxf')).entities.map(({ text }) => text)).toContain(name);
    await expect((await openPdfHtml(app)).locator('h1')).toHaveText(name);
  });

  test('each page of the PDF prints on one A4 sheet, with its content above the footer', async ({ app }) => {
    await openEstimate(app, createFamilyVilla('ar'));
    await app.tapButton(app.t('exporting.title'));
    const documentPage = await openPdfHtml(app);

    const footerGaps = await documentPage
      .locator('.page')
      .evaluateAll((pages) =>
        pages.map(
          (page) =>
            page.querySelector('footer').getBoundingClientRect().top -
            page.querySelector('main').getBoundingClientRect().bottom,
        ),
      );
    const pdf = await documentPage.pdf({ format: 'A4' });

    expect(Math.min(...footerGaps)).toBeGreaterThan(0);
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(footerGaps.length);
  });
});
