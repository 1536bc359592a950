import type { CatalogItem } from '@/types/entities';

import { createSampleItem } from './sampleItem';

type StairRow = [
  slug: string,
  nameEn: string,
  nameAr: string,
  unitPrice: number,
  key: string,
  widthM: number,
  depthM: number,
];

const STAIR_ROWS: StairRow[] = [
  ['straight-stair', 'Straight stair', 'درج مستقيم', 9500, 'straightStair', 1.1, 4.2],
  ['l-stair', 'L-shaped stair', 'درج زاوية', 11500, 'lStair', 2.5, 3.6],
  ['u-stair', 'U-shaped stair', 'درج بقلبتين', 13000, 'uStair', 2.3, 3.2],
];

export const MATERIALS: CatalogItem[] = [
  createSampleItem('concrete', {
    category: 'material',
    subtype: 'concrete',
    nameEn: 'Reinforced concrete',
    nameAr: 'خرسانة مسلحة',
    unit: 'm3',
    unitPrice: 1000,
    appearance: { key: 'concrete', colors: ['#B9BDC1'] },
  }),
  createSampleItem('exterior-block', {
    category: 'material',
    subtype: 'exteriorBlock',
    nameEn: 'Insulated block 20 cm',
    nameAr: 'بلوك معزول 20 سم',
    unitPrice: 7.5,
    appearance: { key: 'insulatedBlock', colors: ['#BDBAB2'] },
  }),
  createSampleItem('interior-block', {
    category: 'material',
    subtype: 'interiorBlock',
    nameEn: 'Hollow block 10 cm',
    nameAr: 'بلوك مفرغ 10 سم',
    unitPrice: 4.75,
    appearance: { key: 'hollowBlock', colors: ['#B4B7B9'] },
  }),
  ...STAIR_ROWS.map(([slug, nameEn, nameAr, unitPrice, key, widthM, depthM]) =>
    createSampleItem(slug, {
      category: 'material',
      subtype: 'stair',
      nameEn,
      nameAr,
      unitPrice,
      widthM,
      depthM,
      heightM: 3.2,
      appearance: { key, colors: ['#F4F1EA'] },
    }),
  ),
];
