import { type EstimateProblem, listEstimateProblems } from '@/domain/estimate/listEstimateProblems';
import type { EditorFocus } from '@/domain/tools/selection';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { layoutStyles } from '@/theme/layoutStyles';
import type { Catalog, Design } from '@/types/entities';

import { Disclosure } from './Disclosure';
import { Badge } from '../ui/Badge';
import { DividedCard } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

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

interface ProblemsCardProps {
  design: Design;
  catalog: Catalog;
  onEdit?: (focus: EditorFocus) => void;
}

export function ProblemsCard({ design, catalog, onEdit }: ProblemsCardProps) {
  const { t } = useLocale();
  const problems = listEstimateProblems(design, catalog);
  if (problems.length === 0) return null;

  const header = (
    <>
      <Icon name="alert-circle" size={20} color="warning" />
      <Text variant="bodyStrong" style={layoutStyles.fill}>
        {t('estimate.problems.title')}
      </Text>
      <Badge tone="warning" label={String(problems.length)} />
    </>
  );

  return (
    <DividedCard>
      <Disclosure header={header} isInitiallyExpanded={problems.some((problem) => 'line' in problem)}>
        {problems.map((problem, index) => {
          const { focus } = problem;
          return (
            <ProblemRow
              key={index}
              design={design}
              problem={problem}
              onPress={onEdit && focus ? () => onEdit(focus) : undefined}
            />
          );
        })}
      </Disclosure>
    </DividedCard>
  );
}
