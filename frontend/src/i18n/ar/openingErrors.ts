import type { OpeningErrorCode } from '@/domain/design/openings/errorCodes';

export const openingErrors: Record<OpeningErrorCode, string> = {
  balconyNeedsUpperFloor: 'الشرفات تحتاج إلى دور علوي',
};
