import type { Catalog, CatalogItem, Design } from '@/types/entities';

import { getItemSize } from '../catalog/itemSize';
import { findCatalogItem } from '../catalog/lookup';
import { findMaxBy, findMinBy, getCyclicItem, groupBy } from '../collections';
import { isWetRoomSurface, listFinishableSurfaces, sumNetAreas } from '../design/finishes/finishScopes';
import { getDoorMechanism } from '../design/openings/openingGeometry';
import { listFlaggedFurniture } from '../design/placements/flags';
import { priceFinish } from '../estimate/factors';
import { findStandardPackage, getPackageFinishId } from '../estimate/finishPackages';
import type { MeasuredSurface } from '../estimate/measurements';
import { memoizeByIdentity } from '../memoize';

interface Swap {
  readonly id: string;
  /** For a surface with no finish yet, the standard package's, at which the move-in cost prices it. */
  readonly currentItem: CatalogItem;
  readonly item: CatalogItem;
  /** What the move-in cost falls by, unrounded. */
  readonly amount: number;
}

/** No two savings of one list share an object or change a size, so their amounts add up in any selection. */
export type Saving =
  | (Swap & { readonly kind: 'finish'; readonly surfaces: readonly MeasuredSurface[] })
  | (Swap & { readonly kind: 'opening' | 'furniture'; readonly pieceIds: readonly string[] });

/** "moderate" takes a finish that costs more than the standard package's only down to that one. */
export type SavingLevel = 'moderate' | 'maximum';

/** A smaller item no longer has the same role, like a table for four in place of one for six. */
const MIN_FURNITURE_SIZE_RATIO = 0.85;
const MIN_SAVING_AMOUNT = 1;

const getRole = ({ category, subtype }: CatalogItem) => `${category}/${subtype}`;
const getActiveItemsByRole = memoizeByIdentity((catalog: Catalog) =>
  groupBy(
    catalog.items.filter(({ active }) => active),
    getRole,
  ),
);
const listAlternatives = (catalog: Catalog, item: CatalogItem) =>
  getActiveItemsByRole(catalog).get(getRole(item)) ?? [];

function listFinishSavings(design: Design, catalog: Catalog, level: SavingLevel): Saving[] {
  const standardPackage = findStandardPackage(catalog);
  // Exterior walls with the same finish change together, so that the facade stays uniform.
  const groups = groupBy(
    listFinishableSurfaces(design),
    ({ kind, ownerId, finishId }) => `${kind}/${kind === 'facade' ? finishId : ownerId}`,
  );

  return [...groups].flatMap(([id, surfaces]): Saving[] => {
    const surface = getCyclicItem(surfaces, 0);
    const standardId = standardPackage ? getPackageFinishId(standardPackage, surface) : null;
    const currentItem = findCatalogItem(catalog, surface.finishId ?? standardId);
    const areaM2 = sumNetAreas(surfaces);
    const currentPrice = currentItem && priceFinish(surface.kind, areaM2, currentItem);
    if (!currentItem || !currentPrice) return [];

    const getAmount = (item: CatalogItem) =>
      currentPrice.cost - (priceFinish(surface.kind, areaM2, item)?.cost ?? Infinity);
    const cheaperItems = listAlternatives(catalog, currentItem).filter(
      (item) => (item.isWaterResistant || !isWetRoomSurface(surface)) && getAmount(item) > 0,
    );
    const standardItem = level === 'moderate' ? cheaperItems.find((item) => item.id === standardId) : undefined;
    const item = standardItem ?? findMaxBy(cheaperItems, (candidate) => getAmount(candidate));
    return item ? [{ id, kind: 'finish', surfaces, currentItem, item, amount: getAmount(item) }] : [];
  });
}

function createPieceSaving(
  kind: 'opening' | 'furniture',
  pieces: readonly { id: string; catalogItemId: string }[],
  catalog: Catalog,
  keepsRole: (item: CatalogItem, currentItem: CatalogItem) => boolean,
): Saving[] {
  const { id, catalogItemId } = getCyclicItem(pieces, 0);
  const currentItem = findCatalogItem(catalog, catalogItemId);
  if (currentItem?.unit !== 'piece') return [];
  const alternatives = listAlternatives(catalog, currentItem).filter(
    (item) => item.unit === 'piece' && keepsRole(item, currentItem),
  );
  const item = findMinBy(alternatives, ({ unitPrice }) => unitPrice);
  if (!item) return [];
  return [
    {
      id,
      kind,
      pieceIds: pieces.map((piece) => piece.id),
      currentItem,
      item,
      amount: (currentItem.unitPrice - item.unitPrice) * pieces.length,
    },
  ];
}

function listOpeningSavings(design: Design, catalog: Catalog): Saving[] {
  const groups = groupBy(
    design.openings,
    ({ catalogItemId, widthM, heightM }) => `${catalogItemId}/${widthM}/${heightM}`,
  );
  return [...groups.values()].flatMap((openings) => {
    const { widthM, heightM } = getCyclicItem(openings, 0);
    return createPieceSaving(
      'opening',
      openings,
      catalog,
      (item, currentItem) =>
        item.widthM === widthM &&
        item.heightM === heightM &&
        getDoorMechanism(item.appearance, widthM) === getDoorMechanism(currentItem.appearance, widthM),
    );
  });
}

function hasSimilarSize(item: CatalogItem, currentItem: CatalogItem): boolean {
  return (['widthM', 'depthM'] as const).every((dimension) => {
    const ratio = getItemSize(item)[dimension] / getItemSize(currentItem)[dimension];
    return ratio >= MIN_FURNITURE_SIZE_RATIO && ratio <= 1;
  });
}

function listFurnitureSavings(design: Design, catalog: Catalog): Saving[] {
  // A replacement lies within the old item's rectangle, so it fits wherever the old item is valid.
  const flaggedFurniture = new Set(listFlaggedFurniture(design, catalog));
  const groups = groupBy(
    design.furniture.filter((placement) => !flaggedFurniture.has(placement)),
    ({ catalogItemId }) => catalogItemId,
  );
  return [...groups.values()].flatMap((furniture) =>
    createPieceSaving('furniture', furniture, catalog, hasSimilarSize),
  );
}

/** Swaps to cheaper items that keep their role, largest saving first. */
export function listSavings(design: Design, catalog: Catalog, level: SavingLevel): Saving[] {
  return [
    ...listFinishSavings(design, catalog, level),
    ...listOpeningSavings(design, catalog),
    ...listFurnitureSavings(design, catalog),
  ]
    .filter(({ amount }) => amount >= MIN_SAVING_AMOUNT)
    .sort((a, b) => b.amount - a.amount);
}
