import { getFloorLayout } from '@/domain/design/floorLayout';
import { findRegionAt } from '@/domain/design/layoutQueries';
import { addFurniture } from '@/domain/design/placements/addPlacement';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { tryEdit, useEditorStore } from '@/stores/editorStore';
import type { Catalog, CatalogItem, Point } from '@/types/entities';

import { FurnitureCatalog } from './FurnitureCatalog';
import { Sheet } from '../../ui/Sheet';
import { selectCreated } from '../products/selectCreated';

interface AddFurnitureSheetProps {
  catalog: Catalog;
  /** A point in the region to furnish. Without one, each item goes to a room that suits it. */
  regionPoint: Point | undefined;
  onClose: () => void;
}

export function AddFurnitureSheet({ catalog, regionPoint, onClose }: AddFurnitureSheetProps) {
  const { t, getRoomName } = useLocale();
  const floor = useEditorStore((state) => state.floor);
  const committedDesign = useCommittedDesign();
  const layout = getFloorLayout(committedDesign, floor);
  const room = regionPoint && findRegionAt(layout, regionPoint)?.room;

  const pickItem = (item: CatalogItem) => {
    const result = tryEdit((design) => addFurniture(design, catalog, item, floor, regionPoint));
    if (result.ok) onClose();
    return selectCreated('furniture', result);
  };

  return (
    <Sheet
      isOpen
      isFullHeight
      title={
        room ? t('furniture.addToRoom', { roomName: getRoomName(committedDesign, room.id) }) : t('furniture.addTitle')
      }
      onClose={onClose}
    >
      <FurnitureCatalog catalog={catalog} initialRoomType={room?.type} onPick={pickItem} />
    </Sheet>
  );
}
