import { createNightstand } from './cabinetParts';
import { createBox, createLegs, PART_COLORS, transformParts, type ItemPart, type PartOptions } from './parts';
import {
  centerInterval,
  getIntervalCenter,
  insetInterval,
  mirrorInterval,
  splitInterval,
} from '../../geometry/interval';
import { shadeColor } from '../color';

const MATTRESS_TOP_M = 0.5;
const NIGHTSTAND_WIDTH_M = 0.48;

export function createBed({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const { darkWood, linen } = PART_COLORS;
  const pillows = splitInterval(insetInterval(widthM, 0.14), 0.75, 0.08);
  return [
    createBox(darkWood, insetInterval(widthM, 0.02), [0.02, depthM - 0.02], [0, 0.28], 0.04),
    createBox(linen, insetInterval(widthM, 0.04), [0.08, depthM - 0.04], [0.28, MATTRESS_TOP_M], 0.06),
    createBox(color, insetInterval(widthM, 0.01), [0.68, depthM], [0.24, 0.53], 0.07),
    createBox(shadeColor(color, 0.55), [0, widthM], [0.64, 0.88], [0.23, 0.55], 0.04),
    createBox(shadeColor(color, -0.2), [0, widthM], [depthM - 0.55, depthM - 0.18], [0.2, 0.545], 0.02),
    ...pillows.map((pillow) => createBox(linen, pillow, [0.14, 0.48], [MATTRESS_TOP_M, 0.62], 0.09)),
    ...pillows.map((pillow) =>
      createBox(
        shadeColor(color, 0.2),
        centerInterval(getIntervalCenter(pillow), 0.36),
        [0.38, 0.56],
        [MATTRESS_TOP_M, 0.68],
        0.06,
      ),
    ),
    createBox(darkWood, [0, widthM], [0, 0.09], [0, heightM], 0.03),
  ];
}

export function createBedSet(options: PartOptions): ItemPart[] {
  const sideM = NIGHTSTAND_WIDTH_M + 0.02;
  const nightstand = createNightstand({
    widthM: NIGHTSTAND_WIDTH_M,
    depthM: 0.44,
    heightM: 0.9,
    color: PART_COLORS.wood,
  });
  return [
    ...nightstand,
    ...transformParts(createBed({ ...options, widthM: options.widthM - 2 * sideM }), { x: sideM, y: 0 }),
    ...transformParts(nightstand, { x: options.widthM - NIGHTSTAND_WIDTH_M, y: 0 }),
  ];
}

export function createCrib({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  const { linen, wood } = PART_COLORS;
  const sides = mirrorInterval([0, 0.04], widthM);
  const bars = splitInterval(insetInterval(depthM, 0.12), 0.12, 0.09);
  return [
    ...createLegs(wood, [0, widthM], [0, depthM], 0.3),
    createBox(linen, insetInterval(widthM, 0.03), insetInterval(depthM, 0.03), [0.3, 0.42]),
    createBox(color, insetInterval(widthM, 0.06), [depthM * 0.38, depthM - 0.07], [0.42, 0.45], 0.04),
    createBox(shadeColor(color, 0.5), insetInterval(widthM, 0.18), [0.12, 0.34], [0.42, 0.48], 0.08),
    ...sides.flatMap((side) => bars.map((bar) => createBox(wood, side, bar, [0.3, heightM - 0.04], 0))),
    ...sides.map((side) => createBox(wood, side, insetInterval(depthM, 0.04), [heightM - 0.04, heightM])),
    ...mirrorInterval([0, 0.04], depthM).map((end) => createBox(wood, [0, widthM], end, [0.3, heightM])),
  ];
}
