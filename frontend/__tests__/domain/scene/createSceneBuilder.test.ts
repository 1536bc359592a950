import { Vector3 } from 'three/src/math/Vector3.js';

import { groupBy, sumBy } from '@/domain/collections';
import { applyFinish } from '@/domain/design/finishes/applyFinishes';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { getRegionLabel } from '@/domain/design/layoutQueries';
import { getFloorNumbers } from '@/domain/design/selectors';
import { addWall } from '@/domain/design/walls/addWall';
import { createItemParts } from '@/domain/drawing/items/createItemParts';
import { getPartCorners } from '@/domain/drawing/items/partOutline';
import { listSurfaces } from '@/domain/estimate/measureDesign';
import { doBoundsIntersect, expandBounds, getBounds } from '@/domain/geometry/bounds';
import { createSceneBuilder } from '@/domain/scene/createSceneBuilder';
import { buildFurniture } from '@/domain/scene/house/buildFurniture';
import { createFloorContext, getFloorHeight } from '@/domain/scene/house/floorContext';

import models from '../../../../backend/seeds/models.json';
import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { generateHouse } from '../../../../dev/fixtures/generatedHouse';
import { buildShapedHouse, createCourtHouse, L_OUTLINE, SLANTED_OUTLINE } from '../../../../dev/fixtures/shapedHouses';
import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import {
  buildScene,
  findFirstHit,
  listCoplanarOverlaps,
  listDirections,
  listFaces,
} from '../../support/sceneTriangles';

const OUTSIDE = { mode: 'outside', floor: 1 };

function createTwoFloorHouse(outline) {
  const openings = [0, 1, 2, 3].map((edgeIndex) => ['aluminium-window', edgeIndex, 1]);
  return buildShapedHouse([
    { outline, openings },
    { outline, openings },
  ]);
}

function addWalls(design, segments) {
  return segments.reduce(
    (result, [x1, y1, x2, y2]) => addWall(result, 1, { x: x1, y: y1 }, { x: x2, y: y2 }).design,
    design,
  );
}

function getSurfaceKey({ kind, floor, ownerId, region }) {
  return JSON.stringify([kind, floor, ownerId ?? region.polygon[0]]);
}

const villa = createFamilyVilla();
const HOUSES = Object.entries({
  ...Object.fromEntries(models.map(({ nameEn, payload }) => [nameEn, payload])),
  'an L-shaped house': createTwoFloorHouse(L_OUTLINE),
  'a slanted house': createTwoFloorHouse(SLANTED_OUTLINE),
  'an anticlockwise house': createTwoFloorHouse(SLANTED_OUTLINE.split(' ').reverse().join(' ')),
  'a house with a set-back floor': createCourtHouse(),
  'a house with oblique and free-standing walls': addWalls(createTwoFloorHouse(SLANTED_OUTLINE), [
    [9, 4.2, 4.2, 11.3],
    [12, 8, 15, 10],
  ]),
});

describe.each(HOUSES)('%s', (_, design) => {
  const { houseMeshes } = buildScene(design);
  const faces = listFaces(houseMeshes);

  test('the faces of each surface add up to its net area in the estimate', () => {
    // The estimate does not deduct stairwells.
    const wholeFaces = listFaces(buildScene({ ...design, stairs: [] }).houseMeshes);
    const facesByKey = groupBy(wholeFaces, ({ surface }) => surface && getSurfaceKey(surface));
    for (const surface of listSurfaces(design)) {
      const areaM2 = sumBy(facesByKey.get(getSurfaceKey(surface)), ({ triangle }) => triangle.getArea());
      expect(areaM2).toBeCloseTo(surface.netAreaM2, 3);
    }
  });

  test('every face is wound to match its normal', () => {
    expect(faces.filter(({ triangle, normal }) => triangle.getNormal(new Vector3()).dot(normal) <= 0)).toEqual([]);
  });

  test('no ray leaves a room through a gap', () => {
    const origins = getFloorNumbers(design).flatMap((floor) =>
      getFloorLayout(design, floor).regions.map((region) => {
        const { x, y } = getRegionLabel(region).point;
        return [x, getFloorHeight(design, floor) + 1.5, y];
      }),
    );
    const leaks = origins.flatMap((origin) =>
      listDirections(Math.ceil(400 / origins.length)).filter(
        (direction) => !findFirstHit(faces, origin, direction)?.isFront,
      ),
    );
    expect(leaks).toEqual([]);
  });

  test('no ray from the sky enters through a gap', () => {
    const center = getRegionLabel(getFloorLayout(design, 1).regions[0]).point;
    const leaks = listDirections(600)
      .filter(({ y }) => y > 0)
      .filter((direction) => {
        const origin = new Vector3(center.x, 1.5, center.y).addScaledVector(direction, 50);
        const hit = findFirstHit(faces, origin, direction.clone().negate());
        return !hit?.isFront || hit.shading === 'interior';
      });
    expect(leaks).toEqual([]);
  });

  test.each(['outside', 'cutaway'])('no two materials share a plane in the %s view', (mode) => {
    expect(listCoplanarOverlaps(listFaces(buildScene(design, mode, 2).houseMeshes))).toEqual([]);
  });
});

