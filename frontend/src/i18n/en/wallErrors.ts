import type { WallErrorCode } from '@/domain/design/walls/errorCodes';

export const wallErrors: Record<WallErrorCode, string> = {
  wallTooShort: 'This wall is too short. Make it at least 0.5 m.',
};
