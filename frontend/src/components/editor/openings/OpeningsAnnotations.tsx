import { findCatalogItem } from '@/domain/catalog/lookup';
import { getOpeningSegment } from '@/domain/design/openings/openingGeometry';
import { getPointAtOffset } from '@/domain/geometry/segment';
import { listOutdoorHandles } from '@/domain/tools/openings/outdoorDrag';
import { useEditorView } from '@/hooks/useEditorView';
import { useCatalogStore } from '@/stores/catalogStore';

import { OpeningGapPills } from './OpeningGaps';
import { Handle } from '../../canvas/Handle';
import { LiveRoomLabels } from '../LiveRoomLabels';
import { DiscontinuedMarker } from '../products/DiscontinuedMarker';

export function OpeningsAnnotations() {
  const { design, layout, selection } = useEditorView();
  const catalog = useCatalogStore((state) => state.catalog);
  const outdoor = selection?.kind === 'outdoor' && design.outdoors.find(({ id }) => id === selection.id);
  const handles = outdoor ? listOutdoorHandles(layout, outdoor).filter(({ part }) => part !== 'body') : [];
  return (
    <>
      <LiveRoomLabels />
      {layout.openings
        .filter(({ catalogItemId }) => findCatalogItem(catalog, catalogItemId)?.active === false)
        .map((opening) => (
          <DiscontinuedMarker
            key={opening.id}
            point={getPointAtOffset(getOpeningSegment(layout, opening), opening.widthM / 2)}
          />
        ))}
      {handles.map(({ part, point }) => (
        <Handle key={part} point={point} />
      ))}
      <OpeningGapPills />
    </>
  );
}
