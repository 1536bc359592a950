export async function openFinishes(app, design) {
  await app.openDesign(design);
  await app.setMode('finishes');
}

/** A swatch or package card, in the top sheet when one is open. */
export function getSwatch(app, name) {
  return app.page
    .getByRole('radio')
    .filter({ has: app.page.getByText(name, { exact: true }) })
    .last();
}

export function discontinueItem(server, item) {
  server.database.prepare('UPDATE catalog_items SET active = 0 WHERE id = ?').run(item.id);
}

/** Looks in the panel, because the mode toolbar also has a tab named "Walls". */
export function showSurfaceTab(app, kind) {
  return app.page
    .getByTestId('workspace-panel')
    .getByRole('tab', { name: app.t(`common.surfaces.${kind}`) })
    .tap();
}
