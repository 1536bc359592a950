import { FORMATTERS } from '@/i18n/formatters';
import { createTextSummary } from '@/services/export/createTextSummary';
import { createReport } from '@/services/export/report';

import { sampleCatalog } from '../../../../scripts/catalog/sampleCatalog';
import { createCornerRoomHouse } from '../../support/estimateFixtures';

test('the summary has the subtotals, the total, the move-in cost and the price list date, and no budget', () => {
  const design = { ...createCornerRoomHouse(), budget: 80_000 };
  const allowances = [{ id: 'frame', nameEn: 'Frame', nameAr: 'الهيكل', ratePerM2: 250 }];
  const report = createReport(design, { ...sampleCatalog, allowances, finishPackages: [] }, FORMATTERS.en);

  expect(createTextSummary(report).replaceAll('\u00A0', ' ').split('\n')).toEqual([
    'Corner room',
    '1 floor · 1 bedroom',
    'Built area: 120 m²',
    '',
    'Structure: SAR 37,200.00',
    'Masonry: SAR 13,995.94',
    'Finishes: SAR 1,050.00',
    '',
    'Total: SAR 52,245.94',
    'Ready to move in, at least SAR 82,246',
    'Some surfaces have no finish and no standard price, so the real cost is higher.',
    'Prices of 1 January 2027',
  ]);
});
