import { SPACING } from '@/theme/tokens';

/** The width of equal columns, each at least `minColumnWidth` wide, that fill a wrapping row. */
export function getColumnWidth(rowWidth: number, minColumnWidth: number): number {
  const widthWithGap = Math.max(rowWidth, minColumnWidth) + SPACING.sm;
  const columnCount = Math.floor(widthWithGap / (minColumnWidth + SPACING.sm));
  return Math.floor(widthWithGap / columnCount) - SPACING.sm;
}
