import { getWallLayout } from '@/domain/design/floorLayout';
import { flipOpeningHinge, flipOpeningSwing, setSillHeight } from '@/domain/design/openings/editOpening';
import { getOpeningGap, setOpeningGap } from '@/domain/design/openings/openingGaps';
import { getDoorLeaves, getSillHeight } from '@/domain/design/openings/openingGeometry';
import { getLeadingEnd, getWallEndSide } from '@/domain/design/openings/wallEndSides';
import { getLayoutWall } from '@/domain/design/walls/floorWalls';
import { getSegmentLength } from '@/domain/geometry/segment';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit, tryEdit } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';
import type { CatalogItem, Opening } from '@/types/entities';

import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { NumberStepper } from '../../ui/NumberStepper';
import { PressableScale } from '../../ui/PressableScale';
import { Row } from '../../ui/Stack';

function FlipButton({ label, isHorizontal, onPress }: { label: string; isHorizontal: boolean; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Field label={label}>
      <PressableScale aria-label={label} onPress={onPress} style={styles.flipButton}>
        <Icon name={isHorizontal ? 'mdi:flip-horizontal' : 'mdi:flip-vertical'} color="accent" />
      </PressableScale>
    </Field>
  );
}

/** The position of an opening, with the sill of a window or the hinge and swing of a door. */
export function OpeningControls({ opening, item }: { opening: Opening; item: CatalogItem | undefined }) {
  const { t } = useLocale();
  const { id, wallId } = opening;
  const layout = getWallLayout(useCommittedDesign(), wallId);
  const wall = getLayoutWall(layout, wallId);
  const end = getLeadingEnd(wall);
  const side = getWallEndSide(wall, end);
  const leafCount = getDoorLeaves(layout, opening, item).length;
  return (
    <Row align="flex-end">
      <NumberStepper
        label={t(`openings.gaps.${side}`)}
        value={getSegmentLength(getOpeningGap(layout, opening, end))}
        style={layoutStyles.fill}
        onSubmit={(gapM) => tryEdit((design) => setOpeningGap(design, id, end, gapM))}
      />
      {opening.kind === 'window' && (
        <NumberStepper
          label={t('openings.sillHeight')}
          value={getSillHeight(opening)}
          style={layoutStyles.fill}
          onSubmit={(heightM) => tryEdit((design) => setSillHeight(design, id, heightM))}
        />
      )}
      {leafCount === 1 && (
        <FlipButton
          label={t('openings.flipHinge')}
          isHorizontal={side === 'left'}
          onPress={() => applyEdit((design) => flipOpeningHinge(design, id))}
        />
      )}
      {leafCount > 0 && (
        <FlipButton
          label={t('openings.flipSwing')}
          isHorizontal={side === 'top'}
          onPress={() => applyEdit((design) => flipOpeningSwing(design, id))}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  flipButton: {
    minWidth: 68,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
