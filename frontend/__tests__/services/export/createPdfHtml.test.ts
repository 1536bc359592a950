import { FORMATTERS } from '@/i18n/formatters';
import { createPdfHtml } from '@/services/export/pdf/createPdfHtml';
import { createReport } from '@/services/export/report';

import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { changeSampleItem, createCornerRoomHouse, removeSampleItem } from '../../support/estimateFixtures';

const MARKUP_TEXT = '"><img src=x>';

function exportHtml(design, catalog = sampleCatalog, locale = 'en') {
  return createPdfHtml(createReport(design, catalog, FORMATTERS[locale]), { regular: '', semibold: '' });
}

function listMatches(html, pattern) {
  return Array.from(html.matchAll(pattern), (match) => match[1]);
}

test('the document has its drawings and tables in order', () => {
  const html = exportHtml(createCornerRoomHouse({}, [{ footprint: [5, 5, 15, 11] }]));

  expect(listMatches(html, /<h2>([^<(]*)<\/h2>/g)).toEqual([
    'Front elevation',
    'Site plan',
    'Ground floor',
    'First floor',
    'Areas',
    'Priced quantities',
    'Allowances and move-in cost',
    'Open items',
    'Measurement rules',
  ]);
});

test('the plan has the overall and the clear dimensions', () => {
  expect(listMatches(exportHtml(createCornerRoomHouse()), /class="dimension"[^>]*>([^<]*)/g)).toEqual(
    expect.arrayContaining(['10.00', '12.00', '4.00', '5.50', '5.00', '6.50']),
  );
});

test('the document does not reveal the budget', () => {
  expect(exportHtml({ ...createCornerRoomHouse(), budget: 654_321 })).not.toContain('654,321');
});

test('an Arabic document is right-to-left', () => {
  expect(exportHtml(createCornerRoomHouse(), sampleCatalog, 'ar')).toContain('<html lang="ar" dir="rtl">');
});

test('a total with an unpriced line is called incomplete', () => {
  expect(exportHtml(createCornerRoomHouse(), removeSampleItem('concrete'))).toContain(
    '<small>Total (incomplete)</small>',
  );
});

test.each([
  ['a design name', { ...createCornerRoomHouse(), name: MARKUP_TEXT }, sampleCatalog],
  ['a room name', createCornerRoomHouse({ rooms: [['bedroom', 7, 7, [], MARKUP_TEXT]] }), sampleCatalog],
  ['an item name', createCornerRoomHouse(), changeSampleItem('ceramic-tile', { nameEn: MARKUP_TEXT })],
  [
    'a colour code',
    createCornerRoomHouse({ furniture: [['plant', 7, 7]] }),
    changeSampleItem('plant', { colors: [MARKUP_TEXT] }),
  ],
])('markup in %s never becomes an element', (_, design, catalog) => {
  const furniture = design.furniture.map((placement) => ({ ...placement, colorCode: MARKUP_TEXT }));

  expect(exportHtml({ ...design, furniture }, catalog)).not.toContain('<img');
});
