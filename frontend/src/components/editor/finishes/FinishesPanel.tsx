import { useLayoutEffect } from 'react';

import { isRoomSurfaceKind } from '@/domain/design/finishes/finishScopes';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { findSelectedRegion } from '@/domain/selection/selectionOutline';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';
import { showSurfaceKind, startFinishMode } from '@/stores/finishModeStore';
import type { Surface } from '@/types/entities';

import { SurfaceFinishes } from './SurfaceFinishes';
import { useFinishMode } from './useFinishMode';
import { Hint } from '../../ui/Hint';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { NoPricesNotice } from '../products/NoPricesNotice';
import { UntypedRegionProperties } from '../rooms/RoomsPanel';

const SURFACE_KINDS: readonly Surface[] = ['facade', 'floor', 'wall', 'ceiling', 'outdoor'];

function PanelContent() {
  const { t } = useLocale();
  const { design, target } = useFinishMode();
  const catalog = useCatalogStore((state) => state.catalog);
  const selection = useEditorStore((state) => state.selection);
  const region = findSelectedRegion(getFloorLayout(design, target.floor), selection);

  if (region && !region.room) return <UntypedRegionProperties region={region} />;
  if (!catalog) return <NoPricesNotice />;
  if (isRoomSurfaceKind(target.kind) && design.rooms.length === 0) return <Hint message={t('finishes.noRooms')} />;
  return <SurfaceFinishes catalog={catalog} />;
}

export function FinishesPanel() {
  const { t } = useLocale();
  const { design, target } = useFinishMode();
  useLayoutEffect(() => startFinishMode(), []);
  const kinds = SURFACE_KINDS.filter((kind) => kind !== 'outdoor' || design.outdoors.length > 0);
  return (
    <>
      <SegmentedControl
        options={kinds.map((value) => ({ value, label: t(`common.surfaces.${value}`) }))}
        value={target.kind}
        onChange={showSurfaceKind}
      />
      <PanelContent />
    </>
  );
}
