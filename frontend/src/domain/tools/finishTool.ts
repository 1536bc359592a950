import type { Surface } from '@/types/entities';

import type { Tool } from './tool';
import { isRoomSurfaceKind } from '../design/finishes/finishScopes';
import { getFloorLayout } from '../design/floorLayout';
import { findRegionAt, findWallNear } from '../design/layoutQueries';
import { findOutdoorAt } from '../design/selectors';
import { isPointInPolygon } from '../geometry/polygon';

/** Selects what takes a finish. An exterior wall wins over what lies beside it only while `surfaceKind` is "facade". */
export function createFinishTool(surfaceKind: Surface): Tool {
  return {
    startDrag: () => null,
    tap({ design, floor, hitRadiusM }, point) {
      const layout = getFloorLayout(design, floor);
      const wall = findWallNear({ ...layout, interiorWalls: [] }, point, surfaceKind === 'facade' ? hitRadiusM : 0);
      if (wall) return { selection: { kind: 'wall', id: wall.id } };

      const region = findRegionAt(layout, point);
      if (region?.room) {
        const surface = isRoomSurfaceKind(surfaceKind) ? surfaceKind : undefined;
        return { selection: { kind: 'room', id: region.room.id, surface } };
      }
      if (region) return { selection: { kind: 'region', point } };

      const outdoor = findOutdoorAt(design, floor, point);
      if (outdoor) return { selection: { kind: 'outdoor', id: outdoor.id } };

      const isOnInteriorWall = isPointInPolygon(point, layout.footprint);
      return isOnInteriorWall ? {} : { selection: null };
    },
  };
}
