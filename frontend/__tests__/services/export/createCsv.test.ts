import { parse } from 'csv-parse/sync';

import { sumBy } from '@/domain/collections';
import { FORMATTERS } from '@/i18n/formatters';
import { createCsv } from '@/services/export/createCsv';
import { createReport } from '@/services/export/report';

import { createFamilyVilla } from '../../../../dev/fixtures/familyVilla';
import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { createCornerRoomHouse, removeSampleItem } from '../../support/estimateFixtures';

function exportCsv(design, catalog = sampleCatalog, locale = 'en') {
  return createCsv(createReport(design, catalog, FORMATTERS[locale]));
}

function readRecords(...exportArguments) {
  return parse(exportCsv(...exportArguments), { bom: true, cast: true });
}

test('the file starts with a byte order mark and ends its records with CRLF', () => {
  expect(exportCsv(createCornerRoomHouse())).toMatch(/^\uFEFF([^\r\n]*\r\n)+$/);
});

test('numbers are read back as numbers, unrounded', () => {
  expect(readRecords(createCornerRoomHouse())).toContainEqual([
    'Masonry',
    'Hollow block 10 cm',
    341.25,
    'pcs',
    342,
    4.75,
    1620.9375,
    '',
  ]);
});

test('an Arabic export has Arabic text and the same numbers', () => {
  expect(readRecords(createCornerRoomHouse(), sampleCatalog, 'ar')).toContainEqual([
    'الإجمالي',
    '',
    '',
    '',
    '',
    '',
    52245.94,
    '',
  ]);
});

test('quantities times unit prices reproduce the total', () => {
  const records = readRecords(createFamilyVilla());
  const [headerIndex, totalIndex] = ['Category', 'Total'].map((name) => records.findIndex(([first]) => first === name));

  const total = sumBy(
    records.slice(headerIndex + 1, totalIndex),
    ([, , quantity, , , unitPrice]) => quantity * unitPrice,
  );

  expect(Number(total.toFixed(2))).toBe(records[totalIndex][6]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['-2+3\n=1', "'-2+3\n=1"],
  ['<b>A & "B"</b>', '<b>A & "B"</b>'],
  ['a/b:c', 'a/b:c'],
  ['فيلا، العائلة', 'فيلا، العائلة'],
])('the design name %j is read back as the text %j', (name, expectedText) => {
  expect(readRecords({ ...createCornerRoomHouse(), name })[0][1]).toBe(expectedText);
});

test('a room name cannot start a formula', () => {
  const design = createCornerRoomHouse({ rooms: [['bedroom', 7, 7, [], '+A1']] });

  expect(readRecords(design)).toContainEqual(['Ground floor', "'+A1", 20, 'm²', '', '', '', '']);
});

test('an unpriced line has no cost, and the total says that it is incomplete', () => {
  const records = readRecords(createCornerRoomHouse(), removeSampleItem('concrete'));

  expect(records).toContainEqual(['Structure', 'Concrete', 37.2, 'm³', '', '', '', 'No price']);
  expect(records).toContainEqual(['Total (incomplete)', '', '', '', '', '', 15045.94, '']);
});
