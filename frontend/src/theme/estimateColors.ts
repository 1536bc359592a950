import type { QuantityCategory } from '@/domain/estimate/quantityLines';

/** Chart colours, the same in both themes and in the PDF. */
export const CATEGORY_COLORS: Record<QuantityCategory, string> = {
  structure: '#2F6FED',
  masonry: '#F59E0B',
  finishes: '#10B981',
  openings: '#A855F7',
  furniture: '#F43F5E',
};

/** For the parts of a house that have no room type. */
export const SECTION_COLORS = { circulation: '#8B8FC7', walls: '#C2703D', outdoor: '#65A30D', sharedWorks: '#3B82F6' };
