import { StackActions, useNavigation } from '@react-navigation/native';

import type { EditorFocus } from '@/domain/selection/selection';
import { focusEditor, getOpenDesign } from '@/stores/editorStore';

/** Returns a function that goes back to the editor, at an object of the open design. */
export function useShowInEditor(): (focus: EditorFocus) => void {
  const navigation = useNavigation();
  return (focus) => {
    focusEditor(focus);
    navigation.dispatch(StackActions.popTo('Editor', { designId: getOpenDesign().id }));
  };
}
