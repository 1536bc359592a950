import type { CommandResult } from '@/domain/design/commandResult';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit, setSelection } from '@/stores/editorStore';
import type { Design } from '@/types/entities';

import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

/** Delete and Done. Both close the panel of the selected object. */
export function ClosingActions({ deleteObject }: { deleteObject: (design: Design) => CommandResult }) {
  const { t } = useLocale();
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        variant="inset"
        color="danger"
        onPress={() => applyEdit(deleteObject)}
      />
      <Button label={t('common.done')} variant="tinted" isCompact onPress={() => setSelection(null)} />
    </>
  );
}
