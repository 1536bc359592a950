import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useDesignsStore, useDesignSummary } from '@/stores/designsStore';
import { useEditorStore } from '@/stores/editorStore';
import { SPACING } from '@/theme/tokens';

import { ConflictDialog } from './ConflictDialog';
import { SaveFailureNotice } from './SaveFailureNotice';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';

/** The dialog opens on request only, so that it never appears under a finger that is drawing. */
function ConflictNotice({ designId }: { designId: string }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function followKeptDesign(keptDesignId: string | null): void {
    if (keptDesignId === null) navigation.goBack();
    else if (keptDesignId !== designId) openEditor(keptDesignId);
  }

  return (
    <>
      <Notice
        tone="warning"
        message={t('sync.conflict.notice')}
        action={{ label: t('sync.conflict.review'), onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && (
        <ConflictDialog designId={designId} onClose={() => setIsDialogOpen(false)} onResolved={followKeptDesign} />
      )}
    </>
  );
}

/** Tells the customer in the editor that an edit is not saved, or that the open design is in conflict. */
export function EditorSyncNotices() {
  const summary = useDesignSummary(useEditorStore((state) => state.design?.id));
  const hasSaveFailed = useDesignsStore((state) => state.saveState === 'failed');
  if (!hasSaveFailed && !summary?.conflict) return null;
  return (
    <Column gap="sm" style={styles.notices}>
      {hasSaveFailed && <SaveFailureNotice />}
      {summary?.conflict && <ConflictNotice designId={summary.id} />}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
