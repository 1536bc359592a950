import type { CatalogItem } from '@/types/entities';

import { normalizeSearchText } from '../input/text';

/** Keeps the items whose Arabic or English name contains every word of `query`. */
export function searchItems(items: readonly CatalogItem[], query: string): CatalogItem[] {
  // The Arabic definite article is dropped from the query, so "الرخام" finds "رخام".
  const terms = normalizeSearchText(query)
    .split(' ')
    .map((term) => term.replace(/^ال(?=..)/, ''));
  return items.filter((item) => {
    const searchableText = normalizeSearchText(`${item.nameEn} ${item.nameAr}`);
    return terms.every((term) => searchableText.includes(term));
  });
}
