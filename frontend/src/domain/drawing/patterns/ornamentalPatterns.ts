import type { Point } from '@/types/entities';

import {
  createRadialPolygon,
  fillPolygons,
  outlinePolyline,
  type PatternOptions,
  type PatternTile,
} from './primitives';
import { createRange, getCyclicItem } from '../../collections';
import { createRectangle } from '../../geometry/bounds';
import { ORIGIN } from '../../geometry/point';
import { mixColors, shadeColor } from '../color';

// The inner radius of two overlaid squares, as a ratio of their outer radius.
const STAR_INNER_RATIO = 0.765;
const OGEE_SEGMENT_COUNT = 12;

function createStar(center: Point, tipCount: number, radiusM: number, innerRatio: number, startAngleRad = 0) {
  return createRadialPolygon(
    center,
    tipCount * 2,
    (index) => (index % 2 === 0 ? radiusM : radiusM * innerRatio),
    startAngleRad,
  );
}

/** The eight-pointed star and cross. The colours are those of the cross, the rosette, the star and the centre. */
export function createGeometricPattern({
  baseColor,
  accentColor,
  accentColors,
  moduleWidthM: sizeM,
}: PatternOptions): PatternTile {
  const [, starColor = shadeColor(baseColor, -0.3), centerColor = baseColor] = accentColors;
  const center = { x: sizeM / 2, y: sizeM / 2 };
  const polygons = [
    { points: createStar(center, 8, sizeM * 0.5, STAR_INNER_RATIO), color: starColor },
    { points: createStar(center, 8, sizeM * 0.33, 0.54, Math.PI / 8), color: accentColor },
    { points: createRadialPolygon(center, 8, () => sizeM * 0.11), color: centerColor },
    {
      points: createStar(ORIGIN, 4, sizeM * 0.17, 0.4),
      color: centerColor === baseColor ? accentColor : centerColor,
    },
  ];
  return { widthM: sizeM, heightM: sizeM, baseColor, polygons };
}

/** An ogee lattice with a flower in each cell. */
export function createTrellisPattern({
  baseColor,
  accentColor,
  moduleWidthM: widthM,
  moduleHeightM: heightM,
}: PatternOptions): PatternTile {
  const curves = [-1, 1].map((side) => {
    const polyline = createRange(OGEE_SEGMENT_COUNT + 1).map((index) => {
      const ratio = index / OGEE_SEGMENT_COUNT;
      return { x: widthM * (0.5 + side * (0.25 - 0.235 * Math.cos(ratio * 2 * Math.PI))), y: heightM * ratio };
    });
    return outlinePolyline(polyline, () => widthM * 0.03);
  });
  const centers = [ORIGIN, { x: widthM / 2, y: heightM / 2 }];
  const createFlowers = (radiusM: number, startAngleRad: number) =>
    centers.map((center) => createStar(center, 4, radiusM, 0.35, startAngleRad));
  const polygons = [
    ...fillPolygons(createFlowers(widthM * 0.16, Math.PI / 4), mixColors(baseColor, accentColor, 0.5)),
    ...fillPolygons(curves, mixColors(baseColor, accentColor, 0.6)),
    ...fillPolygons(createFlowers(widthM * 0.22, 0), mixColors(baseColor, accentColor, 0.9)),
  ];
  return { widthM, heightM, baseColor, polygons };
}

export function createStripePattern({ baseColor, accentColor, moduleWidthM: sizeM }: PatternOptions): PatternTile {
  const createStripe = (startRatio: number, widthRatio: number) =>
    createRectangle(sizeM * startRatio, 0, sizeM * widthRatio, sizeM);
  const stripes = [createStripe(0, 0.03), createStripe(0.08, 0.34), createStripe(0.47, 0.03)];
  return { widthM: sizeM, heightM: sizeM, baseColor, polygons: fillPolygons(stripes, accentColor) };
}

const SLAT_TONES = [0, -0.07, 0.06, 0, 0.06, -0.07, -0.03];

export function createSlatPattern({ baseColor, accentColor, moduleWidthM }: PatternOptions): PatternTile {
  const sizeM = moduleWidthM * SLAT_TONES.length;
  const createStrips = (startRatio: number, widthRatio: number) =>
    SLAT_TONES.map((_, index) =>
      createRectangle((index + startRatio) * moduleWidthM, 0, widthRatio * moduleWidthM, sizeM),
    );
  const polygons = [
    ...fillPolygons(createStrips(0, 0.2), accentColor),
    ...createStrips(0.2, 0.8).map((points, index) => ({
      points,
      color: shadeColor(baseColor, getCyclicItem(SLAT_TONES, index)),
    })),
    ...fillPolygons(createStrips(0.2, 0.1), shadeColor(baseColor, 0.22)),
  ];
  return { widthM: sizeM, heightM: sizeM, baseColor, polygons };
}

/** A recessed panel in a two-step moulding, lit from the top left. */
export function createCofferPattern({
  baseColor,
  moduleWidthM: widthM,
  moduleHeightM: heightM,
}: PatternOptions): PatternTile {
  const unitM = Math.min(widthM, heightM) / 100;
  const createStep = (insetM: number, bevelM: number, panelShade: number) => {
    const [left, top, right, bottom] = [insetM, insetM, widthM - insetM, heightM - insetM];
    const outerCorners = [
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ];
    const innerCorners = [
      { x: left + bevelM, y: bottom - bevelM },
      { x: right - bevelM, y: top + bevelM },
    ];
    return [
      {
        points: createRectangle(left, top, right - left, bottom - top),
        color: shadeColor(baseColor, panelShade - 0.13),
      },
      { points: [...outerCorners, ...innerCorners], color: shadeColor(baseColor, panelShade + 0.8) },
      {
        points: createRectangle(left + bevelM, top + bevelM, right - left - 2 * bevelM, bottom - top - 2 * bevelM),
        color: shadeColor(baseColor, panelShade),
      },
    ];
  };
  const polygons = [...createStep(10 * unitM, 4 * unitM, -0.04), ...createStep(20 * unitM, 2 * unitM, -0.015)];
  return { widthM, heightM, baseColor, polygons };
}
