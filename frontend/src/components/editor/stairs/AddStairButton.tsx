import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { listActiveItems } from '@/domain/catalog/lookup';
import { addStair } from '@/domain/design/placements/addPlacement';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { setFloor, tryEdit, useEditorStore } from '@/stores/editorStore';
import { showCommandError } from '@/stores/toastStore';
import type { Catalog, CatalogItem } from '@/types/entities';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { NoPricesNotice } from '../products/NoPricesNotice';
import { ProductGrid } from '../products/ProductGrid';
import { selectCreated } from '../products/selectCreated';

/** Adds a stair that rises from the current floor. On the top floor it adds the stair that arrives there. */
export function AddStairButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t, getFloorName } = useLocale();
  const { floors } = useCommittedDesign();
  const catalog = useCatalogStore((state) => state.catalog);
  const floor = useEditorStore((state) => Math.min(state.floor, floors - 1));
  const [isOpen, setIsOpen] = useState(false);

  const pickItem = (loadedCatalog: Catalog, item: CatalogItem) => {
    const result = tryEdit((design) => addStair(design, loadedCatalog, item, floor));
    if (!result.ok) return result;
    setIsOpen(false);
    setFloor(floor);
    return selectCreated('stair', result);
  };

  return (
    <>
      <Button
        label={t('furniture.addStair')}
        icon="mdi:stairs"
        variant="outlined"
        isCompact
        style={style}
        onPress={() => (floors > 1 ? setIsOpen(true) : showCommandError({ code: 'stairNeedsUpperFloor' }))}
      />
      <Sheet isOpen={isOpen} title={t('furniture.addStair')} onClose={() => setIsOpen(false)}>
        <Text color="supportingText">
          {t('furniture.stairFloors', { from: getFloorName(floor), to: getFloorName(floor + 1) })}
        </Text>
        {catalog ? (
          <ProductGrid
            items={listActiveItems(catalog, 'material', 'stair')}
            onPick={(item) => pickItem(catalog, item)}
          />
        ) : (
          <NoPricesNotice />
        )}
      </Sheet>
    </>
  );
}
