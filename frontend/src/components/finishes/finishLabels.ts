import {
  findTargetSurface,
  type FinishScope,
  type FinishTarget,
  getSurfaceRoom,
  isRoomSurfaceKind,
} from '@/domain/design/finishes/finishScopes';
import { findWallSide } from '@/domain/drawing/elevation/wallAreas';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { Formatters } from '@/i18n/formatters';
import { formatSigned } from '@/i18n/numberFormat';
import type { CatalogItem, Design, Surface } from '@/types/entities';

/** The three surfaces of a room share their texts. */
export function getOwnerKind(kind: Surface) {
  return isRoomSurfaceKind(kind) ? 'room' : kind;
}

/** "This wall" or "All bedrooms" */
export function getScopeLabel(design: Design, target: FinishTarget, scope: FinishScope, { t }: Formatters): string {
  if (scope === 'floor' || scope === 'sameFinish') return t(`finishes.scopes.${scope}`);
  if (scope !== 'roomType') return t(`finishes.scopes.${scope}.${getOwnerKind(target.kind)}`);
  return t(`finishes.scopes.roomType.${getSurfaceRoom(findTargetSurface(design, target))?.type ?? 'other'}`);
}

/** Names what the scope covers: "Front wall", "Majlis", "Ground floor" or "All bedrooms". */
export function getScopeTitle(
  design: Design,
  target: FinishTarget,
  scope: FinishScope,
  formatters: Formatters,
): string {
  const { kind, ownerId, floor } = target;
  if (scope === 'floor') return formatters.getFloorName(floor);
  if (scope !== 'selection' || ownerId === null) return getScopeLabel(design, target, scope, formatters);
  if (kind === 'facade') return formatters.t(`finishes.wallNames.${findWallSide(design, ownerId) ?? 'hidden'}`);
  return getEstimateLabels(design, formatters).getPartName(ownerId);
}

/** "SAR 165 / m²" or "SAR 7.60 / m²" */
export function formatUnitPrice(
  price: number,
  unit: CatalogItem['unit'],
  currency: string,
  { t, formatPrice }: Formatters,
): string {
  return t('finishes.pricePerUnit', {
    price: formatPrice(price, currency),
    unit: t(`common.units.${unit}`),
  });
}

export function formatTotalChange(totalChange: number, { t }: Formatters): string {
  return totalChange === 0 ? t('finishes.noChange') : formatSigned(totalChange);
}
