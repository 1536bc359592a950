import type { DesignErrorCode } from '@/domain/design/commandResult';

export const designErrors: Record<DesignErrorCode, string> = {
  nameEmpty: 'Type a name.',
  nameTooLong: 'This name is too long. Use {{maxLength}} characters or fewer.',
  budgetOutOfRange: 'Type a budget between 1 and {{maxBudget, amount}}.',
};
