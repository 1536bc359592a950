import { AccessibilityInfo, type AccessibilityProps } from 'react-native';

import { findCatalogItem } from '@/domain/catalog/lookup';
import { getById, getCyclicItem } from '@/domain/collections';
import { getWallLength } from '@/domain/design/selectors';
import { isSamePoint } from '@/domain/geometry/point';
import { listSelections } from '@/domain/selection/listSelections';
import type { Selection } from '@/domain/selection/selection';
import { useLocale } from '@/hooks/useLocale';
import type { Formatters } from '@/i18n/formatters';
import { useCatalogStore } from '@/stores/catalogStore';
import { getOpenDesign, setSelection, useEditorStore } from '@/stores/editorStore';
import type { Design } from '@/types/entities';

function isSameObject(a: Selection, b: Selection | null): boolean {
  if (a.kind === 'region') return b?.kind === 'region' && isSamePoint(a.point, b.point);
  return b?.kind === a.kind && b.id === a.id;
}

function describeSelection(
  design: Design,
  selection: Selection,
  { t, getName, getRoomName, formatLength }: Formatters,
): string {
  switch (selection.kind) {
    case 'region':
      return t('common.circulation');
    case 'room':
      return getRoomName(design, selection.id);
    case 'wall':
      return `${t('walls.wallLength')} ${formatLength(getWallLength(getById(design.walls, selection.id)))}`;
    case 'corner':
      return t('editor.snaps.corner');
    case 'outdoor':
      return t(`common.outdoorKinds.${getById(design.outdoors, selection.id).kind}`);
    default: {
      const { catalogItemId } = getById([...design.openings, ...design.stairs, ...design.furniture], selection.id);
      const item = findCatalogItem(useCatalogStore.getState().catalog, catalogItemId);
      return item ? getName(item) : t('review.unknownItem');
    }
  }
}

/** Screen reader actions that step through the objects of the current mode, in place of a tap on the plan. */
export function useSelectionActions(): AccessibilityProps {
  const formatters = useLocale();
  const { t } = formatters;
  return {
    accessibilityActions: [
      { name: 'selectNext', label: t('editor.selectNext') },
      { name: 'selectPrevious', label: t('editor.selectPrevious') },
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const { floor, mode, selection } = useEditorStore.getState();
      const selections = listSelections(getOpenDesign(), floor, mode);
      if (selections.length === 0) return;
      const index = selections.findIndex((candidate) => isSameObject(candidate, selection));
      const nextSelection = getCyclicItem(selections, actionName === 'selectNext' ? index + 1 : Math.max(index, 0) - 1);
      setSelection(nextSelection);
      AccessibilityInfo.announceForAccessibility(describeSelection(getOpenDesign(), nextSelection, formatters));
    },
  };
}
