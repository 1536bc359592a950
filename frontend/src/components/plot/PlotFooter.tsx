import { Keyboard } from 'react-native';

import { isDeedApproximate } from '@/domain/design/plot/deed';
import { canLeaveStep, findDraftProblem } from '@/domain/design/plot/draftProblems';
import { startBuildingStep } from '@/domain/design/plot/placeBuilding';
import { getCoverageRatio, type PlotDraft } from '@/domain/design/plot/plotDraft';
import { isWithinSetbacks } from '@/domain/design/plot/setbacks';
import { useLocale } from '@/hooks/useLocale';
import type { Formatters } from '@/i18n/formatters';
import { formatPercent } from '@/i18n/numberFormat';
import { finishSizeInput } from '@/stores/plotSizeInput';
import { commitDraft, selectVisibleDraft, usePlotStore } from '@/stores/plotStore';
import type { PlanningRules } from '@/types/entities';

import { DeedLengthForm } from './DeedLengthForm';
import { usePlanningRules } from './usePlanningRules';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function getAdvice(draft: PlotDraft, rules: PlanningRules | undefined, t: Formatters['t']): string | null {
  if (draft.step === 'plot')
    return draft.method === 'deed' && isDeedApproximate(draft.deed) ? t('plot.deed.approximate') : null;
  if (!rules || draft.sketch) return null;
  if (getCoverageRatio(draft) > rules.maxCoverageRatio) {
    return t('plot.advice.coverage', { percent: formatPercent(rules.maxCoverageRatio) });
  }
  const { streetSetbackM, neighborSetbackM } = rules;
  return isWithinSetbacks(draft.footprint, draft.plot, rules)
    ? null
    : t('plot.advice.setback', { streetSetbackM, neighborSetbackM });
}

/** What blocks Next, or else the advice that does not. */
function PlotMessage() {
  const { t, formatError } = useLocale();
  const rules = usePlanningRules();
  const draft = usePlotStore(selectVisibleDraft);
  const sizeInput = usePlotStore((state) => state.sizeInput);
  if (sizeInput?.error) return <Notice tone="danger" message={`${sizeInput.label}: ${sizeInput.error}`} />;
  const problem = findDraftProblem(draft);
  if (problem) return <Notice tone="danger" message={formatError(problem.error)} />;
  const advice = getAdvice(draft, rules, t);
  return advice ? <Notice tone="warning" icon="information-circle-outline" message={advice} /> : null;
}

interface PlotFooterProps {
  saveLabel: string;
  isSaving: boolean;
  onSave: () => void;
}

export function PlotFooter({ saveLabel, isSaving, onSave }: PlotFooterProps) {
  const { t } = useLocale();
  const rules = usePlanningRules();
  const isPlotStep = usePlotStore((state) => state.draft.step === 'plot');
  const isBlocked = usePlotStore(
    (state) => Boolean(state.sizeInput?.error) || !canLeaveStep(selectVisibleDraft(state)),
  );
  const measureIndex = usePlotStore((state) => state.measureIndex);

  const leaveStep = () => {
    if (!finishSizeInput()) return;
    const { draft, house } = usePlotStore.getState();
    if (!canLeaveStep(draft)) return;
    Keyboard.dismiss();
    if (isPlotStep) commitDraft(startBuildingStep(draft, house, rules));
    else onSave();
  };

  if (measureIndex !== null) return <DeedLengthForm measureIndex={measureIndex} />;
  return (
    <>
      <PlotMessage />
      <Button
        label={isPlotStep ? t('common.next') : saveLabel}
        isDisabled={isBlocked}
        isLoading={isSaving}
        onPress={leaveStep}
      />
    </>
  );
}
