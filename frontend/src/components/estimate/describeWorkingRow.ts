import type { Measurement } from '@/domain/estimate/measurements';
import type { WorkingRow } from '@/domain/estimate/quantityLines';
import type { Formatters } from '@/i18n/formatters';

function listMeasurementSteps(measurement: Measurement, wallHeightM: number, formatters: Formatters): string[] {
  const { t, formatLength, formatFixedArea } = formatters;
  if ('piece' in measurement) return [];
  if (measurement.kind === 'foundation') return [formatLength(measurement.lengthM)];

  const { lengthM, grossAreaM2, deductionM2, netAreaM2 } = measurement;
  return [
    ...(lengthM === null
      ? []
      : [`${formatLength(lengthM)} × ${formatLength(wallHeightM)} = ${formatFixedArea(grossAreaM2)}`]),
    ...(deductionM2 === 0 ? [] : [t('estimate.working.deduction', { deduction: formatFixedArea(deductionM2) })]),
    formatFixedArea(netAreaM2),
  ];
}

/** One line each for the gross area, the deduction, and the net amount with the factors that were applied to it. */
export function describeWorkingRow(
  { measurement, factors }: WorkingRow,
  wallHeightM: number,
  formatters: Formatters,
): string {
  const factorTexts = factors.map(
    ({ name, operator, value }) => ` ${operator} ${formatters.t(`estimate.working.factors.${name}`, { value })}`,
  );
  return listMeasurementSteps(measurement, wallHeightM, formatters).join('\n') + factorTexts.join('');
}
