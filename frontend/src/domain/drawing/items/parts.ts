import type { Point } from '@/types/entities';

import type { ItemSize } from '../../catalog/itemSize';
import { convertToRadians } from '../../geometry/angle';
import { centerInterval, type Interval } from '../../geometry/interval';
import { addPoints, ORIGIN, rotatePoint } from '../../geometry/point';

/** An upright solid: a box with rounded vertical edges, or an elliptic cylinder. (`x`, `y`) is its centre on the plan. */
export interface ItemPart {
  readonly shape: 'box' | 'cylinder';
  readonly x: number;
  readonly y: number;
  readonly widthM: number;
  readonly depthM: number;
  readonly bottomM: number;
  readonly topM: number;
  readonly cornerRadiusM: number;
  /** Clockwise on the plan, about the part's centre. */
  readonly rotationDeg: number;
  readonly color: string;
  /**
   * A "decal" is a pattern on the part under it and has no outline. A "lid" is left off the plan, to show the contents.
   * A "leaf" arches in the 3D view.
   */
  readonly role: 'solid' | 'decal' | 'lid' | 'glass' | 'leaf';
}

export interface PartOptions extends ItemSize {
  /** The colour that the customer chose. */
  readonly color: string;
}

/** Builds an item with its back left corner at the origin: x runs along its width, and y from its back to its front. */
export type PartFactory = (options: PartOptions) => ItemPart[];

/** The colours that the customer does not choose. */
export const PART_COLORS = {
  linen: '#FAF8F3',
  cream: '#EADFC8',
  wood: '#B98D5C',
  darkWood: '#6B4C35',
  brass: '#D2AE62',
  worktop: '#F3F1EC',
  ceramic: '#FDFDFC',
  steel: '#C3CBD3',
  darkSteel: '#7D8792',
  black: '#2B2F36',
  water: '#CFE8F3',
  glass: '#A9D3E8',
  leaf: '#4E9160',
  soil: '#54402F',
} as const;

const DECAL_THICKNESS_M = 0.003;

export function createBox(
  color: string,
  [left, right]: Interval,
  [back, front]: Interval,
  [bottomM, topM]: Interval,
  cornerRadiusM = 0.01,
): ItemPart {
  const center = { x: (left + right) / 2, y: (back + front) / 2 };
  const size = { widthM: right - left, depthM: front - back, bottomM, topM };
  return { shape: 'box', ...center, ...size, cornerRadiusM, rotationDeg: 0, color, role: 'solid' };
}

export function createCylinder(color: string, xRange: Interval, yRange: Interval, heightRange: Interval): ItemPart {
  return { ...createBox(color, xRange, yRange, heightRange, 0), shape: 'cylinder' };
}

export function createDisc(color: string, x: number, y: number, diameterM: number, heightRange: Interval): ItemPart {
  return createCylinder(color, centerInterval(x, diameterM), centerInterval(y, diameterM), heightRange);
}

export function setRole(role: ItemPart['role'], parts: readonly ItemPart[]): ItemPart[] {
  return parts.map((part) => ({ ...part, role }));
}

/** The heights of a decal on a surface at `surfaceM`. Each `level` lies above the last, so no faces are coplanar. */
export function getDecalHeights(surfaceM: number, level = 1): Interval {
  return [surfaceM, surfaceM + level * DECAL_THICKNESS_M];
}

/** Rotates `parts` clockwise about the origin, then moves the origin to `position`. */
export function transformParts(parts: readonly ItemPart[], position: Point, rotationDeg = 0): ItemPart[] {
  return parts.map((part) => ({
    ...part,
    ...addPoints(rotatePoint(part, ORIGIN, convertToRadians(rotationDeg)), position),
    rotationDeg: part.rotationDeg + rotationDeg,
  }));
}

/** Four legs just inside the corners of a rectangle. */
export function createLegs(color: string, [left, right]: Interval, [back, front]: Interval, topM: number): ItemPart[] {
  return [left + 0.06, right - 0.06].flatMap((x) =>
    [back + 0.06, front - 0.06].map((y) =>
      createBox(color, centerInterval(x, 0.04), centerInterval(y, 0.04), [0, topM], 0),
    ),
  );
}

export function createTable(
  color: string,
  xRange: Interval,
  yRange: Interval,
  topM: number,
  cornerRadiusM = 0.04,
): ItemPart[] {
  return [
    ...createLegs(color, xRange, yRange, topM - 0.04),
    createBox(color, xRange, yRange, [topM - 0.04, topM], cornerRadiusM),
  ];
}

export function createRoundTable(color: string, x: number, y: number, diameterM: number, topM: number): ItemPart[] {
  return [
    createDisc(color, x, y, diameterM * 0.5, [0, 0.03]),
    createDisc(color, x, y, diameterM * 0.12, [0.03, topM - 0.04]),
    createDisc(color, x, y, diameterM, [topM - 0.04, topM]),
  ];
}
