/** Characters that a file system or a file URI reserves. */
const RESERVED_CHARACTERS = /[\u0000-\u001F\\/:*?"<>|#%[\]{}^`]/g;
const DEFAULT_BASE_NAME = 'Midmak';

/** A name for one file in one directory, as near to `designName` as phones and computers allow. */
export function createFileName(designName: string, extension: string): string {
  const baseName = designName.replace(RESERVED_CHARACTERS, '_').replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
