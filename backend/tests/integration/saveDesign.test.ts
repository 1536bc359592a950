import { beforeEach, describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../../src/limits';
import { createDesignFixture } from '../support/fixtures';
import { START_TIME, startTestApp } from '../support/testApp';

let app;
let phone;
let tablet;

beforeEach(async () => {
  app = await startTestApp();
  phone = app.signIn();
  tablet = app.signIn();
});

describe('an accepted PUT', () => {
  test('answers with the stored design at version 1', async () => {
    const design = createDesignFixture();
    const response = await phone.putDesign(design).expect(200);
    expect(response.body).toEqual({
      ...design,
      version: 1,
      ownerId: phone.user.id,
      updatedAt: START_TIME,
      deletedAt: null,
      thumbnailKey: null,
    });
  });

  test('can be read from another phone', async () => {
    const design = await phone.createDesign({ name: 'بيت "العائلة" 🏠 \\ \'); --', budget: 650_000.5 });
    expect(await tablet.getDesign(design.id)).toEqual(design);
  });

  test('adds 1 to the version that the previous PUT returned', async () => {
    const response = await phone.putDesign({ ...(await phone.createDesign()), name: 'Edited' }).expect(200);
    expect(response.body).toMatchObject({ version: 2, name: 'Edited' });
  });

  test("keeps the phone's edit time", async () => {
    const design = await phone.createDesign({ updatedAt: '2027-02-01T08:30:00.000Z' });
    expect(design.updatedAt).toBe('2027-02-01T08:30:00.000Z');
  });

  test('drops unknown properties', async () => {
    expect(await phone.createDesign({ syncState: 'pending' })).not.toHaveProperty('syncState');
  });

  test('ignores the properties that the server assigns', async () => {
    const design = await phone.createDesign({ ownerId: 'other', deletedAt: START_TIME, thumbnailKey: 'other.png' });
    expect(design).toMatchObject({ ownerId: phone.user.id, deletedAt: null, thumbnailKey: null });
  });
});

describe('a greater server version', () => {
  let staleDesign;
  let serverDesign;

  beforeEach(async () => {
    const design = await phone.createDesign();
    staleDesign = { ...design, name: 'From the phone' };
    serverDesign = (await tablet.putDesign({ ...design, name: 'From the tablet' })).body;
  });

  test("answers 409 with the server's copy", async () => {
    const response = await phone.putDesign(staleDesign).expect(409);
    expect(response.body).toMatchObject({ code: 'versionConflict', design: serverDesign, deletedAt: null });
  });

  test('leaves the stored design unchanged', async () => {
    await phone.putDesign(staleDesign);
    expect(await phone.getDesign(staleDesign.id)).toEqual(serverDesign);
  });

  test('accepts "keep mine", resent on the server\'s version', async () => {
    const response = await phone.putDesign({ ...staleDesign, version: 2 }).expect(200);
    expect(response.body).toMatchObject({ version: 3, name: 'From the phone' });
  });

  test('does not use up the Idempotency-Key', async () => {
    await phone.putDesign(staleDesign).set('Idempotency-Key', 'key').expect(409);
    await phone
      .putDesign({ ...staleDesign, version: 2 })
      .set('Idempotency-Key', 'key')
      .expect(200);
  });
});

test('of two concurrent PUTs on one version, one is accepted', async () => {
  const design = await phone.createDesign();
  const responses = await Promise.all([phone.putDesign(design), tablet.putDesign(design)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

describe('a retry with the same Idempotency-Key', () => {
  const putWithKey = (design) => phone.putDesign(design).set('Idempotency-Key', 'key');
  let design;
  let firstResponse;

  beforeEach(async () => {
    design = createDesignFixture();
    firstResponse = await putWithKey(design).expect(200);
    app.advanceClock(MINUTE_MS);
  });

  test('gets the first response again', async () => {
    await putWithKey(design).expect(200, firstResponse.body);
  });

  test('is not a change', async () => {
    const { cursor } = await tablet.getChanges();
    await putWithKey(design);
    expect((await tablet.getChanges(cursor)).designs).toEqual([]);
  });

  test('gets its own version after another phone has saved', async () => {
    await tablet.putDesign({ ...firstResponse.body, name: 'From the tablet' }).set('Idempotency-Key', 'other');
    await putWithKey(design).expect(200, firstResponse.body);
  });

  test("does not overwrite another phone's later save", async () => {
    await tablet.putDesign({ ...firstResponse.body, name: 'From the tablet' });
    await putWithKey(design);
    expect(await phone.getDesign(design.id)).toMatchObject({ version: 2, name: 'From the tablet' });
  });

  test('gets 409 once the design is deleted', async () => {
    await tablet.http.delete(`/designs/${design.id}`);
    expect((await putWithKey(design).expect(409)).body.code).toBe('designDeleted');
  });

  test.each([{ name: 'Edited' }, { version: 1 }, { furniture: [] }])(
    'is refused with the change %j',
    async (change) => {
      expect((await putWithKey({ ...design, ...change }).expect(422)).body.code).toBe('idempotencyKeyReused');
    },
  );
});

describe('with 50 designs', () => {
  let designs;

  beforeEach(async () => {
    designs = await Promise.all(Array.from({ length: 50 }, () => phone.createDesign()));
  });

  test('the 51st is refused with 422', async () => {
    expect((await phone.putDesign(createDesignFixture()).expect(422)).body.code).toBe('designLimitReached');
  });

  test('an existing one can be saved', async () => {
    await phone.putDesign(designs[0]).expect(200);
  });

  test('a delete makes room for exactly one of two concurrent new designs', async () => {
    await phone.http.delete(`/designs/${designs[0].id}`);
    const responses = await Promise.all([phone, tablet].map((client) => client.putDesign(createDesignFixture())));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('another user can still create one', async () => {
    await app.signIn('other@example.com').putDesign(createDesignFixture()).expect(200);
  });
});
