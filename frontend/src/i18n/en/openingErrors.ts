import type { OpeningErrorCode } from '@/domain/design/openings/errorCodes';

export const openingErrors: Record<OpeningErrorCode, string> = {
  balconyNeedsUpperFloor: 'Balconies need an upper floor',
};
