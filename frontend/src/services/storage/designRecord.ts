import * as v from 'valibot';

import { createId } from '@/domain/design/createId';
import { countBedrooms } from '@/domain/design/selectors';
import { calculateBuiltArea } from '@/domain/estimate/calculateAreas';
import type { Design } from '@/types/entities';

const totalSchema = v.object({
  /** Identifies the prices and formulas behind `amount`. */
  pricingKey: v.string(),
  amount: v.number(),
  isComplete: v.boolean(),
});

const revisionSchema = v.object({
  id: v.string(),
  /** The `version` inside the content: that of the downloaded copy which it descends from, or 0. */
  baseVersion: v.pipe(v.number(), v.integer()),
  name: v.string(),
  status: v.picklist(['draft', 'complete']),
  floors: v.pipe(v.number(), v.integer()),
  bedroomCount: v.pipe(v.number(), v.integer()),
  builtAreaM2: v.number(),
  updatedAt: v.string(),
  total: v.nullable(totalSchema),
});

export const designRecordSchema = v.object({
  id: v.string(),
  /** The server version that the next upload builds on. */
  version: v.pipe(v.number(), v.integer()),
  revision: revisionSchema,
  /** The revision that the server holds as `version`. */
  syncedRevisionId: v.nullable(v.string()),
  /** A PUT that has had no answer. It is repeated unchanged before any later revision is sent. */
  upload: v.nullable(
    v.object({ idempotencyKey: v.string(), revisionId: v.string(), version: v.pipe(v.number(), v.integer()) }),
  ),
  conflict: v.nullable(
    v.variant('kind', [
      v.object({ kind: v.literal('edited'), revision: revisionSchema }),
      v.object({ kind: v.literal('deleted'), deletedAt: v.string() }),
    ]),
  ),
  /** Why the server refused the last upload. */
  rejection: v.nullable(v.picklist(['designLimit', 'invalidDesign'])),
  /** True from a local delete until the server confirms it. */
  isDeleted: v.boolean(),
  /** The server's picture of `revision`. Null while that picture has yet to be uploaded. */
  thumbnailKey: v.nullable(v.string()),
});

/** One immutable state of a design, with the figures that a list shows. Its content is stored under its own key. */
export type Revision = v.InferOutput<typeof revisionSchema>;
export type DesignTotal = v.InferOutput<typeof totalSchema>;
/** The small record that holds a design's sync state and points at its revisions. */
export type DesignRecord = v.InferOutput<typeof designRecordSchema>;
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
