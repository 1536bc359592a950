import type { CatalogItem, Opening } from '@/types/entities';

import { createSampleItem } from './sampleItem';

type OpeningRow = [
  slug: string,
  nameEn: string,
  nameAr: string,
  unitPrice: number,
  widthM: number,
  heightM: number,
  key: string,
  color: string,
];

const DOOR_ROWS: OpeningRow[] = [
  ['wooden-door', 'Wooden door', 'باب خشب', 950, 0.9, 2.1, 'panelDoor', '#B98A58'],
  ['flush-door', 'White flush door', 'باب أبيض سادة', 650, 0.9, 2.1, 'flushDoor', '#F1EFEA'],
  ['walnut-door', 'Walnut door', 'باب خشب جوز', 1200, 0.9, 2.1, 'groovedDoor', '#7A5236'],
  ['bath-door', 'Waterproof bath door', 'باب حمام مقاوم للماء', 700, 0.8, 2.1, 'flushDoor', '#CDBFA9'],
  ['glazed-bath-door', 'Frosted glass door', 'باب بزجاج مثلج', 980, 0.8, 2.1, 'glazedDoor', '#E6E8EA'],
  ['double-door', 'Double majlis door', 'باب مجلس بدرفتين', 2200, 1.6, 2.1, 'panelDoor', '#8F6240'],
  ['french-door', 'Glazed double door', 'باب زجاجي بدرفتين', 2900, 1.6, 2.1, 'glazedDoor', '#3D434B'],
  ['sliding-door', 'Sliding patio door', 'باب سحاب زجاجي', 3200, 2.4, 2.2, 'slidingDoor', '#AEB4BB'],
  ['insulated-sliding-door', 'Insulated patio door', 'باب سحاب معزول', 4800, 2.4, 2.2, 'slidingDoor', '#3D434B'],
  ['archway', 'Open archway', 'فتحة بقوس', 650, 1.4, 2.3, 'archway', '#EFE8DA'],
];

const WINDOW_ROWS: OpeningRow[] = [
  ['aluminium-window', 'Aluminium window', 'نافذة ألمنيوم', 1150, 1.6, 1.4, 'slidingWindow', '#A9B0B8'],
  ['double-glazed-window', 'Double-glazed window', 'نافذة بزجاج مزدوج', 1750, 1.6, 1.4, 'gridWindow', '#F4F4F1'],
  ['mashrabiya-window', 'Mashrabiya window', 'نافذة بمشربية', 2900, 1.6, 1.4, 'latticeWindow', '#85593A'],
  ['small-window', 'Kitchen window', 'نافذة مطبخ', 680, 1.2, 1, 'slidingWindow', '#A9B0B8'],
  ['bath-window', 'Bath window', 'نافذة حمام', 380, 0.6, 0.6, 'awningWindow', '#A9B0B8'],
  ['wide-window', 'Wide window', 'نافذة عريضة', 1950, 2.4, 1.6, 'slidingWindow', '#A9B0B8'],
  ['panoramic-window', 'Panoramic window', 'نافذة بانورامية', 3100, 2.4, 1.6, 'pictureWindow', '#3D434B'],
  ['tall-window', 'Tall window', 'نافذة طولية', 1250, 0.8, 2, 'transomWindow', '#3D434B'],
];

const ENTRANCE_ROWS: OpeningRow[] = [
  ['double-entrance', 'Double entrance door', 'باب مدخل بدرفتين', 5200, 1.6, 2.4, 'panelDoor', '#6B4429'],
  ['steel-double-entrance', 'Double steel door', 'باب حديد بدرفتين', 4200, 1.6, 2.4, 'glazedDoor', '#353A42'],
  ['najdi-entrance', 'Carved Najdi door', 'باب نجدي منقوش', 7800, 1.6, 2.4, 'carvedDoor', '#8A5A32'],
  ['steel-entrance', 'Steel entrance door', 'باب مدخل حديد', 3200, 1.1, 2.2, 'panelDoor', '#4A5059'],
  ['oak-entrance', 'Solid oak entrance door', 'باب مدخل من البلوط', 4500, 1.1, 2.2, 'groovedDoor', '#A9743F'],
];

function createOpenings(kind: Opening['kind'], rows: readonly OpeningRow[]): CatalogItem[] {
  return rows.map(([slug, nameEn, nameAr, unitPrice, widthM, heightM, key, color]) =>
    createSampleItem(slug, {
      category: 'opening',
      subtype: kind,
      nameEn,
      nameAr,
      unitPrice,
      widthM,
      heightM,
      appearance: { key, colors: [color] },
    }),
  );
}

export const OPENINGS: CatalogItem[] = [
  ...createOpenings('door', DOOR_ROWS),
  ...createOpenings('window', WINDOW_ROWS),
  ...createOpenings('mainEntrance', ENTRANCE_ROWS),
];
