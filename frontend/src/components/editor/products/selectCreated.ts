import type { CommandResult } from '@/domain/design/commandResult';
import { setSelection } from '@/stores/editorStore';

/** Selects the object that a command added, and returns `result`. */
export function selectCreated(kind: 'furniture' | 'stair' | 'opening', result: CommandResult): CommandResult {
  if (result.ok && result.createdId) setSelection({ kind, id: result.createdId });
  return result;
}
