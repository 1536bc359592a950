import type { FloorDescription, HouseDescription } from '../houseDescription';

const GROUND_FLOOR: FloorDescription = {
  facadeSlug: 'riyadh-stone',
  outdoors: [{ kind: 'terrace', cell: [9.8, -2.5, 15.2, 0] }],
  rooms: [
    {
      role: 'foyer',
      cell: [5.4, 7.8, 9.8, 12.2],
      openings: ['entrance bottom', 'tallWindow bottom 6.1', 'tallWindow bottom 9.1', 'doubleDoor top'],
      furniture: ['console left 11'],
    },
    {
      role: 'majlis',
      cell: [0, 7.8, 5.4, 14.2],
      openings: ['doubleDoor right 9', 'wideWindow bottom', 'window left 11.9'],
      furniture: ['grandMajlis bottom', 'sideboard top'],
    },
    {
      role: 'womenMajlis',
      cell: [9.8, 9.6, 15.2, 14.2],
      openings: ['door left start', 'wideWindow bottom', 'window right'],
      furniture: ['longMajlis right', 'palm left end'],
    },
    {
      role: 'guestBath',
      cell: [9.8, 7.8, 15.2, 9.6],
      openings: ['bathDoor left start', 'bathWindow right 8.5'],
      furniture: ['guestWashroom top end'],
    },
    {
      role: 'familyFoyer',
      cell: [9.8, 6, 15.2, 7.8],
      openings: ['sideEntrance right', 'archway left'],
      furniture: ['console bottom'],
    },
    { role: 'hall', cell: [7.3, 0, 9.8, 7.8], extension: [5.4, 2.8, 7.3, 7.8], furniture: ['uStair top'] },
    {
      role: 'living',
      cell: [9.8, 0, 15.2, 6],
      openings: ['archway left 4.9', 'slidingDoor top 11.2', 'window top 14', 'wideWindow right 2.7'],
      furniture: ['largeLounge right', 'wideTv left 2.7'],
    },
    {
      role: 'dining',
      cell: [0, 4.2, 5.4, 7.8],
      openings: ['archway right', 'door top start', 'door bottom start', 'window left'],
      furniture: ['tableForEight top'],
    },
    {
      role: 'kitchen',
      cell: [0, 0, 5.4, 4.2],
      openings: ['door right end', 'smallWindow top 1.5'],
      furniture: ['islandKitchen top start'],
    },
    {
      role: 'pantry',
      cell: [5.4, 0, 7.3, 2.8],
      openings: ['bathDoor left end'],
      furniture: ['freezer top', 'shelving right end'],
    },
  ],
};

