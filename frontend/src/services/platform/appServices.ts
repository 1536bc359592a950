export interface CrashReporter {
  /** Tags later reports with the open design. `designId` is null while no design is open. */
  setDesignId(designId: string | null): void;
  recordError(error: Error): void;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Files that the app can generate again. Paths are relative to its cache directory, such as "exports/Villa.csv". */
export interface FileStore {
  /** Creates or replaces the file, with its parent directories, and returns its URI. A string is written as UTF-8. */
  writeFile(filePath: string, content: string | Uint8Array<ArrayBuffer>): Promise<string>;
  readFile(filePath: string): Promise<Uint8Array<ArrayBuffer>>;
  /** `assetModule` is the value of importing a bundled file, such as a font. */
  readAssetAsBase64(assetModule: number): Promise<string>;
  /** Returns null when the file does not exist. */
  findFileUri(filePath: string): string | null;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
}

interface ShareOptions {
  readonly mimeType: string;
  readonly dialogTitle?: string;
}

export interface FileSharer {
  /** `fileUri` comes from `FileStore` or `PdfPrinter`. The receiving app sees the last segment of the file's path. */
  shareFile(fileUri: string, options: ShareOptions): Promise<void>;
}

export interface PdfPrinter {
  /** Prints `html` on portrait A4 pages to the `FileStore` path `filePath`, and returns the file's URI. */
  printToFile(html: string, filePath: string): Promise<string>;
}

/** Everything that differs between a release, development and tests. The entry point supplies it. */
export interface AppServices {
  readonly apiUrl: string;
  readonly crashReporter: CrashReporter;
  readonly tokenStore: TokenStore;
  readonly fileStore: FileStore;
  readonly fileSharer: FileSharer;
  readonly pdfPrinter: PdfPrinter;
}

/** The `FileStore` directory of exported files. Sign-out and account deletion clear it. */
export const EXPORT_DIRECTORY = 'exports';

let appServices: AppServices | undefined;

export function setAppServices(services: AppServices): void {
  appServices = services;
}

export function getAppServices(): AppServices {
  if (!appServices) throw new Error('getAppServices was called before setAppServices');
  return appServices;
}
