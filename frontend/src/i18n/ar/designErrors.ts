import type { DesignErrorCode } from '@/domain/design/commandResult';

export const designErrors: Record<DesignErrorCode, string> = {
  nameEmpty: 'اكتب اسمًا.',
  nameTooLong: 'الاسم طويل. الحد الأقصى {{maxLength}} حرفًا.',
  budgetOutOfRange: 'اكتب ميزانية بين 1 و{{maxBudget, amount}}.',
};
