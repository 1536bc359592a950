import { useState } from 'react';

import { listRoomFurniture } from '@/domain/catalog/furnitureLists';
import { listActiveItems } from '@/domain/catalog/lookup';
import { searchItems } from '@/domain/catalog/search';
import type { CommandResult } from '@/domain/design/commandResult';
import { ROOM_TYPES } from '@/domain/design/constants';
import { useLocale } from '@/hooks/useLocale';
import type { Catalog, CatalogItem, RoomType } from '@/types/entities';

import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { ROOM_TYPE_ICONS } from '../../ui/roomTypeIcons';
import { ScrollRow } from '../../ui/ScrollRow';
import { SearchField } from '../../ui/SearchField';
import { ProductGrid } from '../products/ProductGrid';

interface FurnitureCatalogProps {
  catalog: Catalog;
  /** Listed first and chosen at the start. */
  initialRoomType: RoomType | undefined;
  onPick: (item: CatalogItem) => CommandResult;
}

/** The content of the furniture sheet. A search covers every room type. */
export function FurnitureCatalog({ catalog, initialRoomType, onPick }: FurnitureCatalogProps) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const [chosenRoomType, setChosenRoomType] = useState(initialRoomType);

  const roomTypes = ROOM_TYPES.filter((type) => listRoomFurniture(catalog, type).length > 0).sort(
    (a, b) => Number(b === initialRoomType) - Number(a === initialRoomType),
  );
  const roomType = query.trim() === '' ? roomTypes.find((type) => type === chosenRoomType) : undefined;
  const items = roomType
    ? listRoomFurniture(catalog, roomType)
    : searchItems(listActiveItems(catalog, 'furniture'), query);

  const chooseRoomType = (type: RoomType | undefined) => {
    setQuery('');
    setChosenRoomType(type);
  };

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <ScrollRow>
        <Chip label={t('furniture.allRooms')} isSelected={!roomType} onPress={() => chooseRoomType(undefined)} />
        {roomTypes.map((type) => (
          <Chip
            key={type}
            label={t(`common.roomTypes.${type}`)}
            icon={ROOM_TYPE_ICONS[type]}
            isSelected={type === roomType}
            onPress={() => chooseRoomType(type)}
          />
        ))}
      </ScrollRow>
      {items.length > 0 ? (
        <ProductGrid key={roomType} items={items} isVirtualized onPick={onPick} />
      ) : (
        <EmptyState icon="search" title={t('furniture.noResultsTitle')} message={t('furniture.noResultsMessage')} />
      )}
    </>
  );
}
