import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { setStatus } from '@/domain/design/designProperties';
import { useDesignLimit } from '@/hooks/useDesignLimit';
import { useLocale } from '@/hooks/useLocale';
import { duplicateDesign, editStoredDesign } from '@/stores/designActions';
import type { DesignSummary } from '@/stores/designsStore';
import { showToast } from '@/stores/toastStore';
import type { Tone } from '@/theme/colors';

import type { IconName } from '../ui/Icon';

interface DesignDialog {
  readonly kind: 'menu' | 'rename' | 'delete' | 'conflict';
  readonly designId: string;
}

interface DesignAction {
  readonly title: string;
  readonly icon: IconName;
  readonly tone: Tone;
  readonly onPress: () => void;
}

/** What a customer can do with a design in the list, and the dialog that is open for it. */
export function useDesignActions() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { runWithinLimit } = useDesignLimit();
  const [dialog, setDialog] = useState<DesignDialog | null>(null);

  async function addCopy(designId: string): Promise<void> {
    if (await duplicateDesign(designId)) showToast({ kind: 'success', message: t('designs.duplicated') });
  }

  function getActions({ id: designId, status }: DesignSummary) {
    const nextStatus = status === 'draft' ? 'complete' : 'draft';
    return {
      rename: {
        title: t('designs.rename'),
        icon: 'create-outline',
        tone: 'accent',
        onPress: () => setDialog({ kind: 'rename', designId }),
      },
      duplicate: {
        title: t('common.duplicate'),
        icon: 'copy-outline',
        tone: 'violet',
        onPress: () => runWithinLimit(() => void addCopy(designId)),
      },
      toggleStatus: {
        title: t(`designs.markAs.${nextStatus}`),
        icon: nextStatus === 'complete' ? 'checkmark-circle-outline' : 'document-outline',
        tone: 'success',
        onPress: () => void editStoredDesign(designId, (design) => setStatus(design, nextStatus)),
      },
      delete: {
        title: t('common.delete'),
        icon: 'trash-outline',
        tone: 'danger',
        onPress: () => setDialog({ kind: 'delete', designId }),
      },
    } satisfies Record<string, DesignAction>;
  }

  return {
    dialog,
    getActions,
    closeDialog: () => setDialog(null),
    openMenu: (designId: string) => setDialog({ kind: 'menu', designId }),
    openCard({ id: designId, conflict }: DesignSummary): void {
      if (conflict) setDialog({ kind: 'conflict', designId });
      else navigation.navigate('Editor', { designId });
    },
  };
}

export type DesignActions = ReturnType<typeof useDesignActions>;
