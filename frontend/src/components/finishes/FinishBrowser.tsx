import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { EMPTY_QUOTE_FILTER, filterQuotes, listMaterials, SORT_ORDERS } from '@/domain/design/finishes/filterQuotes';
import type { FinishQuote } from '@/domain/design/finishes/finishQuotes';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { useSheetContentWidth } from '@/hooks/useSheetContentWidth';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { getColumnWidth } from './getColumnWidth';
import { Swatch } from './Swatch';
import type { FinishPicker } from './useFinishPicker';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { PressableScale } from '../ui/PressableScale';
import { ScrollRow } from '../ui/ScrollRow';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column, Row } from '../ui/Stack';

const MIN_SWATCH_WIDTH = 104;
const PICTURE_HEIGHT = 96;

function SwatchGrid({ picker, quotes }: { picker: FinishPicker; quotes: readonly FinishQuote[] }) {
  const styles = useStyles();
  const { t, getName } = useLocale();
  const swatchWidth = getColumnWidth(useSheetContentWidth(), MIN_SWATCH_WIDTH);
  return (
    <Row isWrapping align="flex-start">
      {quotes.map((quote) => (
        <View key={quote.item.id}>
          <Swatch picker={picker} quote={quote} width={swatchWidth} pictureHeight={PICTURE_HEIGHT} titleLineCount={3} />
          <PressableScale
            aria-label={t('finishes.details.open', { name: getName(quote.item) })}
            onPress={() => picker.showDetails(quote)}
            style={styles.detailsButton}
          >
            <View style={styles.detailsDisc}>
              <Icon name="information-circle-outline" color="supportingText" />
            </View>
          </PressableScale>
        </View>
      ))}
    </Row>
  );
}

/** Every finish of the picker's surface, with search, a material filter and sorting. `header` scrolls with them. */
export function FinishBrowser({ picker, header }: { picker: FinishPicker; header: ReactNode }) {
  const styles = useStyles();
  const { t } = useLocale();
  const isWideLayout = useIsWideLayout();
  const [filter, setFilter] = useState(EMPTY_QUOTE_FILTER);
  if (picker.quotes.length === 0) return <Notice tone="neutral" message={t('finishes.noneOffered')} />;

  const quotes = filterQuotes(picker.quotes, filter);
  const searchField = <SearchField query={filter.query} onChange={(query) => setFilter({ ...filter, query })} />;
  const sortControl = (
    <SegmentedControl
      options={SORT_ORDERS.map((value) => ({ value, label: t(`finishes.sortOrders.${value}`) }))}
      value={filter.sortOrder}
      onChange={(sortOrder) => setFilter({ ...filter, sortOrder })}
    />
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView} contentContainerStyle={styles.content}>
      {header}
      {isWideLayout ? (
        <Row>
          <Column flex={1}>{searchField}</Column>
          <Column flex={1}>{sortControl}</Column>
        </Row>
      ) : (
        searchField
      )}
      <ScrollRow>
        {[null, ...listMaterials(picker.quotes)].map((material) => (
          <Chip
            key={material ?? 'all'}
            label={material ? t(`finishes.materials.${material}`) : t('finishes.allMaterials')}
            isSelected={material === filter.material}
            onPress={() => setFilter({ ...filter, material })}
          />
        ))}
      </ScrollRow>
      {!isWideLayout && sortControl}
      {quotes.length > 0 ? (
        <SwatchGrid picker={picker} quotes={quotes} />
      ) : (
        <EmptyState icon="search" title={t('finishes.noMatchesTitle')} message={t('finishes.noMatchesMessage')}>
          <Button label={t('finishes.clearFilters')} variant="tinted" onPress={() => setFilter(EMPTY_QUOTE_FILTER)} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrollView: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  detailsButton: {
    position: 'absolute',
    top: 0,
    start: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-start',
    padding: SPACING.sm,
  },
  detailsDisc: { borderRadius: RADII.pill, backgroundColor: colors.card },
}));
