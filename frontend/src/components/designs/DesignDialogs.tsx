import { renameDesign } from '@/domain/design/designProperties';
import { normalizeName } from '@/domain/input/text';
import { useLocale } from '@/hooks/useLocale';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { deleteDesign, editStoredDesign } from '@/stores/designActions';
import { useDesignSummary } from '@/stores/designsStore';
import { showToast } from '@/stores/toastStore';

import type { DesignActions } from './useDesignActions';
import { ConflictDialog } from '../sync/ConflictDialog';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { InputSheet } from '../ui/InputSheet';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

export function DesignDialogs({ actions }: { actions: DesignActions }) {
  const { dialog, closeDialog, getActions } = actions;
  const { t, formatError } = useLocale();
  const openEditor = useOpenEditor();
  const summary = useDesignSummary(dialog?.designId);
  if (!dialog || !summary) return null;
  const { id: designId, name } = summary;

  async function submitName(typedName: string): Promise<string | null> {
    if (normalizeName(typedName) === name) return null;
    const error = await editStoredDesign(designId, (design) => renameDesign(design, typedName));
    return error && formatError(error);
  }

  async function confirmDelete(): Promise<void> {
    closeDialog();
    if (await deleteDesign(designId)) showToast({ kind: 'success', message: t('designs.deleted') });
  }

  function postponeConflict(): void {
    closeDialog();
    openEditor(designId);
  }

  switch (dialog.kind) {
    case 'menu':
      return (
        <Sheet isOpen title={name} onClose={closeDialog}>
          <Column>
            {Object.values(getActions(summary)).map(({ onPress, ...rowProps }) => (
              <ListRow
                key={rowProps.title}
                {...rowProps}
                trailing={null}
                onPress={() => {
                  closeDialog();
                  onPress();
                }}
              />
            ))}
          </Column>
        </Sheet>
      );
    case 'rename':
      return (
        <InputSheet isOpen label={t('designs.name')} initialText={name} onSubmit={submitName} onClose={closeDialog} />
      );
    case 'delete':
      return (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('designs.deleteTitle')}
          message={t('designs.deleteMessage', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDelete}
          onClose={closeDialog}
        />
      );
    case 'conflict':
      return <ConflictDialog designId={designId} onClose={closeDialog} onPostpone={postponeConflict} />;
  }
}
