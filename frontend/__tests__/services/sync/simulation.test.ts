// SYNC_SCHEDULE_COUNT=1000 npm run test:app -- simulation
import { createRange, groupBy } from '@/domain/collections';

import { startTestServer } from '../../../../dev/server/testServer';
import { listEditIds, runSchedule } from '../../support/syncSimulation';

const scheduleCount = Number(process.env.SYNC_SCHEDULE_COUNT ?? 15);
const events = [];
let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(async () => {
  await server.close();
  if (!process.env.SYNC_SCHEDULE_COUNT) return;
  const eventCounts = [...groupBy(events, String)].map(([event, occurrences]) => `${event}: ${occurrences.length}`);
  process.stdout.write(`${eventCounts.sort().join('\n')}\n`);
});

async function describeClientDesigns(client) {
  const entries = client.listRecords().map(async ({ id, version }) => {
    const editIds = listEditIds(await client.readDesign(id));
    return [id, { version, syncState: client.getSyncState(id), editIds }];
  });
  return Object.fromEntries(await Promise.all(entries));
}

describe.each(createRange(scheduleCount))('schedule with seed %i', (seed) => {
  let clients;
  let log;
  let serverDesigns;

  beforeAll(async () => {
    ({ clients, log } = await runSchedule(server, seed));
    serverDesigns = await clients[0].listServerDesigns();
    events.push(...log.events);
  });

  test("every client converges on the server's designs", async () => {
    const expectedDesigns = Object.fromEntries(
      serverDesigns.map((design) => [
        design.id,
        { version: design.version, syncState: 'synced', editIds: listEditIds(design) },
      ]),
    );

    for (const client of clients) expect(await describeClientDesigns(client)).toEqual(expectedDesigns);
  });

  test("no edit disappears without a delete or a customer's choice", () => {
    const explainedIds = new Set([...serverDesigns.flatMap(listEditIds), ...log.discardedEditIds]);

    expect(log.savedEditIds.filter((editId) => !explainedIds.has(editId))).toEqual([]);
  });

  test('no deleted design returns', () => {
    expect(serverDesigns.filter(({ id }) => log.deletedDesignIds.includes(id))).toEqual([]);
  });

  test('each conflict has edits on both sides', () => {
    expect(log.falseConflictCount).toBe(0);
  });
});
