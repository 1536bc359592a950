import * as z from 'zod/mini';

import { createId } from '@/domain/design/createId';
import { countBedrooms } from '@/domain/design/selectors';
import { calculateBuiltArea } from '@/domain/estimate/calculateAreas';
import type { Design } from '@/types/entities';

const totalSchema = z.object({
  /** Identifies the prices and formulas behind `amount`. */
  pricingKey: z.string(),
  amount: z.number(),
  isComplete: z.boolean(),
});

const revisionSchema = z.object({
  id: z.string(),
  /** The `version` inside the content: that of the downloaded copy which it descends from, or 0. */
  baseVersion: z.int(),
  name: z.string(),
  status: z.enum(['draft', 'complete']),
  floors: z.int(),
  bedroomCount: z.int(),
  builtAreaM2: z.number(),
  updatedAt: z.string(),
  total: z.nullable(totalSchema),
});

export const designRecordSchema = z.object({
  id: z.string(),
  /** The server version that the next upload builds on. */
  version: z.int(),
  revision: revisionSchema,
  /** The revision that the server holds as `version`. */
  syncedRevisionId: z.nullable(z.string()),
  /** A PUT that has had no answer. It is repeated unchanged before any later revision is sent. */
  upload: z.nullable(z.object({ idempotencyKey: z.string(), revisionId: z.string(), version: z.int() })),
  conflict: z.nullable(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('edited'), revision: revisionSchema }),
      z.object({ kind: z.literal('deleted'), deletedAt: z.string() }),
    ]),
  ),
  /** Why the server refused the last upload. */
  rejection: z.nullable(z.enum(['designLimit', 'invalidDesign'])),
  /** True from a local delete until the server confirms it. */
  isDeleted: z.boolean(),
  /** The server's picture of `revision`. Null while that picture has yet to be uploaded. */
  thumbnailKey: z.nullable(z.string()),
});

/** One immutable state of a design, with the figures that a list shows. Its content is stored under its own key. */
export type Revision = z.infer<typeof revisionSchema>;
export type DesignTotal = z.infer<typeof totalSchema>;
/** The small record that holds a design's sync state and points at its revisions. */
export type DesignRecord = z.infer<typeof designRecordSchema>;
export type SyncState = 'synced' | 'pending' | 'conflict';

export type DatedDesign = Design & { readonly updatedAt: string };

export function createRevision(design: DatedDesign): Revision {
  return {
    id: createId(),
    baseVersion: design.version,
    name: design.name,
    status: design.status,
    floors: design.floors,
    bedroomCount: countBedrooms(design),
    builtAreaM2: calculateBuiltArea(design),
    updatedAt: design.updatedAt,
    total: null,
  };
}

export function getSyncState(record: DesignRecord): SyncState {
  if (record.conflict) return 'conflict';
  return record.syncedRevisionId === record.revision.id && !record.isDeleted ? 'synced' : 'pending';
}

export function listRevisionIds({ revision, upload, conflict }: DesignRecord): string[] {
  const conflictRevisionId = conflict?.kind === 'edited' ? conflict.revision.id : undefined;
  return [revision.id, upload?.revisionId, conflictRevisionId].filter((revisionId) => revisionId !== undefined);
}
