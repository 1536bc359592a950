import {
  createBox,
  createCylinder,
  createDisc,
  createRoundTable,
  createTable,
  getDecalHeights,
  PART_COLORS,
  setRole,
  type ItemPart,
  type PartOptions,
} from './parts';
import {
  centerInterval,
  getIntervalCenter,
  insetInterval,
  mirrorInterval,
  splitInterval,
} from '../../geometry/interval';
import { mixColors, shadeColor } from '../color';

const PILE_HEIGHT_M = 0.01;

function createDiamond(color: string, x: number, y: number, sideM: number, level: number): ItemPart {
  const heights = getDecalHeights(PILE_HEIGHT_M, level);
  return {
    ...createBox(color, centerInterval(x, sideM), centerInterval(y, sideM), heights, 0),
    rotationDeg: 45,
    role: 'decal',
  };
}

/** A rug of `color` with concentric bands, each given by its colour and its inset from the edge. */
function createBandedRug(
  widthM: number,
  depthM: number,
  color: string,
  bands: readonly [color: string, insetM: number][],
): ItemPart[] {
  const decals = bands.map(([bandColor, insetM], index) =>
    createBox(
      bandColor,
      insetInterval(widthM, insetM),
      insetInterval(depthM, insetM),
      getDecalHeights(PILE_HEIGHT_M, index + 1),
      0,
    ),
  );
  return [createBox(color, [0, widthM], [0, depthM], [0, PILE_HEIGHT_M], 0.02), ...setRole('decal', decals)];
}

/** A brass tray with a coffee pot and cups, standing at `surfaceM`. */
export function createCoffeeTray(x: number, y: number, surfaceM: number): ItemPart[] {
  const trayM = surfaceM + 0.015;
  return [
    createDisc(PART_COLORS.brass, x, y, 0.34, [surfaceM, trayM]),
    ...[-0.05, 0.05].map((shiftM) =>
      createDisc(PART_COLORS.ceramic, x + 0.07, y + shiftM, 0.06, [trayM, trayM + 0.04]),
    ),
    createDisc(shadeColor(PART_COLORS.brass, -0.2), x - 0.06, y, 0.12, [trayM, trayM + 0.12]),
    createDisc(PART_COLORS.brass, x - 0.06, y, 0.06, [trayM + 0.12, trayM + 0.22]),
  ];
}

export function createPersianCarpet(widthM: number, depthM: number, color: string): ItemPart[] {
  const { cream } = PART_COLORS;
  const darkColor = shadeColor(color, -0.25);
  const getMotifPositions = (lengthM: number) => splitInterval(insetInterval(lengthM, 0.2), 0.2).map(getIntervalCenter);
  const borderMotifs = [
    ...getMotifPositions(widthM).flatMap((x) => [0.14, depthM - 0.14].map((y) => ({ x, y }))),
    ...getMotifPositions(depthM).flatMap((y) => [0.14, widthM - 0.14].map((x) => ({ x, y }))),
  ];
  const medallionM = (Math.min(widthM, depthM) - 0.62) / Math.SQRT2;
  return [
    ...createBandedRug(widthM, depthM, darkColor, [
      [cream, 0.06],
      [darkColor, 0.22],
      [mixColors(color, cream, 0.22), 0.26],
    ]),
    ...borderMotifs.map(({ x, y }) => createDiamond(color, x, y, 0.075, 4)),
    ...[0.44, widthM - 0.44].flatMap((x) => [0.44, depthM - 0.44].map((y) => createDiamond(cream, x, y, 0.14, 5))),
    createDiamond(cream, widthM / 2, depthM / 2, medallionM, 5),
    createDiamond(darkColor, widthM / 2, depthM / 2, medallionM - 0.08, 6),
    createDiamond(mixColors(color, cream, 0.5), widthM / 2, depthM / 2, medallionM * 0.62, 7),
  ];
}

export function createPersianRug({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  return [
    ...createPersianCarpet(widthM, depthM, color),
    ...createTable(
      PART_COLORS.darkWood,
      centerInterval(widthM / 2, widthM * 0.42),
      centerInterval(depthM / 2, depthM * 0.3),
      heightM,
    ),
    ...createCoffeeTray(widthM / 2, depthM / 2, heightM),
  ];
}

export function createModernRug({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const fieldColor = mixColors(color, PART_COLORS.linen, 0.5);
  const [x, y] = [widthM / 2, depthM / 2];
  return [
    ...createBandedRug(widthM, depthM, fieldColor, [
      [PART_COLORS.linen, 0.1],
      [mixColors(color, PART_COLORS.linen, 0.62), 0.14],
    ]),
    ...createTable(PART_COLORS.wood, centerInterval(x, widthM * 0.5), centerInterval(y, depthM * 0.38), heightM, 0.14),
    createBox(PART_COLORS.linen, centerInterval(x - 0.2, 0.26), centerInterval(y, 0.2), [heightM, heightM + 0.03]),
    createDisc(PART_COLORS.ceramic, x + 0.22, y, 0.18, [heightM, heightM + 0.08]),
    createDisc(PART_COLORS.leaf, x + 0.22, y, 0.12, [heightM + 0.08, heightM + 0.14]),
  ];
}

export function createRoundRug({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const rings = [0.75, 0.35, 0.75, 0.55].map((ratio, index) => {
    const insetM = 0.07 * (index + 1);
    const ringColor = mixColors(color, PART_COLORS.linen, ratio);
    return createCylinder(
      ringColor,
      insetInterval(widthM, insetM),
      insetInterval(depthM, insetM),
      getDecalHeights(PILE_HEIGHT_M, index + 1),
    );
  });
  return [
    createCylinder(mixColors(color, PART_COLORS.linen, 0.2), [0, widthM], [0, depthM], [0, PILE_HEIGHT_M]),
    ...setRole('decal', rings),
    ...createRoundTable(PART_COLORS.worktop, widthM / 2, depthM / 2, Math.min(widthM, depthM) * 0.44, heightM),
    ...createCoffeeTray(widthM / 2, depthM / 2, heightM),
  ];
}

/** The field ends in a pointed arch at the back. */
export function createPrayerMat({ widthM, depthM, color }: PartOptions): ItemPart[] {
  const { cream } = PART_COLORS;
  const archWidthM = widthM - 0.28;
  const archY = 0.14 + archWidthM / 2;
  return [
    ...createBandedRug(widthM, depthM, color, [
      [cream, 0.06],
      [color, 0.08],
    ]),
    createDiamond(cream, widthM / 2, archY, archWidthM / Math.SQRT2, 3),
    ...setRole('decal', [
      createBox(cream, insetInterval(widthM, 0.14), [archY, depthM - 0.14], getDecalHeights(PILE_HEIGHT_M, 3), 0),
      ...mirrorInterval([0, 0.025], depthM).map((fringe) =>
        createBox(cream, [0, widthM], fringe, getDecalHeights(PILE_HEIGHT_M, 3), 0),
      ),
    ]),
    createDiamond(color, widthM / 2, archY + 0.06, 0.1, 4),
  ];
}
