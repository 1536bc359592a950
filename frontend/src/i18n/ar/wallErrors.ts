import type { WallErrorCode } from '@/domain/design/walls/errorCodes';

export const wallErrors: Record<WallErrorCode, string> = {
  wallTooShort: 'هذا الجدار قصير. اجعل طوله 0.5 م على الأقل.',
};
