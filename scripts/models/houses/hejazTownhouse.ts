import type { FloorDescription, HouseDescription } from '../houseDescription';

const GROUND_FLOOR: FloorDescription = {
  facadeSlug: 'travertine-cladding',
  outdoors: [{ kind: 'terrace', cell: [0, -2.5, 7.7, 0] }],
  rooms: [
    {
      role: 'foyer',
      cell: [4.4, 12.4, 7.7, 15.2],
      extension: [4.4, 10.7, 5.8, 12.4],
      openings: ['entrance bottom'],
      furniture: ['console right 13.4'],
    },
    {
      role: 'majlis',
      cell: [0, 10.7, 4.4, 15.2],
      openings: ['door right end', 'window bottom 1.15', 'window bottom 3.2'],
      furniture: ['smallMajlis top', 'plant bottom start'],
    },
    {
      role: 'guestBath',
      cell: [5.8, 10.7, 7.7, 12.4],
      openings: ['bathDoor bottom start', 'bathWindow right'],
      furniture: ['washroom right start'],
    },
    {
      role: 'hall',
      cell: [4.4, 4.2, 7.7, 10.7],
      openings: ['door bottom 5.1', 'tallWindow right 10.1'],
      furniture: ['straightStair right', 'console left 8.2'],
    },
    {
      role: 'dining',
      cell: [0, 4.2, 4.4, 7.4],
      openings: ['archway right', 'window left'],
      furniture: ['tableForSix top 1.9'],
    },
    {
      role: 'kitchen',
      cell: [0, 7.4, 4.4, 10.7],
      openings: ['door top end', 'smallWindow left 9.4'],
      furniture: ['cornerKitchen left end'],
    },
    {
      role: 'living',
      cell: [0, 0, 7.7, 4.2],
      openings: ['archway bottom 5.4', 'slidingDoor top 5.2', 'wideWindow top 2.2', 'window right'],
      furniture: ['lounge top start', 'tv bottom 1.7', 'floorSeating right'],
    },
  ],
};

const FIRST_FLOOR: FloorDescription = {
  facadeSlug: 'white-facade-paint',
  outdoors: [{ kind: 'balcony', cell: [4.5, 15.2, 7.7, 16.2] }],
  rooms: [
    {
      role: 'hall',
      cell: [4.4, 4.2, 7.7, 10.7],
      extension: [2.6, 4.2, 4.4, 5.7],
      openings: ['window right 7', 'tallWindow right 10.1'],
      furniture: ['bookcase left 8'],
    },
    {
      role: 'mainBedroom',
      cell: [2.2, 10.7, 7.7, 15.2],
      openings: ['door top 5', 'window bottom 3.2', 'frenchDoor bottom 6.05', 'smallWindow right 12.6'],
      furniture: ['kingBed right 12.6', 'wardrobe top start'],
    },
    {
      role: 'ensuite',
      cell: [0, 10.7, 2.2, 15.2],
      openings: ['bathDoor right end', 'window bottom 1.15'],
      furniture: ['largeBathroom left start'],
    },
    {
      role: 'study',
      cell: [0, 7.5, 4.4, 10.7],
      openings: ['door right end', 'window left'],
      furniture: ['officeDesk top 1.6', 'bookcase bottom 1.6'],
    },
    {
      role: 'bath',
      cell: [0, 5.7, 4.4, 7.5],
      openings: ['bathDoor right start', 'bathWindow left'],
      furniture: ['bathroom bottom start'],
    },
    {
      role: 'laundry',
      cell: [0, 4.2, 2.6, 5.7],
      openings: ['bathDoor right', 'bathWindow left'],
      furniture: ['laundry left'],
    },
    {
      role: 'childrenBedroom',
      cell: [0, 0, 3.9, 4.2],
      openings: ['door bottom 3.25', 'window top 2.6'],
      furniture: ['twinBeds left start', 'wardrobe bottom start'],
    },
    {
      role: 'bedroom',
      cell: [3.9, 0, 7.7, 4.2],
      openings: ['door bottom start', 'window right'],
      furniture: ['queenBed top', 'wardrobe bottom end'],
    },
  ],
};

/** Two floors, 8 m wide, for a narrow plot. Lattice windows face the street, and the living room faces the garden. */
export const HEJAZ_TOWNHOUSE: HouseDescription = {
  slug: 'hejaz-townhouse',
  nameEn: 'Hejaz townhouse',
  nameAr: 'بيت الحجاز',
  plotSize: [15, 23],
  packageTier: 'standard',
  floorSlugs: { corridor: 'terrazzo', kitchen: 'andalusian-tile' },
  openingSlugs: { window: 'mashrabiya-window' },
  furnitureColors: { majlisSeating: 'navy', sofa: 'teal', coffeeTable: 'terracotta', singleBed: 'slateBlue' },
  floors: [GROUND_FLOOR, FIRST_FLOOR],
};
