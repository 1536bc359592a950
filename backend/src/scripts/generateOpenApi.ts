import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';

import { catalogSchema } from '../schemas/catalog';
import { modelDesignSchema } from '../schemas/model';
import { userSchema } from '../schemas/user';

const document = new OpenApiGeneratorV31([catalogSchema, modelDesignSchema, userSchema]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Midmak API', version: '1.0.0' },
});

writeFileSync(path.join(__dirname, '../../openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