const FIRST_FLOOR: FloorDescription = {
  facadeSlug: 'white-limestone',
  outdoors: [{ kind: 'balcony', cell: [5.4, 12.2, 9.8, 14.2] }],
  rooms: [
    {
      role: 'hall',
      cell: [7.3, 0, 9.8, 7.8],
      extension: [5.4, 2.8, 7.3, 7.8],
      openings: ['tallWindow top'],
      furniture: ['uStair top', 'sideboard right 6.3'],
    },
    {
      role: 'sittingRoom',
      cell: [5.4, 7.8, 9.8, 12.2],
      openings: ['archway top 6.4', 'tallWindow bottom 6.1', 'frenchDoor bottom', 'tallWindow bottom 9.1'],
      furniture: ['smallLounge right 9.1', 'tv left 9.6'],
      cladding: { slug: 'wood-look-cladding', sides: ['bottom'] },
    },
    {
      role: 'mainBedroom',
      cell: [0, 10, 5.4, 14.2],
      openings: ['door right 11.2', 'wideWindow bottom'],
      furniture: ['kingBed left', 'dresser right end'],
    },
    { role: 'dressingRoom', cell: [2.9, 7.8, 5.4, 10], openings: ['archway bottom'], furniture: ['wardrobe top'] },
    {
      role: 'ensuite',
      cell: [0, 7.8, 2.9, 10],
      openings: ['bathDoor right end', 'bathWindow left'],
      furniture: ['bathroom top start'],
    },
    {
      role: 'bedroom',
      cell: [0, 4.2, 5.4, 7.8],
      openings: ['door right start', 'window left'],
      furniture: ['queenBed bottom 1.8', 'wardrobe right end'],
    },
    {
      role: 'childrenBedroom',
      cell: [0, 0, 5.4, 4.2],
      openings: ['door right end', 'window top 3.2'],
      furniture: ['twinBeds left', 'wardrobe right start', 'desk top 3.2'],
    },
    {
      role: 'bath',
      cell: [5.4, 0, 7.3, 2.8],
      openings: ['bathDoor bottom end', 'bathWindow top 6.75'],
      furniture: ['bathroom left start'],
    },
    {
      role: 'bedroom',
      cell: [9.8, 0, 15.2, 5.4],
      openings: ['door left end', 'wideWindow right 2.7'],
      furniture: ['queenBed top 13', 'wideWardrobe left start', 'desk bottom end'],
    },
    {
      role: 'ensuite',
      cell: [9.8, 5.4, 15.2, 7.8],
      openings: ['bathDoor top 11.4', 'bathWindow right'],
      furniture: ['largeBathroom bottom end'],
    },
    {
      role: 'bedroom',
      cell: [9.8, 9.6, 15.2, 14.2],
      openings: ['door left 11.2', 'wideWindow bottom', 'window right'],
      furniture: ['queenBed top 13.3', 'wardrobe left end'],
    },
    {
      role: 'ensuite',
      cell: [9.8, 7.8, 15.2, 9.6],
      openings: ['bathDoor bottom 11.2', 'bathWindow right 8.5'],
      furniture: ['bathroom top end'],
    },
  ],
};

const ROOF_ANNEX: FloorDescription = {
  facadeSlug: 'white-limestone',
  outdoors: [{ kind: 'terrace', cell: [9.8, 0, 15.2, 7.8] }],
  rooms: [
    {
      role: 'hall',
      cell: [7.3, 0, 9.8, 7.8],
      extension: [5.4, 2.8, 7.3, 7.8],
      openings: ['slidingDoor right 5.8', 'window bottom 8.4', 'tallWindow top'],
    },
    {
      role: 'guestBedroom',
      cell: [0, 0, 5.4, 4.2],
      openings: ['door right end', 'window top 3.2'],
      furniture: ['queenBed left', 'wardrobe right start'],
    },
    {
      role: 'bath',
      cell: [5.4, 0, 7.3, 2.8],
      openings: ['bathDoor bottom end', 'bathWindow top 6.75'],
      furniture: ['showerRoom left start'],
    },
    {
      role: 'laundry',
      cell: [3.2, 4.2, 5.4, 7.8],
      openings: ['door right end', 'smallWindow bottom'],
      furniture: ['laundry top', 'shelving left 5.9'],
    },
    {
      role: 'housekeeperRoom',
      cell: [0, 4.2, 3.2, 7.8],
      openings: ['door right end', 'window bottom'],
      furniture: ['singleBed left start', 'smallWardrobe left end'],
    },
  ],
};

/** A large villa with two majlis wings around a recessed entrance, a family entrance at the side, and a roof annex. */
export const TUWAIQ_VILLA: HouseDescription = {
  slug: 'tuwaiq-villa',
  nameEn: 'Tuwaiq villa',
  nameAr: 'فيلا طويق',
  plotSize: [22, 23],
  packageTier: 'premium',
  openingSlugs: { window: 'double-glazed-window', door: 'walnut-door' },
  furnitureColors: { majlisSeating: 'green', sofa: 'beige', bed: 'sage', diningSet: 'walnut', wardrobe: 'white' },
  floors: [GROUND_FLOOR, FIRST_FLOOR, ROOF_ANNEX],
};
