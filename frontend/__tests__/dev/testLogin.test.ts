import { openDatabase } from '../../../backend/src/db/database';
import { insertModelIfAbsent } from '../../../backend/src/db/models';
import { createModelFixture } from '../../../backend/tests/support/fixtures';
import { prepareTestLogin } from '../../../dev/server/testLogin';

let context;

const listDesignNames = () =>
  context.database
    .prepare(
      `SELECT name FROM designs JOIN users ON users.id = owner_id
       WHERE email = 'demo@midmak.test' AND deleted_at IS NULL ORDER BY name`,
    )
    .pluck()
    .all();

beforeEach(() => {
  context = { database: openDatabase(':memory:'), clock: Date };
  for (const nameEn of ['A', 'B', 'C', 'D']) insertModelIfAbsent(context.database, createModelFixture({ nameEn }));
  prepareTestLogin(context);
});

test('the test login holds copies of the first three models', () => {
  expect([...listDesignNames()]).toEqual(['A', 'B', 'C']);
});

test('designs deleted from the test login do not return at the next start', () => {
  context.database.exec("UPDATE designs SET deleted_at = '2027-01-01T00:00:00.000Z'");
  prepareTestLogin(context);
  expect(listDesignNames()).toHaveLength(0);
});
