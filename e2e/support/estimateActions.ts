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
