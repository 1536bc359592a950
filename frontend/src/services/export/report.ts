import { calculateAreas } from '@/domain/estimate/calculateAreas';
import { calculateEstimate, listCategories } from '@/domain/estimate/calculateEstimate';
import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { Formatters } from '@/i18n/formatters';
import type { Catalog, Design } from '@/types/entities';

/** What the PDF, CSV and text exports share. They omit the budget, because a contractor may read them. */
export function createReport(design: Design, catalog: Catalog, formatters: Formatters) {
  const { t, formatDate } = formatters;
  const { currency, effectiveDate } = catalog.priceList;
  const estimate = calculateEstimate(design, catalog);
  const moveInCost = calculateMoveInCost(design, catalog);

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
    priceDateNote: t('estimate.pricesOf', { date: formatDate(effectiveDate) }),
  };
}

export type Report = ReturnType<typeof createReport>;
