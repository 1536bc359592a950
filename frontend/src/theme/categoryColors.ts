import type { QuantityCategory } from '@/domain/estimate/quantityLines';

/** Chart colours, the same in both themes and in the PDF. */
export const CATEGORY_COLORS: Record<QuantityCategory, string> = {
  structure: '#2F6FED',
  masonry: '#F59E0B',
  finishes: '#10B981',
  openings: '#A855F7',
  furniture: '#F43F5E',
};
