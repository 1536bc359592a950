import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AreasTab } from '@/components/estimate/AreasTab';
import { ExportSheet } from '@/components/estimate/ExportSheet';
import { NoPricesState } from '@/components/estimate/NoPricesState';
import { PricedTab } from '@/components/estimate/PricedTab';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/hooks/useLocale';
import { useRouteDesign } from '@/hooks/useRouteDesign';
import { useShowInEditor } from '@/hooks/useShowInEditor';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { ScreenProps } from '@/navigation/routes';
import { useCatalogStore } from '@/stores/catalogStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

const TABS = ['areas', 'quantities', 'cost'] as const;

export function EstimateScreen({ route, navigation }: ScreenProps<'Estimate'>) {
  const { modelId, tab = 'cost' } = route.params ?? {};
  const formatters = useLocale();
  const { t, formatDate } = formatters;
  const design = useRouteDesign(modelId);
  const catalog = useCatalogStore((state) => state.catalog);
  const showInEditor = useShowInEditor();
  const [isExportOpen, setIsExportOpen] = useState(false);

  if (!design) {
    return (
      <Screen>
        <ScreenHeader title={t(`estimate.tabs.${tab}`)} />
        <EmptyState icon="home-outline" title={t('estimate.missing.title')} message={t('estimate.missing.message')} />
      </Screen>
    );
  }

  const priceDateNote = catalog
    ? t('estimate.pricesOf', { date: formatDate(catalog.priceList.effectiveDate) })
    : t('common.costUnavailable');

  return (
    <Screen>
      <ScreenHeader
        title={design.name}
        subtitle={tab === 'areas' ? getEstimateLabels(design, formatters).describeHouse() : priceDateNote}
      >
        <Button label={t('exporting.title')} icon="share-outline" isCompact onPress={() => setIsExportOpen(true)} />
      </ScreenHeader>
      <View style={[layoutStyles.pageContent, styles.tabs]}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`estimate.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      <ScreenScrollView key={tab}>
        {tab === 'areas' && <AreasTab design={design} catalog={catalog} />}
        {tab !== 'areas' && !catalog && <NoPricesState />}
        {tab !== 'areas' && catalog && (
          <PricedTab tab={tab} design={design} catalog={catalog} onEdit={modelId ? undefined : showInEditor} />
        )}
      </ScreenScrollView>
      <ExportSheet isOpen={isExportOpen} design={design} catalog={catalog} onClose={() => setIsExportOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
