import type { NamedColor } from '@/domain/drawing/colorNames';
import type { FinishPackage, Outdoor, RoomType } from '@/types/entities';

import type { FurnitureGroupName } from './furnitureGroups';
import type { RoomRole } from './roomRoles';

/** The street is at the bottom. */
export type Side = 'top' | 'right' | 'bottom' | 'left';

/**
 * A rectangle in house coordinates, in metres. Cells that touch share a partition, whose centre line is their common
 * edge, so a room is 0.1 m smaller than its cell. The exterior walls enclose all the cells of a floor.
 */
export type Cell = readonly [minX: number, minY: number, maxX: number, maxY: number];

/**
 * "<name> <side> [position]" puts something on a side of a room's `cell`. The position is the corner with the lower
 * ("start") or higher ("end") coordinate, or the house coordinate of the centre. It defaults to the middle of the side.
 */
export type SideEntry<Name extends string> = `${Name} ${Side}` | `${Name} ${Side} ${'start' | 'end' | number}`;

/** The catalogue slug of each kind of opening, unless a house chooses its own. */
export const DEFAULT_OPENING_SLUGS = {
  entrance: 'double-entrance',
  sideEntrance: 'oak-entrance',
  door: 'wooden-door',
  bathDoor: 'bath-door',
  doubleDoor: 'double-door',
  frenchDoor: 'french-door',
  slidingDoor: 'sliding-door',
  archway: 'archway',
  window: 'aluminium-window',
  wideWindow: 'wide-window',
  tallWindow: 'tall-window',
  smallWindow: 'small-window',
  bathWindow: 'bath-window',
};
export type OpeningName = keyof typeof DEFAULT_OPENING_SLUGS;

export interface RoomDescription {
  readonly role: RoomRole;
  readonly cell: Cell;
  /** A second cell, with no wall between the two. */
  readonly extension?: Cell;
  /** A door opens into the room that lists it. */
  readonly openings?: readonly SideEntry<OpeningName>[];
  readonly furniture?: readonly SideEntry<FurnitureGroupName>[];
  /** Replaces the floor's facade finish on the whole exterior wall at each of `sides`. */
  readonly cladding?: { readonly slug: string; readonly sides: readonly Side[] };
}

export interface FloorDescription {
  readonly facadeSlug: string;
  readonly rooms: readonly RoomDescription[];
  readonly outdoors?: readonly { readonly kind: Outdoor['kind']; readonly cell: Cell }[];
}

export interface HouseDescription {
  /** The ids and the image key derive from it. */
  readonly slug: string;
  readonly nameEn: string;
  readonly nameAr: string;
  readonly plotSize: readonly [widthM: number, depthM: number];
  /** Gives every finish that the fields below do not. */
  readonly packageTier: FinishPackage['tier'];
  readonly floorSlugs?: Partial<Record<RoomType, string>>;
  readonly openingSlugs?: Partial<Record<OpeningName, string>>;
  /** By catalogue subtype. */
  readonly furnitureColors: Readonly<Record<string, NamedColor>>;
  readonly floors: readonly [FloorDescription, ...FloorDescription[]];
}
