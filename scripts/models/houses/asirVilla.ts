import type { FloorDescription, HouseDescription } from '../houseDescription';

const GROUND_FLOOR: FloorDescription = {
  facadeSlug: 'asir-stone',
  outdoors: [{ kind: 'terrace', cell: [0, 9.7, 6.9, 11.7] }],
  rooms: [
    {
      role: 'foyer',
      cell: [8.6, 5.3, 11, 9.7],
      openings: ['entrance bottom', 'door top start'],
      furniture: ['console right 7.7'],
    },
    {
      role: 'majlis',
      cell: [11, 3.7, 16.2, 9.7],
      openings: ['door left 6.4', 'window bottom 12.4', 'window bottom 14.8', 'window right 5.4', 'window right 8'],
      furniture: ['grandMajlis right', 'plant left end'],
    },
    {
      role: 'guestBath',
      cell: [6.9, 7.3, 8.6, 9.7],
      openings: ['bathDoor right start', 'bathWindow bottom'],
      furniture: ['washroom left end'],
    },
    {
      role: 'dining',
      cell: [11, 0, 16.2, 3.7],
      openings: ['door bottom start', 'window right', 'window top'],
      furniture: ['tableForEight top 13.8'],
    },
    {
      role: 'kitchen',
      cell: [6.6, 0, 11, 3.7],
      openings: ['door bottom end', 'door right 1.4', 'smallWindow top 7.6'],
      furniture: ['cornerKitchen top start'],
    },
    { role: 'hall', cell: [4.1, 0, 6.6, 3.7], extension: [2.7, 3.7, 11, 5.3], furniture: ['uStair top'] },
    { role: 'laundry', cell: [6.9, 5.3, 8.6, 7.3], openings: ['bathDoor top'], furniture: ['laundry bottom'] },
    {
      role: 'living',
      cell: [0, 5.3, 6.9, 9.7],
      openings: ['archway top 5.35', 'wideWindow bottom 2.2', 'frenchDoor bottom 5.35', 'window left'],
      furniture: ['largeLounge bottom start', 'wideTv top 2.2', 'bookcase right'],
    },
    {
      role: 'bedroom',
      cell: [0, 0, 4.1, 3.7],
      openings: ['door bottom 3.4', 'window top'],
      furniture: ['queenBed left', 'wardrobe right start'],
    },
    {
      role: 'bath',
      cell: [0, 3.7, 2.7, 5.3],
      openings: ['bathDoor right end', 'bathWindow left'],
      furniture: ['showerRoom top start'],
    },
  ],
};

const FIRST_FLOOR: FloorDescription = {
  facadeSlug: 'white-facade-paint',
  outdoors: [{ kind: 'terrace', cell: [11, 0, 16.2, 9.7] }],
  rooms: [
    { role: 'hall', cell: [4.1, 0, 6.6, 3.7], extension: [2.7, 3.7, 11, 5.3], openings: ['tallWindow top'] },
    {
      role: 'sittingRoom',
      cell: [6.9, 5.3, 11, 9.7],
      openings: ['archway top 9.9', 'slidingDoor right', 'wideWindow bottom 9.3'],
      furniture: ['smallLounge left', 'plant left start'],
    },
    {
      role: 'mainBedroom',
      cell: [0, 5.3, 4.9, 9.7],
      openings: ['door top end', 'wideWindow bottom 2.2'],
      furniture: ['kingBed left end', 'wideWardrobe top start'],
    },
    {
      role: 'ensuite',
      cell: [4.9, 5.3, 6.9, 9.7],
      openings: ['bathDoor left end', 'bathWindow bottom'],
      furniture: ['largeBathroom right start'],
    },
    {
      role: 'bath',
      cell: [0, 3.7, 2.7, 5.3],
      openings: ['bathDoor right end', 'bathWindow left'],
      furniture: ['showerRoom top start'],
    },
    {
      role: 'childrenBedroom',
      cell: [6.6, 0, 11, 3.7],
      openings: ['door bottom start', 'window top', 'smallWindow right'],
      furniture: ['twinBeds right', 'wardrobe left start'],
    },
    {
      role: 'bedroom',
      cell: [0, 0, 4.1, 3.7],
      openings: ['door bottom 3.4', 'window top'],
      furniture: ['singleBed left start', 'wardrobe right start', 'desk bottom start'],
    },
  ],
};

/** A wide, stepped villa with a bedroom on the ground floor. The roof of its guest wing is the family terrace. */
export const ASIR_VILLA: HouseDescription = {
  slug: 'asir-villa',
  nameEn: 'Asir villa',
  nameAr: 'فيلا عسير',
  plotSize: [22, 17],
  packageTier: 'standard',
  openingSlugs: { window: 'double-glazed-window' },
  furnitureColors: { majlisSeating: 'gold', sofa: 'burgundy', coffeeTable: 'teal', bed: 'rose', wardrobe: 'white' },
  floors: [GROUND_FLOOR, FIRST_FLOOR],
};
