import { useMemo, useState } from 'react';

import { applyFinish } from '@/domain/design/finishes/applyFinishes';
import { type FinishQuote, quoteFinishes } from '@/domain/design/finishes/finishQuotes';
import {
  type FinishScope,
  type FinishTarget,
  isRoomSurfaceKind,
  isWetRoomSurface,
  listScopeSurfaces,
} from '@/domain/design/finishes/finishScopes';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { applyEdit } from '@/stores/editorStore';
import type { Catalog } from '@/types/entities';

interface OpenDialog {
  readonly name: 'details' | 'confirmation';
  readonly itemId: string;
}

/** The quotes for one scope of the open design, and the steps from a tap on one to the edit. */
export function useFinishPicker(catalog: Catalog, target: FinishTarget, scope: FinishScope, onApplied?: () => void) {
  const design = useCommittedDesign();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const { kind, ownerId, floor } = target;

  const surfaces = useMemo(
    () => listScopeSurfaces(design, { kind, ownerId, floor }, scope),
    [design, kind, ownerId, floor, scope],
  );
  const isForWetRooms = surfaces.every(isWetRoomSurface);
  const quotes = useMemo(() => {
    const getRank = ({ item }: FinishQuote) => (isForWetRooms && item.isWaterResistant ? 0 : 1);
    return quoteFinishes(design, catalog, kind, surfaces).sort((a, b) => getRank(a) - getRank(b));
  }, [design, catalog, kind, surfaces, isForWetRooms]);

  function commitFinish(finishId: string | null, finishedSurfaces = surfaces) {
    applyEdit((openDesign) => applyFinish(openDesign, finishedSurfaces, finishId));
    setDialog(null);
    onApplied?.();
  }

  /** Asks first for all rooms, and for a floor whose kitchens or baths the finish does not suit. */
  function chooseFinish({ item, isApplied }: FinishQuote) {
    const isAllRooms = scope === 'house' && isRoomSurfaceKind(kind);
    const isUnsuited = scope === 'floor' && !item.isWaterResistant && surfaces.some(isWetRoomSurface);
    if (isApplied) setDialog({ name: 'details', itemId: item.id });
    else if (isAllRooms || isUnsuited) setDialog({ name: 'confirmation', itemId: item.id });
    else commitFinish(item.id);
  }

  return {
    design,
    catalog,
    target,
    scope,
    surfaces,
    quotes,
    isForWetRooms,
    dialog,
    chooseFinish,
    commitFinish,
    showDetails: ({ item }: FinishQuote) => setDialog({ name: 'details', itemId: item.id }),
    closeDialog: () => setDialog(null),
  };
}

export type FinishPicker = ReturnType<typeof useFinishPicker>;
