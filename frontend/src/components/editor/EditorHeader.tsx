import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useLocale } from '@/hooks/useLocale';
import { useDesignsStore } from '@/stores/designsStore';
import { redoEdit, undoEdit, useEditorStore } from '@/stores/editorStore';

import { EditorFloorSwitcher } from './EditorFloorSwitcher';
import { TotalPill } from './TotalPill';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

export function EditorHeader() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const name = useEditorStore((state) => state.design?.name ?? '');
  const saveState = useDesignsStore((state) => state.saveState);
  const canUndo = useStore(useEditorStore.temporal, (history) => history.pastStates.length > 0);
  const canRedo = useStore(useEditorStore.temporal, (history) => history.futureStates.length > 0);
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <ScreenHeader
      title={name}
      subtitle={t(`editor.saveStates.${saveState}`)}
      subtitleColor={saveState === 'failed' ? 'danger' : undefined}
    >
      {isLandscapePhone && (
        <>
          <EditorFloorSwitcher />
          <TotalPill />
        </>
      )}
      <IconButton icon="arrow-undo-outline" label={t('common.undo')} isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton icon="arrow-redo-outline" label={t('common.redo')} isDisabled={!canRedo} onPress={redoEdit} />
      <IconButton icon="cube-outline" label={t('editor.view3d')} onPress={() => navigation.navigate('Scene')} />
    </ScreenHeader>
  );
}
