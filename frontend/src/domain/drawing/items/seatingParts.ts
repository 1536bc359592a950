import {
  createBox,
  createCylinder,
  createDisc,
  createLegs,
  getDecalHeights,
  PART_COLORS,
  setRole,
  transformParts,
  type ItemPart,
  type PartOptions,
} from './parts';
import { createCoffeeTray, createPersianCarpet } from './rugParts';
import {
  centerInterval,
  getIntervalCenter,
  insetInterval,
  mirrorInterval,
  splitInterval,
  type Interval,
} from '../../geometry/interval';
import { mixColors, shadeColor } from '../color';

const SEAT_HEIGHT_M = 0.45;
const ARM_WIDTH_M = 0.17;
const SOFA_DEPTH_M = 0.9;

function createThrowPillow(color: string, x: number, rotationDeg: number): ItemPart {
  const pillowColor = mixColors(color, PART_COLORS.cream, 0.8);
  return { ...createBox(pillowColor, centerInterval(x, 0.34), [0.31, 0.44], [SEAT_HEIGHT_M, 0.74], 0.06), rotationDeg };
}

function createSeatCushion(color: string, xRange: Interval, frontM: number): ItemPart {
  return createBox(shadeColor(color, 0.2), xRange, [0.2, frontM], [0.3, SEAT_HEIGHT_M], 0.06);
}

