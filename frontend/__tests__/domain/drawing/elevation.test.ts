import { applyFinish } from '@/domain/design/finishes/applyFinishes';
import { drawElevation } from '@/domain/drawing/elevation/drawElevation';
import { drawShading } from '@/domain/drawing/elevation/drawShading';
import { projectFaces } from '@/domain/drawing/elevation/projectFaces';
import { findElevationWall, findWallSide } from '@/domain/drawing/elevation/wallAreas';
import { serializeShapes } from '@/domain/drawing/svgMarkup';
import { getBounds } from '@/domain/geometry/bounds';
import { roundToMillimeter } from '@/domain/geometry/point';

import {
  buildShapedHouse,
  createCourtHouse,
  L_OUTLINE,
  SLANTED_OUTLINE,
  U_OUTLINE,
} from '../../../../dev/fixtures/shapedHouses';
import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';

const RECTANGLE = '4,4 16,4 16,14 4,14';
const REVERSED_RECTANGLE = '4,14 16,14 16,4 4,4';

const listWallSides = (design) => design.walls.map(({ id }) => findWallSide(design, id));

/** Each visible wall as [its index in design.walls, left x, right x], from left to right. */
function listVisibleSpans(design, side) {
  return drawElevation(design, sampleCatalog, side)
    .wallAreas.map(({ wall, polygons }) => {
      const { minX, maxX } = getBounds(polygons.flat());
      return [design.walls.indexOf(wall), minX, maxX];
    })
    .sort((a, b) => a[1] - b[1]);
}

/** Each face of `kind` as [left x, right x, bottom height, top height], lowest first. */
function listFaceExtents(design, side, kind) {
  return projectFaces(design, side)
    .filter((face) => face.kind === kind)
    .map(({ minX, maxX, minY, maxY }) => [minX, maxX, -maxY, -minY].map(roundToMillimeter))
    .sort((a, b) => a[2] - b[2] || a[0] - b[0]);
}

function listGroups(shapes) {
  return shapes.flatMap((shape) => (shape.kind === 'group' ? [shape, ...listGroups(shape.children)] : []));
}

describe('sides', () => {
  test('the front faces the street when there is no main entrance', () => {
    expect(listWallSides(buildShapedHouse([{ outline: RECTANGLE }]))).toEqual(['back', 'right', 'front', 'left']);
  });

  test('the front is the side of the main entrance', () => {
    const design = buildShapedHouse([{ outline: RECTANGLE, openings: [['double-entrance', 1, 2]] }]);

    expect(listWallSides(design)).toEqual(['right', 'front', 'left', 'back']);
  });

  test('an entrance in a corner cut at 45° keeps the front on the street', () => {
    const design = buildShapedHouse([{ outline: SLANTED_OUTLINE, openings: [['double-entrance', 2, 2]] }]);

    expect(findWallSide(design, design.walls[3].id)).toBe('front');
  });

  test('a house that is turned on its plot shows its front wall at true length', () => {
    expect(listVisibleSpans(buildShapedHouse([{ outline: '10,4 18,10 15,14 7,8' }]), 'front')).toEqual([[2, 0, 10]]);
  });
});

