import { findCatalogItem } from '@/domain/catalog/lookup';
import { getFloorFurniture } from '@/domain/design/placements/placementQueries';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';

import { FurnitureActionBar } from './FurnitureActionBar';
import { useSelectedFurniture } from './useSelectedFurniture';
import { DiscontinuedMarker } from '../products/DiscontinuedMarker';

export function FurnitureAnnotations() {
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  const isDragging = useEditorStore((state) => state.preview !== null);
  const catalog = useCatalogStore((state) => state.catalog);
  const placement = useSelectedFurniture();
  if (isDragging) return null;
  return (
    <>
      {getFloorFurniture(design, floor)
        .filter(({ catalogItemId }) => findCatalogItem(catalog, catalogItemId)?.active === false)
        .map((discontinued) => (
          <DiscontinuedMarker key={discontinued.id} point={discontinued} />
        ))}
      {placement && <FurnitureActionBar key={placement.id} placement={placement} catalog={catalog} />}
    </>
  );
}
