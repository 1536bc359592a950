import { Image } from 'expo-image';

import { refreshCatalog, useCatalogStore } from '@/stores/catalogStore';

import { setUpApp } from '../support/appHarness';

const app = setUpApp();

beforeEach(() => app.signIn());

test('the catalogue and the models are there after an offline restart', async () => {
  const { catalog, models, catalogRevisionId } = useCatalogStore.getState();
  app.server.setOffline(true);
  await app.restart();

  expect(catalog.items.length).toBeGreaterThan(0);
  expect(useCatalogStore.getState()).toEqual({ catalog, models, catalogRevisionId, status: 'failed' });
});

test('an unchanged catalogue keeps its identity', async () => {
  const { catalog } = useCatalogStore.getState();
  await refreshCatalog();

  expect(useCatalogStore.getState().catalog).toBe(catalog);
});

test("the provider's price change arrives with the next refresh", async () => {
  app.server.database.exec('UPDATE catalog_items SET unit_price = 7');
  await refreshCatalog();

  expect(useCatalogStore.getState().catalog.items[0].unitPrice).toBe(7);
});

test('images are fetched into the disk cache', async () => {
  app.server.database.exec("UPDATE catalog_items SET image_key = 'catalog/oak.png'");
  await refreshCatalog();

  expect(Image.prefetch).toHaveBeenCalledWith(`${app.server.url}/media/catalog/oak.png`, 'disk');
});
