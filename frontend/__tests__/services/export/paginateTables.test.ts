import { array, assert, boolean, integer, property, record } from 'fast-check';

import { createRange, sumBy } from '@/domain/collections';
import { BODY_HEIGHT, ROW_HEIGHT, TALL_ROW_HEIGHT, TITLE_HEIGHT } from '@/services/export/pdf/pageLayout';
import { paginateTables } from '@/services/export/pdf/tables';

const tableArbitrary = record({
  groupSizes: array(integer({ min: 1, max: 45 }), { maxLength: 5 }),
  hasTallRows: boolean(),
}).map(({ groupSizes, hasTallRows }) => ({
  title: 'Table',
  columns: [],
  hasTallRows,
  rows: [
    ...groupSizes.flatMap((size) => [
      { kind: 'group' },
      ...createRange(size).map((index) => ({ cells: [String(index)] })),
    ]),
    { kind: 'total' },
  ],
}));

function checkPagination(check) {
  assert(
    property(array(tableArbitrary, { minLength: 1, maxLength: 5 }), (tables) => check(paginateTables(tables), tables)),
    { seed: 7 },
  );
}

test('every row is printed once, in order', () => {
  checkPagination((pages, tables) => {
    expect(pages.flat().flatMap(({ rows }) => rows)).toEqual(tables.flatMap(({ rows }) => rows));
  });
});

test('no page overflows', () => {
  const getHeight = ({ rows, hasTallRows }) =>
    TITLE_HEIGHT + ROW_HEIGHT + rows.length * (hasTallRows ? TALL_ROW_HEIGHT : ROW_HEIGHT);

  checkPagination((pages) => {
    expect(Math.max(...pages.map((fragments) => sumBy(fragments, getHeight)))).toBeLessThanOrEqual(BODY_HEIGHT);
  });
});

test('a page break separates no group row or total from its lines', () => {
  checkPagination((pages) => {
    const isBrokenBadly = ({ rows, isContinued }) =>
      rows.at(-1).kind === 'group' || (isContinued && rows[0].kind === 'total');

    expect(pages.flat().filter(isBrokenBadly)).toEqual([]);
  });
});
