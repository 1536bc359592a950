import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { mirrorBuilding, rotateBuilding } from '@/domain/design/plot/buildingEdits';
import { useLocale } from '@/hooks/useLocale';
import { usePlanningRules } from '@/hooks/usePlanningRules';
import { useDesignsStore } from '@/stores/designsStore';
import { updateDraft, usePlotStore } from '@/stores/plotStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { BoundaryGapFields } from './BoundaryGapFields';
import { CompassButton } from './CompassButton';
import { OrientationFields } from './OrientationFields';
import { SavedPlotList } from './SavedPlotList';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';

type SheetName = 'orientation' | 'savedPlots' | 'distances' | 'startOver';

/** The buttons that float at the sides of the canvas, and their sheets. */
export function PlotControls({ onStartOver }: { onStartOver: () => void }) {
  const { t } = useLocale();
  const rules = usePlanningRules();
  const isPlotStep = usePlotStore((state) => state.draft.step === 'plot');
  const isSketching = usePlotStore((state) => state.draft.sketch !== null);
  const hasDesigns = useDesignsStore((state) => state.summaries.length > 0);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  const closeSheet = () => setSheetName(null);
  const getSheetProps = (name: SheetName) => ({
    isOpen: sheetName === name,
    title: t(`plot.actions.${name}`),
    onClose: closeSheet,
  });
  const renderButton = (icon: IconName, label: string, onPress: () => void) => (
    <IconButton icon={icon} label={label} variant="floating" onPress={onPress} />
  );
  const renderSheetButton = (icon: IconName, name: SheetName) =>
    renderButton(icon, t(`plot.actions.${name}`), () => setSheetName(name));

  return (
    <Row justify="space-between" align="flex-start" style={[layoutStyles.overlay, styles.controls]}>
      <Column gap="sm">
        <CompassButton label={t('plot.actions.orientation')} onPress={() => setSheetName('orientation')} />
        {renderSheetButton('mdi:restart', 'startOver')}
      </Column>
      {isPlotStep && hasDesigns && renderSheetButton('folder-open-outline', 'savedPlots')}
      {!isPlotStep && !isSketching && (
        <Column gap="sm">
          {renderButton('mdi:rotate-right-variant', t('plot.actions.rotate'), () =>
            updateDraft((draft) => rotateBuilding(draft, rules)),
          )}
          {renderButton('mdi:flip-horizontal', t('plot.actions.mirror'), () =>
            updateDraft((draft) => mirrorBuilding(draft, rules)),
          )}
          {renderSheetButton('mdi:arrow-expand-horizontal', 'distances')}
        </Column>
      )}
      <Sheet {...getSheetProps('orientation')}>
        <OrientationFields />
      </Sheet>
      <Sheet {...getSheetProps('savedPlots')}>
        <SavedPlotList onChoose={closeSheet} />
      </Sheet>
      <Sheet {...getSheetProps('distances')}>
        <BoundaryGapFields />
      </Sheet>
      <ConfirmSheet
        {...getSheetProps('startOver')}
        message={t('plot.startOverMessage')}
        confirmLabel={t('plot.actions.startOver')}
        isDestructive
        onConfirm={() => {
          closeSheet();
          onStartOver();
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ controls: { padding: SPACING.sm } });
