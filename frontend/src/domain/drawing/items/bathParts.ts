import { createCounter, createTap } from './kitchenParts';
import {
  createBox,
  createCylinder,
  createDisc,
  getDecalHeights,
  PART_COLORS,
  setRole,
  type ItemPart,
  type PartOptions,
} from './parts';
import { centerInterval, getIntervalCenter, insetInterval, splitInterval } from '../../geometry/interval';
import { mixColors } from '../color';

const { ceramic, darkSteel, glass, steel, water } = PART_COLORS;

export function createToilet({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  return [
    createBox(color, insetInterval(widthM, 0.07), [0.04, depthM * 0.7], [0, 0.3], 0.08),
    createCylinder(color, insetInterval(widthM, 0.01), [0.13, depthM], [0.3, 0.42]),
    createCylinder(water, insetInterval(widthM, 0.08), [0.25, depthM - 0.08], getDecalHeights(0.42)),
    createBox(color, [0, widthM], [0, 0.19], [0.3, heightM], 0.04),
    createDisc(steel, widthM / 2, 0.095, 0.06, getDecalHeights(heightM)),
  ];
}

export function createVanity(options: PartOptions): ItemPart[] {
  const { widthM, depthM, heightM } = options;
  const rimM = heightM + 0.06;
  const basins = splitInterval([0, widthM], 0.75)
    .map(getIntervalCenter)
    .flatMap((x) => [
      createCylinder(ceramic, centerInterval(x, 0.46), [0.09, depthM - 0.08], [heightM, rimM]),
      createCylinder(water, centerInterval(x, 0.38), [0.125, depthM - 0.115], getDecalHeights(rimM)),
      ...createTap(x, heightM),
    ]);
  return [...createCounter(options), ...basins];
}

/** A tray with glass on its front and right sides. */
export function createShower({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const headX = Math.min(widthM / 2, 0.45);
  return [
    createBox(color, [0, widthM], [0, depthM], [0, 0.06], 0.02),
    createBox(
      mixColors(color, water, 0.7),
      insetInterval(widthM, 0.07),
      insetInterval(depthM, 0.07),
      getDecalHeights(0.06),
      0.06,
    ),
    createDisc(darkSteel, headX, depthM * 0.66, 0.08, getDecalHeights(0.06, 2)),
    createDisc(darkSteel, headX, 0.03, 0.03, [0.06, heightM - 0.04]),
    createDisc(steel, headX, 0.3, 0.24, [heightM - 0.06, heightM - 0.04]),
    createBox(darkSteel, centerInterval(headX, 0.03), [0.01, 0.31], [heightM - 0.04, heightM - 0.02]),
    ...setRole('glass', [
      createBox(glass, [0, widthM], [depthM - 0.03, depthM], [0.06, heightM], 0),
      createBox(glass, [widthM - 0.03, widthM], [0, depthM - 0.03], [0.06, heightM], 0),
    ]),
  ];
}

function createTub({ widthM, depthM, heightM, color }: PartOptions, cornerRadiusM: number): ItemPart[] {
  const innerRadiusM = Math.max(cornerRadiusM, 0.22);
  return [
    createBox(color, [0, widthM], [0, depthM], [0, heightM], cornerRadiusM),
    createBox(
      mixColors(color, water, 0.5),
      insetInterval(widthM, 0.07),
      [0.1, depthM - 0.07],
      getDecalHeights(heightM),
      innerRadiusM,
    ),
    ...setRole('decal', [
      createBox(water, [0.12, widthM - 0.22], [0.15, depthM - 0.12], getDecalHeights(heightM, 2), innerRadiusM),
    ]),
    createDisc(darkSteel, 0.32, depthM / 2 + 0.015, 0.06, getDecalHeights(heightM, 3)),
    ...createTap(widthM / 2, heightM),
  ];
}

export function createBathtub(options: PartOptions): ItemPart[] {
  return createTub(options, 0.03);
}

export function createOvalBathtub(options: PartOptions): ItemPart[] {
  return createTub(options, options.depthM / 2);
}
