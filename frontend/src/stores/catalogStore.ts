import { Image } from 'expo-image';
import { create } from 'zustand';

import { ApiError } from '@/services/api/apiError';
import { getMediaUrl } from '@/services/api/mediaUrl';
import { reportError } from '@/services/platform/reportError';
import { catalogSchema, modelsSchema } from '@/services/storage/catalogSchema';
import { createCachedResource } from '@/services/sync/cachedResource';
import type { Catalog, ModelDesign } from '@/types/entities';

import { getSession } from './authStore';
import { showStorageError } from './storageErrors';

interface CatalogState {
  /** Null until this phone has loaded it once. The object changes only when the server's data does. */
  readonly catalog: Catalog | null;
  /** Differs for each downloaded catalogue, and holds across restarts. */
  readonly catalogRevisionId: string | null;
  readonly models: readonly ModelDesign[] | null;
  /** Of the latest refresh. After "failed", `catalog` and `models` still hold what was cached. */
  readonly status: 'loading' | 'loaded' | 'failed';
}

export const useCatalogStore = create<CatalogState>(() => ({
  catalog: null,
  catalogRevisionId: null,
  models: null,
  status: 'loading',
}));

const { getState, setState } = useCatalogStore;

const catalogResource = createCachedResource('catalog', catalogSchema, (catalog, catalogRevisionId) =>
  setState({ catalog, catalogRevisionId }),
);
const modelsResource = createCachedResource('models', modelsSchema, (models) => setState({ models }));

/** Runs after every refresh, because the system can evict images. A cached image causes no request. */
function prefetchImages(): void {
  const { catalog, models } = getState();
  for (const { imageKey } of [...(models ?? []), ...(catalog?.items ?? [])]) {
    if (imageKey) Image.prefetch(getMediaUrl(imageKey), 'disk').catch(reportError);
  }
}

export async function restoreCatalog(): Promise<void> {
  await catalogResource.restore();
  await modelsResource.restore();
}

/** Downloads the catalogue and the models if they have changed. A failure shows in `status`. */
export async function refreshCatalog(): Promise<void> {
  const { api } = getSession();
  setState({ status: 'loading' });
  try {
    await Promise.all([catalogResource.refresh(api.getCatalog), modelsResource.refresh(api.getModels)]);
  } catch (error) {
    if (!(error instanceof ApiError)) showStorageError(error);
    setState({ status: 'failed' });
    return;
  }
  setState({ status: 'loaded' });
  prefetchImages();
}
