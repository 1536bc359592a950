import type { Appearance, Opening } from '@/types/entities';

import { drawArchway, drawDoorLeaves } from './doorFronts';
import { drawPanels, insetPanel, splitColumns } from './frontPrimitives';
import { drawSashes } from './windowFronts';
import { getDoorMechanism } from '../../design/openings/openingGeometry';
import { resolveColor, shadeColor } from '../color';
import { NAMED_COLORS } from '../colorNames';
import type { Shape } from '../shape';

export const FRAME_WIDTH_M = 0.05;

const DEFAULT_COLORS: Record<Opening['kind'], string> = {
  door: NAMED_COLORS.oak,
  window: NAMED_COLORS.silver,
  mainEntrance: NAMED_COLORS.walnut,
};

/** The colour of a door's leaves or of a window's frame. */
export function getOpeningColor(appearance: Appearance | undefined, kind: Opening['kind']): string {
  return resolveColor(appearance?.colors[0], DEFAULT_COLORS[kind]);
}

/** The front view of a door or window, with its top left corner at the origin and y growing downward. */
export function drawOpeningFront(
  appearance: Appearance | undefined,
  kind: Opening['kind'],
  widthM: number,
  heightM: number,
): Shape[] {
  const color = getOpeningColor(appearance, kind);
  const mechanism = getDoorMechanism(appearance, widthM);
  const outline = { x: 0, y: 0, widthM, heightM };
  const aperture = insetPanel(outline, FRAME_WIDTH_M);
  const frame = drawPanels([outline], shadeColor(color, -0.1));

  if (kind === 'window' || mechanism === 'sliding') return [frame, ...drawSashes(appearance?.key, aperture, color)];
  if (mechanism === 'open') return drawArchway(outline, color);
  const leaves = splitColumns({ ...aperture, heightM: heightM - aperture.y }, mechanism === 'double' ? [1, 1] : [1]);
  return [frame, ...drawDoorLeaves(appearance?.key, leaves, color, kind === 'mainEntrance')];
}
