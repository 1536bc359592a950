import type { Room } from '@/types/entities';

import type { CameraContext } from './moveCamera';
import { projectPosition, type SceneCamera, type ViewSize } from './sceneCamera';
import { getFloorLayout } from '../../design/floorLayout';
import { getRegionLabel } from '../../design/layoutQueries';
import { type Bounds, doBoundsIntersect } from '../../geometry/bounds';
import { CUTAWAY_HEIGHT_M, getFloorHeight } from '../house/floorContext';
import { liftPoint } from '../mesh/sceneMesh';

/** The top centre of each room's name in a cutaway. Where two would overlap, the larger room keeps its name. */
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
    const { left, top } = center;
    const bounds = { minX: left - width / 2, minY: top - height, maxX: left + width / 2, maxY: top };
    const isOnScreen = center.pointsPerMeter > 0 && bounds.minX >= 0 && bounds.maxX <= size.width;
    if (!isOnScreen || occupiedBounds.some((other) => doBoundsIntersect(bounds, other))) return [];
    occupiedBounds.push(bounds);
    return { room: region.room, left, top: bounds.minY };
  });
}
