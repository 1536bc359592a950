import { createLamp } from './cabinetParts';
import {
  createCylinder,
  createDisc,
  PART_COLORS,
  setRole,
  transformParts,
  type ItemPart,
  type PartOptions,
} from './parts';
import { createRange } from '../../collections';
import { centerInterval } from '../../geometry/interval';
import { shadeColor } from '../color';

/** From the lowest ring of leaves to the highest. Lengths and heights are ratios of the plant's radius and height. */
const LEAF_RINGS = [
  { lengthRatio: 1, heightRatio: 0.68, shade: -0.18 },
  { lengthRatio: 0.82, heightRatio: 0.84, shade: 0.04 },
  { lengthRatio: 0.52, heightRatio: 1, shade: 0.26 },
];

function createPottedPlant(
  { widthM, depthM, heightM, color }: PartOptions,
  leafCount: number,
  leafWidthRatio: number,
): ItemPart[] {
  const center = { x: widthM / 2, y: depthM / 2 };
  const radiusM = Math.min(widthM, depthM) / 2;
  const potM = Math.min(0.4, heightM * 0.4);
  const potDiameterM = Math.min(0.38, radiusM * 1.45);
  const leaves = LEAF_RINGS.flatMap(({ lengthRatio, heightRatio, shade }, ringIndex) => {
    const lengthM = radiusM * lengthRatio;
    const topM = heightM * heightRatio;
    const leaf = createCylinder(
      shadeColor(PART_COLORS.leaf, shade),
      [0, lengthM],
      centerInterval(0, lengthM * leafWidthRatio),
      [topM - 0.04, topM],
    );
    return createRange(leafCount).flatMap((index) =>
      transformParts([leaf], center, ((index + ringIndex / 2) * 360) / leafCount),
    );
  });
  return [
    createDisc(color, center.x, center.y, potDiameterM, [0, potM]),
    createDisc(PART_COLORS.soil, center.x, center.y, potDiameterM * 0.75, [potM, potM + 0.005]),
    createDisc(PART_COLORS.darkWood, center.x, center.y, 0.04, [potM, heightM - 0.04]),
    ...setRole('leaf', leaves),
  ];
}

export function createPlant(options: PartOptions): ItemPart[] {
  return createPottedPlant(options, 5, 0.46);
}

export function createPalm(options: PartOptions): ItemPart[] {
  return createPottedPlant(options, 6, 0.19);
}

export function createFloorLamp({ widthM, depthM, heightM, color }: PartOptions): ItemPart[] {
  return createLamp(color, widthM / 2, depthM / 2, Math.min(widthM, depthM), [0, heightM]);
}
