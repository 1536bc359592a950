import type { FurniturePlacement, Opening, Outdoor, Stair, Wall } from '@/types/entities';

import type { FloorRegion } from '../design/regions/attachRooms';

interface MeasuredArea {
  readonly floor: number;
  /** The length on the plan of a vertical area, whose gross area is `lengthM` × the wall height. Otherwise null. */
  readonly lengthM: number | null;
  readonly grossAreaM2: number;
  /** The area of its doors and windows. */
  readonly deductionM2: number;
  readonly netAreaM2: number;
}

interface FinishableArea extends MeasuredArea {
  /** The id of the wall, room or outdoor area. Null in circulation, which takes no finish until it has a room type. */
  readonly ownerId: string | null;
  readonly finishId: string | null;
}

export interface FacadeSurface extends FinishableArea {
  readonly kind: 'facade';
  readonly wall: Wall;
}

export interface RegionSurface extends FinishableArea {
  readonly kind: 'floor' | 'wall' | 'ceiling';
  readonly region: FloorRegion;
}

export interface OutdoorSurface extends FinishableArea {
  readonly kind: 'outdoor';
  readonly outdoor: Outdoor;
}

export type MeasuredSurface = FacadeSurface | RegionSurface | OutdoorSurface;

export interface MeasuredMasonry extends MeasuredArea {
  readonly kind: 'masonry';
  readonly wall: Wall;
}

export interface MeasuredSlab extends MeasuredArea {
  readonly kind: 'slab';
}

export interface MeasuredFoundation {
  readonly kind: 'foundation';
  readonly floor: number;
  readonly lengthM: number;
}

export type MeasuredPiece =
  | { readonly kind: 'opening'; readonly floor: number; readonly piece: Opening }
  | { readonly kind: 'stair'; readonly floor: number; readonly piece: Stair }
  | { readonly kind: 'furniture'; readonly piece: FurniturePlacement };

/** One thing that is measured on the plan, before any price or factor applies. */
export type Measurement = MeasuredSurface | MeasuredMasonry | MeasuredSlab | MeasuredFoundation | MeasuredPiece;
