import { useEffect, useState } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';
import { setIsAdjusting } from '@/stores/furnitureModeStore';

import { AddFurnitureSheet } from './AddFurnitureSheet';
import { FlaggedNotice } from './FlaggedNotice';
import { FurnitureItemPanel } from './FurnitureItemPanel';
import { RegionSummary } from './RegionSummary';
import { useSelectedFurniture } from './useSelectedFurniture';
import { Button } from '../../ui/Button';
import { NoPricesNotice } from '../products/NoPricesNotice';

export function FurniturePanel() {
  const { t } = useLocale();
  const catalog = useCatalogStore((state) => state.catalog);
  const tappedPoint = useEditorStore(({ selection }) => (selection?.kind === 'region' ? selection.point : undefined));
  const placement = useSelectedFurniture();
  const [isAdding, setIsAdding] = useState(false);
  useEffect(() => () => setIsAdjusting(false), [placement?.id]);
  if (!catalog) return <NoPricesNotice />;

  const openCatalog = () => setIsAdding(true);
  return (
    <>
      <FlaggedNotice selectedId={placement?.id} />
      {placement ? (
        <FurnitureItemPanel placement={placement} catalog={catalog} onAdd={openCatalog} />
      ) : (
        <>
          <RegionSummary point={tappedPoint} catalog={catalog} />
          <Button label={t('furniture.addItem')} icon="add" isCompact onPress={openCatalog} />
        </>
      )}
      {isAdding && (
        <AddFurnitureSheet
          catalog={catalog}
          regionPoint={placement ?? tappedPoint}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
