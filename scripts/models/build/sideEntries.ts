import { getItemSize } from '@/domain/catalog/itemSize';
import { CROSS_AXIS, getAxisRange } from '@/domain/geometry/axisRange';
import type { Pose } from '@/domain/geometry/pose';
import type { CatalogItem, Point } from '@/types/entities';

import { createAxisPoint, getClearBounds } from './cellGeometry';
import { getSampleItem } from '../../catalog/sampleCatalog';
import { FURNITURE_GROUPS, type FurnitureGroupName, type GroupItem } from '../furnitureGroups';
import type { Cell, Side, SideEntry } from '../houseDescription';

/** `rotation` turns the back of an item to the side. `startSide` and `endSide` meet it at its corners. */
const SIDES = {
  top: { axis: 'x', rotation: 0, startSide: 'left', endSide: 'right' },
  right: { axis: 'y', rotation: 90, startSide: 'top', endSide: 'bottom' },
  bottom: { axis: 'x', rotation: 180, startSide: 'left', endSide: 'right' },
  left: { axis: 'y', rotation: 270, startSide: 'top', endSide: 'bottom' },
} as const;

interface SidePosition {
  readonly side: Side;
  readonly position?: string;
}

export function parseSideEntry<Name extends string>(entry: SideEntry<Name>): SidePosition & { name: Name } {
  const [name, side, position] = entry.split(' ') as [Name, Side, string?];
  return { name, side, position };
}

/** The coordinate along `side` of the centre of something that is `widthM` wide. */
function getCenterCoordinate(cell: Cell, { side, position }: SidePosition, widthM: number): number {
  const { min, max } = getAxisRange(getClearBounds(cell), SIDES[side].axis);
  if (position === 'start') return min + widthM / 2;
  if (position === 'end') return max - widthM / 2;
  return position === undefined ? (min + max) / 2 : Number(position);
}

/** The coordinate across `side` at `distanceM` from its wall face, or in the middle of the room without one. */
function getCrossCoordinate(cell: Cell, side: Side, distanceM?: number): number {
  const { min, max } = getAxisRange(getClearBounds(cell), CROSS_AXIS[SIDES[side].axis]);
  if (distanceM === undefined) return (min + max) / 2;
  return side === 'top' || side === 'left' ? min + distanceM : max - distanceM;
}

/** The point of the wall face at the centre of something that is `widthM` wide. */
export function getWallPoint(cell: Cell, sidePosition: SidePosition, widthM = 0): Point {
  const { side } = sidePosition;
  const coordinate = getCenterCoordinate(cell, sidePosition, widthM);
  return createAxisPoint(SIDES[side].axis, coordinate, getCrossCoordinate(cell, side, 0));
}

function measureGroupItem([slug, offsetM = 0, gapM = 0, facing = 'room']: GroupItem) {
  const item = getSampleItem(slug);
  const { widthM, depthM } = getItemSize(item);
  const [alongM, acrossM] = facing === 'room' ? [widthM, depthM] : [depthM, widthM];
  return { item, facing, centerOffsetM: offsetM + alongM / 2, endM: offsetM + alongM, distanceM: gapM + acrossM / 2 };
}

export function arrangeFurniture(
  cell: Cell,
  entry: SideEntry<FurnitureGroupName>,
): { item: CatalogItem; pose: Pose }[] {
  const { name, side, position } = parseSideEntry<FurnitureGroupName>(entry);
  const { axis, startSide, endSide } = SIDES[side];
  const { items, isFreestanding } = FURNITURE_GROUPS[name];
  const measuredItems = items.map(measureGroupItem);
  const groupWidthM = Math.max(...measuredItems.map(({ endM }) => endM));
  const groupCoordinate = getCenterCoordinate(cell, { side, position }, groupWidthM);
  const isMirrored = position === 'end';
  const backSides = { room: side, start: isMirrored ? startSide : endSide, end: isMirrored ? endSide : startSide };

  return measuredItems.map(({ item, facing, centerOffsetM, distanceM }) => {
    const coordinate = groupCoordinate + (isMirrored ? -1 : 1) * (centerOffsetM - groupWidthM / 2);
    const crossCoordinate = getCrossCoordinate(cell, side, isFreestanding ? undefined : distanceM);
    const { rotation } = SIDES[backSides[facing]];
    return { item, pose: { ...createAxisPoint(axis, coordinate, crossCoordinate), rotation } };
  });
}
