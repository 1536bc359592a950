import type { FloorDescription, HouseDescription } from '../houseDescription';

const GROUND_FLOOR: FloorDescription = {
  facadeSlug: 'sand-facade-paint',
  outdoors: [{ kind: 'terrace', cell: [9.7, 3.9, 11.7, 8.1] }],
  rooms: [
    {
      role: 'foyer',
      cell: [2.4, 8.1, 4.6, 12.2],
      openings: ['entrance bottom', 'door top 3.9'],
      furniture: ['console left 9.2'],
      cladding: { slug: 'sand-brick', sides: ['bottom'] },
    },
    {
      role: 'majlis',
      cell: [4.6, 8.1, 9.7, 12.2],
      openings: ['door left 10.2', 'window bottom 6', 'window bottom 8.3', 'window right'],
      furniture: ['floorMajlis right', 'plant left start', 'plant left end'],
    },
    {
      role: 'guestBath',
      cell: [0, 10.1, 2.4, 12.2],
      openings: ['bathDoor right start', 'bathWindow bottom'],
      furniture: ['washroom bottom start'],
    },
    {
      role: 'living',
      cell: [3.2, 3.9, 9.7, 8.1],
      openings: ['door right 4.7', 'window right 6.5'],
      furniture: ['smallLounge bottom 7.6', 'tv top 7.6', 'tableForFour top 5.3', 'plant top start'],
    },
    {
      role: 'kitchen',
      cell: [0, 3.9, 3.2, 8.1],
      openings: ['door right 5.7', 'smallWindow left 6.1'],
      furniture: ['cornerKitchen left start'],
    },
    {
      role: 'laundry',
      cell: [0, 8.1, 2.4, 10.1],
      openings: ['bathDoor top end', 'bathWindow left'],
      furniture: ['washer left start', 'shelving bottom start'],
    },
    { role: 'hall', cell: [4.2, 2.6, 6.1, 3.9], openings: ['archway bottom'] },
    {
      role: 'mainBedroom',
      cell: [0, 0, 4.2, 3.9],
      openings: ['door right 3.25', 'window top'],
      furniture: ['queenBed left', 'wardrobe right start'],
    },
    {
      role: 'childrenBedroom',
      cell: [6.1, 0, 9.7, 3.9],
      openings: ['door left 3.25', 'window right'],
      furniture: ['twinBeds top end', 'wardrobe bottom end'],
    },
    {
      role: 'bath',
      cell: [4.2, 0, 6.1, 2.6],
      openings: ['bathDoor bottom end', 'bathWindow top'],
      furniture: ['bathroom left start'],
    },
  ],
};

/** A compact first home: guests at the front, the family in the middle, and two bedrooms at the back. */
export const SIDRA_HOUSE: HouseDescription = {
  slug: 'sidra-house',
  nameEn: 'Sidra house',
  nameAr: 'بيت السدرة',
  plotSize: [17, 19],
  packageTier: 'economy',
  floorSlugs: { majlis: 'sand-carpet', bedroom: 'oak-parquet' },
  openingSlugs: { entrance: 'oak-entrance', door: 'flush-door' },
  furnitureColors: { sofa: 'teal', coffeeTable: 'beige', singleBed: 'rose' },
  floors: [GROUND_FLOOR],
};
