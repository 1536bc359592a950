import { createRectangle } from '@/domain/geometry/bounds';
import { rasterizeTile } from '@/domain/scene/rasterizeTile';

/** One pixel is 1 mm. */
function rasterizeSquare(polygons, baseColor = '#000000') {
  const { width, pixels } = rasterizeTile({ widthM: 0.128, heightM: 0.128, baseColor, polygons });
  return (column, row) => [...new Uint8Array(pixels.buffer, 4 * (row * width + column), 4)];
}

test('bytes are in RGBA order', () => {
  expect(rasterizeSquare([], '#FA8010')(5, 5)).toEqual([250, 128, 16, 255]);
});

test('a polygon fills the pixels inside it and no others', () => {
  const getPixel = rasterizeSquare([{ points: createRectangle(0.01, 0.02, 0.03, 0.01), color: '#FFFFFF' }]);
  expect([9, 10, 39, 40].map((column) => getPixel(column, 25)[0])).toEqual([0, 255, 255, 0]);
});

test.each([
  ['vertical', createRectangle(0.01025, 0, 0.0005, 0.128)],
  ['horizontal', createRectangle(0, 0.01025, 0.128, 0.0005)],
])('a %s joint half a pixel wide shows at half strength', (_, points) => {
  expect(rasterizeSquare([{ points, color: '#C8C8C8' }])(10, 10)).toEqual([100, 100, 100, 255]);
});

test('a translucent polygon blends with each colour under it', () => {
  const getPixel = rasterizeSquare([
    { points: createRectangle(0.064, 0, 0.064, 0.128), color: '#0000C8' },
    { points: createRectangle(0, 0, 0.128, 0.128), color: '#C80000', opacity: 0.25 },
  ]);
  expect([getPixel(63, 5), getPixel(64, 5)]).toEqual([
    [50, 0, 0, 255],
    [50, 0, 150, 255],
  ]);
});

test('a large tile is limited to 512 pixels a side', () => {
  const bitmap = rasterizeTile({ widthM: 20, heightM: 0.8, baseColor: '#FFFFFF', polygons: [] });
  expect([bitmap.width, bitmap.height]).toEqual([512, 256]);
});
