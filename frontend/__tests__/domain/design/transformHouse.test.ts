import { findCatalogItem } from '@/domain/catalog/lookup';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { getDoorLeaves } from '@/domain/design/openings/openingGeometry';
import { transformHouse } from '@/domain/design/transformHouse';
import { calculateEstimate } from '@/domain/estimate/calculateEstimate';
import { roundPoint } from '@/domain/geometry/point';
import { createReflection, transformPoint } from '@/domain/geometry/pose';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { validateDesign } from '../../../../dev/fixtures/validateDesign';
import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { addNamedRoom, addOpeningAt, addPlantAt, createBox, createHouse } from '../../support/houseFixtures';

const villa = { ...createFamilyVilla(), plot: { vertices: createBox(-35, -35, 35, 35), areaM2: 4900 } };
const houseWithDefaultSwings = addOpeningAt(addOpeningAt(createHouse([[4.05, 0, 4.05, 12]]), 4.05, 3), 7, 0.1);
const POSES = [0, 90, 180, 270].flatMap((rotation) =>
  [false, true].map((isMirrored) => ({ x: 1.37, y: -2.5, rotation, isMirrored })),
);

function listDoorPoints(design) {
  const layout = getFloorLayout(design, 1);
  return layout.openings
    .flatMap((opening) => getDoorLeaves(layout, opening, findCatalogItem(sampleCatalog, opening.catalogItemId)))
    .flatMap(({ hinge, openTip }) => [hinge, openTip].map(roundPoint));
}

/** One off-centre point of each item, which reveals its position, rotation and handedness. */
const listItemPoints = ({ furniture, stairs }) =>
  [...furniture, ...stairs].map((item) => transformPoint({ x: 0.3, y: 0.1 }, item));

describe.each(POSES)('rotation $rotation, isMirrored $isMirrored', (pose) => {
  const transformPoints = (points) => points.map((point) => transformPoint(point, pose));

  test('keeps the design valid', () => {
    expect(validateDesign(transformHouse(villa, pose))).toEqual([]);
  });

  test('keeps the cost', () => {
    expect(calculateEstimate(transformHouse(villa, pose), sampleCatalog).total).toBe(
      calculateEstimate(villa, sampleCatalog).total,
    );
  });

  test('carries door hinges and swings along', () => {
    for (const design of [villa, houseWithDefaultSwings]) {
      expect(listDoorPoints(transformHouse(design, pose))).toEqual(transformPoints(listDoorPoints(design)));
    }
  });

  test('carries furniture and stairs along', () => {
    expect(listItemPoints(transformHouse(villa, pose))).toEqual(transformPoints(listItemPoints(villa)));
  });
});

test('mirrors first, then rotates clockwise, then moves', () => {
  const { footprints } = transformHouse(createHouse(), { x: 1, y: 2, rotation: 90, isMirrored: true });
  expect(footprints[0].vertices[2]).toEqual({ x: -11, y: -8 });
});

test('furniture whose centre is on a wall face is assigned to a room again', () => {
  const design = addPlantAt(addNamedRoom(createHouse([[4.25, 0.2, 4.25, 11.8]]), 7, 5, 'living'), 4.3, 5);

  expect(validateDesign(transformHouse(design, createReflection(5)))).toEqual([]);
});
