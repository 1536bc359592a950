import { findCatalogItem } from '@/domain/catalog/lookup';
import { reviewDesign } from '@/domain/checks/reviewDesign';
import { addPlacementAt } from '@/domain/design/placements/addPlacement';
import { BACK_DIRECTIONS } from '@/domain/design/placements/placementQueries';
import { resizeRoom } from '@/domain/design/rooms/resizeRoom';
import { getRoomRectangle, getRoomRegion } from '@/domain/design/rooms/roomSides';
import { getFootprint } from '@/domain/design/selectors';
import { listSurfaces } from '@/domain/estimate/measureDesign';
import { getBounds } from '@/domain/geometry/bounds';
import { offsetPoint } from '@/domain/geometry/point';

import models from '../../../../backend/seeds/models.json';
import { validateDesign } from '../../../../dev/fixtures/validateDesign';
import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { buildModel } from '../../../../scripts/models/build/buildModel';
import { HOUSES } from '../../../../scripts/models/houses';

/** Whether an item as wide as `stair` and 1 m deep would fit on `floor`, against the stair's front or back. */
function isLandingFree(design, stair, floor, end) {
  const { widthM, depthM } = findCatalogItem(sampleCatalog, stair.catalogItemId);
  const probeItem = { ...getSampleItem('pouf'), id: 'probe', widthM, depthM: 1 };
  const catalog = { ...sampleCatalog, items: [...sampleCatalog.items, probeItem] };
  const center = offsetPoint(stair, BACK_DIRECTIONS[stair.rotation], ((end === 'back' ? 1 : -1) * (depthM + 1)) / 2);
  return addPlacementAt(design, catalog, probeItem, floor, { ...center, rotation: stair.rotation }).ok;
}

test('the seed file is what `npm run generate:models` writes', () => {
  expect(HOUSES.map(buildModel)).toEqual(models);
});

test('the models range from two bedrooms on one floor to six on three', () => {
  expect(models.map(({ bedrooms }) => bedrooms)).toEqual([2, 3, 4, 3, 4, 5, 5, 6]);
  expect(models.map(({ floors }) => floors)).toEqual([1, 1, 1, 2, 2, 2, 2, 3]);
});

test('the outlines are rectangles, Ls and Us', () => {
  expect(models.map(({ payload }) => getFootprint(payload, 1).length)).toEqual([4, 6, 8, 4, 4, 4, 6, 8]);
});

test('furniture that does not fit is refused with its house, room and entry', () => {
  const room = { role: 'bedroom', cell: [0, 0, 2.7, 3.7], furniture: ['kingBed top'] };
  const house = { ...HOUSES[0], floors: [{ facadeSlug: 'red-brick', rooms: [room] }] };

  expect(() => buildModel(house)).toThrow(
    'House "sidra-house", floor 1: "kingBed top" of bedroom failed with placementOverlapsWall',
  );
});

describe.each(models)('$nameEn', ({ payload: design, roomNames }) => {
  test('is a valid design', () => {
    expect(validateDesign(design)).toEqual([]);
  });

  test('has no finding in the design review', () => {
    expect(reviewDesign(design, sampleCatalog)).toEqual({ findings: [], estimateProblems: [], totalCount: 0 });
  });

  test('has a finish on every surface', () => {
    expect(listSurfaces(design).filter(({ finishId }) => !finishId)).toEqual([]);
  });

  test('fits within the setbacks of a 20 × 25 m plot', () => {
    const { minX, minY, maxX, maxY } = getBounds(getFootprint(design, 1));

    expect(maxX - minX).toBeLessThanOrEqual(17);
    expect(maxY - minY).toBeLessThanOrEqual(20.5);
  });

  test('has a majlis, a guest bath, a living room and a kitchen on the ground floor', () => {
    const labels = design.rooms.filter(({ floor }) => floor === 1).map(({ name, type }) => name || type);

    expect(labels).toEqual(expect.arrayContaining(['majlis', 'Guest bath', 'living', 'kitchen']));
  });

  test('has a terrace or a balcony', () => {
    expect(design.outdoors).not.toHaveLength(0);
  });

  test('has furniture in every room but the corridors', () => {
    const furnishedRoomIds = new Set(design.furniture.map(({ roomId }) => roomId));

    expect(design.rooms.filter(({ id, type }) => type !== 'corridor' && !furnishedRoomIds.has(id))).toEqual([]);
  });

  test('has one stair to each upper floor, all in the same position', () => {
    const poses = design.stairs.map(({ x, y, rotation }) => ({ x, y, rotation }));

    expect(poses).toEqual(Array(design.floors - 1).fill(poses[0]));
  });

  test('has 1 m of free floor at the foot and the head of each stair', () => {
    const getHeadEnd = (stair) => (stair.catalogItemId === getSampleItem('straight-stair').id ? 'back' : 'front');
    const isBlocked = (stair) =>
      !isLandingFree(design, stair, stair.floor, 'front') ||
      !isLandingFree(design, stair, stair.floor + 1, getHeadEnd(stair));

    expect(design.stairs.filter(isBlocked)).toEqual([]);
  });

  test('has an Arabic name for every named room', () => {
    const translatedIds = roomNames
      .filter(({ nameAr }) => /\p{Script=Arabic}/u.test(nameAr))
      .map(({ roomId }) => roomId);

    expect(translatedIds).toEqual(design.rooms.filter(({ name }) => name).map(({ id }) => id));
  });

  test('accepts a typed majlis width or depth that is 0.5 m larger', () => {
    const majlis = design.rooms.find(({ type }) => type === 'majlis');
    const { layout, region } = getRoomRegion(design, majlis.id);
    const { top, left } = getRoomRectangle(layout, region);

    const results = [top, left].map(({ index, lengthM }) => resizeRoom(design, majlis.id, index, lengthM + 0.5).ok);

    expect(results).toContain(true);
  });
});
