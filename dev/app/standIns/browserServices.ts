import type { FileSharer, FileStore, PdfPrinter, TokenStore } from '@/services/platform/appServices';
import { Asset } from 'expo-asset';

const TOKEN_KEY = 'dev/sessionToken';

/** Files last until the page reloads, like a cache directory that the system has cleared. */
const filesByPath = new Map<string, { blob: Blob; uri: string }>();

const tokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const fileStore: FileStore = {
  async writeFile(filePath, content) {
    const blob = new Blob([content]);
    const uri = URL.createObjectURL(blob);
    filesByPath.set(filePath, { blob, uri });
    return uri;
  },
  async readFile(filePath) {
    const file = filesByPath.get(filePath);
    if (!file) throw new Error(`filePath "${filePath}" does not exist`);
    return new Uint8Array(await file.blob.arrayBuffer());
  },
  async readAssetAsBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  findFileUri: (filePath) => filesByPath.get(filePath)?.uri ?? null,
  async deleteDirectory(directoryPath) {
    for (const filePath of filesByPath.keys()) {
      if (filePath.startsWith(`${directoryPath}/`)) filesByPath.delete(filePath);
    }
  },
};

/** Downloads the file. */
const fileSharer: FileSharer = {
  async shareFile(fileUri) {
    const [filePath] = [...filesByPath].find(([, file]) => file.uri === fileUri) ?? [];
    if (!filePath) throw new Error(`fileUri "${fileUri}" is not in the file store`);
    const link = document.createElement('a');
    link.href = fileUri;
    link.download = filePath.slice(filePath.lastIndexOf('/') + 1);
    link.click();
  },
};

/** A page cannot print to a file, so this saves the HTML that a phone would print, as "<filePath>.html". */
const pdfPrinter: PdfPrinter = {
  printToFile: (html, filePath) => fileStore.writeFile(`${filePath}.html`, html),
};

/** Stand-ins for `deviceServices` in the browser preview. */
export const browserServices = { tokenStore, fileStore, fileSharer, pdfPrinter };
