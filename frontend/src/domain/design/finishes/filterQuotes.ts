import type { CatalogItem } from '@/types/entities';

import type { FinishQuote } from './finishQuotes';
import { searchItems } from '../../catalog/search';

export type FinishMaterial = NonNullable<CatalogItem['material']>;

export const SORT_ORDERS = ['suggested', 'priceAscending', 'priceDescending'] as const;

export interface QuoteFilter {
  readonly query: string;
  readonly material: FinishMaterial | null;
  /** "suggested" keeps the order of the input. */
  readonly sortOrder: (typeof SORT_ORDERS)[number];
}

export const EMPTY_QUOTE_FILTER: QuoteFilter = { query: '', material: null, sortOrder: 'suggested' };

const SORT_SIGNS = { suggested: 0, priceAscending: 1, priceDescending: -1 };

function getMaterial({ item }: FinishQuote): FinishMaterial {
  return item.material ?? 'other';
}

export function listMaterials(quotes: readonly FinishQuote[]): FinishMaterial[] {
  return [...new Set(quotes.map(getMaterial))];
}

export function filterQuotes(
  quotes: readonly FinishQuote[],
  { query, material, sortOrder }: QuoteFilter,
): FinishQuote[] {
  const items = quotes.map((quote) => quote.item);
  const matchingItems = new Set(searchItems(items, query));
  return quotes
    .filter((quote) => matchingItems.has(quote.item) && (!material || getMaterial(quote) === material))
    .sort((a, b) => SORT_SIGNS[sortOrder] * (a.pricePerM2 - b.pricePerM2));
}
