import type { CatalogItem, Surface } from '@/types/entities';

import { createSampleItem } from './sampleItem';

type Product = [slug: string, nameEn: string, nameAr: string, unitPrice: number, material: CatalogItem['material']];
type Look = [key: string, colors: string[], moduleWidthM?: number, moduleHeightM?: number];
type FinishRow = [product: Product, look: Look, overrides?: Partial<CatalogItem>];

const WATER_RESISTANT_MATERIALS: CatalogItem['material'][] = ['ceramic', 'porcelain', 'marble', 'vinyl', 'metal'];
const WATER_RESISTANT = { isWaterResistant: true };

function createPaintRow(
  slug: string,
  nameEn: string,
  nameAr: string,
  pricePerLitre: number,
  coveragePerUnit: number,
  color: string,
  overrides?: Partial<CatalogItem>,
): FinishRow {
  return [
    [slug, nameEn, nameAr, pricePerLitre, 'paint'],
    ['plain', [color]],
    { unit: 'litre', coveragePerUnit, ...overrides },
  ];
}

const FACADE_ROWS: FinishRow[] = [
  [
    ['riyadh-stone', 'Riyadh stone', 'حجر الرياض', 165, 'stone'],
    ['ashlar', ['#DEC596', '#B89C6B'], 0.6, 0.3],
  ],
  createPaintRow('sand-facade-paint', 'Sand facade paint', 'دهان واجهات رملي', 84, 6, '#EBDDC3'),
  [
    ['red-brick', 'Red brick', 'طوب أحمر', 120, 'brick'],
    ['brick', ['#B2614A', '#E6D9CB'], 0.25, 0.08],
  ],
  [
    ['basalt-stone', 'Basalt stone', 'حجر بازلت', 240, 'stone'],
    ['ashlar', ['#5A5F68', '#383C43'], 0.8, 0.4],
  ],
  createPaintRow('white-facade-paint', 'White facade paint', 'دهان واجهات أبيض', 78, 6, '#F5F3EE'),
  [
    ['white-limestone', 'White limestone', 'حجر جيري أبيض', 210, 'stone'],
    ['brick', ['#EFEADF', '#C9C1B0'], 0.6, 0.3],
  ],
  [
    ['travertine-cladding', 'Travertine cladding', 'تكسية ترافرتين', 280, 'stone'],
    ['travertine', ['#E2D2B6', '#B79F78'], 1.2, 0.6],
  ],
  [
    ['najdi-render', 'Najdi clay render', 'لياسة طينية نجدية', 58, 'plaster'],
    ['plaster', ['#CBA27A']],
  ],
  [
    ['textured-render', 'Ivory textured render', 'بروفايل عاجي', 38, 'plaster'],
    ['plaster', ['#EDE5D3']],
  ],
  [
    ['asir-stone', 'Asir fieldstone', 'حجر عسير الطبيعي', 190, 'stone'],
    ['rubble', ['#A8957E', '#DDD3C2', '#8C8782'], 0.34, 0.24],
  ],
  [
    ['sand-brick', 'Sand-lime brick', 'طوب رملي', 105, 'brick'],
    ['brick', ['#D9BC8C', '#F1E8D6'], 0.25, 0.08],
  ],
  [
    ['wood-look-cladding', 'Wood-look cladding', 'بديل الخشب للواجهات', 195, 'wood'],
    ['slat', ['#A5703F', '#4A301B'], 0.15],
  ],
  [
    ['aluminium-panels', 'Aluminium panels', 'ألواح كلادينج', 225, 'metal'],
    ['tile', ['#B7BDC4', '#646B74'], 1.2, 0.75],
  ],
  [
    ['mashrabiya-panels', 'Carved GRC panels', 'ألواح جي آر سي مزخرفة', 260, 'concrete'],
    ['geometric', ['#E9DFCB', '#FAF6EC', '#BBA680', '#E9DFCB'], 0.6],
  ],
];