export function createPlainSofa({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const seats = splitInterval(insetInterval(widthM, ARM_WIDTH_M), 0.65, 0.01);
  return [
    ...createLegs(PART_COLORS.darkWood, [0, widthM], [0, depthM - 0.04], 0.1),
    createBox(color, insetInterval(widthM, 0.02), [0.02, depthM - 0.04], [0.1, 0.3], 0.06),
    ...seats.map((seat) => createSeatCushion(color, seat, depthM)),
    ...mirrorInterval([0, ARM_WIDTH_M], widthM).map((arm) =>
      createBox(color, arm, [0.04, depthM - 0.02], [0.1, 0.62], 0.07),
    ),
    createBox(color, [0, widthM], [0, 0.15], [0.1, heightM - 0.06], 0.07),
    ...seats.map((seat) => createBox(shadeColor(color, 0.1), seat, [0.11, 0.28], [SEAT_HEIGHT_M, heightM], 0.07)),
  ];
}

export function createSofa(options: PartOptions): ItemPart[] {
  const { widthM, color } = options;
  return [
    ...createPlainSofa(options),
    createThrowPillow(color, 0.36, -25),
    createThrowPillow(color, widthM - 0.36, 25),
  ];
}

/** A sofa whose right seat extends into a chaise. */
export function createCornerSofa(options: PartOptions): ItemPart[] {
  const { widthM, depthM, color } = options;
  const chaise: Interval = [widthM - 0.78, widthM];
  const extension: Interval = [SOFA_DEPTH_M, depthM];
  return [
    ...createSofa({ ...options, depthM: Math.min(depthM, SOFA_DEPTH_M) }),
    ...createLegs(PART_COLORS.darkWood, chaise, extension, 0.1),
    createBox(color, chaise, [SOFA_DEPTH_M - 0.1, depthM], [0.1, 0.29], 0.06),
    createBox(
      shadeColor(color, 0.2),
      [chaise[0], widthM - 0.02],
      [SOFA_DEPTH_M, depthM - 0.02],
      [0.29, SEAT_HEIGHT_M],
      0.06,
    ),
  ];
}

/** A continuous bench on a wooden plinth, with a bolster between the seats. */
export function createMajlisSofa({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const sections = splitInterval(insetInterval(widthM, 0.1), 1.05);
  const bolsterXs = [0.1, ...sections.map(([, endM]) => endM)];
  return [
    createBox(PART_COLORS.darkWood, [0, widthM], [0, depthM], [0, 0.22], 0.03),
    createBox(shadeColor(color, 0.16), insetInterval(widthM, 0.02), [0.1, depthM - 0.02], [0.22, SEAT_HEIGHT_M], 0.05),
    ...bolsterXs.map((x) =>
      createBox(color, centerInterval(x, 0.18), [0.28, depthM - 0.05], [SEAT_HEIGHT_M, 0.62], 0.06),
    ),
    ...setRole(
      'decal',
      bolsterXs.map((x) =>
        createBox(PART_COLORS.brass, centerInterval(x, 0.05), [0.32, depthM - 0.09], getDecalHeights(0.62)),
      ),
    ),
    createBox(shadeColor(color, -0.12), [0, widthM], [0, 0.12], [0.22, heightM - 0.05], 0.03),
    ...splitInterval(insetInterval(widthM, 0.03), 0.52, 0.015).map((cushion) =>
      createBox(color, cushion, [0.09, 0.27], [SEAT_HEIGHT_M, heightM], 0.07),
    ),
  ];
}

/** A mattress with a woven Sadu band, back cushions and an armrest at each end. */
export function createFloorSeating({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const seatM = 0.16;
  const bandY = (depthM + 0.2) / 2;
  const diamonds = splitInterval(insetInterval(widthM, 0.24), 0.17).map((cell) => ({
    ...createBox(
      PART_COLORS.linen,
      centerInterval(getIntervalCenter(cell), 0.075),
      centerInterval(bandY, 0.075),
      getDecalHeights(seatM, 3),
      0,
    ),
    rotationDeg: 45,
  }));
  return [
    createBox(shadeColor(color, 0.1), [0, widthM], [0, depthM], [0, seatM], 0.05),
    ...setRole('decal', [
      createBox(PART_COLORS.cream, insetInterval(widthM, 0.02), centerInterval(bandY, 0.22), getDecalHeights(seatM), 0),
      createBox(
        shadeColor(color, -0.55),
        insetInterval(widthM, 0.02),
        centerInterval(bandY, 0.17),
        getDecalHeights(seatM, 2),
        0,
      ),
      ...diamonds,
    ]),
    ...mirrorInterval([0.01, 0.22], widthM).map((arm) =>
      createBox(color, arm, [0.21, depthM - 0.04], [seatM, 0.38], 0.04),
    ),
    ...splitInterval([0, widthM], 0.6, 0.01).map((cushion) =>
      createBox(color, cushion, [0, 0.2], [seatM, heightM], 0.06),
    ),
  ];
}

/** Floor seating on three sides of a carpet. */
export function createMajlisSet(options: PartOptions): ItemPart[] {
  const { widthM, depthM, color } = options;
  const seatDepthM = 0.7;
  const side = createFloorSeating({ ...options, widthM: depthM - seatDepthM, depthM: seatDepthM });
  const marginM = seatDepthM + 0.05;
  return [
    ...transformParts(createPersianCarpet(widthM - 2 * marginM, depthM - marginM, color), { x: marginM, y: marginM }),
    ...createCoffeeTray(widthM / 2, (depthM + marginM) / 2, 0.028),
    ...createFloorSeating({ ...options, depthM: seatDepthM }),
    ...transformParts(side, { x: 0, y: depthM }, -90),
    ...transformParts(side, { x: widthM, y: seatDepthM }, 90),
  ];
}

export function createLoungeChair({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  return [
    ...createLegs(PART_COLORS.wood, [-0.03, widthM + 0.03], [0.05, depthM - 0.06], 0.54),
    createSeatCushion(color, insetInterval(widthM, 0.06), depthM),
    ...mirrorInterval([0, 0.06], widthM).map((arm) =>
      createBox(PART_COLORS.wood, arm, [0.05, depthM - 0.06], [0.54, 0.58], 0.03),
    ),
    createBox(color, insetInterval(widthM, 0.05), [0, 0.23], [0.3, heightM], 0.1),
  ];
}

export function createPouf({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  return [
    createCylinder(color, [0, widthM], [0, depthM], [0, heightM - 0.04]),
    createCylinder(shadeColor(color, 0.18), insetInterval(widthM, 0.05), insetInterval(depthM, 0.05), [
      heightM - 0.04,
      heightM - 0.01,
    ]),
    createDisc(PART_COLORS.cream, widthM / 2, depthM / 2, 0.06, [heightM - 0.01, heightM]),
  ];
}

/** A chair that faces the front, with the middle of its back at the origin. */
export function createChair(frameColor: string, seatColor: string): ItemPart[] {
  return [
    ...createLegs(frameColor, [-0.22, 0.22], [0.02, 0.46], 0.4),
    createBox(seatColor, [-0.22, 0.22], [0.02, 0.46], [0.4, 0.46], 0.08),
    createBox(frameColor, [-0.21, 0.21], [0, 0.07], [0.46, 0.88], 0.035),
  ];
}
