import type { Factor } from '@/domain/estimate/factors';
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

/** " ÷ 10 m² per litre × 2 coats", to follow the amount that the factors apply to. */
export function describeFactors(factors: readonly Factor[], { t }: Formatters): string {
  return factors
    .map(({ name, operator, value }) => ` ${operator} ${t(`estimate.working.factors.${name}`, { value })}`)
    .join('');
}

/** One line each for the gross area, the deduction, and the net amount with the factors that were applied to it. */
export function describeWorkingRow(
  { measurement, factors }: WorkingRow,
  wallHeightM: number,
  formatters: Formatters,
): string {
  return listMeasurementSteps(measurement, wallHeightM, formatters).join('\n') + describeFactors(factors, formatters);
}
