import { createCabinet } from './cabinetParts';
import {
  createBox,
  createDisc,
  createRoundTable,
  getDecalHeights,
  PART_COLORS,
  type ItemPart,
  type PartOptions,
} from './parts';
import {
  centerInterval,
  getIntervalCenter,
  insetInterval,
  splitInterval,
  type Interval,
} from '../../geometry/interval';
import { shadeColor } from '../color';

const { black, darkSteel, steel, worktop } = PART_COLORS;

/** A mixer tap at the back of a surface at `surfaceM`. */
export function createTap(x: number, surfaceM: number): ItemPart[] {
  return [
    createDisc(darkSteel, x, 0.06, 0.055, [surfaceM, surfaceM + 0.16]),
    createBox(darkSteel, centerInterval(x, 0.03), [0.05, 0.2], [surfaceM + 0.13, surfaceM + 0.16], 0.015),
  ];
}

function createSink(xRange: Interval, { depthM, heightM }: PartOptions): ItemPart[] {
  const bowls = splitInterval([xRange[0] + 0.03, xRange[1] - 0.03], 0.4, 0.03);
  return [
    createBox(shadeColor(steel, 0.4), xRange, [0.1, depthM - 0.1], getDecalHeights(heightM), 0.04),
    ...bowls.map((bowl) => createBox(steel, bowl, [0.13, depthM - 0.13], getDecalHeights(heightM, 2), 0.06)),
    ...bowls.map((bowl) =>
      createDisc(darkSteel, getIntervalCenter(bowl), depthM / 2, 0.06, getDecalHeights(heightM, 3)),
    ),
    ...createTap(getIntervalCenter(xRange), heightM),
  ];
}

function createHob(xRange: Interval, { depthM, heightM }: PartOptions): ItemPart[] {
  const burners = splitInterval(xRange, 0.28).flatMap((column) =>
    [depthM * 0.29, depthM * 0.63].map((y) => ({ x: getIntervalCenter(column), y })),
  );
  return [
    createBox(black, xRange, [0.05, depthM - 0.1], getDecalHeights(heightM), 0.03),
    ...burners.map(({ x, y }) => createDisc(steel, x, y, 0.16, getDecalHeights(heightM, 3))),
    ...burners.map(({ x, y }) => createDisc(black, x, y, 0.1, getDecalHeights(heightM, 6))),
  ];
}

/** The worktop stops short of the front, so the cabinet's colour shows on the plan. */
export function createCounter(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM } = options;
  return [
    ...createCabinet({ ...options, heightM: heightM - 0.03 }),
    createBox(worktop, [0, widthM], [0, depthM - 0.075], [heightM - 0.03, heightM], 0),
  ];
}

/** A counter with a chopping board and jars. */
export function createKitchenUnit(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM } = options;
  return [
    ...createCounter(options),
    createBox(
      PART_COLORS.wood,
      centerInterval(widthM * 0.45, 0.32),
      centerInterval(depthM * 0.56, 0.2),
      [heightM, heightM + 0.02],
      0.04,
    ),
    ...[0.1, 0.22].map((insetM) =>
      createDisc(PART_COLORS.brass, widthM - insetM, 0.11, 0.09, [heightM, heightM + 0.14]),
    ),
  ];
}

export function createSinkUnit(options: PartOptions): ItemPart[] {
  return [...createCounter(options), ...createSink(insetInterval(options.widthM, 0.14), options)];
}

export function createFittedKitchen(options: PartOptions): ItemPart[] {
  const { widthM } = options;
  return [
    ...createCounter(options),
    ...createSink([widthM * 0.12, widthM * 0.4], options),
    ...createHob([widthM * 0.66, widthM * 0.86], options),
  ];
}

