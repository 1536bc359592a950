import { createRange } from '@/domain/collections';
import { createDependencyCache, memoizeRecent } from '@/domain/memoize';

describe('memoizeRecent', () => {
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
});

describe('createDependencyCache', () => {
  const key = {};

  test('computes again when a dependency changes', () => {
    const getCached = createDependencyCache();
    getCached(key, ['light'], () => 1);
    expect(getCached(key, ['dark'], () => 2)).toBe(2);
  });

  test('keeps a value while other dependencies are used with the same key', () => {
    const getCached = createDependencyCache();
    getCached(key, ['light'], () => 1);
    getCached(key, ['dark'], () => 2);
    expect(getCached(key, ['light'], () => 3)).toBe(1);
  });

  test('drops the oldest of five values for one key', () => {
    const getCached = createDependencyCache();
    for (const index of [1, 2, 3, 4, 5]) getCached(key, [index], () => 'cached');
    expect(getCached(key, [1], () => 'recomputed')).toBe('recomputed');
  });
});
