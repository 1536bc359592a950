import type { Report } from './report';

export function createTextSummary(report: Report): string {
  const { design, currency, labels, areas, estimate, categories, moveInCost } = report;
  const { t, formatArea, formatMoney } = report.formatters;
  const paragraphs = [
    [design.name, labels.describeHouse(), `${t('estimate.areas.builtArea')}: ${formatArea(areas.builtAreaM2)}`],
    categories.map(
      (category) => `${labels.getCategoryTitle(category)}: ${formatMoney(category.subtotal, currency, 2)}`,
    ),
    [
      `${report.totalLabel}: ${formatMoney(estimate.total, currency, 2)}`,
      `${report.moveInLabel} ${formatMoney(moveInCost.amount, currency)}`,
      ...report.omissionNotes,
      report.priceDateNote,
    ],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
