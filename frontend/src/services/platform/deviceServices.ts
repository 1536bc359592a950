import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { printToFileAsync } from 'expo-print';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { isAvailableAsync as isSharingAvailable, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharer, FileStore, PdfPrinter, TokenStore } from './appServices';

const TOKEN_KEY = 'sessionToken';
const A4_SIZE_PT = { width: 595, height: 842 };
/** Android otherwise prints at the phone's font size, which overflows the fixed rows of a page. */
const TEXT_ZOOM_PERCENT = 100;

const tokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};

function createCacheFile(filePath: string): File {
  const file = new File(Paths.cache, filePath);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

const fileStore: FileStore = {
  async writeFile(filePath, content) {
    const file = createCacheFile(filePath);
    file.write(content);
    return file.uri;
  },
  readFile: (filePath) => new File(Paths.cache, filePath).bytes(),
  async readAssetAsBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },
  findFileUri(filePath) {
    const file = new File(Paths.cache, filePath);
    return file.exists ? file.uri : null;
  },
  async deleteDirectory(directoryPath) {
    const directory = new Directory(Paths.cache, directoryPath);
    if (directory.exists) directory.delete();
  },
};

const fileSharer: FileSharer = {
  async shareFile(fileUri, options) {
    if (await isSharingAvailable()) {
      await shareAsync(fileUri, options);
    } else {
      // Android refuses to pass a file:// URI to another app.
      await openURL(Platform.OS === 'android' ? new File(fileUri).contentUri : fileUri);
    }
  },
};

const pdfPrinter: PdfPrinter = {
  async printToFile(html, filePath) {
    // expo-print's own file has a random name and, in Expo Go on Android, lies outside the app's readable directories.
    const { uri, base64 } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: TEXT_ZOOM_PERCENT, base64: true });
    if (!base64) throw new Error('printToFileAsync returned no base64 content');
    const printedFile = new File(uri);
    if (printedFile.exists) printedFile.delete();

    const file = createCacheFile(filePath);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};

/** The services that need no native build, so that they also run in Expo Go. */
export const deviceServices = { tokenStore, fileStore, fileSharer, pdfPrinter };
