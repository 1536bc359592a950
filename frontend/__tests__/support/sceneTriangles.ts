import { Ray } from 'three/src/math/Ray.js';
import { Triangle } from 'three/src/math/Triangle.js';
import { Vector3 } from 'three/src/math/Vector3.js';

import { createRange, findMinBy, groupBy } from '@/domain/collections';
import { doBoundsIntersect, expandBounds, getBounds } from '@/domain/geometry/bounds';
import { intersectPolygons, subtractPolygons } from '@/domain/geometry/clipping';
import { getPerimeter, getPolygonArea } from '@/domain/geometry/polygon';
import { createSceneBuilder } from '@/domain/scene/createSceneBuilder';
import { VERTEX_STRIDE } from '@/domain/scene/mesh/sceneMesh';
import { resolveView } from '@/domain/scene/sceneView';

import { sampleCatalog } from '../../../scripts/catalog/sampleCatalog';

/** An overlap that is thinner on average is a rounding error along a shared edge. */
const MIN_OVERLAP_WIDTH_M = 0.002;

export function buildScene(design, mode = 'outside', floor = 1) {
  return createSceneBuilder()(design, sampleCatalog, resolveView(design, { mode, floor }));
}

/** Every triangle but those of contact shadows, which are transparent and write no depth. */
export function listFaces(meshes) {
  return meshes
    .filter(({ shading }) => shading !== 'contactShadow')
    .map((mesh) => ({ ...mesh, meshKey: JSON.stringify([mesh.shading, mesh.appearance]) }))
    .flatMap(({ vertices, indexes, surfaces, shading, meshKey }) =>
      surfaces.map((surface, faceIndex) => {
        const readVector = (cornerIndex, offset) =>
          new Vector3().fromArray(vertices, indexes[3 * faceIndex + cornerIndex] * VERTEX_STRIDE + offset);
        return {
          surface,
          shading,
          triangle: new Triangle(readVector(0, 0), readVector(1, 0), readVector(2, 0)),
          normal: readVector(0, 3),
          materialKey: meshKey + readVector(0, 6).toArray().join(),
        };
      }),
    )
    .filter(({ triangle }) => triangle.getArea() > 1e-7);
}

/** The nearest face along a ray. Of two coincident faces it gives the one that is seen from its front. */
export function findFirstHit(faces, origin, direction) {
  const ray = new Ray(new Vector3(...origin), new Vector3(...direction).normalize());
  const point = new Vector3();
  const hits = [];
  // Most faces lie wholly on one side of the ray's vertical plane, which is much cheaper to test.
  const { x: directionX, z: directionZ } = ray.direction;
  const planeOffset = ray.origin.x * directionZ - ray.origin.z * directionX;
  const isOnLeft = ({ x, z }) => x * directionZ - z * directionX < planeOffset;
  const isOnRight = ({ x, z }) => x * directionZ - z * directionX > planeOffset;
  for (const face of faces) {
    const { a, b, c } = face.triangle;
    if ((isOnLeft(a) && isOnLeft(b) && isOnLeft(c)) || (isOnRight(a) && isOnRight(b) && isOnRight(c))) continue;
    if (!ray.intersectTriangle(a, b, c, false, point)) continue;
    hits.push({
      ...face,
      distanceM: point.distanceTo(ray.origin),
      isFront: face.triangle.isFrontFacing(ray.direction),
    });
  }
  return findMinBy(hits, ({ distanceM, isFront }) => distanceM - (isFront ? 0.002 : 0));
}

/** Unit vectors spread evenly over the sphere. */
export function listDirections(count) {
  return createRange(count).map((index) =>
    new Vector3().setFromSphericalCoords(1, Math.acos(1 - (2 * index + 1) / count), index * 2.39996),
  );
}

function flattenFace(face) {
  const normal = face.triangle.getNormal(new Vector3());
  const xAxis = Math.abs(normal.y) > 0.99 ? new Vector3(1, 0, 0) : new Vector3(normal.z, 0, -normal.x).normalize();
  const yAxis = normal.clone().cross(xAxis);
  const { a, b, c } = face.triangle;
  const polygon = [a, b, c].map((corner) => ({ x: corner.dot(xAxis), y: corner.dot(yAxis) }));
  const getPlaneKey = (sign) => [...normal, a.dot(normal)].map((value) => Math.round(sign * value * 2000)).join();
  return { ...face, polygon, bounds: getBounds(polygon), planeKey: getPlaneKey(1), oppositeKey: getPlaneKey(-1) };
}

/** Where faces of different materials overlap in one plane and no solid stands on them. Each would flicker. */
export function listCoplanarOverlaps(faces) {
  const planes = groupBy(faces.map(flattenFace), ({ planeKey }) => planeKey);
  return [...planes.values()].flatMap((planeFaces) =>
    planeFaces.flatMap((face, index) => {
      const bounds = expandBounds(face.bounds, -MIN_OVERLAP_WIDTH_M);
      const isNear = (other) => doBoundsIntersect(bounds, other.bounds);
      const rivals = planeFaces
        .slice(index + 1)
        .filter((other) => other.materialKey !== face.materialKey && isNear(other));
      if (rivals.length === 0) return [];
      const covers = (planes.get(face.oppositeKey) ?? []).filter(isNear);
      const overlaps = intersectPolygons(
        [face.polygon],
        rivals.map(({ polygon }) => polygon),
      );
      return subtractPolygons(
        overlaps,
        covers.map(({ polygon }) => polygon),
      )
        .filter((overlap) => (2 * getPolygonArea(overlap)) / getPerimeter(overlap) > MIN_OVERLAP_WIDTH_M)
        .map(
          () =>
            `${face.triangle
              .getMidpoint(new Vector3())
              .toArray()
              .map((value) => value.toFixed(2))} in ${face.planeKey}`,
        );
    }),
  );
}