const FLOOR_ROWS: FinishRow[] = [
  [
    ['ceramic-tile', 'Ceramic tile', 'بلاط سيراميك', 50, 'ceramic'],
    ['tile', ['#ECEEF0', '#CDD2D8'], 0.5, 0.5],
  ],
  [
    ['beige-porcelain', 'Beige porcelain', 'بورسلان بيج', 85, 'porcelain'],
    ['tile', ['#E9DECB', '#CFC1A8'], 0.6, 0.6],
  ],
  [
    ['grey-porcelain', 'Grey stone-look porcelain', 'بورسلان رمادي حجري', 110, 'porcelain'],
    ['travertine', ['#CFD1D1', '#A4A8AB'], 1.2, 0.6],
  ],
  [
    ['marble-look-porcelain', 'Marble-look porcelain', 'بورسلان بنقشة الرخام', 135, 'porcelain'],
    ['marble', ['#F6F3EE', '#BFA678'], 1.2, 0.6],
  ],
  [
    ['cream-marble', 'Cream marble', 'رخام كريمي', 185, 'marble'],
    ['marble', ['#F2E8D5', '#C9B189'], 0.8, 0.8],
  ],
  [
    ['carrara-marble', 'Carrara marble', 'رخام كرارا', 320, 'marble'],
    ['marble', ['#F3F4F5', '#98A1AB'], 1, 1],
  ],
  [
    ['black-marble', 'Black marble', 'رخام أسود', 350, 'marble'],
    ['marble', ['#3F4248', '#D9D6CE'], 0.8, 0.8],
  ],
  [
    ['oak-parquet', 'Oak parquet', 'باركيه بلوط', 120, 'wood'],
    ['plank', ['#E5C79D', '#BC9868'], 1.2, 0.19],
  ],
  [
    ['walnut-herringbone', 'Walnut herringbone', 'باركيه جوز متعرج', 180, 'wood'],
    ['herringbone', ['#A97A52', '#74502F'], 0.6, 0.12],
  ],
  [
    ['grey-vinyl', 'Ash vinyl planks', 'فينيل خشبي رمادي', 62, 'vinyl'],
    ['plank', ['#C9C1B6', '#9F968A'], 1.2, 0.18],
  ],
  [
    ['terrazzo', 'Terrazzo', 'تيرازو', 140, 'concrete'],
    ['terrazzo', ['#EFE9DF', '#C98668', '#8A9B92', '#C9BBA4'], 0.8, 0.8],
    WATER_RESISTANT,
  ],
  [
    ['andalusian-tile', 'Andalusian tile', 'بلاط أندلسي', 160, 'ceramic'],
    ['geometric', ['#F0EADC', '#FBF8F1', '#5E8FAE', '#D9A85C'], 0.4],
  ],
  [
    ['hexagon-tile', 'Hexagon tile', 'بلاط سداسي', 98, 'porcelain'],
    ['hexagon', ['#BFCFC8', '#F4F6F4'], 0.26],
  ],
  [
    ['non-slip-tile', 'Non-slip tile', 'بلاط مانع للانزلاق', 58, 'ceramic'],
    ['tile', ['#D3E6EB', '#F7FBFC'], 0.3, 0.3],
  ],
  [
    ['sand-carpet', 'Sand carpet', 'موكيت رملي', 55, 'carpet'],
    ['carpet', ['#D8CBB6']],
  ],
  [
    ['majlis-carpet', 'Patterned majlis carpet', 'موكيت مجالس منقوش', 115, 'carpet'],
    ['trellis', ['#9A4A4C', '#DDB987'], 0.56, 0.76],
  ],
  [
    ['checkered-tile', 'Chequered tile', 'بلاط شطرنجي', 66, 'ceramic'],
    ['checker', ['#EEEAE2', '#8F959B'], 0.4, 0.4],
    { active: false },
  ],
];

