import { createBlankDesign } from '@/domain/design/createDesign';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { getDoorLeaves, getOpeningSegment, getSillHeight } from '@/domain/design/openings/openingGeometry';
import { getBoundsPolygon } from '@/domain/geometry/bounds';

import { getSampleItem } from '../../../../../scripts/catalog/sampleCatalog';

const CLOCKWISE_FOOTPRINT = getBoundsPolygon({ minX: 0, minY: 0, maxX: 10, maxY: 12 });

function createTopWallDoor(overrides = {}, footprint = CLOCKWISE_FOOTPRINT) {
  const design = createBlankDesign('House', { vertices: footprint, areaM2: 120 }, footprint);
  const wall = design.walls.find(({ y1, y2 }) => y1 === 0 && y2 === 0);
  const door = { id: 'door', wallId: wall.id, kind: 'door', offsetM: 2, widthM: 1, heightM: 2.1, ...overrides };
  return { layout: getFloorLayout(design, 1), door };
}

test('an opening lies on the centre line of its wall', () => {
  const { layout, door } = createTopWallDoor();
  expect(getOpeningSegment(layout, door)).toEqual({ start: { x: 2, y: 0.1 }, end: { x: 3, y: 0.1 } });
});

test.each([
  ['clockwise', CLOCKWISE_FOOTPRINT],
  ['anticlockwise', [...CLOCKWISE_FOOTPRINT].reverse()],
])('an exterior door opens inward by default in the %s winding', (_, footprint) => {
  const { layout, door } = createTopWallDoor({}, footprint);
  expect(getDoorLeaves(layout, door, undefined)).toMatchObject([{ hinge: { y: 0.2 }, openTip: { y: 1.2 } }]);
});

test('a leaf follows hingeSide and swingSide', () => {
  const { layout, door } = createTopWallDoor({ hingeSide: 'end', swingSide: 'left' });
  expect(getDoorLeaves(layout, door, undefined)).toMatchObject([
    { hinge: { x: 3, y: 0 }, closedTip: { x: 2, y: 0 }, openTip: { x: 3, y: -1 } },
  ]);
});

test('the two leaves of a wide door meet in the middle', () => {
  const { layout, door } = createTopWallDoor({ widthM: 2 });
  expect(getDoorLeaves(layout, door, undefined)).toMatchObject([
    { hinge: { x: 2 }, closedTip: { x: 3 } },
    { hinge: { x: 4 }, closedTip: { x: 3 } },
  ]);
});

test.each(['sliding-door', 'archway', 'aluminium-window'])('%s has no leaves', (slug) => {
  const item = getSampleItem(slug);
  const { layout, door } = createTopWallDoor({ kind: item.subtype });
  expect(getDoorLeaves(layout, door, item)).toEqual([]);
});

test.each([
  [{ kind: 'window', heightM: 1.4 }, 0.9],
  [{ kind: 'window', heightM: 0.6 }, 1.7],
  [{ kind: 'window', heightM: 2.6 }, 0],
  [{ kind: 'window', heightM: 1.4, sillHeightM: 0.5 }, 0.5],
  [{ kind: 'door', heightM: 2.1, sillHeightM: 0.5 }, 0],
])('the sill of %j is at %d m', (opening, expectedHeightM) => {
  expect(getSillHeight(opening)).toBe(expectedHeightM);
});
