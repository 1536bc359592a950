import type { Polygon } from '@/types/entities';

import { getCyclicItem } from '../collections';
import { parseColor } from '../drawing/color';
import type { PatternTile } from '../drawing/patterns/primitives';
import { getBounds } from '../geometry/bounds';

/** Each pixel is RGBA in little-endian byte order. Rows run from the top of the tile. */
export interface Bitmap {
  readonly width: number;
  readonly height: number;
  readonly pixels: Uint32Array;
}

const PIXELS_PER_METER = 300;
const MIN_SIZE = 128;
const MAX_SIZE = 512;
const OPAQUE_ALPHA = 0xff000000;
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0xff00;

/** A power of two, so that every mipmap level repeats seamlessly. */
function getPixelCount(lengthM: number): number {
  return Math.min(MAX_SIZE, Math.max(MIN_SIZE, 2 ** Math.round(Math.log2(lengthM * PIXELS_PER_METER))));
}

function packColor(color: string): number {
  const [red, green, blue] = parseColor(color);
  return OPAQUE_ALPHA | (blue << 16) | (green << 8) | red;
}

/** Red and blue are blended in one multiplication, because each has eight spare bits above it. */
function blendPixel(background: number, color: number, opacity: number): number {
  const weight = (opacity * 256 + 0.5) | 0;
  const redBlue = (color & RED_BLUE_MASK) * weight + (background & RED_BLUE_MASK) * (256 - weight) + 0x800080;
  const green = (color & GREEN_MASK) * weight + (background & GREEN_MASK) * (256 - weight) + 0x8000;
  return OPAQUE_ALPHA | ((redBlue >>> 8) & RED_BLUE_MASK) | ((green >>> 8) & GREEN_MASK);
}

/** `start` and `end` are fractional indexes into `pixels`. A partly covered pixel is blended in proportion. */
function fillSpan(pixels: Uint32Array, start: number, end: number, color: number, opacity: number): void {
  if (end <= start) return;
  const first = Math.floor(start);
  const last = Math.ceil(end) - 1;
  pixels[first] = blendPixel(pixels[first] ?? 0, color, opacity * (Math.min(end, first + 1) - start));
  if (last === first) return;
  pixels[last] = blendPixel(pixels[last] ?? 0, color, opacity * (end - last));

  // Each run of equal pixels is blended once and written by a native fill, which matters without a JIT.
  for (let runStart = first + 1; runStart < last;) {
    const background = pixels[runStart] ?? 0;
    let runEnd = opacity === 1 ? last : runStart + 1;
    while (runEnd < last && pixels[runEnd] === background) runEnd++;
    pixels.fill(blendPixel(background, color, opacity), runStart, runEnd);
    runStart = runEnd;
  }
}

/** `polygon` is in pixels. Coverage is exact for upright rectangles, so joints thinner than a pixel stay even. */
function fillPolygon({ width, height, pixels }: Bitmap, polygon: Polygon, color: number, opacity: number): void {
  const { minY, maxY } = getBounds(polygon);
  let previous = getCyclicItem(polygon, -1);
  for (let row = Math.max(0, Math.floor(minY)); row < maxY && row < height; row++) {
    const top = Math.max(row, minY);
    const bottom = Math.min(row + 1, maxY);
    const y = (top + bottom) / 2;
    const crossings: number[] = [];
    for (const vertex of polygon) {
      if (vertex.y > y !== previous.y > y) {
        crossings.push(row * width + vertex.x + ((previous.x - vertex.x) * (y - vertex.y)) / (previous.y - vertex.y));
      }
      previous = vertex;
    }
    if (crossings.length > 2) crossings.sort((a, b) => a - b);
    for (let index = 0; index < crossings.length; index += 2) {
      const a = crossings[index] ?? 0;
      const b = crossings[index + 1] ?? 0;
      fillSpan(pixels, Math.min(a, b), Math.max(a, b), color, opacity * (bottom - top));
    }
  }
}

export function rasterizeTile({ widthM, heightM, baseColor, polygons }: PatternTile): Bitmap {
  const width = getPixelCount(widthM);
  const height = getPixelCount(heightM);
  const bitmap = { width, height, pixels: new Uint32Array(width * height).fill(packColor(baseColor)) };
  for (const { points, color, opacity = 1 } of polygons) {
    const polygon = points.map(({ x, y }) => ({ x: (x / widthM) * width, y: (y / heightM) * height }));
    fillPolygon(bitmap, polygon, packColor(color), opacity);
  }
  return bitmap;
}
