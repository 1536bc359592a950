import { v5 as createNameBasedUuid } from 'uuid';

import type { CatalogItem } from '@/types/entities';

const ID_NAMESPACE = '6f1c2b7e-52a4-4d0b-9a63-0c8d7e41b5f2';

export const CURRENCY = 'SAR';

/** Ids derive from slugs, so regenerating the seeds keeps every stored design valid. */
export function getSampleId(slug: string): string {
  return createNameBasedUuid(slug, ID_NAMESPACE);
}

type RequiredFields = Pick<CatalogItem, 'category' | 'subtype' | 'nameEn' | 'nameAr' | 'unitPrice'>;

export function createSampleItem(slug: string, fields: RequiredFields & Partial<CatalogItem>): CatalogItem {
  return {
    id: getSampleId(slug),
    unit: 'piece',
    currency: CURRENCY,
    colors: [],
    widthM: null,
    depthM: null,
    heightM: null,
    imageKey: `catalog/${slug}.png`,
    coveragePerUnit: null,
    active: true,
    ...fields,
  };
}
