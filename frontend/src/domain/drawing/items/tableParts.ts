import {
  createBox,
  createDisc,
  createRoundTable,
  createTable,
  getDecalHeights,
  PART_COLORS,
  setRole,
  transformParts,
  type ItemPart,
  type PartOptions,
} from './parts';
import { createCoffeeTray } from './rugParts';
import { createChair } from './seatingParts';
import { centerInterval, getIntervalCenter, insetInterval, splitInterval } from '../../geometry/interval';
import { shadeColor } from '../color';

const TABLE_HEIGHT_M = 0.75;
/** How far a chair stands out from under its table. */
const CHAIR_PROJECTION_M = 0.34;

/** A chair and its plate, with the middle of the chair's back at the origin. */
function createDiningSeat(color: string): ItemPart[] {
  return [
    ...createChair(shadeColor(color, -0.15), PART_COLORS.cream),
    createDisc(PART_COLORS.ceramic, 0, CHAIR_PROJECTION_M + 0.16, 0.22, [TABLE_HEIGHT_M, TABLE_HEIGHT_M + 0.02]),
  ];
}

export function createDiningSet({ widthM, depthM, color }: PartOptions): ItemPart[] {
  const seat = createDiningSeat(color);
  const runner = createBox(
    PART_COLORS.cream,
    insetInterval(widthM, 0.08),
    centerInterval(depthM / 2, 0.18),
    getDecalHeights(TABLE_HEIGHT_M),
  );
  return [
    ...createTable(color, [0, widthM], insetInterval(depthM, CHAIR_PROJECTION_M), TABLE_HEIGHT_M, 0.06),
    ...setRole('decal', [runner]),
    ...splitInterval(insetInterval(widthM, 0.06), 0.57)
      .map(getIntervalCenter)
      .flatMap((x) => [...transformParts(seat, { x, y: 0 }), ...transformParts(seat, { x, y: depthM }, 180)]),
  ];
}

export function createRoundDiningSet({ widthM, depthM, color }: PartOptions): ItemPart[] {
  const center = { x: widthM / 2, y: depthM / 2 };
  const radiusM = Math.min(widthM, depthM) / 2;
  const seat = transformParts(createDiningSeat(color), { x: 0, y: -radiusM });
  return [
    ...createRoundTable(color, center.x, center.y, 2 * (radiusM - CHAIR_PROJECTION_M), TABLE_HEIGHT_M),
    ...[0, 90, 180, 270].flatMap((rotationDeg) => transformParts(seat, center, rotationDeg)),
    createDisc(PART_COLORS.leaf, center.x, center.y, 0.16, [TABLE_HEIGHT_M, TABLE_HEIGHT_M + 0.12]),
  ];
}

export function createSideTable({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  return [
    ...createRoundTable(color, widthM / 2, depthM / 2, Math.min(widthM, depthM), heightM),
    ...createCoffeeTray(widthM / 2, depthM / 2, heightM),
  ];
}

export function createDesk({ widthM, depthM, color }: PartOptions): ItemPart[] {
  const { black, darkSteel, linen, steel } = PART_COLORS;
  const laptop = centerInterval(widthM / 2, 0.36);
  const keyboardM = TABLE_HEIGHT_M + 0.015;
  return [
    ...transformParts(createChair(black, darkSteel), { x: widthM / 2, y: depthM }, 180),
    ...createTable(color, [0, widthM], [0, depthM - 0.42], TABLE_HEIGHT_M, 0.02),
    createBox(steel, laptop, [0.19, 0.44], [TABLE_HEIGHT_M, keyboardM]),
    createBox(darkSteel, centerInterval(widthM / 2, 0.3), [0.23, 0.35], getDecalHeights(keyboardM)),
    createBox(black, laptop, [0.16, 0.19], [TABLE_HEIGHT_M, TABLE_HEIGHT_M + 0.22]),
    { ...createBox(linen, [widthM - 0.3, widthM - 0.12], [0.2, 0.44], [TABLE_HEIGHT_M, keyboardM]), rotationDeg: 10 },
  ];
}

export function createDressingTable({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  return [
    createDisc(PART_COLORS.cream, widthM / 2, depthM - 0.2, 0.4, [0, 0.45]),
    ...createTable(color, [0, widthM], [0, depthM - 0.38], TABLE_HEIGHT_M),
    ...[0.12, 0.23].map((x) => createDisc(PART_COLORS.brass, x, x, 0.07, [TABLE_HEIGHT_M, TABLE_HEIGHT_M + 0.1])),
    createBox(PART_COLORS.glass, insetInterval(widthM, widthM * 0.2), [0.02, 0.07], [TABLE_HEIGHT_M, heightM]),
  ];
}
