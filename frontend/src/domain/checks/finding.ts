import type { CatalogItem, Room } from '@/types/entities';

import { getPlacementKind, type Placement } from '../design/placements/placementQueries';
import { roundHalfUp } from '../rounding';
import type { EditorFocus, EditorMode } from '../selection/selection';

/** Each finding's code, with the heading that it is listed under. */
export const FINDING_TOPICS = {
  noEntrance: 'access',
  noStair: 'access',
  unreachableRoom: 'access',
  blockedStair: 'access',
  blockedDoor: 'access',
  majlisBehindFamilyRooms: 'access',
  smallWindows: 'comfort',
  smallRoom: 'comfort',
  narrowRoom: 'comfort',
  flaggedPlacement: 'comfort',
  streetSetback: 'plot',
  neighborSetback: 'plot',
  coverage: 'plot',
  largeTopFloor: 'plot',
} as const;

export interface Finding {
  readonly code: keyof typeof FINDING_TOPICS;
  /** Where the customer fixes it. */
  readonly focus: EditorFocus;
  readonly room?: Room | null;
  readonly item?: CatalogItem;
  /** In metres, square metres or percent, as the code's sentence says. */
  readonly measured?: number;
  readonly advised?: number;
}

/** Compares at the two decimals that are shown, so a finding never sets a value against the same value. */
export function isLessWhenRounded(value: number, limit: number): boolean {
  return roundHalfUp(value, 2) < roundHalfUp(limit, 2);
}

export function getRoomFocus(room: Room, mode: EditorMode): EditorFocus {
  return { floor: room.floor, mode, selection: { kind: 'room', id: room.id } };
}

export function getPlacementFocus(placement: Placement, floor: number): EditorFocus {
  const kind = getPlacementKind(placement);
  return { floor, mode: kind === 'stair' ? 'structure' : 'furniture', selection: { kind, id: placement.id } };
}
