import type { EstimateProblem } from '@/domain/estimate/listEstimateProblems';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { Design } from '@/types/entities';

import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const PROBLEM_ICONS: Record<EstimateProblem['kind'], IconName> = {
  unpriced: 'pricetag-outline',
  discontinued: 'swap-horizontal',
  unfinished: 'mdi:format-paint',
  untyped: 'mdi:floor-plan',
};

interface ProblemRowProps {
  design: Design;
  problem: EstimateProblem;
  onPress?: () => void;
}

export function ProblemRow({ design, problem, onPress }: ProblemRowProps) {
  const { getProblemTitle, getProblemMessage } = getEstimateLabels(design, useLocale());
  return (
    <ListRow
      icon={PROBLEM_ICONS[problem.kind]}
      tone={'line' in problem ? 'warning' : 'accent'}
      title={getProblemTitle(problem)}
      subtitle={getProblemMessage(problem)}
      onPress={onPress}
    />
  );
}
