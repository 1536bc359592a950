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

/** The running total, with the change that the last edit or the current drag makes. It opens the estimate. */
export function TotalPill() {
  const { t, formatMoney } = useLocale();
  const navigation = useNavigation();
  const { design } = useEditorView();
  const catalog = useCatalogStore((state) => state.catalog);
  const baseDesign = useEditorStore((state) => (state.preview ? state.design : state.previousDesign)) ?? design;
  const { total, isComplete } = useMemo(() => calculateEstimate(design, catalog), [design, catalog]);
  const baseTotal = useMemo(() => calculateEstimate(baseDesign, catalog).total, [baseDesign, catalog]);
  const budget = useBudgetStatus();
  const difference = getTotalChange(baseTotal, total);
  const totalText = catalog ? formatMoney(total, catalog.priceList.currency) : t('common.costUnavailable');

  return (
    <FloatingPill
      isInverse
      aria-label={t('editor.openEstimate')}
      aria-valuetext={totalText}
      accessibilityHint={budget?.text}
      onPress={() => navigation.navigate('Estimate')}
    >
      <Column style={layoutStyles.shrink}>
        <Row gap="xs">
          <Text variant="label" color="onInverse" {...TEXT_PROPS}>
            {totalText}
          </Text>
          {catalog && (!isComplete || difference !== 0) && (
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
