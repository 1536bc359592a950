import { listEstimateProblems } from '@/domain/estimate/listEstimateProblems';
import type { EditorFocus } from '@/domain/selection/selection';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import type { Catalog, Design } from '@/types/entities';

import { Disclosure } from './Disclosure';
import { ProblemRow } from './ProblemRow';
import { Badge } from '../ui/Badge';
import { DividedCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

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
