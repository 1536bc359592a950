import type { CatalogItem, Opening } from '@/types/entities';

const OPENING_KINDS: readonly Opening['kind'][] = ['door', 'window', 'mainEntrance'];

/** For a dimension that the catalogue does not give. */
const DEFAULT_SIZES = {
  door: { widthM: 0.9, heightM: 2.1 },
  window: { widthM: 1.2, heightM: 1.2 },
  mainEntrance: { widthM: 1.1, heightM: 2.2 },
};

/** The fields of an opening that its catalogue item decides. */
export function getOpeningProduct(item: CatalogItem): Pick<Opening, 'kind' | 'widthM' | 'heightM' | 'catalogItemId'> {
  const kind = OPENING_KINDS.find((candidate) => candidate === item.subtype);
  if (!kind) throw new RangeError(`subtype "${item.subtype}" of item "${item.id}" is not an opening kind`);
  const { widthM, heightM } = DEFAULT_SIZES[kind];
  return { kind, widthM: item.widthM ?? widthM, heightM: item.heightM ?? heightM, catalogItemId: item.id };
}
