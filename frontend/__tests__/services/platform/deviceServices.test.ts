import { printToFileAsync } from 'expo-print';

import { deviceServices } from '@/services/platform/deviceServices';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///unreadable/Print/1.pdf', base64: 'JVBERg==' })),
}));

const { pdfPrinter, fileStore } = deviceServices;

test('a PDF is stored under its own name without reading the file that expo-print wrote', async () => {
  await pdfPrinter.printToFile('<p>Villa</p>', 'exports/Villa.pdf');

  expect(String.fromCharCode(...(await fileStore.readFile('exports/Villa.pdf')))).toBe('%PDF');
});

test("a PDF ignores the phone's font size", async () => {
  await pdfPrinter.printToFile('<p>Villa</p>', 'exports/Villa.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});
