import type { Room } from '@/types/entities';

import type { CameraContext } from './moveCamera';
import { projectPosition, type SceneCamera, type ViewSize } from './sceneCamera';
import { getFloorLayout } from '../../design/floorLayout';
import { getRegionLabel } from '../../design/layoutQueries';
import { type Bounds, doBoundsIntersect } from '../../geometry/bounds';
import { CUTAWAY_HEIGHT_M, getFloorHeight } from '../house/floorContext';
import { liftPoint } from '../mesh/sceneMesh';

/** The screen frame of each room's name in a cutaway. Where two would overlap, the larger room keeps its name. */
export function placeRoomTags(
  { design, view, size }: CameraContext,
  camera: SceneCamera,
  getTagSize: (room: Room) => ViewSize,
) {
  const heightM = getFloorHeight(design, view.floor) + CUTAWAY_HEIGHT_M;
  const regions = [...getFloorLayout(design, view.floor).regions].sort((a, b) => b.areaM2 - a.areaM2);
  const occupiedBounds: Bounds[] = [];
  return regions.flatMap((region) => {
    if (!region.room) return [];
    const center = projectPosition(camera, size, liftPoint(getRegionLabel(region).point, heightM));
    const { width, height } = getTagSize(region.room);
    const frame = { left: center.left - width / 2, top: center.top - height / 2, width };
    const bounds = { minX: frame.left, minY: frame.top, maxX: frame.left + width, maxY: frame.top + height };
    const isOnScreen = center.pointsPerMeter > 0 && bounds.minX >= 0 && bounds.maxX <= size.width;
    if (!isOnScreen || occupiedBounds.some((other) => doBoundsIntersect(bounds, other))) return [];
    occupiedBounds.push(bounds);
    return { room: region.room, frame };
  });
}