export function createIsland({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const topDepthM = depthM - 0.28;
  const stoolXs = splitInterval([0, widthM], 0.6).map(getIntervalCenter);
  return [
    ...stoolXs.flatMap((x) => createRoundTable(color, x, depthM - 0.18, 0.36, 0.65)),
    createBox(color, insetInterval(widthM, 0.03), [0.03, topDepthM - 0.2], [0, heightM - 0.06]),
    createBox(color, [0, widthM], [0, topDepthM], [heightM - 0.06, heightM - 0.02], 0.03),
    createBox(worktop, insetInterval(widthM, 0.035), insetInterval(topDepthM, 0.035), [heightM - 0.02, heightM], 0.02),
    createDisc(PART_COLORS.wood, widthM / 2, topDepthM / 2, 0.3, [heightM, heightM + 0.05]),
    ...[-0.055, 0.055].map((shiftM) =>
      createDisc(PART_COLORS.leaf, widthM / 2 + shiftM, topDepthM / 2 + shiftM / 2, 0.1, [
        heightM + 0.05,
        heightM + 0.1,
      ]),
    ),
  ];
}

/** A body with a front panel of `panelColor` and a bar handle. */
function createApplianceBody({ widthM, depthM, heightM, color }: PartOptions, panelColor: string): ItemPart[] {
  return [
    createBox(color, [0, widthM], [0, depthM - 0.05], [0, heightM], 0.02),
    createBox(panelColor, insetInterval(widthM, 0.04), [depthM - 0.05, depthM - 0.025], [0.14, heightM - 0.14], 0),
    createBox(darkSteel, insetInterval(widthM, 0.12), [depthM - 0.025, depthM], [heightM - 0.2, heightM - 0.17]),
  ];
}

export function createCooker(options: PartOptions): ItemPart[] {
  return [...createApplianceBody(options, black), ...createHob(insetInterval(options.widthM, 0.03), options)];
}

export function createAppliance(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM, color } = options;
  return [
    ...createApplianceBody(options, shadeColor(color, -0.06)),
    createBox(
      shadeColor(color, 0.25),
      insetInterval(widthM, 0.04),
      [0.04, depthM - 0.19],
      getDecalHeights(heightM),
      0.02,
    ),
    createBox(darkSteel, [0.05, 0.22], centerInterval(depthM - 0.12, 0.05), getDecalHeights(heightM)),
    ...[0.08, 0.16].map((insetM) =>
      createDisc(darkSteel, widthM - insetM, depthM - 0.12, 0.045, getDecalHeights(heightM)),
    ),
  ];
}

export function createWasher(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM } = options;
  const drumY = (depthM - 0.15) / 2;
  return [
    ...createAppliance(options),
    createDisc(steel, widthM / 2, drumY, depthM * 0.56, getDecalHeights(heightM, 2)),
    createDisc(PART_COLORS.glass, widthM / 2, drumY, depthM * 0.42, getDecalHeights(heightM, 3)),
  ];
}

/** The top carries a snowflake, which tells it from a cabinet on the plan. */
export function createFridge({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const doors = splitInterval([0, widthM], 0.5, 0.012);
  const spoke = createBox(
    PART_COLORS.darkSteel,
    centerInterval(widthM / 2, 0.28),
    centerInterval(depthM / 2 - 0.05, 0.025),
    getDecalHeights(heightM),
  );
  return [
    createBox(color, [0, widthM], [0, depthM - 0.1], [0, heightM], 0.02),
    ...doors.map((door) =>
      createBox(shadeColor(color, 0.2), door, [depthM - 0.1, depthM - 0.03], [0.05, heightM], 0.025),
    ),
    ...doors.map(([startM, endM], index) =>
      createBox(
        darkSteel,
        centerInterval(index === 0 ? endM - 0.06 : startM + 0.06, 0.03),
        [depthM - 0.03, depthM],
        [heightM * 0.45, heightM * 0.75],
      ),
    ),
    ...[30, 90, 150].map((rotationDeg): ItemPart => ({ ...spoke, rotationDeg, role: 'decal' })),
  ];
}
