import { drawOpeningFront } from '@/domain/drawing/fronts/drawOpeningFront';
import { drawItemPicture } from '@/domain/drawing/itemPicture';
import { serializePicture } from '@/domain/drawing/svgMarkup';

import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';

test('no two sample items have the same picture', () => {
  const pictures = sampleCatalog.items.map((item) => JSON.stringify(drawItemPicture(item)));
  expect(new Set(pictures).size).toBe(sampleCatalog.items.length);
});

test('every sample picture has finite geometry', () => {
  const markup = sampleCatalog.items.map((item) => serializePicture(drawItemPicture(item), 100, 100)).join('');
  expect(markup.match(/NaN|Infinity|undefined/)).toBeNull();
});

test('an item with no appearance has no picture', () => {
  expect(drawItemPicture({ ...getSampleItem('ceramic-tile'), appearance: undefined })).toBeNull();
});

test('the frame of a window with no appearance fills the opening', () => {
  const [frame] = drawOpeningFront(undefined, 'window', 1.6, 1.4);
  expect(frame.pathData).toBe('M0 0h160v140h-160v-140Z');
});

test.each([
  [0.9, 1],
  [1.6, 2],
])('the front of a door of %d m has %i leaves', (widthM, expectedCount) => {
  const [, leaves] = drawOpeningFront(undefined, 'door', widthM, 2.1);
  expect(leaves.pathData.match(/M/g)).toHaveLength(expectedCount);
});
