import path from 'node:path';

export const SEED_DIRECTORY = path.join(__dirname, '../backend/seeds');
export const SEED_MEDIA_DIRECTORY = path.join(SEED_DIRECTORY, 'media');
