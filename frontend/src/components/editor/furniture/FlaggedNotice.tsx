import { getPlacementFocus } from '@/domain/checks/finding';
import { getCyclicItem } from '@/domain/collections';
import { validatePlacement } from '@/domain/design/placements/collision';
import { listFlaggedFurniture } from '@/domain/design/placements/flags';
import { getPlacementFloor } from '@/domain/design/placements/placementQueries';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { focusEditor } from '@/stores/editorStore';

import { Notice } from '../../ui/Notice';

/** Counts the flagged stairs and furniture of the house, and leads to each item in turn. */
export function FlaggedNotice({ selectedId }: { selectedId?: string }) {
  const { t } = useLocale();
  const design = useCommittedDesign();
  const catalog = useCatalogStore((state) => state.catalog);
  if (!catalog) return null;

  const flaggedPlacements = [
    ...design.stairs.filter((stair) => validatePlacement(design, catalog, stair)),
    ...listFlaggedFurniture(design, catalog),
  ];
  if (flaggedPlacements.every(({ id }) => id === selectedId)) return null;

  const selectedIndex = flaggedPlacements.findIndex(({ id }) => id === selectedId);
  const showNextItem = () => {
    const placement = getCyclicItem(flaggedPlacements, selectedIndex + 1);
    focusEditor(getPlacementFocus(placement, getPlacementFloor(design, placement)));
  };
  return (
    <Notice
      tone="warning"
      icon="warning-outline"
      message={t('furniture.flaggedCount', { count: flaggedPlacements.length })}
      action={{ label: t(selectedIndex < 0 ? 'furniture.showFlagged' : 'common.next'), onPress: showNextItem }}
    />
  );
}
