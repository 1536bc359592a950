export type WallErrorCode = 'wallTooShort';
