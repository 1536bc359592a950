import { createApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import { getSyncState } from '@/services/storage/designRecord';
import { createSyncEngine } from '@/services/sync/syncEngine';

import { createMemoryStorage } from '../../../dev/fixtures/memoryStorage';

export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

let timeMs = Date.UTC(2027, 0, 1);

/** Its timers never fire, so a client syncs only when a test tells it to. */
const manualClock = { getTime: () => new Date((timeMs += 1000)), startTimer: () => () => undefined };

export async function dropRequest() {
  throw new ApiError('unreachable');
}

export async function dropResponse(sendRequest) {
  await sendRequest();
  throw new ApiError('timeout');
}

/** One phone: the real sync engine and API client, over storage in memory. */
export async function createSyncClient(server, email) {
  const { token, user } = await server.signIn(email);
  const api = createApiClient({ apiUrl: server.url, token });
  const interceptedApi = Object.fromEntries(
    Object.entries(api).map(([method, sendRequest]) => [
      method,
      (...requestArguments) => client.handleRequest(method, () => sendRequest(...requestArguments), requestArguments),
    ]),
  );
  const interceptors = new Map();

  const client = {
    api,
    userId: user.id,
    storage: createMemoryStorage(),
    thumbnailsByRevisionId: new Map(),
    requests: [],
    reportedErrors: [],
    outcomes: [],
    engine: null,

    handleRequest(method, sendRequest, requestArguments) {
      client.requests.push({ method, requestArguments });
      const intercept = interceptors.get(method);
      interceptors.delete(method);
      return intercept ? intercept(sendRequest) : sendRequest();
    },
    /** `intercept` takes the place of the next call of `method`, and gets a function that sends the request. */
    interceptNext: (method, intercept) => interceptors.set(method, intercept),

    /** Discards all state in memory, as a restart of the app does. */
    async restart() {
      client.storage.failAfterWrites(Infinity);
      client.engine = createSyncEngine({
        userId: user.id,
        storage: client.storage,
        api: interceptedApi,
        clock: manualClock,
        readThumbnail: async (designId, revisionId) => client.thumbnailsByRevisionId.get(revisionId) ?? null,
        reportError: (error) => client.reportedErrors.push(error),
        onPassFinished: (outcome) => client.outcomes.push(outcome),
      });
      await client.engine.repository.open();
    },

    sync: () => client.engine.syncNow(),
    findRecord: (designId) => client.engine.repository.findRecord(designId),
    readDesign: (designId) => client.engine.repository.readDesign(designId),
    readServerCopy: (designId) =>
      client.engine.repository.readRevision(designId, client.findRecord(designId).conflict?.revision?.id),
    getSyncState: (designId) => getSyncState(client.findRecord(designId)),
    listRecords: () => client.engine.repository.listRecords().filter((record) => !record.isDeleted),
    listNames: () => client.listRecords().map((record) => record.revision.name),
    editDesign: async (designId, changes) =>
      client.engine.saveDesign({ ...(await client.readDesign(designId)), ...changes }),
    listServerDesigns: async () => (await api.listDesignChanges(null)).designs,
  };
  await client.restart();
  return client;
}
