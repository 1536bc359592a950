import type { Polygon } from '@/types/entities';

import { createRectangle, getBounds, getBoundsPolygon, type Bounds } from '../../geometry/bounds';
import { subtractPolygons } from '../../geometry/clipping';
import { roundPoint, roundToMillimeter } from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import { findPolygonDefect } from '../../geometry/polygonValidity';
import { simplifyRing } from '../../geometry/simplifyRing';
import { MIN_WALL_LENGTH_M } from '../constants';
import { snapToGrid } from '../grid';

export const PRESET_KINDS = ['rectangle', 'lShape', 'uShape'] as const;
export type PresetKind = (typeof PRESET_KINDS)[number];

/** A preset along one axis. The notch starts `notchOffsetM` after `startM`, and a rectangle's has no size. */
interface PresetSpan {
  readonly startM: number;
  readonly sizeM: number;
  readonly notchOffsetM: number;
  readonly notchSizeM: number;
}

/** An axis-aligned rectangle less a notch: at a corner for an L, and within a side for a U. */
export interface Preset {
  readonly kind: PresetKind;
  readonly width: PresetSpan;
  readonly depth: PresetSpan;
}

export interface PresetField {
  readonly dimension: 'width' | 'depth';
  readonly measure: 'sizeM' | 'notchSizeM';
}

const MIN_WING_M = 1;
const KINDS_BY_CORNER_COUNT: Record<number, PresetKind> = { 4: 'rectangle', 6: 'lShape', 8: 'uShape' };
const NOTCH_RATIOS = { rectangle: 0, lShape: 0.4, uShape: 1 / 3 };

/** The notch opens to the bottom of the plan, where the street usually is. */
export function createPreset(kind: PresetKind, widthM: number, depthM: number): Preset {
  const createSpan = (sizeM: number, isCentered: boolean): PresetSpan => {
    const notchSizeM = Math.round(sizeM * NOTCH_RATIOS[kind]);
    const notchOffsetM = isCentered ? snapToGrid((sizeM - notchSizeM) / 2) : sizeM - notchSizeM;
    return { startM: 0, sizeM, notchOffsetM, notchSizeM };
  };
  return { kind, width: createSpan(widthM, kind === 'uShape'), depth: createSpan(depthM, false) };
}

export function getPresetOutline({ kind, width, depth }: Preset): Polygon {
  const rectangle = createRectangle(width.startM, depth.startM, width.sizeM, depth.sizeM).map(roundPoint);
  if (kind === 'rectangle') return rectangle;
  const notch = createRectangle(
    width.startM + width.notchOffsetM,
    depth.startM + depth.notchOffsetM,
    width.notchSizeM,
    depth.notchSizeM,
  );
  return simplifyRing(subtractPolygons([rectangle], [notch]).flat());
}

/** Recognises a preset from its outline, so that its sizes can still be typed after a drag, rotation or mirror. */
export function describePreset(outline: Polygon): Preset | null {
  const kind = KINDS_BY_CORNER_COUNT[outline.length];
  const isAxisAligned = getEdges(outline).every(({ start, end }) => start.x === end.x || start.y === end.y);
  if (!kind || !isAxisAligned || simplifyRing(outline).length < outline.length || findPolygonDefect(outline))
    return null;

  const bounds = getBounds(outline);
  let notch: Bounds = { ...bounds, maxX: bounds.minX, maxY: bounds.minY };
  if (kind !== 'rectangle') {
    const notchCorners = subtractPolygons([getBoundsPolygon(bounds)], [outline]).flatMap(simplifyRing);
    if (notchCorners.length !== 4) return null;
    notch = getBounds(notchCorners);
  }
  const describeSpan = (min: 'minX' | 'minY', max: 'maxX' | 'maxY'): PresetSpan => ({
    startM: bounds[min],
    sizeM: roundToMillimeter(bounds[max] - bounds[min]),
    notchOffsetM: roundToMillimeter(notch[min] - bounds[min]),
    notchSizeM: roundToMillimeter(notch[max] - notch[min]),
  });
  return { kind, width: describeSpan('minX', 'maxX'), depth: describeSpan('minY', 'maxY') };
}

function getFarWingSize({ sizeM, notchOffsetM, notchSizeM }: PresetSpan): number {
  return roundToMillimeter(sizeM - notchOffsetM - notchSizeM);
}

/** The values of `field` that leave each wing beside the notch at least MIN_WING_M. */
export function getPresetRange(preset: Preset, { dimension, measure }: PresetField): { minM: number; maxM?: number } {
  const span = preset[dimension];
  const wingsM = span.notchOffsetM > 0 && getFarWingSize(span) > 0 ? 2 * MIN_WING_M : MIN_WING_M;
  return measure === 'sizeM'
    ? { minM: roundToMillimeter(span.notchSizeM + wingsM) }
    : { minM: MIN_WALL_LENGTH_M, maxM: roundToMillimeter(span.sizeM - wingsM) };
}

/** The top left corner stays. A notch stays against the side that it opens to, or is centred between two wings. */
export function resizePreset(preset: Preset, { dimension, measure }: PresetField, valueM: number): Preset {
  const previousSpan = preset[dimension];
  const span = { ...previousSpan, [measure]: valueM };
  if (span.notchOffsetM === 0) return { ...preset, [dimension]: span };
  const wingsM = span.sizeM - span.notchSizeM;
  const notchOffsetM = getFarWingSize(previousSpan) === 0 ? wingsM : snapToGrid(wingsM / 2);
  return { ...preset, [dimension]: { ...span, notchOffsetM } };
}
