import { ModelWorkspace } from '@/components/models/ModelWorkspace';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLocale } from '@/hooks/useLocale';
import type { ScreenProps } from '@/navigation/routes';
import { useCatalogStore } from '@/stores/catalogStore';

export function ModelPreviewScreen({ route, navigation }: ScreenProps<'ModelPreview'>) {
  const { modelId } = route.params;
  const { t, getName, formatArea } = useLocale();
  const model = useCatalogStore((state) => state.models?.find(({ id }) => id === modelId));

  if (!model) {
    return (
      <Screen>
        <ScreenHeader title={t('common.tabs.models')} />
        <EmptyState icon="home-outline" title={t('plot.noHouseTitle')} message={t('plot.noHouseMessage')} />
      </Screen>
    );
  }

  const facts = [
    t('common.bedroomCount', { count: model.bedrooms }),
    t('common.floorCount', { count: model.floors }),
    formatArea(model.builtAreaM2),
  ];
  return (
    <Screen>
      <ScreenHeader title={getName(model)} subtitle={facts.join(' · ')}>
        <IconButton
          icon="cube-outline"
          label={t('editor.view3d')}
          color="accent"
          onPress={() => navigation.navigate('Scene', { modelId })}
        />
      </ScreenHeader>
      {/* A refresh can replace the model with one that lacks the floor on screen. */}
      <ModelWorkspace key={model.payload.floors} model={model} />
    </Screen>
  );
}
