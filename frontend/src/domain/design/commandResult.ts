import type { Design } from '@/types/entities';

import type { OpeningErrorCode } from './openings/errorCodes';
import type { PlotErrorCode } from './plot/errorCodes';
import type { WallErrorCode } from './walls/errorCodes';

export type DesignErrorCode = 'nameEmpty' | 'nameTooLong' | 'budgetOutOfRange';

export type CommandErrorCode = DesignErrorCode | PlotErrorCode | WallErrorCode | OpeningErrorCode;

/** Why an edit was refused. The UI shows the translation `errors.<code>`, interpolated with `values`. */
export interface CommandError {
  readonly code: CommandErrorCode;
  readonly values?: Readonly<Record<string, number | string>>;
}

export interface CommandFailure {
  readonly ok: false;
  readonly error: CommandError;
}

export interface CommandSuccess {
  readonly ok: true;
  readonly design: Design;
  /** The id of the object that the command added, if it added one. */
  readonly createdId?: string;
}

export type CommandResult = CommandSuccess | CommandFailure;

export function acceptEdit(design: Design, createdId?: string): CommandSuccess {
  return { ok: true, design, createdId };
}

export function rejectEdit(code: CommandErrorCode, values?: CommandError['values']): CommandFailure {
  return { ok: false, error: { code, values } };
}

/** For callers that build a design from known-good input, where a refusal is a programming error. */
export function unwrapDesign(result: CommandResult): Design {
  if (!result.ok) throw new Error(`Command failed: ${JSON.stringify(result.error)}`);
  return result.design;
}