describe('occlusion', () => {
  test('an L shows its wing beside its recessed wall', () => {
    expect(listVisibleSpans(buildShapedHouse([{ outline: L_OUTLINE }]), 'front')).toEqual([
      [4, 0, 6],
      [2, 6, 14],
    ]);
  });

  test('all four sides hide the two walls that face each other inside a U', () => {
    expect(listWallSides(buildShapedHouse([{ outline: U_OUTLINE }]))).toEqual([
      'back',
      'right',
      'front',
      null,
      'front',
      null,
      'front',
      'left',
    ]);
  });

  test('the shorter wing of a U covers only a part of the longer one', () => {
    const design = buildShapedHouse([{ outline: '4,4 20,4 20,16 15,16 15,13 9,13 9,20 4,20' }]);

    expect(listVisibleSpans(design, 'right')).toEqual([
      [5, 0, 4],
      [1, 4, 16],
    ]);
  });

  test('a slanted wall is drawn behind a wing although its midpoint is nearer', () => {
    const design = buildShapedHouse([{ outline: '2,2 22,2 22,22 4,4 4,9 7,9 7,11 2,11' }]);
    const wallIndexes = projectFaces(design, 'front')
      .filter(({ kind }) => kind === 'wall')
      .map(({ wall }) => design.walls.indexOf(wall));

    expect(wallIndexes).toEqual([2, 6]);
  });

  test('a parapet covers the lowest 0.9 m of a floor that is set back', () => {
    const design = buildShapedHouse([{ outline: RECTANGLE }, { outline: '4,4 14,4 14,10 4,10' }]);
    const upperArea = drawElevation(design, null, 'front').wallAreas.find(({ wall }) => wall.floor === 2);

    expect(upperArea.visibleAreaM2).toBeCloseTo(21);
  });
});

test('a parapet tops only the stretches that no upper wall stands on', () => {
  const design = buildShapedHouse([{ outline: RECTANGLE }, { outline: '7,4 12,4 12,14 7,14' }]);

  expect(listFaceExtents(design, 'front', 'parapet')).toEqual([
    [0, 3, 3.2, 4.3],
    [8, 12, 3.2, 4.3],
    [3, 8, 6.4, 7.5],
  ]);
});

test('a balcony on a side wall projects past the house', () => {
  expect(listFaceExtents(createCourtHouse(), 'front', 'railing')).toContainEqual([16, 17.5, 3.4, 4.5]);
});

test('a wing casts a shadow on the wall that is recessed to its right', () => {
  const design = buildShapedHouse([{ outline: L_OUTLINE }]);
  const faces = projectFaces(design, 'front');
  const shadedWalls = faces.filter((face) => face.kind === 'wall' && drawShading(face, faces).at(-1).pathData !== '');

  expect(shadedWalls.map(({ wall }) => wall)).toEqual([design.walls[2]]);
});

test.each([
  ['clockwise', RECTANGLE, 2, 10 - getSampleItem('aluminium-window').widthM],
  ['anticlockwise', REVERSED_RECTANGLE, 0, 2],
])('a window 2 m from the left corner is drawn there when the footprint is %s', (_, outline, edgeIndex, offsetM) => {
  const design = buildShapedHouse([{ outline, openings: [['aluminium-window', edgeIndex, offsetM]] }]);
  const groups = listGroups(drawElevation(design, sampleCatalog, 'front').shapes);

  expect(groups.find(({ key }) => key === design.openings[0].id).transform.slice(4)).toEqual([200, -250]);
});

test('a finish shows only on the side of its wall', () => {
  const house = buildShapedHouse([{ outline: RECTANGLE }]);
  const { id, appearance } = getSampleItem('sand-facade-paint');
  const { design } = applyFinish(house, [{ kind: 'facade', ownerId: house.walls[2].id }], id);
  const getMarkup = (side) => serializeShapes(drawElevation(design, sampleCatalog, side).shapes, 30);

  expect(getMarkup('front')).toContain(appearance.colors[0]);
  expect(getMarkup('back')).not.toContain(appearance.colors[0]);
});

test.each([
  ['the left wing', { x: 4.9, y: -1 }, 6],
  ['the court', { x: 5.1, y: -1 }, 4],
  ['the parapet', { x: 13, y: -3.9 }, 2],
  ['the sky', { x: 8, y: -9 }, -1],
])('a tap on %s finds its wall', (_, point, expectedWallIndex) => {
  const design = buildShapedHouse([{ outline: U_OUTLINE }]);
  const wall = findElevationWall(drawElevation(design, null, 'front').wallAreas, point, 1);

  expect(design.walls.indexOf(wall)).toBe(expectedWallIndex);
});
