import { create } from 'zustand';

import { listActiveItems } from '@/domain/catalog/lookup';
import type { WallAddition } from '@/domain/tools/openings/openingTool';
import type { Catalog, Opening, Outdoor } from '@/types/entities';

export type AdditionKind = Opening['kind'] | Outdoor['kind'];

interface OpeningModeState {
  readonly kind: AdditionKind;
  /** The product that was last picked for each kind. */
  readonly itemIds: Partial<Record<AdditionKind, string>>;
}

const INITIAL_STATE: OpeningModeState = { kind: 'door', itemIds: {} };

export const useOpeningModeStore = create(() => INITIAL_STATE);

export function setAdditionKind(kind: AdditionKind): void {
  useOpeningModeStore.setState({ kind });
}

export function setAdditionItem(itemId: string): void {
  useOpeningModeStore.setState(({ kind, itemIds }) => ({ itemIds: { ...itemIds, [kind]: itemId } }));
}

export function resetOpeningMode(): void {
  useOpeningModeStore.setState(INITIAL_STATE);
}

/** Defaults to the first product of the kind. Undefined when `catalog` offers none. */
export function getWallAddition(
  { kind, itemIds }: OpeningModeState,
  catalog: Catalog | null,
): WallAddition | undefined {
  if (kind === 'terrace' || kind === 'balcony') return kind;
  const items = catalog ? listActiveItems(catalog, 'opening', kind) : [];
  return items.find(({ id }) => id === itemIds[kind]) ?? items[0];
}
