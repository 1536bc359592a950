import { createBlankDesign, createRectangularPlot } from '@/domain/design/createDesign';
import { snapPointToGrid } from '@/domain/design/grid';
import { countBedrooms } from '@/domain/design/selectors';
import { transformHouse } from '@/domain/design/transformHouse';
import { calculateBuiltArea } from '@/domain/estimate/calculateAreas';
import { getBounds } from '@/domain/geometry/bounds';
import { subtractPoints } from '@/domain/geometry/point';
import { roundHalfUp } from '@/domain/rounding';
import type { Design, ModelDesign } from '@/types/entities';

import { traceFootprint } from './cellGeometry';
import { HouseBuilder } from './HouseBuilder';
import { getSampleId } from '../../catalog/sampleItem';
import type { HouseDescription } from '../houseDescription';
import { ROOM_ROLES } from '../roomRoles';

const FRONT_GARDEN_DEPTH_M = 4;

/** Builds `house` in house coordinates, and then moves it to the middle of its plot, behind the front garden. */
function buildOnPlot(house: HouseDescription): Design {
  const [widthM, depthM] = house.plotSize;
  const plot = createRectangularPlot(widthM, depthM);
  const footprint = traceFootprint(house.floors[0]);
  const { minX, maxX, maxY } = getBounds(footprint);
  const frontCorner = snapPointToGrid({ x: (widthM - (maxX - minX)) / 2, y: depthM - FRONT_GARDEN_DEPTH_M });
  const origin = subtractPoints(frontCorner, { x: minX, y: maxY });

  const localPlot = { ...plot, vertices: plot.vertices.map((vertex) => subtractPoints(vertex, origin)) };
  const design = new HouseBuilder(house, createBlankDesign(house.nameEn, localPlot, footprint)).buildDesign();
  return { ...transformHouse(design, { ...origin, rotation: 0, isMirrored: false }), plot, status: 'complete' };
}

/** Commands create random ids. These derive from `slug`, so an unchanged house generates an unchanged seed. */
function replaceRandomIds(design: Design, slug: string): Design {
  const { walls, rooms, openings, outdoors, stairs, furniture } = design;
  const objects = [design, ...walls, ...rooms, ...openings, ...outdoors, ...stairs, ...furniture];
  const stableIds = new Map<unknown, string>(
    objects.map(({ id }, index) => [id, getSampleId(`models/${slug}/${index}`)]),
  );
  return JSON.parse(JSON.stringify(design), (_, value: unknown) => stableIds.get(value) ?? value) as Design;
}

export function buildModel(house: HouseDescription): ModelDesign & { imageKey: string } {
  const { slug, nameEn, nameAr } = house;
  const payload = replaceRandomIds(buildOnPlot(house), slug);
  const roleNames = Object.values(ROOM_ROLES).flatMap(({ names }) => names ?? []);
  return {
    id: getSampleId(`models/${slug}`),
    nameEn,
    nameAr,
    bedrooms: countBedrooms(payload),
    floors: payload.floors,
    builtAreaM2: roundHalfUp(calculateBuiltArea(payload), 2),
    imageKey: `models/${slug}.webp`,
    roomNames: payload.rooms.flatMap((room) =>
      roleNames.filter((names) => names.nameEn === room.name).map((names) => ({ roomId: room.id, ...names })),
    ),
    payload,
  };
}
