import { useState } from 'react';
import { FlatList } from 'react-native';

import type { MeasuredSurface } from '@/domain/estimate/measurements';
import { listViewSurfaces, type SceneView } from '@/domain/scene/sceneView';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { describeSurface } from './describeSurface';
import { CatalogItemPicture } from '../catalog/CatalogItemPicture';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const MAX_SHORT_LIST_LENGTH = 8;

interface SurfaceListButtonProps {
  design: Design;
  view: SceneView;
  onSelect: (surface: MeasuredSurface) => void;
}

/** Lists the surfaces of a view. It is the equivalent of tapping one, also for screen readers. */
export function SurfaceListButton({ design, view, onSelect }: SurfaceListButtonProps) {
  const formatters = useLocale();
  const catalog = useCatalogStore((state) => state.catalog);
  const [isOpen, setIsOpen] = useState(false);
  const title = formatters.t('scene.surfaces');
  const surfaces = isOpen ? listViewSurfaces(design, view) : [];
  const isLong = surfaces.length > MAX_SHORT_LIST_LENGTH;

  function renderRow(surface: MeasuredSurface, index: number) {
    const { item, location, finishName, costText } = describeSurface(design, catalog, surface, formatters);
    return (
      <ListRow
        key={index}
        leading={<CatalogItemPicture item={item} width={TOUCH_TARGET_SIZE} />}
        title={location}
        subtitle={finishName}
        trailing={<Text variant="label">{costText}</Text>}
        onPress={() => {
          setIsOpen(false);
          onSelect(surface);
        }}
      />
    );
  }

  return (
    <>
      <IconButton icon="color-palette-outline" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} isFullHeight={isLong} title={title} onClose={() => setIsOpen(false)}>
        {isLong ? (
          <FlatList data={surfaces} renderItem={({ item, index }) => renderRow(item, index)} />
        ) : (
          <Column>{surfaces.map(renderRow)}</Column>
        )}
      </Sheet>
    </>
  );
}
