import { listActiveItems } from '@/domain/catalog/lookup';
import { drawRoomPerspective } from '@/domain/drawing/drawRoomPerspective';
import { createPatternTile } from '@/domain/drawing/patterns/createPatternTile';
import { serializePicture } from '@/domain/drawing/svgMarkup';

import { getSampleItem, sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { changeSampleItem, createCornerRoomHouse } from '../../support/estimateFixtures';

const FINISH_SLUGS = ['oak-parquet', 'metro-tile', 'carved-gypsum'];
const design = createCornerRoomHouse({ rooms: [['bedroom', 7, 7, FINISH_SLUGS]] });
const [room] = design.rooms;

const getMarkup = (catalog, drawnRoom = room) =>
  serializePicture(drawRoomPerspective(design, catalog, drawnRoom), 300, 200);

test.each(FINISH_SLUGS)('the preview shows the finish "%s"', (slug) => {
  expect(getMarkup(sampleCatalog)).toContain(createPatternTile(getSampleItem(slug).appearance).baseColor);
});

test('every sample floor finish projects to finite coordinates', () => {
  for (const { id } of listActiveItems(sampleCatalog, 'finish', 'floor')) {
    expect(
      getMarkup(sampleCatalog, { ...room, floorFinishId: id, wallFinishId: null, ceilingFinishId: null }),
    ).not.toMatch(/NaN|Infinity/);
  }
});

test('a 3 cm mosaic stays under 400 kB of markup', () => {
  const appearance = { key: 'mosaic', colors: ['#22AABB'], moduleWidthM: 0.03 };

  expect(getMarkup(changeSampleItem('metro-tile', { appearance })).length).toBeLessThan(400_000);
});
