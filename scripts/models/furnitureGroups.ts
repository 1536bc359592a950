/** An item faces the room, or along its wall towards the start or the end of its group. */
type Facing = 'room' | 'start' | 'end';

/** `offsetM` runs along the wall from the start of the group, and `gapM` from the wall, both to the item's near edge. */
export type GroupItem = readonly [slug: string, offsetM?: number, gapM?: number, facing?: Facing];

export interface FurnitureGroup {
  readonly items: readonly GroupItem[];
  /** Stands halfway between its wall and the opposite one. */
  readonly isFreestanding?: boolean;
}

const createGroup = (...items: GroupItem[]): FurnitureGroup => ({ items });
const createTable = (slug: string): FurnitureGroup => ({ items: [[slug]], isFreestanding: true });

/** Seating on three sides of a rug, with a side table in each corner. */
function createMajlis(backSlug: string, backWidthM: number, armSlug: string): FurnitureGroup {
  return createGroup(
    ['side-table', 0.15, 0.15],
    [backSlug, 0.8],
    ['side-table', backWidthM + 0.95, 0.15],
    [armSlug, 0, 0.8, 'end'],
    [armSlug, backWidthM + 0.8, 0.8, 'start'],
    ['persian-rug-table', backWidthM / 2 - 0.1, backWidthM / 2 - 0.1, 'end'],
  );
}

/** Arrangements that stand against one wall. A group at the "end" of a wall is mirrored, to start in that corner. */
export const FURNITURE_GROUPS = {
  floorMajlis: createGroup(['majlis-set']),
  smallMajlis: createMajlis('short-majlis-sofa', 2, 'short-majlis-sofa'),
  longMajlis: createMajlis('short-majlis-sofa', 2, 'majlis-sofa'),
  grandMajlis: createMajlis('majlis-sofa', 3.2, 'majlis-sofa'),
  floorSeating: createGroup(['floor-seating']),
  sofa: createGroup(['three-seat-sofa']),
  smallLounge: createGroup(['three-seat-sofa'], ['rug-table', 0, 1]),
  lounge: createGroup(
    ['side-table', 0, 0.1],
    ['three-seat-sofa', 0.55],
    ['rug-table', 0.55, 1],
    ['armchair', 2.85, 1.35, 'start'],
  ),
  largeLounge: createGroup(
    ['floor-lamp', 0.3, 0.2],
    ['three-seat-sofa', 1.05],
    ['side-table', 3.4, 0.2],
    ['two-seat-sofa', 0, 1.1, 'end'],
    ['rug-table', 1.05, 1.1],
    ['armchair', 3.45, 1.45, 'start'],
  ),
  tv: createGroup(['tv-unit']),
  wideTv: createGroup(['wide-tv-unit']),
  console: createGroup(['console-table']),
  sideboard: createGroup(['sideboard']),
  bookcase: createGroup(['bookcase']),
  plant: createGroup(['plant']),
  palm: createGroup(['palm']),

  tableForFour: createTable('dining-four'),
  tableForSix: createTable('dining-six'),
  tableForEight: createTable('dining-eight'),
  roundTable: createTable('round-dining'),
  cornerKitchen: createGroup(['fitted-kitchen'], ['long-kitchen-unit', 0, 0.6, 'end'], ['fridge', 0, 2.4, 'end']),
  islandKitchen: createGroup(
    ['small-kitchen-unit'],
    ['fitted-kitchen', 0.6],
    ['long-kitchen-unit', 0, 0.6, 'end'],
    ['fridge', 0, 2.4, 'end'],
    ['kitchen-island', 1.7, 1.6],
  ),
  laundry: createGroup(['washer'], ['dryer', 0.65]),
  washer: createGroup(['washer']),
  freezer: createGroup(['freezer']),
  shelving: createGroup(['shelving']),

  kingBed: createGroup(['king-bed-set']),
  queenBed: createGroup(['nightstand'], ['queen-bed', 0.5], ['nightstand', 2.15]),
  twinBeds: createGroup(['single-bed'], ['nightstand', 1.1], ['single-bed', 1.65]),
  singleBed: createGroup(['wide-single-bed'], ['nightstand', 1.25]),
  smallWardrobe: createGroup(['small-wardrobe']),
  wardrobe: createGroup(['wardrobe']),
  wideWardrobe: createGroup(['wide-wardrobe']),
  dresser: createGroup(['dressing-table']),
  desk: createGroup(['study-desk']),
  officeDesk: createGroup(['office-desk']),

  washroom: createGroup(['toilet', 0.2], ['basin', 0.85]),
  guestWashroom: createGroup(['toilet', 0.3], ['double-vanity', 1.4]),
  showerRoom: createGroup(['shower'], ['toilet', 1.1], ['basin', 1.7]),
  bathroom: createGroup(['bathtub', 0, 0, 'end'], ['toilet', 0.95], ['vanity', 1.55]),
  largeBathroom: createGroup(['oval-bathtub', 0, 0, 'end'], ['toilet', 1.05], ['double-vanity', 1.7]),

  uStair: createGroup(['u-stair']),
  straightStair: createGroup(['straight-stair', 0, 0, 'end']),
};

export type FurnitureGroupName = keyof typeof FURNITURE_GROUPS;
