import type { DesignErrorCode } from '@/domain/design/commandResult';

export const designErrors: Record<DesignErrorCode, string> = {
  nameEmpty: 'اكتب اسمًا.',
  nameTooLong: 'الاسم طويل جدًا. أقصى عدد للحروف {{maxLength}}.',
  budgetOutOfRange: 'اكتب ميزانية بين 1 و{{maxBudget, amount}}.',
};
