import { setExteriorWallLength } from '@/domain/design/structure/setExteriorWallLength';
import { findSelectedPart } from '@/domain/tools/structureTool';
import { useEditorView } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { tryEdit } from '@/stores/editorStore';

import { type DimensionItem, DimensionList, listSideDimensions } from '../../canvas/DimensionList';
import { Handle } from '../../canvas/Handle';
import { LiveRoomLabels } from '../LiveRoomLabels';

export function StructureAnnotations() {
  const { t } = useLocale();
  const { floor, layout, selection } = useEditorView();
  const part = findSelectedPart(layout, selection);
  const dimensions = listSideDimensions(layout.footprint).map((side, index): DimensionItem => ({
    ...side,
    variant: 'accent',
    input: {
      label: t('structure.wallLength'),
      onSubmit: (lengthM) => tryEdit((design) => setExteriorWallLength(design, floor, index, lengthM)),
    },
  }));
  return (
    <>
      <LiveRoomLabels />
      {selection?.kind !== 'stair' && <DimensionList items={dimensions} />}
      {layout.footprint.map((corner, index) => (
        <Handle key={index} point={corner} isActive={part?.kind === 'corner' && part.index === index} />
      ))}
    </>
  );
}
