import type { CatalogItem, Surface } from '@/types/entities';

import { SLAB_THICKNESS_M } from '../design/constants';

/** One step from a measurement to a quantity. The working prints the same objects that the calculation applies. */
export interface Factor {
  readonly name: 'slabThickness' | 'foundationSection' | 'blocksPerM2' | 'waste' | 'coverage' | 'coats';
  readonly operator: '×' | '÷';
  readonly value: number;
}

export const SLAB_FACTOR: Factor = { name: 'slabThickness', operator: '×', value: SLAB_THICKNESS_M };
export const FOUNDATION_FACTOR: Factor = { name: 'foundationSection', operator: '×', value: 0.3 };
export const BLOCK_FACTOR: Factor = { name: 'blocksPerM2', operator: '×', value: 12.5 };
export const WASTE_FACTOR: Factor = { name: 'waste', operator: '×', value: 1.05 };
export const COAT_FACTOR: Factor = { name: 'coats', operator: '×', value: 2 };

export function applyFactors(amount: number, factors: readonly Factor[]): number {
  return factors.reduce((result, { operator, value }) => (operator === '×' ? result * value : result / value), amount);
}

/** The unit that a finish is measured in. It differs from `item.unit` when that cannot be derived from an area. */
export function getFinishUnit(item: CatalogItem | null): 'litre' | 'm2' {
  return item?.unit === 'litre' && item.coveragePerUnit ? 'litre' : 'm2';
}

/** The factors from a surface's net area to a quantity in `getFinishUnit(item)`. */
export function getFinishFactors(surface: Surface, item: CatalogItem | null): Factor[] {
  if (item?.unit === 'litre' && item.coveragePerUnit) {
    return [{ name: 'coverage', operator: '÷', value: item.coveragePerUnit }, COAT_FACTOR];
  }
  return surface === 'floor' || surface === 'outdoor' ? [WASTE_FACTOR] : [];
}

/**
 * The unrounded quantity and cost of `item` on `netAreaM2` of a surface, or null when its unit does not suit an area.
 * Both are linear in `netAreaM2`, so several surfaces of one kind can be priced from their summed area.
 */
export function priceFinish(
  surface: Surface,
  netAreaM2: number,
  item: CatalogItem,
): { quantity: number; cost: number } | null {
  if (getFinishUnit(item) !== item.unit) return null;
  const quantity = applyFactors(netAreaM2, getFinishFactors(surface, item));
  return { quantity, cost: quantity * item.unitPrice };
}
