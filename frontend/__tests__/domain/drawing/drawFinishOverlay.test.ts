import { getFloorLayout } from '@/domain/design/floorLayout';
import { drawFinishOverlay } from '@/domain/drawing/drawFinishOverlay';
import { serializeShapes } from '@/domain/drawing/svgMarkup';

import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { createCornerRoomHouse } from '../../support/estimateFixtures';

const design = createCornerRoomHouse({
  facadeSlugs: ['sand-facade-paint'],
  rooms: [['bedroom', 7, 7, ['ceramic-tile', 'greige-paint', 'ceiling-paint']]],
});
const drawOverlay = (kind) => drawFinishOverlay(getFloorLayout(design, 1), sampleCatalog, kind);

test.each([
  ['facade', 'sand-facade-paint'],
  ['wall', 'greige-paint'],
  ['ceiling', 'ceiling-paint'],
])('the %s overlay shows the colour of its finish', (kind, slug) => {
  expect(serializeShapes(drawOverlay(kind), 30)).toContain(getSampleItem(slug).appearance.colors[0]);
});

test('a facade strip lies outside its wall', () => {
  expect(drawOverlay('facade')[0].pathData).toBe('M500 480L1500 480');
});

test('floors have no overlay, because the plan shows them', () => {
  expect(drawOverlay('floor')).toEqual([]);
});
