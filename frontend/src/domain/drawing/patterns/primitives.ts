import type { Point, Polygon } from '@/types/entities';

import { createRange } from '../../collections';
import { getUnitVector } from '../../geometry/angle';
import { getDirection, getRightNormal, offsetPoint } from '../../geometry/point';
import { shadeColor } from '../color';
import { pickRandom, type RandomSource } from '../randomSource';

export interface PatternPolygon {
  readonly points: Polygon;
  readonly color: string;
  readonly opacity?: number;
}

/** One repeat of a material, in metres. `polygons` are in painting order, which is also their order of importance. */
export interface PatternTile {
  readonly widthM: number;
  readonly heightM: number;
  readonly baseColor: string;
  readonly polygons: readonly PatternPolygon[];
}

export interface PatternOptions {
  readonly baseColor: string;
  /** Joints, veins or the motif. */
  readonly accentColor: string;
  /** Every colour after the base colour. Never empty. */
  readonly accentColors: readonly string[];
  readonly moduleWidthM: number;
  readonly moduleHeightM: number;
  readonly getRandom: RandomSource;
}

export function fillPolygons(polygons: readonly Polygon[], color: string, opacity?: number): PatternPolygon[] {
  return polygons.map((points) => ({ points, color, opacity }));
}

/** A polygon whose vertices are evenly spaced in angle around `center`. */
export function createRadialPolygon(
  center: Point,
  vertexCount: number,
  getRadius: (index: number) => number,
  startAngleRad = 0,
): Polygon {
  return createRange(vertexCount).map((index) => {
    const angleRad = startAngleRad + (index / vertexCount) * 2 * Math.PI;
    return offsetPoint(center, getUnitVector(angleRad), getRadius(index));
  });
}

/** The outline of `polyline`, stroked with a width that can differ at each vertex. */
export function outlinePolyline(polyline: readonly Point[], getWidth: (index: number) => number): Polygon {
  const leftSide: Point[] = [];
  const rightSide: Point[] = [];
  polyline.forEach((point, index) => {
    const normal = getRightNormal(getDirection(polyline[index - 1] ?? point, polyline[index + 1] ?? point));
    const halfWidthM = getWidth(index) / 2;
    leftSide.push(offsetPoint(point, normal, -halfWidthM));
    if (halfWidthM > 0) rightSide.unshift(offsetPoint(point, normal, halfWidthM));
  });
  return [...leftSide, ...rightSide];
}

/** `count` irregular polygons of about `radiusM`, at random positions in a square of `sizeM`. */
export function scatterPolygons(
  { sizeM, count, radiusM, vertexCount }: { sizeM: number; count: number; radiusM: number; vertexCount: number },
  getRandom: RandomSource,
): Polygon[] {
  return createRange(count).map(() => {
    const center = { x: getRandom(0, sizeM), y: getRandom(0, sizeM) };
    const scaledRadiusM = radiusM * getRandom(0.6, 1.3);
    return createRadialPolygon(center, vertexCount, () => scaledRadiusM * getRandom(0.65, 1.2), getRandom(0, Math.PI));
  });
}

const TONE_STEPS = [-0.9, -0.4, 0, 0, 0.6, 1.3];

/** Shades a random part of `cells`, as natural units differ. The others keep the colour that is under them. */
export function varyTones(
  cells: readonly Polygon[],
  strength: number,
  { baseColor, getRandom }: PatternOptions,
): PatternPolygon[] {
  return cells.flatMap((points) => {
    const step = pickRandom(TONE_STEPS, getRandom);
    return step === 0 ? [] : { points, color: shadeColor(baseColor, step * strength) };
  });
}
