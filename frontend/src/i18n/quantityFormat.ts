import { roundHalfUp } from '@/domain/rounding';
import type { CatalogItem } from '@/types/entities';

import type { Formatters } from './formatters';
import { formatNumber } from './numberFormat';

/** The decimals of a quantity beside its unit price, from which a reader can reproduce the line's cost. */
export const PRICED_DECIMAL_COUNT = 4;

/** "37.2 m³" or "2 pieces" */
export function formatLineQuantity(
  quantity: number,
  unit: CatalogItem['unit'],
  { t }: Formatters,
  maxDecimalCount = 2,
): string {
  const quantityText = formatNumber(quantity, maxDecimalCount);
  return unit === 'piece'
    ? t('estimate.pieceCount', { count: roundHalfUp(quantity, maxDecimalCount), quantity: quantityText })
    : `${quantityText}\u00A0${t(`common.units.${unit}`)}`;
}
