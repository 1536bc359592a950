import type { Design } from '@/types/entities';

import type { EditorMode, Selection } from './selection';
import { getFloorLayout } from '../design/floorLayout';
import { getRegionLabel } from '../design/layoutQueries';
import { getFloorFurniture, getFloorStairs } from '../design/placements/placementQueries';

type ObjectKind = Exclude<Selection['kind'], 'region'>;

function createSelections(kind: ObjectKind, objects: readonly { id: string }[]): Selection[] {
  return objects.map(({ id }) => ({ kind, id }));
}

/** Everything on `floor` that a tap can select in `mode`. */
export function listSelections(design: Design, floor: number, mode: EditorMode): Selection[] {
  const { exteriorWalls, interiorWalls, openings, rooms, regions } = getFloorLayout(design, floor);
  const outdoors = design.outdoors.filter((outdoor) => outdoor.floor === floor);
  switch (mode) {
    case 'structure':
      return [
        ...createSelections('wall', exteriorWalls),
        ...createSelections('corner', exteriorWalls),
        ...createSelections('stair', getFloorStairs(design, floor)),
      ];
    case 'walls':
      return createSelections('wall', interiorWalls);
    case 'rooms':
      return [
        ...createSelections('room', rooms),
        ...regions
          .filter(({ room }) => !room)
          .map((region): Selection => ({ kind: 'region', point: getRegionLabel(region).point })),
      ];
    case 'openings':
      return [...createSelections('opening', openings), ...createSelections('outdoor', outdoors)];
    case 'finishes':
      return [
        ...createSelections('wall', exteriorWalls),
        ...createSelections('room', rooms),
        ...createSelections('outdoor', outdoors),
      ];
    case 'furniture':
      return [...createSelections('room', rooms), ...createSelections('furniture', getFloorFurniture(design, floor))];
  }
}
