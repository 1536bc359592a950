import { getFloorLayout } from '@/domain/design/floorLayout';
import { findRegionAt } from '@/domain/design/layoutQueries';
import { validatePlacement } from '@/domain/design/placements/collision';
import { movePlacement, relocatePlacement } from '@/domain/design/placements/editPlacement';
import { getOccupiedBounds, getPlacementFloor, type Placement } from '@/domain/design/placements/placementQueries';
import { getWallGaps } from '@/domain/design/placements/wallGaps';
import { AXES } from '@/domain/geometry/axisRange';
import { getSegmentLength } from '@/domain/geometry/segment';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit, tryEdit } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';
import type { Catalog } from '@/types/entities';

import { Notice } from '../../ui/Notice';
import { NumberStepper } from '../../ui/NumberStepper';
import { Row } from '../../ui/Stack';

/** The distances from a placement to the left and top walls. A flagged placement has none, and gets a fix instead. */
export function PositionSteppers({ placement, catalog }: { placement: Placement; catalog: Catalog }) {
  const { t } = useLocale();
  const committedDesign = useCommittedDesign();
  const { id, x, y } = placement;
  const region = findRegionAt(
    getFloorLayout(committedDesign, getPlacementFloor(committedDesign, placement)),
    placement,
  );

  const failure = validatePlacement(committedDesign, catalog, placement);
  if (!region || failure) {
    const applyRelocation = () => applyEdit((design) => relocatePlacement(design, catalog, id));
    return (
      <Notice
        tone="danger"
        message={t(failure?.error.code === 'stairBlockedAbove' ? 'furniture.flaggedAbove' : 'furniture.flagged')}
        action={{ label: t('furniture.relocate'), onPress: applyRelocation }}
      />
    );
  }

  const bounds = getOccupiedBounds(placement, catalog);
  return (
    <Row>
      {AXES.map((axis) => {
        const gapM = getSegmentLength(getWallGaps(region, bounds, axis).before);
        const getCenter = (newGapM: number) => ({ x, y, [axis]: placement[axis] + newGapM - gapM });
        return (
          <NumberStepper
            key={axis}
            label={t(`furniture.wallGaps.${axis}`)}
            value={gapM}
            style={layoutStyles.fill}
            onSubmit={(newGapM) => tryEdit((design) => movePlacement(design, catalog, id, getCenter(newGapM)))}
          />
        );
      })}
    </Row>
  );
}
