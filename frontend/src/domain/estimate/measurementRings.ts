import type { Catalog, Design, Polygon } from '@/types/entities';

import { getMeasurementFloor, getMeasurementFocus } from './measurementFocus';
import type { Measurement } from './measurements';
import { getFloorLayout } from '../design/floorLayout';
import { getRegionRings } from '../design/regions/region';
import { getWallPolygon } from '../design/walls/wallSolid';
import { getSelectionOutline } from '../selection/selectionOutline';

/** The outlines and holes of what `measurement` covers on the plan of its floor. */
export function getMeasurementRings(design: Design, catalog: Catalog, measurement: Measurement): Polygon[] {
  const layout = getFloorLayout(design, getMeasurementFloor(design, measurement));
  if (measurement.kind === 'slab') return [layout.footprint];
  if (measurement.kind === 'foundation') return layout.exteriorWalls.map((wall) => getWallPolygon(layout, wall));
  if ('wall' in measurement) return [getWallPolygon(layout, measurement.wall)];
  if ('region' in measurement) return getRegionRings(measurement.region);

  const outline = getSelectionOutline(
    design,
    layout,
    catalog,
    getMeasurementFocus(design, measurement)?.selection ?? null,
  );
  return outline ? [outline] : [];
}
