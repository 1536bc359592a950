import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { loadConfig, storageConfigSchema } from '../config';
import { runMain } from '../runMain';
import { publishModel } from '../services/publishModel';
import { openStorage } from '../storage';

const USAGE = `Usage: npm run publish-model -- --design <id> --name-en <name> --name-ar <name> --built-area <m2>
         [--image <PNG file>] [--room "<English name>=<Arabic name>"]...`;

const nameSchema = z.string('is required').trim().min(1, 'is blank').max(60, 'exceeds 60 characters');

const argumentsSchema = z.object({
  design: z.uuid('must be the id of a design'),
  'name-en': nameSchema,
  'name-ar': nameSchema,
  'built-area': z.coerce.number('must be a number such as 312.5').positive(),
  image: z.string().optional(),
  room: z
    .array(
      z
        .string()
        .transform((text) => text.split('='))
        .pipe(z.tuple([nameSchema, nameSchema], 'must be "<English name>=<Arabic name>"')),
    )
    .default([]),
});

function readArguments() {
  const { values } = parseArgs({
    options: {
      design: { type: 'string' },
      'name-en': { type: 'string' },
      'name-ar': { type: 'string' },
      'built-area': { type: 'string' },
      image: { type: 'string' },
      room: { type: 'string', multiple: true },
    },
  });
  const result = argumentsSchema.safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => `--${String(issue.path[0])} ${issue.message}`);
  throw new Error([...messages, USAGE].join('\n'));
}

runMain(() => {
  const values = readArguments();
  const storage = openStorage(loadConfig(storageConfigSchema));
  const model = publishModel(storage, {
    designId: values.design,
    nameEn: values['name-en'],
    nameAr: values['name-ar'],
    builtAreaM2: values['built-area'],
    roomTranslations: values.room.map(([nameEn, nameAr]) => ({ nameEn, nameAr })),
    image: values.image ? readFileSync(values.image) : undefined,
  });
  storage.database.close();
  console.log(`Published model ${model.id} (bedrooms: ${model.bedrooms}, floors: ${model.floors})`);
});
