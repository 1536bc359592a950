import { SceneErrorBoundary } from '@/components/scene/SceneErrorBoundary';
import { SceneFailure } from '@/components/scene/SceneFailure';
import { SceneWorkspace } from '@/components/scene/SceneWorkspace';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLocale } from '@/hooks/useLocale';
import { useRouteDesign } from '@/hooks/useRouteDesign';
import type { ScreenProps } from '@/navigation/routes';

export function SceneScreen({ route }: ScreenProps<'Scene'>) {
  const { t } = useLocale();
  const modelId = route.params?.modelId;
  const design = useRouteDesign(modelId);

  if (!design) {
    return (
      <Screen>
        <ScreenHeader title={t('scene.title')} />
        <EmptyState icon="home-outline" title={t('estimate.missing.title')} message={t('estimate.missing.message')} />
      </Screen>
    );
  }
  return (
    <Screen>
      <SceneErrorBoundary renderFallback={(retry) => <SceneFailure design={design} onRetry={retry} />}>
        <SceneWorkspace design={design} isEditable={modelId === undefined} />
      </SceneErrorBoundary>
    </Screen>
  );
}
