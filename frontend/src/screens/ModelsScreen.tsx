import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { EmptyGallery } from '@/components/models/EmptyGallery';
import { GalleryNotice } from '@/components/models/GalleryNotice';
import { ModelCard } from '@/components/models/ModelCard';
import { ModelFilters } from '@/components/models/ModelFilters';
import { FadeIn } from '@/components/ui/FadeIn';
import { Screen } from '@/components/ui/Screen';
import { LargeHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { filterModels, NO_MODEL_FILTER } from '@/domain/catalog/filterModels';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { refreshCatalog, useCatalogStore } from '@/stores/catalogStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

/** Each card prices its model when it mounts, so the first render has only the rows that fill a screen. */
const INITIAL_ROW_COUNT = 2;

export function ModelsScreen() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const models = useCatalogStore((state) => state.models) ?? [];
  const [filter, setFilter] = useState(NO_MODEL_FILTER);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const columnCount = isWideLayout ? 2 : 1;

  async function refreshModels(): Promise<void> {
    setIsRefreshing(true);
    await refreshCatalog();
    setIsRefreshing(false);
  }

  const header = (
    <Column gap="sm">
      <LargeHeader title={t('common.tabs.models')} subtitle={t('models.subtitle')} />
      {models.length > 0 && <GalleryNotice />}
      {models.length > 0 && <ModelFilters filter={filter} onChange={setFilter} />}
    </Column>
  );

  return (
    <Screen>
      <FlatList
        // A mounted FlatList cannot change numColumns.
        key={columnCount}
        testID="model-gallery"
        data={filterModels(models, filter)}
        numColumns={columnCount}
        renderItem={({ item: model, index }) => (
          <FadeIn index={index} style={isWideLayout && styles.cell}>
            <ModelCard model={model} onPress={() => navigation.navigate('ModelPreview', { modelId: model.id })} />
          </FadeIn>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyGallery columnCount={columnCount} onClearFilter={() => setFilter(NO_MODEL_FILTER)} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={INITIAL_ROW_COUNT}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshModels}
            tintColor={colors.supportingText}
            colors={[colors.accentFill]}
          />
        }
        columnWrapperStyle={isWideLayout ? styles.row : undefined}
        contentContainerStyle={[layoutStyles.pageContent, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, maxWidth: 960 },
  row: { marginHorizontal: -SPACING.md / 2 },
  cell: { width: '50%', paddingHorizontal: SPACING.md / 2 },
});
