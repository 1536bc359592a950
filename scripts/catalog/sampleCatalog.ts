import { findCatalogItem } from '@/domain/catalog/lookup';
import type { Allowance, Catalog, CatalogItem, PlanningRules } from '@/types/entities';

import { FINISHES } from './finishes';
import { FINISH_PACKAGES } from './finishPackages';
import { FURNITURE } from './furniture';
import { MATERIALS } from './materials';
import { OPENINGS } from './openings';
import { CURRENCY, getSampleId } from './sampleItem';

const ALLOWANCES: Allowance[] = [
  { id: 'frame', nameEn: 'Frame and roof', nameAr: 'الأعمدة والسقف', ratePerM2: 250 },
  { id: 'plaster', nameEn: 'Plaster and insulation', nameAr: 'اللياسة والعزل', ratePerM2: 110 },
  { id: 'plumbing', nameEn: 'Plumbing', nameAr: 'السباكة', ratePerM2: 80 },
  { id: 'electrics', nameEn: 'Electrics', nameAr: 'الكهرباء', ratePerM2: 95 },
  { id: 'cooling', nameEn: 'Cooling', nameAr: 'التكييف', ratePerM2: 90 },
  { id: 'siteWorks', nameEn: 'Site works', nameAr: 'أعمال الموقع', ratePerM2: 85 },
  { id: 'fees', nameEn: 'Design and permit fees', nameAr: 'رسوم التصميم والرخص', ratePerM2: 45 },
  { id: 'vat', nameEn: 'VAT', nameAr: 'ضريبة القيمة المضافة', ratePerM2: 225 },
];

const PLANNING_RULES: PlanningRules = {
  maxCoverageRatio: 0.75,
  streetSetbackM: 3,
  neighborSetbackM: 1.5,
  maxThirdFloorRatio: 0.7,
  minWindowRatio: 0.08,
  roomMinimums: [
    { roomType: 'majlis', areaM2: 11.2, widthM: 2.8 },
    { roomType: 'living', areaM2: 11.2, widthM: 2.8 },
    { roomType: 'bedroom', areaM2: 6.5, widthM: 2.1 },
    { roomType: 'kitchen', areaM2: 5, widthM: 1.8 },
    { roomType: 'bath', areaM2: 2.8, widthM: 1.4 },
    { roomType: 'corridor', areaM2: 0, widthM: 0.9 },
  ],
};

/** Sample supplied-and-installed prices. A provider replaces them with its own. */
export const sampleCatalog: Catalog = {
  priceList: { id: getSampleId('price-list'), effectiveDate: '2027-01-01', currency: CURRENCY },
  items: [...MATERIALS, ...FINISHES, ...OPENINGS, ...FURNITURE],
  allowances: ALLOWANCES,
  finishPackages: FINISH_PACKAGES,
  planningRules: PLANNING_RULES,
};

export function getSampleItem(slug: string): CatalogItem {
  const item = findCatalogItem(sampleCatalog, getSampleId(slug));
  if (!item) throw new RangeError(`slug "${slug}" is not in the sample catalogue`);
  return item;
}
