import { z } from 'zod';

import { designSchema } from './design';
import { errorSchema } from './error';

const thumbnailKeySchema = z
  .string()
  .describe('GET /media/{thumbnailKey} with the token returns the image. The key changes whenever the image does.');

export const storedDesignSchema = designSchema
  .extend({
    ownerId: z.string(),
    updatedAt: z.iso.datetime().describe('As sent by the phone, or the time of the PUT if it sent none.'),
    deletedAt: z.iso.datetime().nullable().describe('Null everywhere except in a designDeleted conflict.'),
    thumbnailKey: thumbnailKeySchema.nullable(),
  })
  .meta({ id: 'StoredDesign' });

const tombstoneSchema = z.object({ id: z.uuid(), deletedAt: z.iso.datetime() }).meta({ id: 'Tombstone' });

export const designChangesSchema = z
  .object({
    cursor: z.string().describe('Opaque. Send it as since once this response is stored on the phone.'),
    isReset: z
      .boolean()
      .describe(
        'True if since does not belong to this database, as after a restore from a backup. The response then lists ' +
          'everything, and the server may have lost accepted writes. The phone must upload each local design that ' +
          'is in neither list or whose server version is lower, and must treat any other design whose content ' +
          'differs as a conflict.',
      ),
    tombstones: z.array(tombstoneSchema).describe('Deleted designs. Absence from designs never means deletion.'),
    designs: z.array(storedDesignSchema).describe('Designs that are not deleted.'),
  })
  .meta({ id: 'DesignChanges' });

export const designConflictSchema = errorSchema
  .extend({
    design: z.union([storedDesignSchema, z.null()]).describe("The server's copy. Null if only a tombstone is left."),
    deletedAt: z.iso.datetime().nullable().describe('Set if code is designDeleted.'),
  })
  .meta({ id: 'DesignConflict' });

export const thumbnailSchema = z.object({ thumbnailKey: thumbnailKeySchema }).meta({ id: 'Thumbnail' });

export const designParamsSchema = z.object({ id: z.uuid() });

export const thumbnailParamsSchema = designParamsSchema.extend({ fileName: z.string() });

export const designsQuerySchema = z.object({
  since: z.string().max(64).optional().describe('The cursor of an earlier response for the same account.'),
});

export const putDesignHeadersSchema = z.object({
  'Idempotency-Key': z
    .string()
    .min(1)
    .max(128)
    .optional()
    .describe('New for each distinct body, and repeated with that body on each retry.'),
});
