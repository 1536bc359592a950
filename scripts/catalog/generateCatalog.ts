import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sampleCatalog } from './sampleCatalog';

const SEED_DIRECTORY = path.join(__dirname, '../../backend/seeds');

mkdirSync(SEED_DIRECTORY, { recursive: true });
writeFileSync(path.join(SEED_DIRECTORY, 'catalog.json'), `${JSON.stringify(sampleCatalog, null, 2)}\n`);
