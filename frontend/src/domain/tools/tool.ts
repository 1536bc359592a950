import type { Catalog, Design, Point, Polygon } from '@/types/entities';

import type { CommandError } from '../design/commandResult';
import type { Segment } from '../geometry/segment';
import type { Selection } from '../selection/selection';

export interface ToolContext {
  /** The committed design. A drag is recomputed from it on every step. */
  readonly design: Design;
  readonly catalog: Catalog | null;
  readonly floor: number;
  readonly selection: Selection | null;
  /** Half of the 44 pt touch target at the current zoom. */
  readonly hitRadiusM: number;
}

/** The target that a point snapped to. The canvas marks it, and gives a haptic tick when it changes. */
export interface Snap {
  readonly kind: 'corner' | 'wall' | 'guide' | 'rightAngle' | 'deedArea' | 'grid';
  readonly point: Point;
  readonly guides?: readonly Segment[];
}

/** What the canvas shows while a drag is in progress. None of it is saved or enters the undo history. */
export interface DragPreview {
  readonly design: Design;
  readonly snap?: Snap;
  /** Distances to draw as live dimension lines. */
  readonly measurements?: readonly Segment[];
  /** A line that is being drawn and is not in `design`, because it is not valid yet. */
  readonly draftSegment?: Segment;
  /** An area to highlight, such as the room that a deletion would leave. */
  readonly outline?: Polygon;
  /** Why the pointer's position is not accepted. */
  readonly error?: CommandError;
  /** The furniture item or stair to draw in red. */
  readonly collidingId?: string;
}

/** What a tap or a finished drag does. An absent field changes nothing. */
export interface ToolOutcome {
  /** Committed as one undo step. */
  readonly design?: Design;
  readonly selection?: Selection | null;
  readonly error?: CommandError;
}

export interface Drag {
  /** Selected when the pointer starts to move. */
  readonly selection?: Selection | null;
  move(point: Point): DragPreview;
  /** Called on release. A cancelled drag is dropped without this call. */
  end(): ToolOutcome;
}

/** The pointer behaviour of one editor mode, in plan coordinates. */
export interface Tool {
  tap(context: ToolContext, point: Point): ToolOutcome;
  /** Called on every touch, before it is known to be a drag, so it has no side effects. Null lets the finger pan. */
  startDrag(context: ToolContext, point: Point): Drag | null;
}
