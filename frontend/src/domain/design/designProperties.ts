import type { Design } from '@/types/entities';

import { acceptEdit, rejectEdit, type CommandFailure, type CommandResult } from './commandResult';
import { DESIGN_LIMITS, MAX_NAME_LENGTH } from './constants';
import { normalizeName } from '../input/text';

/** For the name of a design, a room or a user. */
export function validateNameLength(name: string): CommandFailure | null {
  return name.length > MAX_NAME_LENGTH ? rejectEdit('nameTooLong', { maxLength: MAX_NAME_LENGTH }) : null;
}

export function renameDesign(design: Design, typedName: string): CommandResult {
  const name = normalizeName(typedName);
  if (name === '') return rejectEdit('nameEmpty');
  return validateNameLength(name) ?? acceptEdit({ ...design, name });
}

/** A `budget` of null removes the budget. */
export function setBudget(design: Design, budget: number | null): CommandResult {
  if (budget !== null && !(budget >= 1 && budget <= DESIGN_LIMITS.budget)) {
    return rejectEdit('budgetOutOfRange', { maxBudget: DESIGN_LIMITS.budget });
  }
  return acceptEdit({ ...design, budget });
}

export function setStatus(design: Design, status: Design['status']): CommandResult {
  return acceptEdit({ ...design, status });
}
