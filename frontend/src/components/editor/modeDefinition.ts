import type { ComponentType } from 'react';

import type { FloorStyle } from '@/domain/drawing/plan/planStyle';
import type { Tool } from '@/domain/tools/tool';

/** What one mode adds to the editor. Its components read the editor store themselves. */
export interface ModeDefinition {
  readonly floorStyle: FloorStyle;
  /** Replaces the space, in points, on each side of the fitted plan. */
  readonly canvasPadding?: { readonly horizontal: number };
  /** Keeps the space for dimensions above and below the house on short windows too. */
  readonly hasOuterDimensions?: boolean;
  /** Leaves terraces and balconies out of the fitted view, which makes the rooms larger. */
  readonly isIndoorOnly?: boolean;
  /** Called on each touch, so the tool can depend on the mode's own store. */
  readonly getTool: () => Tool;
  /** The content of the properties panel. It stays mounted for as long as the mode is active. */
  readonly Panel: ComponentType;
  /** SVG over the plan. */
  readonly Drawing?: ComponentType;
  /** Native views over the plan: labels, handles and dimensions. */
  readonly Annotations?: ComponentType;
  /** A view that covers the plan, such as an elevation. It renders nothing while the plan should show. */
  readonly Cover?: ComponentType;
}
