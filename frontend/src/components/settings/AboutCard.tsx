import { APP_VERSION } from '@/config/appVersion';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';

import { DividedCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function RowValue({ text }: { text: string }) {
  return (
    <Text variant="detail" color="supportingText">
      {text}
    </Text>
  );
}

export function AboutCard() {
  const { t, formatDate } = useLocale();
  const effectiveDate = useCatalogStore((state) => state.catalog?.priceList.effectiveDate);
  return (
    <DividedCard>
      <ListRow
        icon="resize-outline"
        tone="neutral"
        title={t('settings.units')}
        trailing={<RowValue text={t('common.units.m2')} />}
      />
      <ListRow
        icon="pricetags-outline"
        tone="neutral"
        title={t('settings.priceList')}
        subtitle={effectiveDate ? undefined : t('common.noPrices')}
        trailing={effectiveDate && <RowValue text={formatDate(effectiveDate)} />}
      />
      <ListRow
        icon="information-circle-outline"
        tone="neutral"
        title={t('settings.version')}
        trailing={<RowValue text={APP_VERSION} />}
      />
    </DividedCard>
  );
}
