import { isRoomSurfaceKind } from '@/domain/design/finishes/finishScopes';
import type { MeasuredSurface } from '@/domain/estimate/measurements';
import { createFinishLines, type QuantityLine } from '@/domain/estimate/quantityLines';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { Formatters } from '@/i18n/formatters';
import type { Catalog, Design } from '@/types/entities';

import { getScopeTitle } from '../finishes/finishLabels';

function getLocation(design: Design, surface: MeasuredSurface, formatters: Formatters): string {
  const { getPartName, appendFloor } = getEstimateLabels(design, formatters);
  return isRoomSurfaceKind(surface.kind)
    ? `${getPartName(surface.ownerId)} · ${formatters.t(`common.surfaces.${surface.kind}`)}`
    : appendFloor(getScopeTitle(design, surface, 'selection', formatters), surface.floor);
}

function getFinishName(line: QuantityLine | undefined, catalog: Catalog | null, { t, getName }: Formatters): string {
  if (!line) return t('finishes.noFinish');
  if (line.item) return getName(line.item);
  return t(catalog ? 'scene.unknownFinish' : 'common.noPrices');
}

/** The texts that name a surface, its finish and the share of the estimate that it causes. */
export function describeSurface(
  design: Design,
  catalog: Catalog | null,
  surface: MeasuredSurface,
  formatters: Formatters,
) {
  const { t, formatMoney, formatFixedArea } = formatters;
  const [line] = createFinishLines([surface], catalog);
  const formatCost = ({ lineCost }: QuantityLine) =>
    catalog && lineCost !== null ? formatMoney(lineCost, catalog.priceList.currency) : t('common.costUnavailable');
  return {
    item: line?.item ?? undefined,
    location: getLocation(design, surface, formatters),
    finishName: getFinishName(line, catalog, formatters),
    areaText: formatFixedArea(surface.netAreaM2),
    costText: line ? formatCost(line) : null,
  };
}
