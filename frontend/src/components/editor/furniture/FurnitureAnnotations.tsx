import { findCatalogItem } from '@/domain/catalog/lookup';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { getFloorFurniture } from '@/domain/design/placements/placementQueries';
import { useCommittedDesign, useHasPreview } from '@/hooks/useEditorView';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';

import { FurnitureActionBar } from './FurnitureActionBar';
import { useSelectedFurniture } from './useSelectedFurniture';
import { RoomLabels } from '../../canvas/RoomLabels';
import { DiscontinuedMarker } from '../products/DiscontinuedMarker';

export function FurnitureAnnotations() {
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  const isDragging = useHasPreview();
  const catalog = useCatalogStore((state) => state.catalog);
  const placement = useSelectedFurniture();
  if (isDragging) return null;
  const furniture = getFloorFurniture(design, floor);
  const furnishedRoomIds = new Set(furniture.map(({ roomId }) => roomId));
  const emptyRooms = getFloorLayout(design, floor).regions.filter(({ room }) => room && !furnishedRoomIds.has(room.id));
  return (
    <>
      <RoomLabels design={design} floor={floor} regions={emptyRooms} floorStyle="finish" />
      {furniture
        .filter(({ catalogItemId }) => findCatalogItem(catalog, catalogItemId)?.active === false)
        .map((discontinued) => (
          <DiscontinuedMarker key={discontinued.id} point={discontinued} />
        ))}
      {placement && <FurnitureActionBar key={placement.id} placement={placement} catalog={catalog} />}
    </>
  );
}
