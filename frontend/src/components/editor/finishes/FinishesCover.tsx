import { StyleSheet, View } from 'react-native';

import { listFinishableSurfaces } from '@/domain/design/finishes/finishScopes';
import { ELEVATION_SIDES } from '@/domain/drawing/elevation/elevationSides';
import { useLocale } from '@/hooks/useLocale';
import { selectAdjacentSurface, showElevation, showFacadePlan, showSide } from '@/stores/finishModeStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { ElevationCanvas } from './ElevationCanvas';
import { useFinishMode } from './useFinishMode';
import { usePanelInset } from '../../canvas/Workspace';
import { getOwnerKind } from '../../finishes/finishLabels';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Row } from '../../ui/Stack';

/** Reaches every surface without a tap on the drawing, including the walls that no elevation shows. */
function SurfaceStepper() {
  const { t, isRtl } = useLocale();
  const { design, target } = useFinishMode();
  if (listFinishableSurfaces(design, target.kind).length < 2) return null;

  const ownerKind = getOwnerKind(target.kind);
  // The buttons mirror and the elevation does not, so the button on the right always steps to the right.
  const [previousStep, nextStep] = isRtl ? ([1, -1] as const) : ([-1, 1] as const);
  return (
    <>
      <IconButton
        icon="chevron-back"
        variant="floating"
        label={t(`finishes.previous.${ownerKind}`)}
        onPress={() => selectAdjacentSurface(target, previousStep)}
      />
      <IconButton
        icon="chevron-forward"
        variant="floating"
        label={t(`finishes.next.${ownerKind}`)}
        onPress={() => selectAdjacentSurface(target, nextStep)}
      />
    </>
  );
}

function FacadeViewControls() {
  const { t } = useLocale();
  const { side, isElevationShown } = useFinishMode();
  if (!isElevationShown) {
    return (
      <IconButton
        icon="mdi:home-city-outline"
        variant="floating"
        label={t('finishes.showElevation')}
        onPress={showElevation}
      />
    );
  }
  return (
    <>
      <IconButton icon="mdi:floor-plan" variant="floating" label={t('finishes.showPlan')} onPress={showFacadePlan} />
      <Row flex={1} justify="center" style={styles.passThrough}>
        <SegmentedControl
          options={ELEVATION_SIDES.map((value) => ({ value, label: t(`finishes.sides.${value}`) }))}
          value={side}
          onChange={showSide}
          style={styles.sideSwitch}
        />
      </Row>
    </>
  );
}

/** The elevation, and the controls that float over it or over the plan. */
export function FinishesCover() {
  const { target, isElevationShown } = useFinishMode();
  const panelInset = usePanelInset();
  return (
    <>
      {isElevationShown && <ElevationCanvas />}
      <View style={[layoutStyles.overlay, { bottom: panelInset }]}>
        <Row flex={1} justify="space-between" style={[styles.passThrough, styles.stepperRow]}>
          <SurfaceStepper />
        </Row>
        <Row style={[styles.passThrough, styles.bottomRow]}>{target.kind === 'facade' && <FacadeViewControls />}</Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  // The top clears the editor's floating controls.
  stepperRow: { paddingTop: 88, paddingHorizontal: SPACING.xs },
  // The end is left free for the canvas's fit button.
  bottomRow: {
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: SPACING.sm,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.md + TOUCH_TARGET_SIZE + SPACING.sm,
  },
  sideSwitch: { flex: 1, maxWidth: 320, boxShadow: SHADOWS.floating },
});
