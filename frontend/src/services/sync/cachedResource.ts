import * as v from 'valibot';

import { createId } from '@/domain/design/createId';

import type { TaggedResource } from '../api/apiClient';
import { createDeviceValue } from '../storage/deviceStorage';
import { createTaskQueue } from '../storage/taskQueue';

/** Read-only server data with a copy on the phone. `onChange` gets each copy, with an id that is unique to it. */
export function createCachedResource<T>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  onChange: (data: T, revisionId: string) => void,
) {
  const storedCopy = createDeviceValue(
    name,
    v.object({ data: schema, etag: v.nullable(v.string()), revisionId: v.string() }),
  );
  const enqueueTask = createTaskQueue();
  let etag: string | null = null;

  return {
    restore: () =>
      enqueueTask(async () => {
        const copy = await storedCopy.read();
        etag = copy?.etag ?? null;
        if (copy) onChange(copy.data, copy.revisionId);
      }),
    refresh: (getIfChanged: (etag: string | null) => Promise<TaggedResource<T> | null>) =>
      enqueueTask(async () => {
        const resource = await getIfChanged(etag);
        if (!resource) return;
        const revisionId = createId();
        onChange(resource.data, revisionId);
        await storedCopy.write({ ...resource, revisionId });
        etag = resource.etag;
      }),
  };
}
