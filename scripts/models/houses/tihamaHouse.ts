import type { FloorDescription, HouseDescription } from '../houseDescription';

const GROUND_FLOOR: FloorDescription = {
  facadeSlug: 'red-brick',
  outdoors: [{ kind: 'terrace', cell: [7.2, 9.3, 14.7, 12.1] }],
  rooms: [
    {
      role: 'foyer',
      cell: [4.6, 9.3, 7.2, 15],
      openings: ['entrance bottom 6.1', 'door top end', 'tallWindow right 13.4'],
      furniture: ['console right 11.4'],
    },
    {
      role: 'majlis',
      cell: [0, 10.9, 4.6, 15],
      openings: ['door right start', 'wideWindow bottom', 'window left'],
      furniture: ['smallMajlis left', 'plant right end'],
    },
    {
      role: 'guestBath',
      cell: [0, 9.3, 4.6, 10.9],
      openings: ['bathDoor right end', 'bathWindow left'],
      furniture: ['guestWashroom top start'],
    },
    {
      role: 'dining',
      cell: [4.6, 5.1, 8.6, 9.3],
      openings: ['archway right', 'tallWindow bottom 7.95'],
      furniture: ['tableForSix top', 'sideboard top'],
    },
    {
      role: 'kitchen',
      cell: [0, 5.1, 4.6, 9.3],
      openings: ['door right end', 'door left 8.7', 'smallWindow left 6.7'],
      furniture: ['islandKitchen top start'],
    },
    {
      role: 'living',
      cell: [8.6, 5.1, 14.7, 9.3],
      openings: ['archway top 9.7', 'slidingDoor bottom 10.2', 'window bottom 13.2', 'wideWindow right'],
      furniture: ['lounge bottom end', 'wideTv top 12.9'],
    },
    { role: 'corridor', cell: [3.6, 3.8, 10.9, 5.1] },
    {
      role: 'mainBedroom',
      cell: [10.9, 0, 14.7, 5.1],
      openings: ['door left 4.45', 'window top', 'smallWindow right 2.1'],
      furniture: ['kingBed right 2.1', 'wardrobe bottom end'],
    },
    {
      role: 'ensuite',
      cell: [9, 0, 10.9, 3.8],
      openings: ['bathDoor right end', 'bathWindow top'],
      furniture: ['bathroom left start'],
    },
    {
      role: 'bedroom',
      cell: [5.5, 0, 9, 3.8],
      openings: ['door bottom start', 'window top'],
      furniture: ['singleBed right start', 'wardrobe bottom end', 'desk top start'],
    },
    {
      role: 'bath',
      cell: [3.6, 0, 5.5, 3.8],
      openings: ['bathDoor bottom end', 'bathWindow top'],
      furniture: ['bathroom left start', 'washer left end'],
    },
    {
      role: 'childrenBedroom',
      cell: [0, 0, 3.6, 5.1],
      openings: ['door right 4.45', 'window top'],
      furniture: ['twinBeds left 1.9', 'wardrobe bottom start'],
    },
  ],
};

/** An L on one floor. The guest wing reaches towards the street and shelters the terrace of the living room. */
export const TIHAMA_HOUSE: HouseDescription = {
  slug: 'tihama-house',
  nameEn: 'Tihama house',
  nameAr: 'بيت تهامة',
  plotSize: [21, 22],
  packageTier: 'economy',
  floorSlugs: { majlis: 'beige-porcelain', living: 'beige-porcelain', other: 'beige-porcelain', bedroom: 'grey-vinyl' },
  openingSlugs: { window: 'double-glazed-window' },
  furnitureColors: { majlisSeating: 'green', sofa: 'beige', coffeeTable: 'terracotta', bed: 'sage' },
  floors: [GROUND_FLOOR],
};
