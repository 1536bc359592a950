import type { Formatters } from '@/i18n/formatters';
import { FONT_SOURCES } from '@/theme/fonts';
import { FONT_FAMILIES } from '@/theme/tokens';
import type { Catalog, Design } from '@/types/entities';

import { createCsv } from './createCsv';
import { createDxf } from './createDxf';
import { createTextSummary } from './createTextSummary';
import { createFileName } from './fileName';
import { createPdfHtml } from './pdf/createPdfHtml';
import { createReport } from './report';
import { EXPORT_DIRECTORY, getAppServices } from '../platform/appServices';

export const EXPORT_FORMATS = ['pdf', 'csv', 'txt', 'dxf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  txt: 'text/plain',
  dxf: 'application/dxf',
};

interface ExportRequest {
  readonly format: ExportFormat;
  readonly design: Design;
  /** May be null only for "dxf", which holds no prices. */
  readonly catalog: Catalog | null;
  readonly formatters: Formatters;
}

/** Returns the URI of the written file. */
async function writeExportFile({ format, design, catalog, formatters }: ExportRequest): Promise<string> {
  const { fileStore, pdfPrinter } = getAppServices();
  const filePath = `${EXPORT_DIRECTORY}/${createFileName(design.name, format)}`;
  if (format === 'dxf') return fileStore.writeFile(filePath, createDxf(design, catalog, formatters));

  if (!catalog) throw new Error(`catalog is null, and format "${format}" needs prices`);
  const report = createReport(design, catalog, formatters);
  if (format === 'csv') return fileStore.writeFile(filePath, createCsv(report));
  if (format === 'txt') return fileStore.writeFile(filePath, createTextSummary(report));

  const [regular, semibold] = await Promise.all([
    fileStore.readAssetAsBase64(FONT_SOURCES[FONT_FAMILIES.regular]),
    fileStore.readAssetAsBase64(FONT_SOURCES[FONT_FAMILIES.semibold]),
  ]);
  return pdfPrinter.printToFile(createPdfHtml(report, { regular, semibold }), filePath);
}

/** Writes the file and opens the share sheet. It also resolves when the customer cancels the share sheet. */
export async function exportDesign(request: ExportRequest): Promise<void> {
  const fileUri = await writeExportFile(request);
  await getAppServices().fileSharer.shareFile(fileUri, {
    mimeType: MIME_TYPES[request.format],
    dialogTitle: request.design.name,
  });
}
