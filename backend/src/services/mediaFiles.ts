import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { DesignKey } from '../db/designs';

/** Public images. Thumbnails lie outside this directory, so no image key can resolve to one. */
export function getImageDirectory(mediaDirectory: string): string {
  return path.resolve(mediaDirectory, 'images');
}

export function getOwnerThumbnailDirectory(mediaDirectory: string, ownerId: string): string {
  return path.resolve(mediaDirectory, 'thumbnails', ownerId);
}

export function getDesignThumbnailDirectory(mediaDirectory: string, { id, ownerId }: DesignKey): string {
  return path.join(getOwnerThumbnailDirectory(mediaDirectory, ownerId), id);
}

/** Creates missing parent directories, and flushes the file to disk before it returns. */
export function writeMediaFile(filePath: string, content: Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content, { flush: true });
}

/** Removes a file or a directory tree, if it exists. */
export function removePath(targetPath: string): void {
  rmSync(targetPath, { recursive: true, force: true });
}
