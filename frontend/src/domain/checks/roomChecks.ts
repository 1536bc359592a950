import type { Catalog, Design, PlanningRules, RoomType } from '@/types/entities';

import { getPlacementFocus, getRoomFocus, isLessWhenRounded, type Finding } from './finding';
import { getRoomWidth } from './roomWidth';
import { findCatalogItem } from '../catalog/lookup';
import { groupBy, sumBy } from '../collections';
import { listFloorLayouts } from '../design/floorLayout';
import { findRegionAt, getOpeningRegions } from '../design/layoutQueries';
import { findFlaggedPlacementIds } from '../design/placements/flags';
import { getFloorPlacements } from '../design/placements/placementQueries';

const DAYLIT_ROOM_TYPES: readonly RoomType[] = ['bedroom', 'majlis', 'living'];

export function checkWindows(design: Design, { minWindowRatio }: PlanningRules): Finding[] {
  return listFloorLayouts(design).flatMap((layout) => {
    // A window between two regions gives no daylight.
    const windowsByRegion = groupBy(
      layout.openings.filter(({ kind }) => kind === 'window'),
      (window) => {
        const { left, right } = getOpeningRegions(layout, window);
        return left && right ? null : (left ?? right);
      },
    );
    return layout.regions.flatMap((region): Finding[] => {
      const { room } = region;
      if (!room || !DAYLIT_ROOM_TYPES.includes(room.type)) return [];
      const measured = sumBy(windowsByRegion.get(region) ?? [], ({ widthM, heightM }) => widthM * heightM);
      const advised = region.areaM2 * minWindowRatio;
      return isLessWhenRounded(measured, advised)
        ? [{ code: 'smallWindows', room, measured, advised, focus: getRoomFocus(room, 'openings') }]
        : [];
    });
  });
}

export function checkRoomSizes(design: Design, { roomMinimums }: PlanningRules): Finding[] {
  return listFloorLayouts(design).flatMap((layout) =>
    layout.regions.flatMap((region) => {
      const { room } = region;
      const minimum = roomMinimums.find(({ roomType }) => roomType === room?.type);
      if (!room || !minimum) return [];
      const comparisons = [
        { code: 'smallRoom', measured: region.areaM2, advised: minimum.areaM2 },
        { code: 'narrowRoom', measured: getRoomWidth(layout, region), advised: minimum.widthM },
      ] as const;
      return comparisons
        .filter(({ measured, advised }) => isLessWhenRounded(measured, advised))
        .map((comparison) => ({ ...comparison, room, focus: getRoomFocus(room, 'rooms') }));
    }),
  );
}

export function checkFlaggedPlacements(design: Design, catalog: Catalog): Finding[] {
  return listFloorLayouts(design).flatMap((layout) => {
    const flaggedIds = findFlaggedPlacementIds(design, layout.floor, catalog);
    return getFloorPlacements(design, layout.floor)
      .filter(({ id }) => flaggedIds.has(id))
      .map((placement): Finding => ({
        code: 'flaggedPlacement',
        item: findCatalogItem(catalog, placement.catalogItemId),
        room: findRegionAt(layout, placement)?.room,
        focus: getPlacementFocus(placement, layout.floor),
      }));
  });
}
