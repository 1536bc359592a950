import { useMemo, useState } from 'react';

import { listEstimateProblems } from '@/domain/estimate/listEstimateProblems';
import type { EditorFocus } from '@/domain/selection/selection';
import { useLocale } from '@/hooks/useLocale';
import { focusEditor } from '@/stores/editorStore';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { Catalog, Design } from '@/types/entities';

import { ProblemRow } from '../../estimate/ProblemRow';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Counts what has no finish or needs a replacement, and lists it. Hidden when the house is fully finished. */
export function UnfinishedButton({ design, catalog }: { design: Design; catalog: Catalog }) {
  const styles = useStyles();
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const problems = useMemo(
    () =>
      listEstimateProblems(design, catalog).filter(
        (problem) => !('line' in problem) || problem.line.category === 'finishes',
      ),
    [design, catalog],
  );
  if (problems.length === 0) return null;

  function showProblem(focus: EditorFocus | null) {
    setIsOpen(false);
    if (focus) focusEditor({ ...focus, mode: 'finishes' });
  }

  return (
    <>
      <PressableScale
        aria-label={t('finishes.problems.open', { total: problems.length })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="alert-circle" size={16} color="warning" />
        <Text variant="label" color="warning">
          {problems.length}
        </Text>
      </PressableScale>
      <Sheet isOpen={isOpen} title={t('finishes.problems.title')} onClose={() => setIsOpen(false)}>
        <Column>
          {problems.map((problem, index) => (
            <ProblemRow key={index} design={design} problem={problem} onPress={() => showProblem(problem.focus)} />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.warningTint,
  },
}));
