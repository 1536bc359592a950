import { getCyclicItem } from '@/domain/collections';
import { listFlaggedFurniture } from '@/domain/design/placements/flags';
import { getFurnitureFloor } from '@/domain/design/selectors';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { focusEditor } from '@/stores/editorStore';
import type { Catalog } from '@/types/entities';

import { Notice } from '../../ui/Notice';

/** Counts the flagged furniture of the house, and leads to each item in turn. */
export function FlaggedNotice({ catalog, selectedId }: { catalog: Catalog; selectedId: string | undefined }) {
  const { t } = useLocale();
  const design = useCommittedDesign();
  const flaggedFurniture = listFlaggedFurniture(design, catalog);
  if (flaggedFurniture.every(({ id }) => id === selectedId)) return null;

  const selectedIndex = flaggedFurniture.findIndex(({ id }) => id === selectedId);
  const showNextItem = () => {
    const placement = getCyclicItem(flaggedFurniture, selectedIndex + 1);
    const floor = getFurnitureFloor(design, placement);
    focusEditor({ floor, mode: 'furniture', selection: { kind: 'furniture', id: placement.id } });
  };
  return (
    <Notice
      tone="warning"
      icon="warning-outline"
      message={t('furniture.flaggedCount', { count: flaggedFurniture.length })}
      action={{ label: t(selectedIndex < 0 ? 'furniture.showFlagged' : 'common.next'), onPress: showNextItem }}
    />
  );
}
