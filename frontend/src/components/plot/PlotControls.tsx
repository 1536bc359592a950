import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { mirrorBuilding, rotateBuilding } from '@/domain/design/plot/buildingEdits';
import { useLocale } from '@/hooks/useLocale';
import { useDesignsStore } from '@/stores/designsStore';
import { selectIsTypingDeed, updateDraft, usePlotStore } from '@/stores/plotStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { BoundaryGapFields } from './BoundaryGapFields';
import { OrientationButton } from './OrientationButton';
import { OrientationFields } from './OrientationFields';
import { SavedPlotList } from './SavedPlotList';
import { usePlanningRules } from './usePlanningRules';
import { FloatingPill } from '../canvas/FloatingPill';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';

type SheetName = 'orientation' | 'savedPlots' | 'distances';

/** The buttons that float at the sides of the canvas, and their sheets. */
export function PlotControls() {
  const { t } = useLocale();
  const rules = usePlanningRules();
  const isPlotStep = usePlotStore((state) => state.draft.step === 'plot');
  const isSketching = usePlotStore((state) => state.draft.sketch !== null);
  const hasDesigns = useDesignsStore((state) => state.summaries.length > 0);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const isTypingDeed = usePlotStore(selectIsTypingDeed);
  if (isTypingDeed) return null;

  const closeSheet = () => setSheetName(null);
  const getSheetProps = (name: SheetName) => ({
    isOpen: sheetName === name,
    title: t(`plot.actions.${name}`),
    onClose: closeSheet,
  });
  const renderButton = (icon: IconName, label: string, onPress: () => void) => (
    <IconButton icon={icon} label={label} variant="floating" onPress={onPress} />
  );

  return (
    <Row justify="space-between" align="flex-start" style={[layoutStyles.overlay, styles.controls]}>
      <OrientationButton hasText={isPlotStep} onPress={() => setSheetName('orientation')} />
      {isPlotStep && hasDesigns && (
        <FloatingPill aria-label={t('plot.actions.savedPlots')} onPress={() => setSheetName('savedPlots')}>
          <Icon name="folder-open-outline" size={18} />
          <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('plot.myPlots')}
          </Text>
        </FloatingPill>
      )}
      {!isPlotStep && !isSketching && (
        <Column gap="sm">
          {renderButton('mdi:rotate-right', t('plot.actions.rotate'), () =>
            updateDraft((draft) => rotateBuilding(draft, rules)),
          )}
          {renderButton('mdi:flip-horizontal', t('plot.actions.mirror'), () =>
            updateDraft((draft) => mirrorBuilding(draft, rules)),
          )}
          {renderButton('mdi:arrow-expand-horizontal', t('plot.actions.distances'), () => setSheetName('distances'))}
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
    </Row>
  );
}

const styles = StyleSheet.create({ controls: { padding: SPACING.sm } });
