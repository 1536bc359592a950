import * as v from 'valibot';

import { createStoredValue, decodeValue, encodeValue } from '@/services/storage/storedValue';

import { createMemoryStorage } from '../../../../dev/fixtures/memoryStorage';

const format = {
  schema: v.object({ widthM: v.number() }),
  migrations: [(widthCm) => ({ widthCm }), ({ widthCm }) => ({ widthM: widthCm / 100 })],
};

test('a value is stored with its schemaVersion', () => {
  expect(encodeValue(format, { widthM: 4 })).toBe('{"schemaVersion":3,"data":{"widthM":4}}');
});

test.each([
  '{"schemaVersion":1,"data":400}',
  '{"schemaVersion":2,"data":{"widthCm":400}}',
  '{"schemaVersion":3,"data":{"widthM":4}}',
])('%s is migrated on read', (text) => {
  expect(decodeValue(format, text)).toEqual({ widthM: 4 });
});

test.each([
  ['{"name":"Noura', 'Stored value of length 14 is not JSON'],
  ['{"widthM":4}', 'Stored value is invalid at "schemaVersion"'],
  ['{"schemaVersion":3,"data":{"widthM":"Noura"}}', 'Stored value is invalid at "widthM"'],
  ['{"schemaVersion":4,"data":{"widthM":4}}', 'schemaVersion 4 is newer than 3'],
])('%s is refused with a message that holds none of its content', (text, expectedMessage) => {
  expect(() => decodeValue(format, text)).toThrow(new Error(expectedMessage));
});

test('an unreadable value is reported, and outlives the next write', async () => {
  const storage = createMemoryStorage();
  const reportError = jest.fn();
  const storedValue = createStoredValue(storage, 'draft', format, reportError);
  storage.values.set('draft', '{"truncated');

  expect(await storedValue.read()).toBeNull();
  await storedValue.write({ widthM: 4 });

  expect(reportError).toHaveBeenCalledTimes(1);
  expect(storage.values.get('draft/unreadable')).toBe('{"truncated');
});
