import { getFloorNumbers } from '@/domain/design/selectors';
import { BRAND_MARK_PATH, BRAND_MARK_STROKE_WIDTH } from '@/theme/brand';
import { LIGHT_COLORS } from '@/theme/colors';

import { renderFloorPlan, renderSitePlan } from './drawingPages';
import { markup, type Markup } from './markup';
import { listReportTables } from './reportTables';
import { createStyleSheet, type PdfFonts } from './styleSheet';
import { renderSummary } from './summaryPage';
import { paginateTables, renderTable, type TableFragment } from './tables';
import type { Report } from '../report';

const { accentFill, onFill } = LIGHT_COLORS;

const BRAND_MARK = markup`<svg width="28" height="28" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="28" fill="${accentFill}"/>
  <path d="${BRAND_MARK_PATH}" fill="${onFill}" stroke="${onFill}" stroke-width="${BRAND_MARK_STROKE_WIDTH}" stroke-linejoin="round"/>
</svg>`;

/** A self-contained A4 document: it loads no font, image or script. */
export function createPdfHtml(report: Report, fonts: PdfFonts): string {
  const { design } = report;
  const { t, locale, isRtl } = report.formatters;

  const renderFragment = ({ title, isContinued, ...table }: TableFragment) =>
    markup`<h2>${isContinued ? t('exporting.pdf.continued', { title }) : title}</h2>${renderTable(table)}`;

  const pageBodies = [
    renderSummary(report),
    renderSitePlan(report),
    ...getFloorNumbers(design).map((floor) => renderFloorPlan(report, floor)),
    ...paginateTables(listReportTables(report)).map((fragments) => markup`${fragments.map(renderFragment)}`),
  ];

  const renderPage = (body: Markup, index: number) => markup`<section class="page">
    <header>${BRAND_MARK}<b>${t('common.appName')}</b>${t('exporting.pdf.title')}</header>
    <main>${body}</main>
    <footer>
      <p><bdi>${design.name}</bdi></p><p>${report.priceDateNote}</p>
      <p>${t('exporting.pdf.pageNumber', { page: index + 1, pageCount: pageBodies.length })}</p>
    </footer>
  </section>`;

  return markup`<!DOCTYPE html>
<html lang="${locale}" dir="${isRtl ? 'rtl' : 'ltr'}">
  <head><meta charset="utf-8"><title>${design.name}</title><style>${{ html: createStyleSheet(fonts) }}</style></head>
  <body>${pageBodies.map(renderPage)}</body>
</html>`.html;
}
