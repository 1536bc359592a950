import type { CatalogItem } from '@/types/entities';

export interface ItemSize {
  readonly widthM: number;
  readonly depthM: number;
  readonly heightM: number;
}

const DEFAULT_SIZE: ItemSize = { widthM: 0.6, depthM: 0.6, heightM: 0.8 };

/** The size of a furniture item or stair, with a default for each dimension that the catalogue does not give. */
export function getItemSize(item: CatalogItem | undefined): ItemSize {
  return {
    widthM: item?.widthM ?? DEFAULT_SIZE.widthM,
    depthM: item?.depthM ?? DEFAULT_SIZE.depthM,
    heightM: item?.heightM ?? DEFAULT_SIZE.heightM,
  };
}
