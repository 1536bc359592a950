import { calculateAreas } from '@/domain/estimate/calculateAreas';
import { calculateEstimate, listCategories } from '@/domain/estimate/calculateEstimate';
import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';
import { compareBudget } from '@/domain/estimate/compareBudget';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { Formatters } from '@/i18n/formatters';
import type { Catalog, Design } from '@/types/entities';

/** The figures and sentences that the PDF, CSV and text exports share. */
export function createReport(design: Design, catalog: Catalog, formatters: Formatters) {
  const { t, formatMoney, formatDate } = formatters;
  const { currency, effectiveDate } = catalog.priceList;
  const estimate = calculateEstimate(design, catalog);
  const moveInCost = calculateMoveInCost(design, catalog);

  function describeBudget(budget: number): string {
    const { status, difference } = compareBudget(budget, moveInCost);
    const amount = formatMoney(budget, currency);
    return `${t('estimate.budget.amount', { amount })} · ${t(`estimate.budget.${status}`, { difference })}`;
  }

  return {
    design,
    catalog,
    currency,
    formatters,
    labels: getEstimateLabels(design, formatters),
    areas: calculateAreas(design),
    estimate,
    categories: listCategories(estimate).filter(({ lines }) => lines.length > 0),
    moveInCost,
    totalLabel: t(estimate.isComplete ? 'exporting.total' : 'exporting.incompleteTotal'),
    moveInLabel: t(moveInCost.omissions.length > 0 ? 'estimate.moveIn.atLeast' : 'estimate.moveIn.about'),
    omissionNotes: moveInCost.omissions.map((omission) => t(`estimate.moveIn.omissions.${omission}`)),
    budgetNote: design.budget ? describeBudget(design.budget) : null,
    priceDateNote: t('estimate.pricesOf', { date: formatDate(effectiveDate) }),
  };
}

export type Report = ReturnType<typeof createReport>;
