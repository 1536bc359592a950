import type { Point } from '@/types/entities';

import { createRange } from '../../collections';
import { mixColors } from '../../drawing/color';
import type { RandomSource } from '../../drawing/randomSource';
import { getUnitVector } from '../../geometry/angle';
import { getRightNormal, offsetPoint, scaleVector } from '../../geometry/point';
import type { MeshBuilder } from '../mesh/MeshBuilder';
import { FAR_EDGE_M, liftPoint, type Material, type Vertex } from '../mesh/sceneMesh';

export const PALM_CROWN_RADIUS_M = 1.9;

const TRUNK: Material = { shading: 'exterior', color: '#A08667' };
const TRUNK_RING_COUNT = 18;
const FROND_COUNT = 26;
const LEAFLET_COUNT = 12;
const GOLDEN_ANGLE_RAD = 2.4;
const TWO_SIDED_TRIANGLE = [0, 1, 2, 2, 1, 0];

const RING_DIRECTIONS = createRange(8).map((index) => getUnitVector((-index * Math.PI) / 4));

/** `latitudeRad` tilts the normals, as on a sphere. */
function createRing(center: Point, heightM: number, radiusM: number, latitudeRad: number): Vertex[] {
  return RING_DIRECTIONS.map((direction) => ({
    position: liftPoint(offsetPoint(center, direction, radiusM), heightM),
    normal: liftPoint(scaleVector(direction, Math.cos(latitudeRad)), Math.sin(latitudeRad)),
    edgeDistances: [FAR_EDGE_M, FAR_EDGE_M, Math.max(0, heightM), FAR_EDGE_M],
  }));
}

/** `ageRatio` runs from 0 for an upright young frond to 1 for a drooping old one. */
function addFrond(builder: MeshBuilder, center: Point, crownM: number, direction: Point, ageRatio: number): void {
  const material: Material = { shading: 'exterior', color: mixColors('#8FB26A', '#4C7A4B', ageRatio) };
  const stepM = (PALM_CROWN_RADIUS_M * 1.05) / LEAFLET_COUNT;
  let point = center;
  let heightM = crownM;
  for (let index = 0; index < LEAFLET_COUNT; index++) {
    const ratio = index / LEAFLET_COUNT;
    const slopeRad = 1.4 - 1.45 * ageRatio - 1.3 * ratio ** 1.5;
    const nextPoint = offsetPoint(point, direction, stepM * Math.cos(slopeRad));
    const nextHeightM = heightM + stepM * Math.sin(slopeRad);
    const leafletM = 0.36 * Math.sin(Math.PI * (0.08 + 0.85 * ratio));
    for (const side of [-1, 1]) {
      const across = scaleVector(getRightNormal(direction), side);
      const tip = offsetPoint(offsetPoint(nextPoint, across, leafletM), direction, stepM * 0.6);
      const normal = liftPoint(scaleVector(across, 0.6), 0.8);
      const vertices = [
        { position: liftPoint(point, heightM), normal },
        { position: liftPoint(nextPoint, nextHeightM), normal },
        { position: liftPoint(tip, nextHeightM - leafletM * 0.55), normal },
      ];
      builder.addTriangles(material, vertices, TWO_SIDED_TRIANGLE);
    }
    point = nextPoint;
    heightM = nextHeightM;
  }
}

export function addPalm(builder: MeshBuilder, base: Point, getRandom: RandomSource): void {
  const heightM = getRandom(4.2, 6);
  const leanDirection = getUnitVector(getRandom(0, 2 * Math.PI));
  const getCenter = (ratio: number) => offsetPoint(base, leanDirection, 0.3 * ratio ** 2);
  const trunkRings = createRange(TRUNK_RING_COUNT + 1).map((index) => {
    const ratio = index / TRUNK_RING_COUNT;
    const ridgeSign = index % 2 === 0 ? 1 : -1;
    return createRing(getCenter(ratio), heightM * ratio, 0.18 - 0.06 * ratio + 0.012 * ridgeSign, 0.3 * ridgeSign);
  });
  builder.addLoft(TRUNK, trunkRings);
  for (const index of createRange(FROND_COUNT)) {
    const direction = getUnitVector(index * GOLDEN_ANGLE_RAD + getRandom(0, 0.4));
    addFrond(builder, getCenter(1), heightM, direction, index / (FROND_COUNT - 1));
  }
}

export function addShrub(builder: MeshBuilder, center: Point, getRandom: RandomSource): void {
  const radiusM = getRandom(0.3, 0.52);
  const rings = [-0.7, -0.2, 0.3, 0.75, 1.15, Math.PI / 2].map((latitudeRad) =>
    createRing(center, radiusM * (0.6 + 0.95 * Math.sin(latitudeRad)), radiusM * Math.cos(latitudeRad), latitudeRad),
  );
  builder.addLoft({ shading: 'site', color: mixColors('#6C955C', '#98B476', getRandom(0, 1)) }, rings);
}
