import type { FloorDescription, HouseDescription } from '../houseDescription';

const GROUND_FLOOR: FloorDescription = {
  facadeSlug: 'najdi-render',
  outdoors: [
    { kind: 'terrace', cell: [5.4, 8.5, 11.5, 14.7] },
    { kind: 'terrace', cell: [5.4, -2, 11.5, 0] },
  ],
  rooms: [
    {
      role: 'foyer',
      cell: [5.4, 6.5, 11.5, 8.5],
      extension: [11.5, 6.5, 14.1, 9.3],
      openings: ['entrance bottom 7.1', 'tallWindow bottom 9', 'tallWindow bottom 10.4', 'door top 10.4'],
      furniture: ['console top 7.1', 'plant left start'],
    },
    {
      role: 'majlis',
      cell: [11.5, 9.3, 16.7, 14.7],
      openings: ['doubleDoor top 12.8', 'window bottom 12.9', 'window bottom 15.3', 'window right 12'],
      furniture: ['grandMajlis bottom', 'sideboard top 15.3'],
    },
    {
      role: 'guestBath',
      cell: [14.1, 6.5, 16.7, 9.3],
      openings: ['bathDoor left start', 'bathWindow right 7.5'],
      furniture: ['showerRoom bottom end'],
    },
    {
      role: 'dining',
      cell: [11.5, 3.3, 16.7, 6.5],
      openings: ['door bottom start', 'archway left 4.4', 'window right'],
      furniture: ['tableForEight top 14.6'],
    },
    {
      role: 'kitchen',
      cell: [11.5, 0, 16.7, 3.3],
      openings: ['door bottom start', 'door top start', 'smallWindow top 14.5'],
      furniture: ['cornerKitchen top end', 'laundry bottom 14.2'],
    },
    {
      role: 'living',
      cell: [5.4, 0, 11.5, 6.5],
      openings: ['archway left 5.3', 'window top 6.5', 'frenchDoor top', 'window top 10.4'],
      furniture: ['lounge left 2.4', 'roundTable top 9.6', 'floorSeating bottom 8.1'],
    },
    {
      role: 'corridor',
      cell: [4, 4, 5.4, 13.9],
      openings: ['tallWindow right 9.8', 'tallWindow right 11.3', 'tallWindow right 12.8'],
    },
    {
      role: 'mainBedroom',
      cell: [0, 0, 5.4, 4],
      openings: ['door bottom 4.7', 'window top 3.2'],
      furniture: ['kingBed left', 'wardrobe right start'],
    },
    {
      role: 'ensuite',
      cell: [0, 4, 4, 5.9],
      openings: ['bathDoor top end', 'bathWindow left'],
      furniture: ['bathroom bottom start'],
    },
    {
      role: 'bedroom',
      cell: [0, 5.9, 4, 9],
      openings: ['door right start', 'window left'],
      furniture: ['singleBed top start', 'wardrobe bottom end'],
    },
    {
      role: 'bath',
      cell: [0, 9, 4, 10.9],
      openings: ['bathDoor right start', 'bathWindow left'],
      furniture: ['bathroom bottom start'],
    },
    {
      role: 'bedroom',
      cell: [0, 10.9, 4, 13.9],
      openings: ['door right start', 'window left'],
      furniture: ['singleBed top start', 'wardrobe bottom end'],
    },
    {
      role: 'childrenBedroom',
      cell: [0, 13.9, 5.4, 17.2],
      openings: ['door top 4.7', 'window bottom 1.5', 'window bottom 3.7'],
      furniture: ['twinBeds top start', 'desk top 3.45', 'wardrobe right end'],
    },
  ],
};

/** A Najdi U around an entrance court. A gallery faces the court, so no bedroom looks onto arriving guests. */
export const DIRIYAH_HOUSE: HouseDescription = {
  slug: 'diriyah-house',
  nameEn: 'Diriyah courtyard',
  nameAr: 'دار الدرعية',
  plotSize: [23, 25],
  packageTier: 'standard',
  floorSlugs: { majlis: 'sand-carpet', corridor: 'terrazzo' },
  openingSlugs: { entrance: 'najdi-entrance', window: 'mashrabiya-window' },
  furnitureColors: { sofa: 'gold', bed: 'taupe', singleBed: 'sage', diningSet: 'walnut', wardrobe: 'walnut' },
  floors: [GROUND_FLOOR],
};
