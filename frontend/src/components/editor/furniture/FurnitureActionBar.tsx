import { getItemSize } from '@/domain/catalog/itemSize';
import { findCatalogItem } from '@/domain/catalog/lookup';
import { duplicatePlacement } from '@/domain/design/placements/addPlacement';
import { expandBounds, getBounds } from '@/domain/geometry/bounds';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit } from '@/stores/editorStore';
import { setIsAdjusting, useFurnitureModeStore } from '@/stores/furnitureModeStore';
import type { Catalog, FurniturePlacement } from '@/types/entities';

import { FloatingBar } from './FloatingBar';
import { IconButton } from '../../ui/IconButton';
import { DeleteButton, RotateButton } from '../placements/PlacementButtons';
import { selectCreated } from '../products/selectCreated';

export function FurnitureActionBar({ placement, catalog }: { placement: FurniturePlacement; catalog: Catalog | null }) {
  const { t } = useLocale();
  const isWideLayout = useIsWideLayout();
  const isAdjusting = useFurnitureModeStore((state) => state.isAdjusting);
  const { widthM, depthM } = getItemSize(findCatalogItem(catalog, placement.catalogItemId));
  return (
    // The bounds cover every rotation, so the rotate button stays under the finger.
    <FloatingBar bounds={expandBounds(getBounds([placement]), Math.max(widthM, depthM) / 2)}>
      {catalog && <RotateButton placement={placement} catalog={catalog} variant="plain" />}
      {catalog && (
        <IconButton
          icon="copy-outline"
          label={t('common.duplicate')}
          variant="plain"
          onPress={() =>
            selectCreated(
              'furniture',
              applyEdit((design) => duplicatePlacement(design, catalog, placement.id)),
            )
          }
        />
      )}
      {catalog && !isWideLayout && (
        <IconButton
          icon="options-outline"
          label={t('furniture.adjust')}
          variant="plain"
          color={isAdjusting ? 'accent' : 'text'}
          onPress={() => setIsAdjusting(!isAdjusting)}
        />
      )}
      <DeleteButton placement={placement} variant="plain" />
    </FloatingBar>
  );
}