test('a 12 × 3 m facade with a 1.8 × 2.4 m entrance and two 1.6 × 1.25 m windows has 27.68 m² of faces', () => {
  const wallId = getFloorLayout(villa, 1).exteriorWalls[2].id;
  const faces = listFaces(buildScene(villa).houseMeshes).filter(({ surface }) => surface?.ownerId === wallId);
  expect(sumBy(faces, ({ triangle }) => triangle.getArea())).toBeCloseTo(27.68, 3);
});

test('a window is a hole with glass in the middle of the wall', () => {
  const hit = findFirstHit(listFaces(buildScene(villa).houseMeshes), [5.8, 1.8, 25], [0, 0, -1]);
  expect(hit).toMatchObject({ shading: 'reflectiveGlass', distanceM: expect.closeTo(5.1) });
});

test('the parapet of two 3 m floors ends 7.5 m above the plot', () => {
  const hit = findFirstHit(listFaces(buildScene(villa).houseMeshes), [4.1, 10, 12], [0, -1, 0]);
  expect(10 - hit.distanceM).toBeCloseTo(7.5);
});

test('a cutaway shows the floor of a room from above', () => {
  const hit = findFirstHit(listFaces(buildScene(villa, 'cutaway').houseMeshes), [6, 20, 17], [0, -1, 0]);
  expect([hit.surface.kind, hit.surface.region.room.type]).toEqual(['floor', 'majlis']);
});

test('the floor above a stair is open', () => {
  const hit = findFirstHit(listFaces(buildScene(villa, 'cutaway', 2).houseMeshes), [8.85, 4, 14.95], [0, -1, 0]);
  expect(4 - hit.distanceM).toBeCloseTo(1.8, 0);
});

const FURNITURE_ITEMS = sampleCatalog.items.filter(({ category }) => category === 'furniture');

test.each(FURNITURE_ITEMS)('no two colours of $nameEn share a plane', ({ id, colors }) => {
  const placement = { id: 'item', catalogItemId: id, x: 10, y: 9, rotation: 0, floor: 1, colorCode: colors[0] };
  const meshes = buildFurniture(createFloorContext({ ...villa, furniture: [placement] }, sampleCatalog, 1, false));
  expect(listCoplanarOverlaps(listFaces(meshes))).toEqual([]);
});

test('a new facade rebuilds only the meshes of its floor', () => {
  const build = createSceneBuilder();
  const { id } = getFloorLayout(villa, 2).exteriorWalls[0];
  const edited = applyFinish(villa, [{ kind: 'facade', ownerId: id }], getSampleItem('riyadh-stone').id).design;
  const listMeshes = ({ houseMeshes, sceneryMeshes }) => [...houseMeshes, ...sceneryMeshes];

  const meshes = listMeshes(build(villa, sampleCatalog, OUTSIDE));
  const newMeshes = listMeshes(build(edited, sampleCatalog, OUTSIDE)).filter((mesh) => !meshes.includes(mesh));

  expect(Math.min(...listFaces(newMeshes).map(({ triangle }) => triangle.a.y))).toBeCloseTo(3.2, 1);
});

test('ten times the rooms take no more draw calls', () => {
  const countMeshes = (roomCount) => {
    const { houseMeshes, sceneryMeshes } = buildScene(generateHouse({ roomCount, floorCount: 1 }), 'cutaway');
    return houseMeshes.length + sceneryMeshes.length;
  };
  expect(countMeshes(100)).toBe(countMeshes(10));
});

test('without a catalogue every surface is still built', () => {
  const { houseMeshes } = createSceneBuilder()(villa, null, OUTSIDE);
  const surfaces = new Set(houseMeshes.flatMap((mesh) => mesh.surfaces).filter(Boolean));
  expect(surfaces.size).toBe(listSurfaces(villa).length);
});

test.each(FURNITURE_ITEMS)('every part of $nameEn is connected to the floor', (item) => {
  const getPartBounds = (part) => expandBounds(getBounds(getPartCorners(part)), 0.003);
  const doPartsTouch = (a, b) =>
    a.bottomM <= b.topM + 0.006 && b.bottomM <= a.topM + 0.006 && doBoundsIntersect(getPartBounds(a), getPartBounds(b));
  const parts = createItemParts(item);
  const supportedParts = new Set(parts.filter(({ bottomM }) => bottomM === 0));
  for (const support of supportedParts) {
    parts
      .filter((part) => !supportedParts.has(part) && doPartsTouch(part, support))
      .forEach((part) => supportedParts.add(part));
  }
  expect(parts.filter((part) => !supportedParts.has(part))).toEqual([]);
});
