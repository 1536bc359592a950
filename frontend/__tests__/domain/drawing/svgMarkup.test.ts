import { fitPicture } from '@/domain/drawing/picture';
import { createGroup, createPath } from '@/domain/drawing/shape';
import { serializePicture, serializeShapes } from '@/domain/drawing/svgMarkup';

const BOUNDS = { minX: 0, minY: 0, maxX: 10, maxY: 10 };

test('a stroke width in points is converted to drawing units', () => {
  const line = createPath('M0 0L1 1', { stroke: '#000000', strokeWidthPt: 2 });
  expect(serializeShapes([line], 50)).toBe('<path d="M0 0L1 1" fill="none" stroke="#000000" stroke-width="4"/>');
});

test('a path that is too fine for the scale is left out', () => {
  expect(serializeShapes([createPath('M0 0L1 1', { minPointsPerMeter: 40 })], 39)).toBe('');
});

test('a transform becomes a matrix', () => {
  expect(serializeShapes([createGroup([], { transform: [1, 0, 0, 1, 5, 6] })], 50)).toBe(
    '<g transform="matrix(1 0 0 1 5 6)"></g>',
  );
});

test('two drawings in one document do not share a clip id', () => {
  const group = createGroup([], { clipPathData: 'M0 0L1 1Z' });
  const getClipId = () => /id="(\w+)"/.exec(serializeShapes([group], 50))[1];
  expect(getClipId()).not.toBe(getClipId());
});

test('a picture is centred in a wider viewport', () => {
  expect(serializePicture({ shapes: [], bounds: BOUNDS }, 200, 100)).toContain('viewBox="-500 0 2000 1000"');
});

test('a covering picture is cropped to the viewport', () => {
  expect(fitPicture({ bounds: BOUNDS, fit: 'cover' }, 200, 100)).toEqual({
    pointsPerMeter: 20,
    visibleBounds: { minX: 0, minY: 2.5, maxX: 10, maxY: 7.5 },
  });
});
