import { formatViewBox } from './path';
import { fitPicture, type Picture } from './picture';
import { getPathAttributes, isPathVisible, type Shape } from './shape';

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

/** A whole `<svg>` element. */
export function serializePicture(picture: Picture, widthPt: number, heightPt: number): string {
  const { pointsPerMeter, visibleBounds } = fitPicture(picture, widthPt, heightPt);
  const attributes = `width="${widthPt}" height="${heightPt}" viewBox="${formatViewBox(visibleBounds)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${serializeShapes(picture.shapes, pointsPerMeter)}</svg>`;
}
