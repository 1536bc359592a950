import { getAppServices } from '../platform/appServices';

/** The PNG of each design's current revision. The files are a cache: a missing one is rendered again. */
export function createThumbnailFiles(userId: string) {
  const { fileStore } = getAppServices();
  const userDirectory = `thumbnails/${userId}`;
  const getFilePath = (designId: string, revisionId: string) => `${userDirectory}/${designId}/${revisionId}.png`;
  const findUri = (designId: string, revisionId: string) => fileStore.findFileUri(getFilePath(designId, revisionId));
  const deleteFile = (designId: string) => fileStore.deleteDirectory(`${userDirectory}/${designId}`);

  return {
    findUri,
    readFile: async (designId: string, revisionId: string) =>
      findUri(designId, revisionId) ? fileStore.readFile(getFilePath(designId, revisionId)) : null,
    /** Replaces the picture of any earlier revision, and returns the new file's URI. */
    async writeFile(designId: string, revisionId: string, pngBase64: string): Promise<string> {
      await deleteFile(designId);
      const pngBytes = Uint8Array.from(atob(pngBase64), (character) => character.charCodeAt(0));
      return fileStore.writeFile(getFilePath(designId, revisionId), pngBytes);
    },
    deleteFile,
    deleteAllFiles: () => fileStore.deleteDirectory(userDirectory),
  };
}
