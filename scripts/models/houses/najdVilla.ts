import type { FloorDescription, HouseDescription } from '../houseDescription';

const GROUND_FLOOR: FloorDescription = {
  facadeSlug: 'riyadh-stone',
  outdoors: [{ kind: 'terrace', cell: [4.9, -2.5, 12.9, 0] }],
  rooms: [
    {
      role: 'foyer',
      cell: [4.9, 7.6, 8, 13.2],
      openings: ['entrance bottom', 'doubleDoor top'],
      furniture: ['console left 11', 'plant right 11.6'],
    },
    {
      role: 'majlis',
      cell: [0, 7.6, 4.9, 13.2],
      openings: ['door right start', 'wideWindow bottom', 'window left 11'],
      furniture: ['grandMajlis bottom', 'sideboard top'],
    },
    {
      role: 'guestBath',
      cell: [8, 7.6, 12.9, 9.4],
      openings: ['bathDoor left end', 'bathWindow right 8.9'],
      furniture: ['showerRoom top end'],
    },
    {
      role: 'guestBedroom',
      cell: [8, 9.4, 12.9, 13.2],
      openings: ['door left start', 'wideWindow bottom', 'window right'],
      furniture: ['queenBed top 11', 'wardrobe left end'],
    },
    { role: 'hall', cell: [4.9, 5.1, 12.9, 7.6], openings: ['archway top 8.3'], furniture: ['uStair right'] },
    {
      role: 'dining',
      cell: [0, 4.2, 4.9, 7.6],
      openings: ['archway right 6.35', 'door bottom start', 'window left'],
      furniture: ['tableForEight top'],
    },
    {
      role: 'kitchen',
      cell: [0, 0, 4.9, 4.2],
      openings: ['door bottom end', 'door right 1.3', 'door left 3.6', 'smallWindow top 1.5'],
      furniture: ['islandKitchen top start'],
    },
    {
      role: 'living',
      cell: [4.9, 0, 12.9, 5.1],
      openings: ['slidingDoor top 6.9', 'wideWindow top 10.7', 'window right'],
      furniture: ['largeLounge top end', 'wideTv bottom 10.7', 'roundTable top 7.1', 'sideboard bottom 6.2'],
    },
  ],
};

const FIRST_FLOOR: FloorDescription = {
  facadeSlug: 'sand-facade-paint',
  outdoors: [{ kind: 'balcony', cell: [4.3, 13.2, 8.6, 14.2] }],
  rooms: [
    {
      role: 'hall',
      cell: [4.9, 5.1, 12.9, 7.6],
      extension: [3.5, 4.2, 4.9, 8.9],
      openings: ['tallWindow right'],
      furniture: ['console top 6.4'],
    },
    {
      role: 'sittingRoom',
      cell: [4.9, 7.6, 8, 13.2],
      openings: ['archway top', 'tallWindow bottom 5.45', 'door bottom', 'tallWindow bottom 7.45'],
      furniture: ['sofa left 11', 'tv right 11.4', 'bookcase left 9'],
    },
    {
      role: 'mainBedroom',
      cell: [8, 0, 12.9, 5.1],
      openings: ['door bottom start', 'window right'],
      furniture: ['kingBed top 10.6', 'dresser bottom 11.4'],
    },
    {
      role: 'dressingRoom',
      cell: [4.9, 2.6, 8, 5.1],
      openings: ['archway right 3.6'],
      furniture: ['wideWardrobe bottom'],
    },
    {
      role: 'ensuite',
      cell: [4.9, 0, 8, 2.6],
      openings: ['bathDoor bottom 6.6', 'bathWindow top'],
      furniture: ['bathroom top start'],
    },
    {
      role: 'childrenBedroom',
      cell: [0, 0, 4.9, 4.2],
      openings: ['door bottom 4.2', 'window top'],
      furniture: ['twinBeds left start', 'wardrobe bottom start', 'desk right start'],
    },
    {
      role: 'bath',
      cell: [0, 4.2, 3.5, 6.6],
      openings: ['bathDoor right end', 'bathWindow left'],
      furniture: ['bathroom top start'],
    },
    {
      role: 'laundry',
      cell: [0, 6.6, 3.5, 8.9],
      openings: ['bathDoor right start', 'bathWindow left'],
      furniture: ['laundry left', 'shelving bottom 2'],
    },
    {
      role: 'bedroom',
      cell: [0, 8.9, 4.9, 13.2],
      openings: ['door top 4.2', 'wideWindow bottom'],
      furniture: ['queenBed left 11.7', 'wardrobe top start', 'desk right end'],
    },
    {
      role: 'bedroom',
      cell: [8, 9.4, 12.9, 13.2],
      openings: ['door left start', 'wideWindow bottom', 'window right'],
      furniture: ['queenBed top end', 'wardrobe left end'],
    },
    {
      role: 'ensuite',
      cell: [8, 7.6, 12.9, 9.4],
      openings: ['bathDoor bottom 9.7', 'bathWindow right 8.9'],
      furniture: ['showerRoom top end'],
    },
  ],
};

/** The classic symmetrical villa: a stone base, a balcony over the entrance, and a guest room downstairs. */
export const NAJD_VILLA: HouseDescription = {
  slug: 'najd-villa',
  nameEn: 'Najd villa',
  nameAr: 'فيلا نجد',
  plotSize: [20, 22],
  packageTier: 'standard',
  floorSlugs: { majlis: 'cream-marble' },
  furnitureColors: { diningSet: 'walnut', singleBed: 'slateBlue', wardrobe: 'white' },
  floors: [GROUND_FLOOR, FIRST_FLOOR],
};
