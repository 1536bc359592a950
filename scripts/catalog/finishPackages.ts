import { ROOM_TYPES } from '@/domain/design/constants';
import type { FinishPackage, RoomType } from '@/types/entities';

import { getSampleId } from './sampleItem';

type RoomSlugs = [floor: string, wall: string, ceiling: string];

function createRoomFinishes(
  defaultSlugs: RoomSlugs,
  overrides: Partial<Record<RoomType, RoomSlugs>>,
): FinishPackage['rooms'] {
  return ROOM_TYPES.map((roomType) => {
    const [floor, wall, ceiling] = overrides[roomType] ?? defaultSlugs;
    return {
      roomType,
      floorFinishId: getSampleId(floor),
      wallFinishId: getSampleId(wall),
      ceilingFinishId: getSampleId(ceiling),
    };
  });
}

export const FINISH_PACKAGES: FinishPackage[] = [
  {
    tier: 'economy',
    nameEn: 'Economy',
    nameAr: 'اقتصادية',
    facadeFinishId: getSampleId('sand-facade-paint'),
    outdoorFinishId: getSampleId('interlock-pavers'),
    rooms: createRoomFinishes(['ceramic-tile', 'white-paint', 'ceiling-paint'], {
      kitchen: ['ceramic-tile', 'washable-paint', 'wet-ceiling-paint'],
      bath: ['non-slip-tile', 'glazed-wall-tile', 'wet-ceiling-paint'],
    }),
  },
  {
    tier: 'standard',
    nameEn: 'Standard',
    nameAr: 'قياسية',
    facadeFinishId: getSampleId('textured-render'),
    outdoorFinishId: getSampleId('stone-paver'),
    rooms: createRoomFinishes(['beige-porcelain', 'ivory-paint', 'ceiling-paint'], {
      majlis: ['marble-look-porcelain', 'damask-wallpaper', 'gypsum-board'],
      living: ['beige-porcelain', 'ivory-paint', 'gypsum-board'],
      bedroom: ['oak-parquet', 'greige-paint', 'ceiling-paint'],
      kitchen: ['grey-porcelain', 'glazed-wall-tile', 'aluminium-ceiling'],
      bath: ['non-slip-tile', 'glazed-wall-tile', 'aluminium-ceiling'],
      storage: ['ceramic-tile', 'white-paint', 'ceiling-paint'],
    }),
  },
  {
    tier: 'premium',
    nameEn: 'Premium',
    nameAr: 'فاخرة',
    facadeFinishId: getSampleId('riyadh-stone'),
    outdoorFinishId: getSampleId('composite-decking'),
    rooms: createRoomFinishes(['cream-marble', 'venetian-plaster', 'gypsum-board'], {
      majlis: ['carrara-marble', 'wall-mouldings', 'carved-gypsum'],
      living: ['cream-marble', 'venetian-plaster', 'coffered-gypsum'],
      bedroom: ['walnut-herringbone', 'damask-wallpaper', 'gypsum-board'],
      kitchen: ['terrazzo', 'metro-tile', 'wet-gypsum-board'],
      bath: ['hexagon-tile', 'porcelain-wall-tile', 'wet-gypsum-board'],
      storage: ['beige-porcelain', 'ivory-paint', 'ceiling-paint'],
    }),
  },
];
