import type { ComponentProps } from 'react';

import {
  deletePlacement,
  mirrorPlacement,
  NEXT_ROTATIONS,
  rotatePlacement,
} from '@/domain/design/placements/editPlacement';
import type { Placement } from '@/domain/design/placements/placementQueries';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit } from '@/stores/editorStore';
import { startSpringBack } from '@/stores/springBackStore';
import type { Catalog } from '@/types/entities';

import { IconButton } from '../../ui/IconButton';

interface PlacementButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  placement: Placement;
}

/** A refused rotation shows in red and springs back, like a refused drop. */
export function RotateButton({ placement, catalog, variant }: PlacementButtonProps & { catalog: Catalog }) {
  const { t } = useLocale();
  const applyRotation = () => {
    const result = applyEdit((design) => rotatePlacement(design, catalog, placement.id));
    if (!result.ok) startSpringBack({ ...placement, rotation: NEXT_ROTATIONS[placement.rotation] });
  };
  return <IconButton icon="mdi:rotate-right" label={t('furniture.rotate')} variant={variant} onPress={applyRotation} />;
}

export function MirrorButton({ placement, variant }: PlacementButtonProps) {
  const { t } = useLocale();
  return (
    <IconButton
      icon="mdi:flip-horizontal"
      label={t('furniture.mirror')}
      variant={variant}
      onPress={() => applyEdit((design) => mirrorPlacement(design, placement.id))}
    />
  );
}

export function DeleteButton({ placement, variant }: PlacementButtonProps) {
  const { t } = useLocale();
  return (
    <IconButton
      icon="trash-outline"
      label={t('common.delete')}
      color="danger"
      variant={variant}
      onPress={() => applyEdit((design) => deletePlacement(design, placement.id))}
    />
  );
}
