import { formatViewBox } from './path';
import { getPathAttributes, isPathVisible, type Shape } from './shape';
import { type Bounds, getBoundsCenter } from '../geometry/bounds';

/** Shapes with the part of the plane that frames them. */
export interface Picture {
  readonly shapes: readonly Shape[];
  readonly bounds: Bounds;
  /** "contain", the default, shows all of `bounds`. "cover" fills the viewport and crops the rest. */
  readonly fit?: 'contain' | 'cover';
}

// Ids are global in an HTML document, which can hold the markup of several calls.
let clipCount = 0;

function serializeAttributes(attributes: Record<string, string | number | undefined>): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`)
    .join('');
}

function serializeShape(shape: Shape, pointsPerMeter: number): string {
  if (shape.kind === 'path') {
    if (!isPathVisible(shape, pointsPerMeter)) return '';
    return `<path${serializeAttributes(getPathAttributes(shape, pointsPerMeter))}/>`;
  }
  let content = serializeShapes(shape.children, pointsPerMeter);
  if (shape.clipPathData) {
    const clipId = `clip${clipCount++}`;
    const clipPath = `<clipPath id="${clipId}"><path d="${shape.clipPathData}" clip-rule="evenodd"/></clipPath>`;
    content = `${clipPath}<g clip-path="url(#${clipId})">${content}</g>`;
  }
  return shape.transform ? `<g transform="matrix(${shape.transform.join(' ')})">${content}</g>` : content;
}

/** SVG elements in drawing units, for a drawing shown at `pointsPerMeter`. */
export function serializeShapes(shapes: readonly Shape[], pointsPerMeter: number): string {
  return shapes.map((shape) => serializeShape(shape, pointsPerMeter)).join('');
}

/** Centres `picture` in a viewport of `widthPt` by `heightPt`. */
export function fitPicture({ bounds, fit }: Omit<Picture, 'shapes'>, widthPt: number, heightPt: number) {
  const scales = [widthPt / (bounds.maxX - bounds.minX), heightPt / (bounds.maxY - bounds.minY)];
  const pointsPerMeter = fit === 'cover' ? Math.max(...scales) : Math.min(...scales);
  const { x, y } = getBoundsCenter(bounds);
  const halfWidthM = widthPt / pointsPerMeter / 2;
  const halfHeightM = heightPt / pointsPerMeter / 2;
  const visibleBounds = { minX: x - halfWidthM, minY: y - halfHeightM, maxX: x + halfWidthM, maxY: y + halfHeightM };
  return { pointsPerMeter, visibleBounds };
}

/** A whole `<svg>` element. */
export function serializePicture(picture: Picture, widthPt: number, heightPt: number): string {
  const { pointsPerMeter, visibleBounds } = fitPicture(picture, widthPt, heightPt);
  const attributes = `width="${widthPt}" height="${heightPt}" viewBox="${formatViewBox(visibleBounds)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${serializeShapes(picture.shapes, pointsPerMeter)}</svg>`;
}
