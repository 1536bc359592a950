/** `AppServices` in memory. `files` maps each `FileStore` path to its content. */
export function createTestServices(apiUrl) {
  const files = new Map();
  let token = null;

  async function writeFile(filePath, content) {
    files.set(filePath, content);
    return `file:///${filePath}`;
  }

  return {
    apiUrl,
    files,
    crashReporter: { setDesignId: jest.fn(), recordError: jest.fn() },
    tokenStore: {
      readToken: async () => token,
      writeToken: async (nextToken) => void (token = nextToken),
      deleteToken: async () => void (token = null),
    },
    fileStore: {
      writeFile,
      readFile: async (filePath) => files.get(filePath),
      readAssetAsBase64: async () => 'Zm9udA==',
      findFileUri: (filePath) => (files.has(filePath) ? `file:///${filePath}` : null),
      async deleteDirectory(directoryPath) {
        for (const filePath of files.keys()) if (filePath.startsWith(`${directoryPath}/`)) files.delete(filePath);
      },
    },
    fileSharer: { shareFile: jest.fn(async () => undefined) },
    pdfPrinter: { printToFile: (html, filePath) => writeFile(filePath, html) },
  };
}
