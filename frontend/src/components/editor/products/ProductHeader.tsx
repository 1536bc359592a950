import { useLocale } from '@/hooks/useLocale';
import type { CatalogItem } from '@/types/entities';

import { formatProductSize } from './ProductFacts';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PanelHeader } from '../PanelHeader';

interface ProductHeaderProps {
  item: CatalogItem | undefined;
  /** Shown when `item` is not in the cached catalogue. */
  fallbackTitle: string;
  /** Follows the size. */
  detail: string;
}

/** The name, size and price of the selected opening, stair or furniture item. */
export function ProductHeader({ item, fallbackTitle, detail }: ProductHeaderProps) {
  const formatters = useLocale();
  const { t, getName } = formatters;
  if (!item) return <PanelHeader title={fallbackTitle} subtitle={t('common.costUnavailable')} />;
  return (
    <>
      <PanelHeader title={getName(item)} subtitle={`${formatProductSize(formatters, item)} · ${detail}`}>
        <Text variant="subheading">{formatters.formatPrice(item.unitPrice, item.currency)}</Text>
      </PanelHeader>
      {!item.active && (
        <Row>
          <Badge tone="warning" icon="alert-circle" label={t('common.discontinued')} />
        </Row>
      )}
    </>
  );
}
