import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { calculateEstimate } from '@/domain/estimate/calculateEstimate';
import { getTotalChange } from '@/domain/estimate/totalChange';
import { useEditorView } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { formatSigned } from '@/i18n/numberFormat';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';

import { FloatingPill } from '../canvas/FloatingPill';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

/** The running total, with the change that the last edit or the current drag makes. It opens the estimate. */
export function TotalPill() {
  const { t, formatMoney } = useLocale();
  const navigation = useNavigation();
  const { design } = useEditorView();
  const catalog = useCatalogStore((state) => state.catalog);
  const baseDesign = useEditorStore((state) => (state.preview ? state.design : state.previousDesign)) ?? design;
  const { total, isComplete } = useMemo(() => calculateEstimate(design, catalog), [design, catalog]);
  const baseTotal = useMemo(() => calculateEstimate(baseDesign, catalog).total, [baseDesign, catalog]);
  const difference = getTotalChange(baseTotal, total);
  const totalText = catalog ? formatMoney(total, catalog.priceList.currency) : t('common.costUnavailable');

  return (
    <FloatingPill
      isInverse
      aria-label={t('editor.openEstimate')}
      aria-valuetext={totalText}
      onPress={() => navigation.navigate('Estimate')}
    >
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
      <Icon name="chevron-forward" size={16} color="onInverse" />
    </FloatingPill>
  );
}
