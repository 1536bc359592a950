import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { calculateEstimate } from '@/domain/estimate/calculateEstimate';
import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';
import { compareBudget } from '@/domain/estimate/compareBudget';
import { getTotalChange } from '@/domain/estimate/totalChange';
import { useCommittedDesign, useEditorView } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { formatSigned } from '@/i18n/numberFormat';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';
import type { Design } from '@/types/entities';

import { FloatingPill } from '../canvas/FloatingPill';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

/** What is spare or over in the budget. It follows edits and not drags, and is null without a budget or prices. */
function useBudgetStatus() {
  const { t } = useLocale();
  const design = useCommittedDesign();
  const catalog = useCatalogStore((state) => state.catalog);
  return useMemo(() => {
    if (!design.budget || !catalog) return null;
    const { status, difference } = compareBudget(design.budget, calculateMoveInCost(design, catalog));
    const color = status === 'within' ? 'decreaseOnInverse' : 'increaseOnInverse';
    return { text: t(`estimate.budget.${status}`, { difference }), color } as const;
  }, [design, catalog, t]);
}

function useTotal(design: Design) {
  const { t, formatMoney } = useLocale();
  const catalog = useCatalogStore((state) => state.catalog);
  return useMemo(() => {
    if (!catalog) return { total: 0, isComplete: true, text: t('common.costUnavailable') };
    const { total, isComplete } = calculateEstimate(design, catalog);
    return { total, isComplete, text: formatMoney(total, catalog.priceList.currency) };
  }, [design, catalog, t, formatMoney]);
}

/** The only part of the pill that renders during a drag. */
function LiveTotal() {
  const { t } = useLocale();
  const { design } = useEditorView();
  const baseDesign = useEditorStore((state) => (state.preview ? state.design : state.previousDesign)) ?? design;
  const { total, isComplete, text } = useTotal(design);
  const difference = getTotalChange(useTotal(baseDesign).total, total);
  return (
    <Row gap="xs">
      <Text variant="label" color="onInverse" {...TEXT_PROPS}>
        {text}
      </Text>
      {(!isComplete || difference !== 0) && (
        <Text
          variant="captionStrong"
          color={isComplete && difference < 0 ? 'decreaseOnInverse' : 'increaseOnInverse'}
          style={layoutStyles.shrink}
          {...TEXT_PROPS}
        >
          {isComplete ? formatSigned(difference) : t('editor.incompleteTotal')}
        </Text>
      )}
    </Row>
  );
}

/** The running total, with the change that the last edit or the current drag makes. It opens the estimate. */
export function TotalPill() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { text } = useTotal(useCommittedDesign());
  const budget = useBudgetStatus();
  return (
    <FloatingPill
      isInverse
      aria-label={t('editor.openEstimate')}
      aria-valuetext={text}
      accessibilityHint={budget?.text}
      onPress={() => navigation.navigate('Estimate')}
    >
      <Column style={layoutStyles.shrink}>
        <LiveTotal />
        {budget && (
          <Text variant="microStrong" color={budget.color} {...TEXT_PROPS}>
            {budget.text}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" size={16} color="onInverse" />
    </FloatingPill>
  );
}
