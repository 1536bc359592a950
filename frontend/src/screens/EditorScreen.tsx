import { EditorHeader } from '@/components/editor/EditorHeader';
import { EditorWorkspace } from '@/components/editor/EditorWorkspace';
import { ModeToolbar } from '@/components/editor/ModeToolbar';
import { EditorSyncNotices } from '@/components/sync/EditorSyncNotices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDesignSession } from '@/hooks/useDesignSession';
import { useLocale } from '@/hooks/useLocale';
import type { ScreenProps } from '@/navigation/routes';
import { RADII } from '@/theme/tokens';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { t } = useLocale();
  const { isOpen, hasFailed, retryLoad } = useDesignSession(route.params.designId);

  if (isOpen) {
    return (
      <Screen>
        <EditorHeader />
        <EditorSyncNotices />
        <ModeToolbar>
          <EditorWorkspace />
        </ModeToolbar>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={hasFailed ? '' : t('common.loading')} />
      <ScreenScrollView>
        {hasFailed ? (
          <EmptyState
            icon="document-outline"
            tone="danger"
            title={t('editor.loadFailedTitle')}
            message={t('editor.loadFailedMessage')}
          >
            <Button label={t('common.retry')} onPress={retryLoad} />
          </EmptyState>
        ) : (
          <Skeleton height={420} borderRadius={RADII.card} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
