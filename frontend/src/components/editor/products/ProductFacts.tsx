import { getItemSize } from '@/domain/catalog/itemSize';
import { getOpeningProduct } from '@/domain/design/openings/openingItem';
import { useLocale } from '@/hooks/useLocale';
import type { Formatters } from '@/i18n/formatters';
import type { CatalogItem } from '@/types/entities';

import { Text } from '../../ui/Text';

/** Width × height for an opening, and width × depth for furniture and stairs. */
export function formatProductSize({ formatSize }: Formatters, item: CatalogItem): string {
  if (item.category === 'opening') {
    const { widthM, heightM } = getOpeningProduct(item);
    return formatSize(widthM, heightM);
  }
  const { widthM, depthM } = getItemSize(item);
  return formatSize(widthM, depthM);
}

/** The size and the price of a product that is sold by the piece, on two lines. */
export function ProductFacts({ item }: { item: CatalogItem }) {
  const formatters = useLocale();
  return (
    <>
      <Text variant="micro" color="supportingText" numberOfLines={1}>
        {formatProductSize(formatters, item)}
      </Text>
      <Text variant="captionStrong" color="accent" numberOfLines={1}>
        {formatters.formatPrice(item.unitPrice, item.currency)}
      </Text>
    </>
  );
}
