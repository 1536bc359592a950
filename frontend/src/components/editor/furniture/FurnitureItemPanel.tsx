import { listFurnitureReplacements } from '@/domain/catalog/furnitureLists';
import { findCatalogItem } from '@/domain/catalog/lookup';
import { validatePlacement } from '@/domain/design/placements/collision';
import { replacePlacementItem, setFurnitureColor } from '@/domain/design/placements/editPlacement';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit } from '@/stores/editorStore';
import { setIsAdjusting, useFurnitureModeStore } from '@/stores/furnitureModeStore';
import type { Catalog, FurniturePlacement } from '@/types/entities';

import { ColorDiscs } from './ColorDiscs';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { MirrorButton } from '../placements/PlacementButtons';
import { PositionSteppers } from '../placements/PositionSteppers';
import { ProductHeader } from '../products/ProductHeader';
import { ReplaceButton } from '../products/ReplaceButton';

interface FurnitureItemPanelProps {
  placement: FurniturePlacement;
  catalog: Catalog;
  onAdd: () => void;
}

/** The side panel shows every control. The bottom panel switches between the colours and the rest. */
export function FurnitureItemPanel({ placement, catalog, onAdd }: FurnitureItemPanelProps) {
  const { t, getRoomName } = useLocale();
  const committedDesign = useCommittedDesign();
  const isWideLayout = useIsWideLayout();
  const isAdjusting = useFurnitureModeStore((state) => state.isAdjusting);
  const item = findCatalogItem(catalog, placement.catalogItemId);
  const isFlagged = validatePlacement(committedDesign, catalog, placement) !== null;

  const replaceButton = (
    <ReplaceButton
      instance={placement}
      collection={committedDesign.furniture}
      items={listFurnitureReplacements(catalog, item)}
      replaceItem={(design, ids, newItem) => replacePlacementItem(design, catalog, ids, newItem)}
    />
  );

  const colorDiscs = item?.active && (
    <ColorDiscs
      colorCodes={item.colors}
      value={placement.colorCode}
      onChange={(colorCode) => applyEdit((design) => setFurnitureColor(design, catalog, placement.id, colorCode))}
    />
  );

  return (
    <>
      <ProductHeader
        item={item}
        fallbackTitle={t('furniture.unknownItem')}
        detail={getRoomName(committedDesign, placement.roomId)}
      />
      {isWideLayout && colorDiscs && <Row>{colorDiscs}</Row>}
      {(isWideLayout || isAdjusting || isFlagged) && <PositionSteppers placement={placement} catalog={catalog} />}
      <Row>
        {isWideLayout || isAdjusting ? (
          <>
            {replaceButton}
            <MirrorButton placement={placement} variant="inset" />
          </>
        ) : (
          colorDiscs || replaceButton
        )}
        {isAdjusting && !isWideLayout ? (
          <Button label={t('common.done')} variant="tinted" isCompact onPress={() => setIsAdjusting(false)} />
        ) : (
          <Button label={t('furniture.add')} icon="add" variant="outlined" isCompact onPress={onAdd} />
        )}
      </Row>
    </>
  );
}
