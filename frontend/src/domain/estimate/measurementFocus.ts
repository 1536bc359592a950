import type { Design } from '@/types/entities';

import type { Measurement } from './measurements';
import { getRegionLabel } from '../design/layoutQueries';
import { getFurnitureFloor } from '../design/selectors';
import type { EditorFocus } from '../selection/selection';

export function getMeasurementFloor(design: Design, measurement: Measurement): number {
  return measurement.kind === 'furniture' ? getFurnitureFloor(design, measurement.piece) : measurement.floor;
}

/** Where the customer chooses the item of `measurement`. Null for concrete and blocks, which the provider chooses. */
export function getMeasurementFocus(design: Design, measurement: Measurement): EditorFocus | null {
  const floor = getMeasurementFloor(design, measurement);
  switch (measurement.kind) {
    case 'slab':
    case 'foundation':
    case 'masonry':
      return null;
    case 'facade':
      return { floor, mode: 'finishes', selection: { kind: 'wall', id: measurement.wall.id } };
    case 'outdoor':
      return { floor, mode: 'finishes', selection: { kind: 'outdoor', id: measurement.outdoor.id } };
    case 'opening':
      return { floor, mode: 'openings', selection: { kind: 'opening', id: measurement.piece.id } };
    case 'stair':
      return { floor, mode: 'structure', selection: { kind: 'stair', id: measurement.piece.id } };
    case 'furniture':
      return { floor, mode: 'furniture', selection: { kind: 'furniture', id: measurement.piece.id } };
    default: {
      const { region } = measurement;
      return region.room
        ? { floor, mode: 'finishes', selection: { kind: 'room', id: region.room.id, surface: measurement.kind } }
        : { floor, mode: 'rooms', selection: { kind: 'region', point: getRegionLabel(region).point } };
    }
  }
}
