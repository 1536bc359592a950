import type { FloorDescription, HouseDescription } from '../houseDescription';

const GROUND_FLOOR: FloorDescription = {
  facadeSlug: 'white-facade-paint',
  outdoors: [{ kind: 'terrace', cell: [8.6, 9.9, 14.7, 13.4] }],
  rooms: [
    {
      role: 'foyer',
      cell: [5.4, 7, 8.2, 9.9],
      extension: [2.8, 8, 5.4, 10.7],
      openings: ['entrance bottom 6.85', 'door top 6.8'],
      furniture: ['console right 8'],
    },
    {
      role: 'majlis',
      cell: [0, 10.7, 5.4, 16.2],
      openings: ['doubleDoor top 4.1', 'wideWindow bottom', 'tallWindow right 13.2', 'tallWindow right 14.7'],
      furniture: ['grandMajlis bottom', 'sideboard top 1.5'],
      cladding: { slug: 'basalt-stone', sides: ['bottom', 'right'] },
    },
    {
      role: 'guestBath',
      cell: [0, 8, 2.8, 10.7],
      openings: ['bathDoor right start', 'bathWindow left 8.7'],
      furniture: ['showerRoom bottom start'],
    },
    {
      role: 'dining',
      cell: [0, 4.6, 5.4, 8],
      openings: ['archway right 5.6', 'door bottom end', 'window left'],
      furniture: ['tableForEight top'],
    },
    {
      role: 'kitchen',
      cell: [0, 0, 5.4, 4.6],
      openings: ['door right end', 'door bottom start', 'smallWindow top 1.5'],
      furniture: ['islandKitchen top start', 'freezer top end'],
    },
    { role: 'hall', cell: [5.4, 0, 8.2, 7], extension: [8.2, 2.8, 10.2, 4.6], furniture: ['uStair top'] },
    {
      role: 'living',
      cell: [8.2, 4.6, 14.7, 9.9],
      openings: ['archway left 5.6', 'slidingDoor bottom 10', 'wideWindow bottom 12.9', 'wideWindow right'],
      furniture: ['largeLounge right', 'wideTv left 7.7', 'bookcase top 10.6'],
    },
    {
      role: 'guestBedroom',
      cell: [10.2, 0, 14.7, 4.6],
      openings: ['door left end', 'window right'],
      furniture: ['queenBed top 12.5', 'wardrobe bottom end'],
    },
    {
      role: 'bath',
      cell: [8.2, 0, 10.2, 2.8],
      openings: ['bathDoor bottom end', 'bathWindow top 9.6'],
      furniture: ['showerRoom left start'],
    },
  ],
};

const FIRST_FLOOR: FloorDescription = {
  facadeSlug: 'white-facade-paint',
  outdoors: [
    { kind: 'balcony', cell: [5.4, 9.9, 14.7, 11.4] },
    { kind: 'terrace', cell: [0, 14, 5.4, 16.2] },
  ],
  rooms: [
    { role: 'hall', cell: [5.4, 0, 8.2, 6], extension: [8.2, 2.8, 10.2, 6], openings: ['tallWindow top'] },
    {
      role: 'sittingRoom',
      cell: [5.4, 6, 10.2, 9.9],
      openings: ['archway top 6.5', 'frenchDoor bottom 6.6', 'window bottom 9'],
      furniture: ['smallLounge right'],
    },
    {
      role: 'mainBedroom',
      cell: [0, 9.9, 5.4, 14],
      openings: ['slidingDoor bottom 3.7', 'tallWindow bottom 1.2', 'window right 12.8'],
      furniture: ['kingBed left'],
      cladding: { slug: 'wood-look-cladding', sides: ['bottom', 'right'] },
    },
    {
      role: 'dressingRoom',
      cell: [2.8, 7, 5.4, 9.9],
      openings: ['door right 8.4', 'archway bottom 4.3'],
      furniture: ['wardrobe top'],
    },
    {
      role: 'ensuite',
      cell: [0, 7, 2.8, 9.9],
      openings: ['bathDoor right end', 'bathWindow left'],
      furniture: ['bathroom top start'],
    },
    {
      role: 'childrenBedroom',
      cell: [0, 0, 5.4, 4.6],
      openings: ['door right end', 'window top 3.2'],
      furniture: ['twinBeds left 1.8', 'wideWardrobe right start', 'desk top 3.2'],
    },
    {
      role: 'ensuite',
      cell: [0, 4.6, 2.8, 7],
      openings: ['bathDoor top end', 'bathWindow left'],
      furniture: ['bathroom bottom start'],
    },
    {
      role: 'laundry',
      cell: [2.8, 4.6, 5.4, 7],
      openings: ['bathDoor right start'],
      furniture: ['laundry bottom', 'shelving left start'],
    },
    {
      role: 'bath',
      cell: [8.2, 0, 10.2, 2.8],
      openings: ['bathDoor bottom end', 'bathWindow top 9.6'],
      furniture: ['bathroom left start'],
    },
    {
      role: 'bedroom',
      cell: [10.2, 0, 14.7, 4.6],
      openings: ['door left end', 'window right'],
      furniture: ['singleBed top 13.4', 'wardrobe bottom end', 'desk top start'],
    },
    {
      role: 'bedroom',
      cell: [10.2, 4.6, 14.7, 9.9],
      openings: ['door left start', 'wideWindow bottom 12.9', 'wideWindow right'],
      furniture: ['queenBed left 8', 'wideWardrobe top end'],
    },
  ],
};

/** A modern L. A long balcony shades the entrance, and the main suite has its own terrace over the majlis. */
export const CORNICHE_VILLA: HouseDescription = {
  slug: 'corniche-villa',
  nameEn: 'Corniche villa',
  nameAr: 'فيلا الكورنيش',
  plotSize: [21, 23],
  packageTier: 'premium',
  floorSlugs: { bedroom: 'oak-parquet', corridor: 'grey-porcelain' },
  openingSlugs: {
    entrance: 'steel-double-entrance',
    door: 'walnut-door',
    wideWindow: 'panoramic-window',
    slidingDoor: 'insulated-sliding-door',
  },
  furnitureColors: {
    majlisSeating: 'beige',
    sofa: 'charcoal',
    coffeeTable: 'navy',
    bed: 'slateBlue',
    wardrobe: 'white',
  },
  floors: [GROUND_FLOOR, FIRST_FLOOR],
};
