import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildModel } from './build/buildModel';
import { HOUSES } from './houses';
import { NAJD_VILLA } from './houses/najdVilla';
import { openPictureRenderer } from './picture/openPictureRenderer';
import { sampleCatalog } from '../catalog/sampleCatalog';

const SEED_DIRECTORY = path.join(__dirname, '../../backend/seeds');
const MEDIA_DIRECTORY = path.join(SEED_DIRECTORY, 'media');
const HERO_PATH = path.join(__dirname, '../../frontend/assets/hero.png');
const GALLERY_PICTURE = { catalog: sampleCatalog, widthPx: 1080, mimeType: 'image/webp' } as const;
const HERO_PICTURE = { catalog: sampleCatalog, widthPx: 1000, mimeType: 'image/png' } as const;

async function generateModels(): Promise<void> {
  const models = HOUSES.map(buildModel);
  const lines = models.map((model) => JSON.stringify(model));
  writeFileSync(path.join(SEED_DIRECTORY, 'models.json'), `[\n${lines.join(',\n')}\n]\n`);

  const { renderPicture, close } = await openPictureRenderer();
  try {
    const imageDirectory = path.join(MEDIA_DIRECTORY, 'models');
    rmSync(imageDirectory, { recursive: true, force: true });
    mkdirSync(imageDirectory);
    for (const { imageKey, payload } of models) {
      writeFileSync(path.join(MEDIA_DIRECTORY, imageKey), await renderPicture({ ...GALLERY_PICTURE, design: payload }));
    }
    writeFileSync(HERO_PATH, await renderPicture({ ...HERO_PICTURE, design: buildModel(NAJD_VILLA).payload }));
  } finally {
    await close();
  }
  console.log(`Wrote ${models.length} models and their pictures to ${SEED_DIRECTORY}`);
}

void generateModels();
