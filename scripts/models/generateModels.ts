import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildModel } from './build/buildModel';
import { HOUSES } from './houses';
import { openPictureRenderer } from './picture/openPictureRenderer';
import { sampleCatalog } from '../catalog/sampleCatalog';
import { SEED_DIRECTORY, SEED_MEDIA_DIRECTORY } from '../seedDirectories';

const HERO_PATH = path.join(__dirname, '../../frontend/assets/hero.webp');
const HERO_IMAGE_KEY = 'models/najd-villa.webp';

async function generateModels(): Promise<void> {
  const models = HOUSES.map(buildModel);
  const lines = models.map((model) => JSON.stringify(model));
  writeFileSync(path.join(SEED_DIRECTORY, 'models.json'), `[\n${lines.join(',\n')}\n]\n`);

  const { renderPicture, close } = await openPictureRenderer();
  try {
    const imageDirectory = path.join(SEED_MEDIA_DIRECTORY, 'models');
    rmSync(imageDirectory, { recursive: true, force: true });
    mkdirSync(imageDirectory);
    for (const { imageKey, payload } of models) {
      writeFileSync(
        path.join(SEED_MEDIA_DIRECTORY, imageKey),
        await renderPicture({ design: payload, catalog: sampleCatalog }),
      );
    }
  } finally {
    await close();
  }
  copyFileSync(path.join(SEED_MEDIA_DIRECTORY, HERO_IMAGE_KEY), HERO_PATH);
  console.log(`Wrote ${models.length} models and their pictures to ${SEED_DIRECTORY}`);
}

void generateModels();
