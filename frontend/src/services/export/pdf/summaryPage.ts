import { getRoundingDifference } from '@/domain/estimate/calculateEstimate';
import { formatFixed, formatPercent, formatSigned } from '@/i18n/numberFormat';
import { CATEGORY_COLORS } from '@/theme/estimateColors';

import { renderFrontElevation } from './drawingPages';
import { markup, type Markup } from './markup';
import type { Report } from '../report';

/** What a page has left under a two-line title and the tallest cost cards. */
const ELEVATION_HEIGHT = 470;

function renderAmountRow(label: string | Markup, amountText: string): Markup {
  return markup`<li><span>${label}</span><bdi>${amountText}</bdi></li>`;
}

function renderTotalCard({ estimate, categories, areas, labels, currency, totalLabel, formatters }: Report): Markup {
  const { t, formatMoney } = formatters;
  const roundingDifference = getRoundingDifference(
    estimate.total,
    categories.map(({ subtotal }) => subtotal),
  );
  const bars = categories.map(
    ({ category, subtotal }) =>
      markup`<i style="flex:${Math.round(subtotal)};background:${CATEGORY_COLORS[category]}"></i>`,
  );
  const rows = categories.map((category) =>
    renderAmountRow(
      markup`<i style="background:${CATEGORY_COLORS[category.category]}"></i>${labels.getCategoryTitle(category)}`,
      formatFixed(category.subtotal),
    ),
  );
  return markup`<div class="card">
    <small>${totalLabel}</small><strong>${formatMoney(estimate.total, currency, 2)}</strong>
    <small>${t('estimate.cost.perM2', { amount: formatMoney(estimate.total / areas.builtAreaM2, currency) })}</small>
    <div class="chart">${bars}</div>
    <ul>${rows}${roundingDifference === 0 ? null : renderAmountRow(t('estimate.cost.rounding'), formatSigned(roundingDifference, 2))}</ul>
  </div>`;
}

function renderMoveInCard(report: Report): Markup {
  const { t, formatMoney } = report.formatters;
  const { amount, allowanceCost, standardFinishCost } = report.moveInCost;
  const parts: [label: string, cost: number][] = [
    [report.totalLabel, report.estimate.total],
    [t('exporting.allowances'), allowanceCost],
    [t('estimate.moveIn.standardFinishes'), standardFinishCost],
  ];
  return markup`<div class="card accent">
    <small>${report.moveInLabel}</small><strong>${formatMoney(amount, report.currency)}</strong>
    <small>${report.omissionNotes.join(' ') || t('estimate.moveIn.note')}</small>
    <ul>${parts.filter(([, cost]) => cost > 0).map(([label, cost]) => renderAmountRow(label, formatFixed(cost)))}</ul>
  </div>`;
}

export function renderSummary(report: Report): Markup {
  const { design, areas, labels, priceDateNote } = report;
  const { t, formatArea } = report.formatters;
  const statistics: [label: string, value: string][] = [
    [t('estimate.areas.builtArea'), formatArea(areas.builtAreaM2)],
    [t('estimate.areas.footprint'), formatArea(areas.footprintAreaM2)],
    [t('estimate.areas.plot'), formatArea(areas.plotAreaM2)],
    [t('estimate.areas.coverage'), formatPercent(areas.coverageRatio)],
  ];
  return markup`<h1><bdi>${design.name}</bdi></h1>
    <p class="subtitle">${labels.describeHouse()} · ${priceDateNote}</p>
    <div class="statistics">${statistics.map(([label, value]) => markup`<div><small>${label}</small><b>${value}</b></div>`)}</div>
    <div class="cards">${renderTotalCard(report)}${renderMoveInCard(report)}</div>
    <small>${t('exporting.pdf.disclaimer')}</small>
    ${renderFrontElevation(report, ELEVATION_HEIGHT)}`;
}
