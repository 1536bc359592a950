import type { Design, Point } from '@/types/entities';

export type EditorMode = 'structure' | 'walls' | 'rooms' | 'openings' | 'finishes' | 'furniture';

export type Selection =
  /** `surface` picks the tab that Finishes mode shows. */
  | { readonly kind: 'room'; readonly id: string; readonly surface?: 'floor' | 'wall' | 'ceiling' }
  | { readonly kind: 'opening' | 'outdoor' | 'stair' | 'furniture'; readonly id: string }
  /** `point` is where the wall was tapped, which picks the span between two junctions. */
  | { readonly kind: 'wall'; readonly id: string; readonly point?: Point }
  /** The footprint corner at (x1, y1) of the exterior wall `id`. */
  | { readonly kind: 'corner'; readonly id: string }
  /** An untyped region has no id, so a point inside it identifies it. */
  | { readonly kind: 'region'; readonly point: Point };

/** Where the editor must go to show an object. */
export interface EditorFocus {
  readonly floor: number;
  readonly mode: EditorMode;
  readonly selection: Selection | null;
}

const COLLECTION_NAMES = {
  room: 'rooms',
  opening: 'openings',
  outdoor: 'outdoors',
  stair: 'stairs',
  furniture: 'furniture',
  wall: 'walls',
  corner: 'walls',
} as const;

export function isSelectionInDesign(selection: Selection, design: Design): boolean {
  return selection.kind === 'region' || design[COLLECTION_NAMES[selection.kind]].some(({ id }) => id === selection.id);
}