const WALL_ROWS: FinishRow[] = [
  createPaintRow('white-paint', 'Matt white paint', 'دهان أبيض مطفي', 62, 10, '#F7F6F2'),
  createPaintRow('ivory-paint', 'Ivory silk paint', 'دهان عاجي حريري', 78, 10, '#F2E9D6'),
  createPaintRow('greige-paint', 'Warm grey paint', 'دهان رمادي دافئ', 78, 10, '#D5CFC5'),
  createPaintRow('sage-paint', 'Sage green paint', 'دهان أخضر هادئ', 85, 10, '#B7C5B0'),
  createPaintRow('blue-paint', 'Gulf blue paint', 'دهان أزرق خليجي', 85, 10, '#A9C3D6'),
  createPaintRow('clay-paint', 'Desert clay paint', 'دهان طيني صحراوي', 85, 10, '#D6A588'),
  createPaintRow('washable-paint', 'Moisture-resistant paint', 'دهان مقاوم للرطوبة', 96, 8, '#EAF0F0', WATER_RESISTANT),
  [
    ['glazed-wall-tile', 'Glazed wall tile', 'سيراميك جدران لامع', 72, 'ceramic'],
    ['tile', ['#F3F5F5', '#CBD3D6'], 0.6, 0.3],
  ],
  [
    ['metro-tile', 'Green metro tile', 'بلاط مترو أخضر', 95, 'ceramic'],
    ['brick', ['#6E9E8F', '#EDF1EC'], 0.2, 0.1],
  ],
  [
    ['porcelain-wall-tile', 'Sand porcelain wall tile', 'بورسلان جدران رملي', 105, 'porcelain'],
    ['travertine', ['#E8DECD', '#C2B296'], 1.2, 0.6],
  ],
  [
    ['glass-mosaic', 'Turquoise mosaic', 'فسيفساء فيروزية', 170, 'ceramic'],
    ['mosaic', ['#6DB9C0', '#F0F6F6', '#3F8FA8', '#B4DEDC'], 0.05],
  ],
  [
    ['zellige', 'Moroccan zellige', 'زليج مغربي', 230, 'ceramic'],
    ['geometric', ['#2F7F79', '#2B4C7E', '#F1E9D6', '#C6803D'], 0.25],
  ],
  [
    ['marble-wall', 'Calacatta marble slabs', 'ألواح رخام كلكتا', 340, 'marble'],
    ['marble', ['#F7F5F1', '#A8987C'], 1.2, 1.5],
  ],
  [
    ['damask-wallpaper', 'Arabesque wallpaper', 'ورق جدران أرابيسك', 68, 'wallpaper'],
    ['trellis', ['#E9DFC9', '#BC9F66'], 0.26, 0.36],
  ],
  [
    ['striped-wallpaper', 'Striped wallpaper', 'ورق جدران مقلّم', 48, 'wallpaper'],
    ['stripe', ['#EFEDE6', '#B7C4D1'], 0.18],
  ],
  [
    ['oak-slats', 'Oak slat panels', 'شرائح خشب البلوط', 185, 'wood'],
    ['slat', ['#C99D68', '#57402A'], 0.07],
  ],
  [
    ['wall-mouldings', 'Classic wall mouldings', 'بانوهات كلاسيكية', 88, 'gypsum'],
    ['coffer', ['#EAE4D8'], 0.9, 1.5],
  ],
  [
    ['venetian-plaster', 'Venetian plaster', 'معجون إيطالي', 75, 'plaster'],
    ['plaster', ['#D9D0C3']],
  ],
];

