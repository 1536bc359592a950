import { createDependencyCache } from '@/domain/dependencyCache';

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
