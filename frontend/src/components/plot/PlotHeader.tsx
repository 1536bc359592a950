import { useState } from 'react';
import { useStore } from 'zustand';

import { useBackButton } from '@/hooks/useBackButton';
import { useLocale } from '@/hooks/useLocale';
import { redoDraftEdit, undoDraftEdit, updateDraft, usePlotStore } from '@/stores/plotStore';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

function returnToPlotStep(): void {
  updateDraft((draft) => ({ ...draft, step: 'plot', sketch: null }));
}

export function PlotHeader({ onStartOver }: { onStartOver: () => void }) {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPlotStep = usePlotStore((state) => state.draft.step === 'plot');
  const secondTitleKey = usePlotStore((state) => (state.house ? 'house' : 'building'));
  const canUndo = useStore(usePlotStore.temporal, (history) => history.pastStates.length > 0);
  const canRedo = useStore(usePlotStore.temporal, (history) => history.futureStates.length > 0);
  useBackButton(!isPlotStep, returnToPlotStep);
  return (
    <ScreenHeader
      title={t(`plot.titles.${isPlotStep ? 'plot' : secondTitleKey}`)}
      subtitle={t('plot.step', { number: isPlotStep ? 1 : 2 })}
      onBack={isPlotStep ? undefined : returnToPlotStep}
    >
      <IconButton icon="arrow-undo-outline" label={t('common.undo')} isDisabled={!canUndo} onPress={undoDraftEdit} />
      <IconButton icon="arrow-redo-outline" label={t('common.redo')} isDisabled={!canRedo} onPress={redoDraftEdit} />
      <IconButton icon="trash-outline" label={t('plot.actions.startOver')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('plot.actions.startOver')}
        message={t('plot.startOverMessage')}
        confirmLabel={t('plot.actions.startOver')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onStartOver();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenHeader>
  );
}
