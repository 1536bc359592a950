import { createDesignRepository } from '@/services/storage/designRepository';
import { recordEdit } from '@/services/sync/localUpdates';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { createMemoryStorage } from '../../../../dev/fixtures/memoryStorage';
import { createSmallDesign } from '../../../../dev/fixtures/smallDesign';

const updatedAt = '2027-01-01T00:00:00.000Z';
const villa = { ...createSmallDesign('Villa'), updatedAt };
const annex = { ...createSmallDesign('Annex'), updatedAt };
let storage;
let reportError;

async function openRepository(userId = 'user-1') {
  const repository = createDesignRepository(storage, userId, reportError);
  await repository.open();
  await repository.removeOrphanedContent();
  return repository;
}

async function saveDesigns(...designs) {
  const repository = await openRepository();
  for (const design of designs) await repository.updateRecord(design.id, recordEdit(design));
  return repository;
}

const findKey = (part) => [...storage.values.keys()].find((key) => key.includes(part));
const listNames = (repository) => repository.listRecords().map((record) => record.revision.name);

beforeEach(() => {
  storage = createMemoryStorage();
  reportError = jest.fn();
});

test('a furnished house is read back unchanged', async () => {
  const design = { ...createFamilyVilla(), updatedAt };
  await saveDesigns(design);

  expect(await (await openRepository()).readDesign(design.id)).toEqual(design);
});

test('the list of designs is read without their content', async () => {
  await saveDesigns(villa);
  storage.values.delete(findKey('/revisions/'));

  expect((await openRepository()).findRecord(villa.id).revision).toMatchObject({ name: 'Villa', builtAreaM2: 120 });
});

test('an edit removes the revision that it replaces', async () => {
  await saveDesigns(villa, { ...villa, name: 'Edited' });

  expect(storage.values.size).toBe(2);
});

test('another user has none of the designs', async () => {
  await saveDesigns(villa);

  expect(listNames(await openRepository('user-10'))).toEqual([]);
});

test.each([
  [0, 'rejected', 'Villa'],
  [1, 'rejected', 'Villa'],
  [2, 'fulfilled', 'Edited'],
])('a save that crashes after %i writes is %s, and leaves only "%s"', async (writeCount, status, expectedName) => {
  const repository = await saveDesigns(villa);
  storage.failAfterWrites(writeCount);
  const [result] = await Promise.allSettled([
    repository.updateRecord(villa.id, recordEdit({ ...villa, name: 'Edited' })),
  ]);
  storage.failAfterWrites(Infinity);
  const reopenedRepository = await openRepository();

  expect(result.status).toBe(status);
  expect(listNames(reopenedRepository)).toEqual([expectedName]);
  expect((await reopenedRepository.readDesign(villa.id)).name).toBe(expectedName);
  expect(storage.values.size).toBe(2);
});

test('a write after close is refused', async () => {
  const repository = await openRepository();
  await repository.close();

  await expect(repository.updateRecord(villa.id, recordEdit(villa))).rejects.toThrow('closed');
});

describe('with an unreadable record', () => {
  beforeEach(async () => {
    await saveDesigns(villa, annex);
    storage.values.set(findKey(`${villa.id}/record`), '{"truncated');
  });

  test('the other designs are listed', async () => {
    expect(listNames(await openRepository())).toEqual(['Annex']);
  });

  test('it is reported', async () => {
    expect((await openRepository()).getState().unreadableIds).toEqual([villa.id]);
    expect(reportError).toHaveBeenCalledTimes(1);
  });

  test('it and its content are kept', async () => {
    const expectedValues = new Map(storage.values);
    await openRepository();

    expect(storage.values).toEqual(expectedValues);
  });
});

test('a design with unreadable content moves from the list to the unreadable ones', async () => {
  await saveDesigns(villa, annex);
  storage.values.set(findKey(`${villa.id}/revisions/`), '{"schemaVersion":1,"data":{}}');
  const repository = await openRepository();

  await expect(repository.readDesign(villa.id)).rejects.toThrow('invalid at "id"');
  expect(listNames(repository)).toEqual(['Annex']);
  expect(repository.getState().unreadableIds).toEqual([villa.id]);
});
