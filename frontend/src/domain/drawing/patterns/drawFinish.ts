import type { Appearance, Point, Polygon } from '@/types/entities';

import { createPatternTile } from './createPatternTile';
import type { PatternTile } from './primitives';
import { getCyclicItem, groupBy, sumBy } from '../../collections';
import { type Bounds, getBounds, getBoundsPolygon } from '../../geometry/bounds';
import { subtractPoints } from '../../geometry/point';
import { getEdges, getPolygonArea } from '../../geometry/polygon';
import { memoizeByIdentity } from '../../memoize';
import { mixColors } from '../color';
import { formatPathPoint, toDrawingUnits, tracePolygons } from '../path';
import { createGroup, createPath, type Shape } from '../shape';

/** The most pattern vertices in one surface, whatever its size. */
const MAX_VERTEX_COUNT = 26_000;
/** Translucent layers are grain and shading, which a large surface gives up sooner. */
const MAX_VERTEX_COUNT_FOR_GRAIN = 10_000;
const MIN_VISIBLE_SIZE_PT = 0.8;

interface Motif {
  readonly points: Polygon;
  readonly bounds: Bounds;
  /** A rectangle that spans the tile on an axis is drawn once across the surface, and not once for each tile. */
  readonly spansX: boolean;
  readonly spansY: boolean;
}

/** The polygons of a tile that share one path. */
interface Layer {
  readonly color: string;
  readonly opacity?: number;
  readonly motifs: readonly Motif[];
}

const getLayers = memoizeByIdentity((tile: PatternTile): Layer[] => {
  const motifs = tile.polygons.map((polygon) => {
    const bounds = getBounds(polygon.points);
    const isRectangle = getPolygonArea(polygon.points) === getPolygonArea(getBoundsPolygon(bounds));
    const spansX = isRectangle && bounds.minX === 0 && bounds.maxX === tile.widthM;
    const spansY = isRectangle && bounds.minY === 0 && bounds.maxY === tile.heightM;
    return { ...polygon, bounds, spansX, spansY };
  });
  const groups = groupBy(motifs, ({ color, opacity, spansX, spansY }) => `${color} ${opacity} ${spansX || spansY}`);
  return [...groups.values()].map((group) => {
    const { color, opacity } = getCyclicItem(group, 0);
    return { color, opacity, motifs: group };
  });
});

/** The tile columns and rows in which `motif` reaches into `surface`. */
function getRepeatRange({ bounds, spansX, spansY }: Motif, { widthM, heightM }: PatternTile, surface: Bounds) {
  const firstColumn = spansX ? 0 : Math.ceil((surface.minX - bounds.maxX) / widthM);
  const lastColumn = spansX ? 0 : Math.floor((surface.maxX - bounds.minX) / widthM);
  const firstRow = spansY ? 0 : Math.ceil((surface.minY - bounds.maxY) / heightM);
  const lastRow = spansY ? 0 : Math.floor((surface.maxY - bounds.minY) / heightM);
  return {
    firstColumn,
    lastColumn,
    firstRow,
    lastRow,
    count: (lastColumn - firstColumn + 1) * (lastRow - firstRow + 1),
  };
}

function stretchMotif({ points, bounds, spansX, spansY }: Motif, surface: Bounds): Polygon {
  if (!spansX && !spansY) return points;
  const { minX, maxX } = spansX ? surface : bounds;
  const { minY, maxY } = spansY ? surface : bounds;
  return getBoundsPolygon({ minX, minY, maxX, maxY });
}

function traceRelativeLine(delta: Point): string {
  if (delta.y === 0) return `h${toDrawingUnits(delta.x)}`;
  if (delta.x === 0) return `v${toDrawingUnits(delta.y)}`;
  return `l${formatPathPoint(delta)}`;
}

/** Relative commands are the same in every repeat of a polygon, on every surface. */
const traceRelativeOutline = memoizeByIdentity((polygon: Polygon) =>
  getEdges(polygon)
    .slice(0, -1)
    .map(({ start, end }) => traceRelativeLine(subtractPoints(end, start)))
    .join(''),
);

function traceRepeats(motif: Motif, tile: PatternTile, surface: Bounds): string {
  const { firstColumn, lastColumn, firstRow, lastRow, count } = getRepeatRange(motif, tile, surface);
  if (count === 0) return '';
  const points = stretchMotif(motif, surface);
  const { x, y } = getCyclicItem(points, 0);
  const outline = traceRelativeOutline(points);

  let pathData = '';
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      pathData += `M${formatPathPoint({ x: x + column * tile.widthM, y: y + row * tile.heightM })}${outline}Z`;
    }
  }
  return pathData;
}

function drawLayer({ color, opacity, motifs }: Layer, tile: PatternTile, surface: Bounds): Shape {
  const maxSizeM = Math.max(
    ...motifs.map(({ bounds }) => Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY)),
  );
  return createPath(motifs.map((motif) => traceRepeats(motif, tile, surface)).join(''), {
    fill: color,
    fillOpacity: opacity,
    minPointsPerMeter: MIN_VISIBLE_SIZE_PT / maxSizeM,
  });
}

function getCoverageRatio({ motifs, opacity = 1 }: Layer, tile: PatternTile): number {
  return opacity * Math.min(1, sumBy(motifs, ({ points }) => getPolygonArea(points)) / (tile.widthM * tile.heightM));
}

/**
 * Fills `rings` (even-odd) with a finish at true scale, anchored to the origin, with one path for each colour.
 * A layer that would exceed its vertex limit is blended into the base fill, so the overall colour holds.
 */
export function drawFinish(appearance: Appearance | undefined, rings: readonly Polygon[]): Shape {
  const tile = createPatternTile(appearance);
  const surface = getBounds(rings.flat());
  const layerShapes: Shape[] = [];
  let baseColor = tile.baseColor;
  let drawnVertexCount = 0;

  for (const layer of getLayers(tile)) {
    const vertexCount = sumBy(
      layer.motifs,
      (motif) => motif.points.length * getRepeatRange(motif, tile, surface).count,
    );
    const maxVertexCount = layer.opacity === undefined ? MAX_VERTEX_COUNT : MAX_VERTEX_COUNT_FOR_GRAIN;
    if (drawnVertexCount + vertexCount <= maxVertexCount) {
      drawnVertexCount += vertexCount;
      layerShapes.push(drawLayer(layer, tile, surface));
    } else {
      baseColor = mixColors(baseColor, layer.color, getCoverageRatio(layer, tile));
    }
  }

  const outline = tracePolygons(rings);
  const base = createPath(outline, { fill: baseColor, fillRule: 'evenodd' });
  return layerShapes.length === 0 ? base : createGroup([base, createGroup(layerShapes, { clipPathData: outline })]);
}
