// Each simulated edit adds furniture with a new catalogItemId, so a design and its copies list the edits they contain.
import { createHash, randomUUID } from 'node:crypto';

import { createRange } from '@/domain/collections';

import { createSyncClient, dropRequest, dropResponse } from './syncClient';
import { createSmallDesign } from '../../../dev/fixtures/smallDesign';

const STEP_COUNT = 50;

export const listEditIds = (design) => design?.furniture.map((placement) => placement.catalogItemId) ?? [];

const subtractIds = (ids, otherIds) => ids.filter((id) => !otherIds.includes(id));

function createRandom(seed) {
  let drawCount = 0;
  const drawRatio = () => createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    drawChance: (probability) => drawRatio() < probability,
    pickItem: (items) => items[Math.floor(drawRatio() * items.length)],
  };
}

/** Runs one random schedule of actions and faults on two or three clients, then lets them settle without faults. */
export async function runSchedule(server, seed) {
  const { drawChance, pickItem } = createRandom(seed);
  const email = `${randomUUID()}@example.com`;
  const clients = await Promise.all(createRange(pickItem([2, 3])).map(() => createSyncClient(server, email)));
  const log = { savedEditIds: [], discardedEditIds: [], deletedDesignIds: [], falseConflictCount: 0, events: [] };
  const acceptedDesigns = new Map();
  const delayedRequests = [];
  let hasFaults = true;

  async function saveEdit(client, design) {
    const editId = randomUUID();
    const placement = { id: editId, catalogItemId: editId, roomId: null, x: 8, y: 8, rotation: 0, colorCode: '' };
    const editedDesign = { ...design, furniture: [...design.furniture, placement] };
    await client.engine.saveDesign(editedDesign);
    client.openDesign = editedDesign;
    log.savedEditIds.push(editId);
    log.events.push('edit');
  }

  async function editDesign(client) {
    // An open editor goes on editing its own copy, whatever sync has done to the stored one.
    if (client.openDesign && drawChance(0.5)) return saveEdit(client, client.openDesign);
    const record = drawChance(0.9) && pickItem(client.listRecords());
    return saveEdit(client, record ? await client.readDesign(record.id) : createSmallDesign());
  }

  async function deleteDesign(client) {
    const record = pickItem(client.listRecords());
    if (!record) return;
    const design = await client.readDesign(record.id);
    await client.engine.deleteDesign(record.id);
    client.openDesign = null;
    log.deletedDesignIds.push(record.id);
    log.discardedEditIds.push(...listEditIds(design));
    log.events.push('delete');
  }

  async function resolveConflict(client) {
    const record = pickItem(client.listRecords().filter(({ conflict }) => conflict));
    if (!record) return;
    const localIds = listEditIds(await client.readDesign(record.id));
    const serverIds = listEditIds(await client.readServerCopy(record.id));
    const [localOnlyIds, serverOnlyIds] = [subtractIds(localIds, serverIds), subtractIds(serverIds, localIds)];
    if (record.conflict.kind === 'edited' && (localOnlyIds.length === 0 || serverOnlyIds.length === 0)) {
      log.falseConflictCount += 1;
    }

    const choice = pickItem(['keepMine', 'keepServer']);
    await client.engine[choice](record.id);
    client.openDesign = null;
    log.discardedEditIds.push(...(choice === 'keepMine' ? serverOnlyIds : localOnlyIds));
    log.events.push(`${choice} (${record.conflict.kind})`);
  }

  async function syncClient(client) {
    if (client.isSyncing) return;
    client.isSyncing = true;
    await client.sync();
    client.isSyncing = false;
  }

  /** The app dies after a few more writes, in the middle of an action, and starts again. */
  async function crashClient(client) {
    if (client.isSyncing) return;
    client.isCrashing = true;
    client.storage.failAfterWrites(pickItem([0, 1, 2, 3]));
    await pickItem([editDesign, syncClient, syncClient, resolveConflict, deleteDesign])(client).catch((error) => {
      if (error.message !== 'Storage write failed') throw error;
    });
    await client.restart();
    await client.engine.repository.removeOrphanedContent();
    Object.assign(client, { isCrashing: false, openDesign: null });
    log.events.push('client crash');
  }

  async function toggleConnection(client) {
    client.isOffline = drawChance(0.4);
  }

  async function restartServer() {
    await server.restart();
    log.events.push('server restart');
  }

  async function deliverDelayedRequest() {
    await Promise.allSettled([delayedRequests.shift()?.()]);
  }

  const weightedActions = [
    [editDesign, 12],
    [syncClient, 14],
    [resolveConflict, 5],
    [crashClient, 3],
    [toggleConnection, 3],
    [deliverDelayedRequest, 2],
    [deleteDesign, 1],
    [restartServer, 1],
  ].flatMap(([action, weight]) => Array(weight).fill(action));

  const runRandomAction = () => pickItem(weightedActions)(pickItem(clients.filter((client) => !client.isCrashing)));

  async function sendWithFaults(client, sendRequest) {
    if (!hasFaults) return sendRequest();
    const randomFault = drawChance(0.25) && pickItem(['dropped request', 'dropped response', 'delayed request']);
    const fault = client.isOffline ? 'offline request' : randomFault;
    if (fault) log.events.push(fault);
    if (fault === 'delayed request') delayedRequests.push(sendRequest);
    if (fault) return fault === 'dropped response' ? dropResponse(sendRequest) : dropRequest();

    if (drawChance(0.15)) await runRandomAction();
    const response = await sendRequest();
    if (drawChance(0.15)) await runRandomAction();
    return response;
  }

  for (const client of clients) {
    client.handleRequest = (method, sendRequest) =>
      sendWithFaults(client, async () => {
        const response = await sendRequest();
        const design = response?.outcome === 'accepted' && response.design;
        if (design && design.version > (acceptedDesigns.get(design.id)?.version ?? 0)) {
          acceptedDesigns.set(design.id, design);
        }
        return response;
      });
  }

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await runRandomAction();

  hasFaults = false;
  while (delayedRequests.length > 0) await deliverDelayedRequest();
  // A client that is first to sync can meet a connection that a server restart has closed, hence a third round.
  for (const client of [...clients, ...clients, ...clients]) {
    await client.sync();
    while (client.listRecords().some(({ conflict }) => conflict)) {
      await resolveConflict(client);
      await client.sync();
    }
  }

  // A delete also discards the edits that the server held for that design.
  log.discardedEditIds.push(...log.deletedDesignIds.flatMap((designId) => listEditIds(acceptedDesigns.get(designId))));
  return { clients, log };
}
