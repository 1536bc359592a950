import { useState } from 'react';

import { PlotWorkspace } from '@/components/plot/PlotWorkspace';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { createDesignFromModel } from '@/domain/design/createDesignFromModel';
import { useLocale } from '@/hooks/useLocale';
import type { RootStackParams, ScreenProps } from '@/navigation/routes';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';
import type { Design, Locale } from '@/types/entities';

function findHouse(params: RootStackParams['Plot'], locale: Locale): Design | null {
  if (!params) return null;
  if (params.purpose === 'editDesign') return useEditorStore.getState().design;
  const model = useCatalogStore.getState().models?.find(({ id }) => id === params.modelId);
  return model ? createDesignFromModel(model, locale) : null;
}

export function PlotScreen({ route: { params } }: ScreenProps<'Plot'>) {
  const { t, locale } = useLocale();
  const [house] = useState(() => findHouse(params, locale));

  if (params && !house) {
    return (
      <Screen>
        <ScreenHeader title={t('plot.titles.plot')} />
        <EmptyState icon="home-outline" title={t('plot.noHouseTitle')} message={t('plot.noHouseMessage')} />
      </Screen>
    );
  }
  return (
    <Screen>
      <PlotWorkspace purpose={params?.purpose ?? 'newDesign'} house={house} />
    </Screen>
  );
}
