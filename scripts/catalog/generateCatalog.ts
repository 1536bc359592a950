import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { drawItemPicture } from '@/domain/drawing/itemPicture';
import { serializePicture } from '@/domain/drawing/svgMarkup';

import { sampleCatalog } from './sampleCatalog';
import { SEED_DIRECTORY, SEED_MEDIA_DIRECTORY } from '../seedDirectories';

const IMAGE_DIRECTORY = path.join(SEED_MEDIA_DIRECTORY, 'catalog');
const IMAGE_SIZE_PX = 128;

rmSync(IMAGE_DIRECTORY, { recursive: true, force: true });
mkdirSync(IMAGE_DIRECTORY, { recursive: true });

for (const item of sampleCatalog.items) {
  const picture = drawItemPicture(item);
  if (!picture || !item.imageKey) throw new Error(`Sample item "${item.nameEn}" needs an appearance and an imageKey`);
  const renderer = new Resvg(serializePicture(picture, IMAGE_SIZE_PX, IMAGE_SIZE_PX), {
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(SEED_MEDIA_DIRECTORY, item.imageKey), renderer.render().asPng());
}

writeFileSync(path.join(SEED_DIRECTORY, 'catalog.json'), `${JSON.stringify(sampleCatalog, null, 2)}\n`);
console.log(`Wrote ${sampleCatalog.items.length} items and their images to ${SEED_DIRECTORY}`);
