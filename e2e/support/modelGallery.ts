export async function openGallery(app) {
  await app.signIn();
  await app.tapTab(app.t('common.tabs.models'));
}

export function chooseFilter(app, field, label) {
  const group = app.page.getByRole('radiogroup', { name: app.t(`models.filters.${field}`) });
  return group.getByRole('radio', { name: label }).tap();
}

/** Goes from the gallery to the preview of the seeded model `nameEn`, and returns that model as the server has it. */
export async function openPreview(app, nameEn) {
  const model = (await app.requestApi('GET', '/models')).find((candidate) => candidate.nameEn === nameEn);
  await app.page
    .getByTestId('model-card')
    .filter({ hasText: app.format.getName(model) })
    .tap();
  await app.canvas.getViewport();
  return model;
}
