import type { Polygon } from '@/types/entities';

import { type Face, FACE_TOLERANCE_M, getDepthAt, isOpaqueFace } from './face';
import { doBoundsIntersect, getBounds, getBoundsPolygon } from '../../geometry/bounds';
import { intersectPolygons } from '../../geometry/clipping';
import { tracePolygon, tracePolygons } from '../path';
import { createPath, type Shape } from '../shape';

const SHADE_COLOR = '#2B2018';
const SHADOW_OPACITY = 0.2;
/** The sun is at the viewer's upper left. A shadow moves right and down by this ratio of the distance that it spans. */
const SHADOW_OFFSET_RATIO = 0.3;
const MAX_SHADOW_OFFSET_M = 1.1;
const RECESS_OPACITY_PER_METER = 0.025;
const MAX_RECESS_OPACITY = 0.08;
/** For a wall that is turned by 90° away from the sun, and by 90° to it. */
const SLANT_OPACITIES = { right: 0.22, left: 0.1 };

/** The area that `caster`, extended back to `receiver`, keeps the sun from. Null when it is not in front. */
function getShadowPolygon(caster: Face, receiver: Face): Polygon | null {
  const { minX, minY, maxX, maxY } = caster;
  const getShadowOffset = (x: number) => {
    const distanceM = Math.max(0, getDepthAt(receiver, x) - getDepthAt(caster, x));
    return Math.min(distanceM * SHADOW_OFFSET_RATIO, MAX_SHADOW_OFFSET_M);
  };
  const leftOffsetM = getShadowOffset(minX);
  const rightOffsetM = getShadowOffset(maxX);
  if (Math.max(leftOffsetM, rightOffsetM) < FACE_TOLERANCE_M) return null;
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX + rightOffsetM, y: minY + rightOffsetM },
    { x: maxX + rightOffsetM, y: maxY + rightOffsetM },
    { x: minX + leftOffsetM, y: maxY + leftOffsetM },
    { x: minX, y: maxY },
  ];
}

function getToneOpacity({ leftDepthM, rightDepthM, scaleX }: Face): number {
  const recessOpacity = Math.min(Math.min(leftDepthM, rightDepthM) * RECESS_OPACITY_PER_METER, MAX_RECESS_OPACITY);
  const slantSine = Math.sqrt(Math.max(0, 1 - scaleX ** 2));
  return Math.max(0, recessOpacity) + slantSine * SLANT_OPACITIES[rightDepthM > leftDepthM ? 'right' : 'left'];
}

/** The depth cues of `face`: a darker tone when it is recessed or slanted, and the shadows of nearer `faces`. */
export function drawShading(face: Face, faces: readonly Face[]): Shape[] {
  const outline = getBoundsPolygon(face);
  const shadows = faces.filter(isOpaqueFace).flatMap((caster) => {
    const shadow = getShadowPolygon(caster, face);
    return shadow && doBoundsIntersect(getBounds(shadow), face) ? [shadow] : [];
  });
  return [
    createPath(tracePolygon(outline), { fill: SHADE_COLOR, fillOpacity: getToneOpacity(face) }),
    createPath(tracePolygons(intersectPolygons(shadows, [outline])), {
      fill: SHADE_COLOR,
      fillOpacity: SHADOW_OPACITY,
    }),
  ];
}
