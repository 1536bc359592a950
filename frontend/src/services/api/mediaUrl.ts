import { getAppServices } from '../platform/appServices';

/** `key` is an `imageKey`, which is public, or a `thumbnailKey`, which needs the owner's token. */
export function getMediaUrl(key: string): string {
  return `${getAppServices().apiUrl}/media/${key.split('/').map(encodeURIComponent).join('/')}`;
}
