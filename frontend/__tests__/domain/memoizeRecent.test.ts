import { createRange } from '@/domain/collections';
import { memoizeRecent } from '@/domain/memoizeRecent';

const createPair = (key, parameter) => [key, parameter];

test('a result in constant use stays cached', () => {
  const getPair = memoizeRecent(createPair);
  const pair = getPair('floor', 3);

  for (const index of createRange(50)) {
    getPair('floor', 3);
    getPair(index, 3);
  }

  expect(getPair('floor', 3)).toBe(pair);
});

test('an unused result is released', () => {
  const getPair = memoizeRecent(createPair);
  const pair = getPair('floor', 3);

  for (const index of createRange(50)) getPair(index, 3);

  expect(getPair('floor', 3)).not.toBe(pair);
});
