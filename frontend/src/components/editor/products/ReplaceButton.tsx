import { useState } from 'react';

import type { CommandResult } from '@/domain/design/commandResult';
import { useLocale } from '@/hooks/useLocale';
import { tryEdit } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';
import type { CatalogItem, Design } from '@/types/entities';

import { ProductGrid } from './ProductGrid';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const MAX_UNVIRTUALIZED_COUNT = 12;

interface ProductInstance {
  readonly id: string;
  readonly catalogItemId: string;
}

interface ReplaceButtonProps {
  instance: ProductInstance;
  /** The collection of the design that holds `instance`. */
  collection: readonly ProductInstance[];
  items: readonly CatalogItem[];
  replaceItem: (design: Design, ids: readonly string[], item: CatalogItem) => CommandResult;
}

function ReplaceSheet({
  instance,
  collection,
  items,
  replaceItem,
  onClose,
}: ReplaceButtonProps & { onClose: () => void }) {
  const { t } = useLocale();
  const [scope, setScope] = useState<'one' | 'all'>('one');
  const matchingIds = collection.filter((other) => other.catalogItemId === instance.catalogItemId).map(({ id }) => id);
  const isVirtualized = items.length > MAX_UNVIRTUALIZED_COUNT;

  const pickItem = (item: CatalogItem) => {
    const result = tryEdit((design) => replaceItem(design, scope === 'all' ? matchingIds : [instance.id], item));
    if (result.ok) onClose();
    return result;
  };

  return (
    <Sheet isOpen title={t('openings.replaceTitle')} isFullHeight={isVirtualized} onClose={onClose}>
      {matchingIds.length > 1 && (
        <SegmentedControl
          options={[
            { value: 'one', label: t('openings.replaceOne') },
            { value: 'all', label: t('openings.replaceAll', { total: matchingIds.length }) },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      {items.length === 0 && <Text color="supportingText">{t('openings.noProducts')}</Text>}
      <ProductGrid items={items} selectedId={instance.catalogItemId} isVirtualized={isVirtualized} onPick={pickItem} />
    </Sheet>
  );
}

/** Swaps the product of one opening, stair or furniture item, or of all that share it. */
export function ReplaceButton(props: ReplaceButtonProps) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const isStillOffered = props.items.some(({ id }) => id === props.instance.catalogItemId);
  return (
    <>
      <Button
        label={t('openings.replace')}
        icon="swap-horizontal"
        variant={isStillOffered ? 'outlined' : 'solid'}
        isCompact
        style={layoutStyles.fill}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReplaceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
