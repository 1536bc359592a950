import { findCatalogItem, listActiveItems } from '@/domain/catalog/lookup';
import { replacePlacementItem } from '@/domain/design/placements/editPlacement';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';

import { Column, Row } from '../../ui/Stack';
import { DeleteButton, MirrorButton, RotateButton } from '../placements/PlacementButtons';
import { PositionSteppers } from '../placements/PositionSteppers';
import { NoPricesNotice } from '../products/NoPricesNotice';
import { ProductHeader } from '../products/ProductHeader';
import { ReplaceButton } from '../products/ReplaceButton';

export function StairPanel({ stairId }: { stairId: string }) {
  const { t, getShortFloorName } = useLocale();
  const { stairs } = useCommittedDesign();
  const catalog = useCatalogStore((state) => state.catalog);
  const stair = stairs.find(({ id }) => id === stairId);
  if (!stair) return null;

  const floorNames = { from: getShortFloorName(stair.floor), to: getShortFloorName(stair.floor + 1) };
  return (
    <>
      <ProductHeader
        item={findCatalogItem(catalog, stair.catalogItemId)}
        fallbackTitle={t('furniture.stair')}
        detail={t('furniture.stairFloors', floorNames)}
      />
      {catalog && <PositionSteppers placement={stair} catalog={catalog} />}
      <Row>
        {catalog ? (
          <>
            <ReplaceButton
              instance={stair}
              collection={stairs}
              items={listActiveItems(catalog, 'material', 'stair')}
              replaceItem={(design, ids, item) => replacePlacementItem(design, catalog, ids, item)}
            />
            <RotateButton placement={stair} catalog={catalog} variant="inset" />
            <MirrorButton placement={stair} variant="inset" />
          </>
        ) : (
          <Column flex={1}>
            <NoPricesNotice />
          </Column>
        )}
        <DeleteButton placement={stair} variant="inset" />
      </Row>
    </>
  );
}
