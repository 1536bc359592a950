import { createBox, createDisc, createLegs, PART_COLORS, setRole, type ItemPart, type PartOptions } from './parts';
import { getCyclicItem } from '../../collections';
import {
  centerInterval,
  getIntervalCenter,
  insetInterval,
  mirrorInterval,
  splitInterval,
  type Interval,
} from '../../geometry/interval';
import { shadeColor } from '../color';
import { NAMED_COLORS } from '../colorNames';

const CONTENT_COLORS = [
  NAMED_COLORS.white,
  NAMED_COLORS.slateBlue,
  NAMED_COLORS.beige,
  NAMED_COLORS.white,
  NAMED_COLORS.terracotta,
];

/** Doors with handles that fill the last 0.04 m of the item's depth. */
function createDoors({ widthM, depthM, color }: PartOptions, heightRange: Interval, handleHeightM: number): ItemPart[] {
  return splitInterval(insetInterval(widthM, 0.005), 0.52, 0.01).flatMap((door) => [
    createBox(color, door, [depthM - 0.04, depthM - 0.015], heightRange, 0),
    createBox(
      PART_COLORS.darkSteel,
      centerInterval(getIntervalCenter(door), 0.14),
      [depthM - 0.015, depthM],
      centerInterval(handleHeightM, 0.02),
      0,
    ),
  ]);
}

/** A low cabinet with doors, on a recessed plinth. */
export function createCabinet(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM, color } = options;
  return [
    createBox(shadeColor(color, -0.12), [0, widthM], [0, depthM - 0.04], [0, heightM - 0.02], 0),
    ...createDoors(options, [0.08, heightM - 0.03], heightM - 0.12),
    createBox(color, [0, widthM], [0, depthM - 0.015], [heightM - 0.02, heightM]),
  ];
}

/** A stem and a shade, from `bottomM` to `topM`. */
export function createLamp(
  color: string,
  x: number,
  y: number,
  diameterM: number,
  [bottomM, topM]: Interval,
): ItemPart[] {
  const shadeBottomM = topM - diameterM * 0.7;
  return [
    createDisc(PART_COLORS.brass, x, y, diameterM * 0.6, [bottomM, bottomM + 0.02]),
    createDisc(PART_COLORS.brass, x, y, 0.03, [bottomM, shadeBottomM]),
    createDisc(color, x, y, diameterM, [shadeBottomM, topM - 0.02]),
    createDisc(shadeColor(PART_COLORS.brass, 0.7), x, y, diameterM * 0.58, [topM - 0.02, topM - 0.01]),
    createDisc(PART_COLORS.brass, x, y, diameterM * 0.18, [topM - 0.01, topM]),
  ];
}

export function createNightstand(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM } = options;
  const topM = heightM * 0.55;
  return [
    ...createCabinet({ ...options, heightM: topM }),
    ...createLamp(PART_COLORS.linen, widthM / 2, depthM * 0.46, 0.25, [topM, heightM]),
  ];
}

export function createConsole(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM } = options;
  const y = depthM * 0.47;
  return [
    ...createCabinet(options),
    createBox(
      PART_COLORS.brass,
      centerInterval(widthM * 0.68, 0.3),
      centerInterval(y, 0.16),
      [heightM, heightM + 0.02],
      0.05,
    ),
    createDisc(PART_COLORS.ceramic, widthM * 0.2, y, 0.19, [heightM, heightM + 0.16]),
    createDisc(PART_COLORS.leaf, widthM * 0.2, y, 0.13, [heightM + 0.16, heightM + 0.24]),
  ];
}

export function createTvUnit(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM } = options;
  const { black, darkSteel } = PART_COLORS;
  return [
    ...createCabinet({ ...options, heightM: 0.45 }),
    createBox(darkSteel, centerInterval(widthM / 2, 0.42), [0.06, depthM - 0.12], [0.45, 0.47], 0.05),
    createBox(darkSteel, centerInterval(widthM / 2, 0.1), [0.12, 0.16], [0.47, 0.55]),
    createBox(black, insetInterval(widthM, widthM * 0.12), [0.11, 0.17], [0.55, heightM]),
  ];
}

/** The back, sides and top of a tall unit. The plan looks in through the top. */
function createCarcass({ widthM, heightM, color }: PartOptions, depthM: number): ItemPart[] {
  const heights: Interval = [0, heightM - 0.02];
  return [
    createBox(shadeColor(color, 0.3), insetInterval(widthM, 0.04), [0.04, depthM], [0, 0.08], 0),
    createBox(color, insetInterval(widthM, 0.04), [0, 0.04], heights, 0),
    ...mirrorInterval([0, 0.04], widthM).map((side) => createBox(color, side, [0, depthM], heights, 0)),
    ...setRole('lid', [createBox(color, [0, widthM], [0, depthM], [heightM - 0.02, heightM], 0)]),
  ];
}

export function createWardrobe(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM } = options;
  const railM = heightM * 0.8;
  const clothes = splitInterval(insetInterval(widthM, 0.12), 0.13, 0.08).map((garment, index) => ({
    ...createBox(
      getCyclicItem(CONTENT_COLORS, index),
      garment,
      insetInterval(depthM, 0.1),
      [railM * 0.4, railM],
      0.025,
    ),
    rotationDeg: getCyclicItem([0, 7, -4, 0, -8, 3, 5], index),
  }));
  return [
    ...createCarcass(options, depthM - 0.04),
    ...clothes,
    createBox(
      PART_COLORS.darkSteel,
      insetInterval(widthM, 0.04),
      centerInterval(depthM / 2, 0.016),
      [railM, railM + 0.02],
      0,
    ),
    ...createDoors(options, [0.04, heightM - 0.02], heightM / 2),
  ];
}

export function createBookcase(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM, color } = options;
  const books = splitInterval([0.05, widthM * 0.82], 0.08, 0.004);
  const shelves = splitInterval([0.08, heightM], 0.42).flatMap(([shelfM]) => [
    createBox(shadeColor(color, 0.15), insetInterval(widthM, 0.04), [0.04, depthM], [shelfM, shelfM + 0.02], 0),
    ...books.map((book, index) => {
      const frontM = depthM * getCyclicItem([0.8, 0.7, 0.86], index);
      return createBox(getCyclicItem(CONTENT_COLORS, index), book, [0.05, frontM], [shelfM + 0.02, shelfM + 0.28], 0);
    }),
  ]);
  return [...createCarcass(options, depthM), ...shelves];
}

export function createShelving({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const cartons = splitInterval(insetInterval(widthM, 0.11), 0.34, 0.05);
  const shelves = splitInterval([0.1, heightM], 0.45).flatMap(([shelfM]) => [
    createBox(color, [0, widthM], [0, depthM], [shelfM, shelfM + 0.03]),
    ...cartons.flatMap((carton) => [
      createBox(NAMED_COLORS.oak, carton, insetInterval(depthM, 0.07), [shelfM + 0.03, shelfM + 0.28], 0),
      createBox(
        PART_COLORS.cream,
        centerInterval(getIntervalCenter(carton), 0.05),
        insetInterval(depthM, 0.07),
        [shelfM + 0.28, shelfM + 0.285],
        0,
      ),
    ]),
  ]);
  return [...createLegs(PART_COLORS.darkSteel, [-0.03, widthM + 0.03], [-0.03, depthM + 0.03], heightM), ...shelves];
}