const CEILING_ROWS: FinishRow[] = [
  createPaintRow('ceiling-paint', 'Ceiling paint', 'دهان أسقف', 55, 12, '#FAFAF7'),
  createPaintRow(
    'wet-ceiling-paint',
    'Anti-mould ceiling paint',
    'دهان أسقف مقاوم للعفن',
    90,
    10,
    '#F1F6F7',
    WATER_RESISTANT,
  ),
  [
    ['gypsum-board', 'Gypsum board', 'جبس بورد', 70, 'gypsum'],
    ['tile', ['#F6F5F1', '#E3E1DA'], 2.4, 1.2],
  ],
  [
    ['wet-gypsum-board', 'Moisture-resistant gypsum', 'جبس مقاوم للرطوبة', 85, 'gypsum'],
    ['tile', ['#EDF3EE', '#D3DED6'], 1.2, 1.2],
    WATER_RESISTANT,
  ],
  [
    ['coffered-gypsum', 'Coffered gypsum', 'جبس بمربعات غائرة', 98, 'gypsum'],
    ['coffer', ['#F4F2EC'], 0.9, 0.9],
  ],
  [
    ['carved-gypsum', 'Carved gypsum', 'جبس مغربي منقوش', 105, 'gypsum'],
    ['geometric', ['#EFEADF', '#FFFEFA', '#DDD3BF', '#F7F3EA'], 0.6],
  ],
  [
    ['aluminium-ceiling', 'Aluminium ceiling tiles', 'بلاطات سقف ألمنيوم', 78, 'metal'],
    ['tile', ['#E1E5E9', '#A2AAB3'], 0.6, 0.6],
  ],
  [
    ['timber-ceiling', 'Timber slat ceiling', 'سقف شرائح خشبية', 210, 'wood'],
    ['slat', ['#B9864F', '#4B3521'], 0.12],
  ],
];

const OUTDOOR_ROWS: FinishRow[] = [
  [
    ['interlock-pavers', 'Interlock pavers', 'بلاط إنترلوك', 55, 'concrete'],
    ['herringbone', ['#C6A794', '#937867'], 0.24, 0.12],
  ],
  [
    ['stone-paver', 'Stone paver', 'بلاط حجري', 95, 'stone'],
    ['ashlar', ['#DAD4C8', '#B3AB9B'], 0.6, 0.4],
  ],
  [
    ['outdoor-porcelain', 'Outdoor porcelain', 'بورسلان خارجي', 125, 'porcelain'],
    ['tile', ['#BFC2C2', '#94999B'], 0.6, 0.6],
  ],
  [
    ['composite-decking', 'Composite decking', 'أرضية بديل الخشب', 190, 'wood'],
    ['plank', ['#AD7F58', '#63452D'], 2.2, 0.15],
  ],
  [
    ['flagstone', 'Natural flagstone', 'حجر عشوائي', 110, 'stone'],
    ['rubble', ['#D3BE9C', '#F0E8D8', '#BBB2A4'], 0.5, 0.45],
  ],
  [
    ['artificial-grass', 'Artificial grass', 'عشب صناعي', 48, 'other'],
    ['carpet', ['#7FAE66']],
  ],
];

function createFinishes(surface: Surface, rows: readonly FinishRow[]): CatalogItem[] {
  return rows.map(
    ([[slug, nameEn, nameAr, unitPrice, material], [key, colors, moduleWidthM, moduleHeightM], overrides]) =>
      createSampleItem(slug, {
        category: 'finish',
        subtype: surface,
        nameEn,
        nameAr,
        unit: 'm2',
        unitPrice,
        material,
        isWaterResistant: surface === 'facade' || surface === 'outdoor' || WATER_RESISTANT_MATERIALS.includes(material),
        appearance: { key, colors, moduleWidthM, moduleHeightM },
        ...overrides,
      }),
  );
}

export const FINISHES: CatalogItem[] = [
  ...createFinishes('facade', FACADE_ROWS),
  ...createFinishes('floor', FLOOR_ROWS),
  ...createFinishes('wall', WALL_ROWS),
  ...createFinishes('ceiling', CEILING_ROWS),
  ...createFinishes('outdoor', OUTDOOR_ROWS),
];
