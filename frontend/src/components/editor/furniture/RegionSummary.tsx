import { findCatalogItem } from '@/domain/catalog/lookup';
import { sumBy } from '@/domain/collections';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { findRegionAt } from '@/domain/design/layoutQueries';
import { getFloorFurniture } from '@/domain/design/placements/placementQueries';
import { isPointInRegion } from '@/domain/design/regions/region';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { useEditorStore } from '@/stores/editorStore';
import type { Catalog, Point } from '@/types/entities';

import { Hint } from '../../ui/Hint';
import { Text } from '../../ui/Text';
import { PanelHeader } from '../PanelHeader';

/** The region at `point` with the count and price of its furniture, or a hint when there is no such region. */
export function RegionSummary({ point, catalog }: { point: Point | undefined; catalog: Catalog }) {
  const { t, getRoomName, formatFixedArea, formatMoney } = useLocale();
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  const region = point && findRegionAt(getFloorLayout(design, floor), point);
  if (!region) return <Hint message={t('furniture.hint')} />;

  const prices = getFloorFurniture(design, floor)
    .filter((placement) => isPointInRegion(placement, region))
    .map(({ catalogItemId }) => findCatalogItem(catalog, catalogItemId)?.unitPrice);
  return (
    <PanelHeader
      title={getRoomName(design, region.room?.id)}
      subtitle={`${formatFixedArea(region.areaM2)} · ${t('furniture.itemCount', { count: prices.length })}`}
    >
      {prices.length > 0 && prices.every((price) => price !== undefined) && (
        <Text variant="subheading">{formatMoney(sumBy(prices, Number), catalog.priceList.currency)}</Text>
      )}
    </PanelHeader>
  );
}
