import { useWindowDimensions } from 'react-native';

import { MAX_BEDROOM_FILTER, type ModelFilter } from '@/domain/catalog/filterModels';
import { useLocale } from '@/hooks/useLocale';
import { isolateLeftToRight } from '@/i18n/numberFormat';

import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';

const LABEL_WIDTH = 68;

const FILTER_ROWS = [
  { field: 'bedrooms', values: [null, 2, 3, 4, MAX_BEDROOM_FILTER] },
  { field: 'floors', values: [null, 1, 2, 3] },
] as const;

export function ModelFilters({ filter, onChange }: { filter: ModelFilter; onChange: (filter: ModelFilter) => void }) {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();

  function getValueLabel(value: number | null): string {
    if (value === null) return t('models.filters.any');
    return value === MAX_BEDROOM_FILTER ? isolateLeftToRight(`${value}+`) : String(value);
  }

  return (
    <Column>
      {FILTER_ROWS.map(({ field, values }) => (
        <Row key={field}>
          <Text
            variant="detail"
            color="supportingText"
            style={{ minWidth: LABEL_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE) }}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t(`models.filters.${field}`)}
          </Text>
          <Row role="radiogroup" aria-label={t(`models.filters.${field}`)} flex={1} gap="xs" isWrapping>
            {values.map((value) => (
              <Chip
                key={value}
                label={getValueLabel(value)}
                isSelected={filter[field] === value}
                onPress={() => onChange({ ...filter, [field]: value })}
              />
            ))}
          </Row>
        </Row>
      ))}
    </Column>
  );
}
