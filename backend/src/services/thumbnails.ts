import { existsSync } from 'node:fs';
import path from 'node:path';

import { ApiError } from '../apiError';
import type { Storage } from '../context';
import { type DesignKey, setThumbnailFileName } from '../db/designs';
import { MAX_THUMBNAIL_SIDE_PX } from '../limits';
import { getActiveDesign, getThumbnailKey } from './designs';
import { computeSha256 } from './hash';
import { getDesignThumbnailDirectory, removePath, writeMediaFile } from './mediaFiles';
import { readPngSize } from './png';

const FILE_NAME_HASH_LENGTH = 16;

function validateThumbnail(image: Buffer): void {
  const size = readPngSize(image);
  if (!size) throw new ApiError('invalidImage', 'The body is not a complete PNG');

  const { widthPx, heightPx } = size;
  if (Math.min(widthPx, heightPx) < 1 || Math.max(widthPx, heightPx) > MAX_THUMBNAIL_SIDE_PX) {
    throw new ApiError(
      'invalidImage',
      `The PNG is ${widthPx} x ${heightPx}; each side must be 1 to ${MAX_THUMBNAIL_SIDE_PX} pixels`,
    );
  }
}

/** Replaces the design's thumbnail with `image`, and returns its key. */
export function saveThumbnail({ database, mediaDirectory }: Storage, key: DesignKey, image: Buffer): string {
  const previousFileName = getActiveDesign(database, key).thumbnailFileName;
  validateThumbnail(image);

  const directory = getDesignThumbnailDirectory(mediaDirectory, key);
  const fileName = `${computeSha256(image).slice(0, FILE_NAME_HASH_LENGTH)}.png`;
  const filePath = path.join(directory, fileName);
  const isChanged = fileName !== previousFileName;

  // In this order, the row never refers to a missing or partial file, wherever the process is killed.
  if (isChanged || !existsSync(filePath)) writeMediaFile(filePath, image);
  if (isChanged) {
    setThumbnailFileName(database, key, fileName);
    if (previousFileName) removePath(path.join(directory, previousFileName));
  }
  return getThumbnailKey(key.id, fileName);
}

/** Throws notFound unless `fileName` is the current thumbnail of the owner's design. */
export function getThumbnailPath({ database, mediaDirectory }: Storage, key: DesignKey, fileName: string): string {
  if (getActiveDesign(database, key).thumbnailFileName !== fileName) {
    throw new ApiError('notFound', `design "${key.id}" has no such thumbnail`);
  }
  return path.join(getDesignThumbnailDirectory(mediaDirectory, key), fileName);
}
