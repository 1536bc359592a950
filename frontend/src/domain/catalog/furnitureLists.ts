import type { Catalog, CatalogItem, RoomType } from '@/types/entities';

import { listActiveItems } from './lookup';

/** The furniture that fills the same role as `item`. If no other item does, or `item` is unknown, all furniture. */
export function listFurnitureReplacements(catalog: Catalog, item: CatalogItem | undefined): CatalogItem[] {
  const peers = listActiveItems(catalog, 'furniture', item?.subtype);
  return peers.some((peer) => peer !== item) ? peers : listActiveItems(catalog, 'furniture');
}

/** Items that name `roomType` first come first, so that beds precede armchairs in a bedroom. */
export function listRoomFurniture(catalog: Catalog, roomType: RoomType): CatalogItem[] {
  const getRank = ({ roomTypes }: CatalogItem) => (roomTypes?.[0] === roomType ? 0 : 1);
  return listActiveItems(catalog, 'furniture')
    .filter(({ roomTypes }) => roomTypes?.includes(roomType))
    .sort((a, b) => getRank(a) - getRank(b));
}
