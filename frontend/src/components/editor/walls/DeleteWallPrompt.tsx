import { useEffect } from 'react';

import { getFloorLayout } from '@/domain/design/floorLayout';
import { findRegionAt } from '@/domain/design/layoutQueries';
import { useLocale } from '@/hooks/useLocale';
import { commitDesign, setPreview, setSelection } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';
import type { Design, Point } from '@/types/entities';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { PanelHeader } from '../PanelHeader';

export interface WallDeletion {
  readonly design: Design;
  readonly floor: number;
  /** A point of the deleted span, which now lies in the merged region. */
  readonly point: Point;
  readonly deletedOpeningCount: number;
}

/** Shows the plan and the total as they would be without the wall, and asks before committing. */
export function DeleteWallPrompt({ deletion, onClose }: { deletion: WallDeletion; onClose: () => void }) {
  const { t, getRoomName, formatFixedArea } = useLocale();
  const { design, floor, point, deletedOpeningCount } = deletion;
  const region = findRegionAt(getFloorLayout(design, floor), point);

  useEffect(() => {
    setPreview({ design, outline: region?.polygon });
    return () => setPreview(null);
  }, [design, region]);

  const sentences = [
    region &&
      t('walls.deleteResult', {
        name: getRoomName(design, region.room?.id),
        area: formatFixedArea(region.areaM2),
      }),
    deletedOpeningCount > 0 && t('walls.deletedOpenings', { count: deletedOpeningCount }),
  ];
  const confirmDeletion = () => {
    commitDesign(design);
    setSelection(null);
  };

  return (
    <>
      <PanelHeader title={t('walls.deleteTitle')} subtitle={sentences.filter(Boolean).join(' ')} />
      <Row>
        <Button label={t('common.cancel')} variant="outlined" onPress={onClose} style={layoutStyles.fill} />
        <Button label={t('common.delete')} variant="danger" onPress={confirmDeletion} style={layoutStyles.fill} />
      </Row>
    </>
  );
}
