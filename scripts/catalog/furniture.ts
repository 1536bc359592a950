import { type NamedColor, NAMED_COLORS } from '@/domain/drawing/colorNames';
import type { CatalogItem, RoomType } from '@/types/entities';

import { createSampleItem } from './sampleItem';

type Size = [widthM: number, depthM: number, heightM: number];
type FurnitureRow = [slug: string, nameEn: string, nameAr: string, unitPrice: number, key: string, size: Size];

const FABRICS: NamedColor[] = ['slateBlue', 'beige', 'burgundy', 'teal', 'charcoal', 'gold'];
const MAJLIS_FABRICS: NamedColor[] = ['burgundy', 'navy', 'green', 'gold', 'beige'];
const RUG_COLORS: NamedColor[] = ['burgundy', 'slateBlue', 'beige', 'teal', 'terracotta', 'navy'];
const BEDDING: NamedColor[] = ['teal', 'taupe', 'slateBlue', 'rose', 'sage', 'charcoal'];
const WOODS: NamedColor[] = ['oak', 'walnut', 'white', 'charcoal'];
const CABINET_COLORS: NamedColor[] = ['oak', 'white', 'sage', 'navy', 'charcoal'];
const APPLIANCE_COLORS: NamedColor[] = ['silver', 'white', 'black'];
const SANITARY_COLORS: NamedColor[] = ['white', 'ivory', 'grey'];
const POT_COLORS: NamedColor[] = ['terracotta', 'white', 'charcoal'];

const DISCONTINUED_SLUGS = ['classic-sofa'];

/** The items of one `subtype` fill the same role, so one can replace another. */
function createRole(
  subtype: string,
  roomTypes: RoomType[],
  colorNames: readonly NamedColor[],
  rows: readonly FurnitureRow[],
): CatalogItem[] {
  const colors = colorNames.map((name) => NAMED_COLORS[name]);
  return rows.map(([slug, nameEn, nameAr, unitPrice, key, [widthM, depthM, heightM]]) =>
    createSampleItem(slug, {
      category: 'furniture',
      subtype,
      nameEn,
      nameAr,
      unitPrice,
      colors,
      widthM,
      depthM,
      heightM,
      roomTypes,
      active: !DISCONTINUED_SLUGS.includes(slug),
      appearance: { key, colors: colors.slice(0, 1) },
    }),
  );
}

export const FURNITURE: CatalogItem[] = [
  ...createRole('sofa', ['living', 'majlis'], FABRICS, [
    ['three-seat-sofa', 'Three-seat sofa', 'كنبة ثلاثية', 2900, 'sofa', [2.2, 0.9, 0.85]],
    ['simple-sofa', 'Simple three-seat sofa', 'كنبة ثلاثية بسيطة', 1650, 'plainSofa', [2.1, 0.85, 0.8]],
    ['two-seat-sofa', 'Two-seat sofa', 'كنبة ثنائية', 2100, 'sofa', [1.6, 0.9, 0.85]],
    ['corner-sofa', 'Corner sofa', 'كنبة زاوية', 5400, 'cornerSofa', [2.8, 1.7, 0.85]],
    ['classic-sofa', 'Classic sofa', 'كنبة كلاسيكية', 3400, 'plainSofa', [2.2, 0.9, 0.9]],
  ]),
  ...createRole('majlisSeating', ['majlis'], MAJLIS_FABRICS, [
    ['majlis-sofa', 'Long majlis sofa', 'كنب مجلس متصل', 4200, 'majlisSofa', [3.2, 0.8, 0.85]],
    ['short-majlis-sofa', 'Short majlis sofa', 'كنب مجلس قصير', 2800, 'majlisSofa', [2, 0.8, 0.85]],
    ['floor-seating', 'Sadu floor seating', 'جلسة أرضية سدو', 1500, 'floorSeating', [3, 0.75, 0.55]],
    ['short-floor-seating', 'Short floor seating', 'جلسة أرضية قصيرة', 950, 'floorSeating', [1.8, 0.75, 0.55]],
    ['majlis-set', 'Arabic majlis with rug', 'جلسة عربية مع سجادة', 5900, 'majlisSet', [3.6, 3, 0.55]],
  ]),
  ...createRole(
    'armchair',
    ['living', 'majlis', 'bedroom'],
    ['gold', 'beige', 'slateBlue', 'burgundy', 'teal'],
    [
      ['armchair', 'Armchair', 'كنبة مفردة', 1250, 'plainSofa', [0.9, 0.85, 0.85]],
      ['accent-chair', 'Accent chair', 'كرسي جانبي', 690, 'loungeChair', [0.7, 0.75, 0.8]],
    ],
  ),
  ...createRole('pouf', ['living', 'majlis', 'bedroom'], RUG_COLORS, [
    ['pouf', 'Round pouf', 'مقعد بوف دائري', 240, 'pouf', [0.5, 0.5, 0.4]],
  ]),
  ...createRole('coffeeTable', ['living', 'majlis'], RUG_COLORS, [
    ['persian-rug-table', 'Persian rug with table', 'سجادة عجمية مع طاولة', 3600, 'persianRug', [2.6, 1.8, 0.42]],
    ['rug-table', 'Rug with coffee table', 'سجادة مع طاولة قهوة', 1450, 'modernRug', [2.2, 1.6, 0.42]],
    ['round-rug-table', 'Round rug with table', 'سجادة دائرية مع طاولة', 980, 'roundRug', [1.6, 1.6, 0.42]],
  ]),
  ...createRole('sideTable', ['living', 'majlis'], WOODS, [
    ['side-table', 'Serving table', 'طاولة تقديم', 260, 'sideTable', [0.5, 0.5, 0.5]],
  ]),
  ...createRole('tvUnit', ['living', 'majlis', 'bedroom'], WOODS, [
    ['tv-unit', 'TV unit', 'طاولة تلفزيون', 1100, 'tvUnit', [1.6, 0.4, 1.3]],
    ['wide-tv-unit', 'Wide TV unit', 'طاولة تلفزيون عريضة', 2300, 'tvUnit', [2.4, 0.45, 1.5]],
  ]),
  ...createRole('console', ['corridor', 'living', 'majlis', 'other'], WOODS, [
    ['console-table', 'Entrance console', 'كونسول مدخل', 850, 'console', [1.2, 0.35, 0.85]],
    ['sideboard', 'Sideboard', 'بوفيه', 1900, 'console', [1.8, 0.45, 0.85]],
  ]),
  ...createRole('bed', ['bedroom'], BEDDING, [
    ['double-bed', 'Double bed', 'سرير مزدوج', 2450, 'bed', [1.8, 2.1, 1.1]],
    ['queen-bed', 'Simple double bed', 'سرير مزدوج بسيط', 1600, 'bed', [1.6, 2.05, 0.95]],
    ['king-bed-set', 'King bed with nightstands', 'سرير كبير مع كومودينتين', 5600, 'bedSet', [3, 2.15, 1.25]],
  ]),
  ...createRole(
    'singleBed',
    ['bedroom'],
    ['slateBlue', 'rose', 'sage', 'gold', 'taupe'],
    [
      ['single-bed', 'Single bed', 'سرير مفرد', 850, 'bed', [1, 2, 0.9]],
      ['wide-single-bed', 'Wide single bed', 'سرير مفرد عريض', 1350, 'bed', [1.2, 2.05, 1]],
    ],
  ),
  ...createRole(
    'crib',
    ['bedroom'],
    ['skyBlue', 'rose', 'ivory'],
    [['crib', 'Baby cot', 'سرير رضيع', 720, 'crib', [0.7, 1.3, 0.9]]],
  ),
  ...createRole('nightstand', ['bedroom'], WOODS, [
    ['nightstand', 'Nightstand with lamp', 'كومودينة مع أباجورة', 340, 'nightstand', [0.45, 0.4, 0.9]],
  ]),
  ...createRole('wardrobe', ['bedroom', 'storage'], WOODS, [
    ['small-wardrobe', 'Two-door wardrobe', 'دولاب ملابس ببابين', 1150, 'wardrobe', [1.2, 0.6, 2.1]],
    ['wardrobe', 'Four-door wardrobe', 'دولاب ملابس بأربعة أبواب', 2400, 'wardrobe', [2, 0.6, 2.2]],
    ['wide-wardrobe', 'Six-door wardrobe', 'دولاب ملابس بستة أبواب', 4300, 'wardrobe', [3, 0.6, 2.3]],
  ]),
  ...createRole('dresser', ['bedroom'], WOODS, [
    ['dressing-table', 'Dressing table', 'تسريحة مع مقعد', 1300, 'dressingTable', [1.2, 0.85, 1.5]],
    ['drawer-chest', 'Chest of drawers', 'خزانة أدراج', 690, 'console', [0.9, 0.45, 0.9]],
  ]),
  ...createRole('desk', ['bedroom', 'other'], WOODS, [
    ['study-desk', 'Study desk with chair', 'مكتب دراسة مع كرسي', 780, 'desk', [1.2, 1.05, 0.95]],
    ['office-desk', 'Office desk with chair', 'مكتب عمل مع كرسي', 1900, 'desk', [1.6, 1.25, 1]],
  ]),
  ...createRole('bookcase', ['living', 'bedroom', 'other'], WOODS, [
    ['bookcase', 'Bookcase', 'خزانة كتب', 740, 'bookcase', [1.2, 0.35, 1.8]],
  ]),
  ...createRole('diningSet', ['living', 'kitchen', 'other'], WOODS, [
    ['dining-four', 'Dining table for four', 'طاولة طعام لأربعة', 1500, 'diningSet', [1.2, 1.5, 0.9]],
    ['round-dining', 'Round dining table', 'طاولة طعام دائرية', 2200, 'roundDiningSet', [1.8, 1.8, 0.9]],
    ['dining-six', 'Dining table for six', 'طاولة طعام لستة', 3200, 'diningSet', [1.8, 1.6, 0.9]],
    ['dining-eight', 'Dining table for eight', 'طاولة طعام لثمانية', 5200, 'diningSet', [2.4, 1.7, 0.9]],
  ]),
  ...createRole('kitchenUnit', ['kitchen'], CABINET_COLORS, [
    ['small-kitchen-unit', 'Narrow kitchen unit', 'خزانة مطبخ صغيرة', 750, 'counter', [0.6, 0.6, 0.9]],
    ['kitchen-unit', 'Kitchen unit', 'خزانة مطبخ', 1400, 'counter', [1.2, 0.6, 0.9]],
    ['long-kitchen-unit', 'Long kitchen unit', 'خزانة مطبخ طويلة', 2100, 'counter', [1.8, 0.6, 0.9]],
  ]),
  ...createRole('kitchenSink', ['kitchen'], CABINET_COLORS, [
    ['sink-unit', 'Double sink unit', 'مجلى بحوضين', 2100, 'sinkUnit', [1.2, 0.6, 0.9]],
    ['small-sink-unit', 'Single sink unit', 'مجلى بحوض واحد', 1350, 'sinkUnit', [0.8, 0.6, 0.9]],
  ]),
  ...createRole('fittedKitchen', ['kitchen'], CABINET_COLORS, [
    ['fitted-kitchen', 'Kitchen with sink and hob', 'مطبخ بمجلى وموقد', 7400, 'fittedKitchen', [3, 0.6, 0.9]],
  ]),
  ...createRole('kitchenIsland', ['kitchen'], CABINET_COLORS, [
    ['kitchen-island', 'Island with stools', 'جزيرة مطبخ مع مقاعد', 4200, 'island', [1.8, 1.15, 0.9]],
  ]),
  ...createRole('cooker', ['kitchen'], APPLIANCE_COLORS, [
    ['cooker', 'Four-burner cooker', 'فرن بأربع عيون', 1400, 'cooker', [0.6, 0.6, 0.9]],
    ['wide-cooker', 'Six-burner cooker', 'فرن بست عيون', 2900, 'cooker', [0.9, 0.6, 0.9]],
  ]),
  ...createRole('fridge', ['kitchen'], APPLIANCE_COLORS, [
    ['fridge', 'Fridge', 'ثلاجة', 2300, 'fridge', [0.7, 0.7, 1.75]],
    ['double-fridge', 'Side-by-side fridge', 'ثلاجة ببابين', 4900, 'fridge', [0.9, 0.75, 1.8]],
  ]),
  ...createRole(
    'freezer',
    ['kitchen', 'storage'],
    ['white', 'silver'],
    [['freezer', 'Chest freezer', 'فريزر أفقي', 1250, 'appliance', [1.1, 0.65, 0.85]]],
  ),
  ...createRole('dishwasher', ['kitchen'], APPLIANCE_COLORS, [
    ['dishwasher', 'Dishwasher', 'غسالة صحون', 1800, 'appliance', [0.6, 0.6, 0.85]],
  ]),
  ...createRole('toilet', ['bath'], SANITARY_COLORS, [
    ['toilet', 'Toilet', 'كرسي حمام', 620, 'toilet', [0.4, 0.65, 0.78]],
    ['smart-toilet', 'Toilet with built-in bidet', 'كرسي حمام بشطاف مدمج', 1750, 'toilet', [0.42, 0.7, 0.7]],
  ]),
  ...createRole('basin', ['bath', 'corridor'], WOODS, [
    ['basin', 'Compact washbasin', 'مغسلة صغيرة', 480, 'vanity', [0.55, 0.42, 0.85]],
    ['vanity', 'Washbasin with cabinet', 'مغسلة بخزانة', 1150, 'vanity', [0.9, 0.5, 0.85]],
    ['double-vanity', 'Double guest washbasin', 'مغسلة ضيوف بحوضين', 2600, 'vanity', [1.5, 0.55, 0.85]],
  ]),
  ...createRole('shower', ['bath'], SANITARY_COLORS, [
    ['shower', 'Shower cabin', 'كابينة دش', 1300, 'shower', [0.9, 0.9, 2]],
    ['walk-in-shower', 'Walk-in shower', 'دش واسع بحاجز زجاجي', 2400, 'shower', [1.4, 0.9, 2]],
  ]),
  ...createRole('bathtub', ['bath'], SANITARY_COLORS, [
    ['bathtub', 'Bathtub', 'حوض استحمام', 1500, 'bathtub', [1.7, 0.75, 0.55]],
    ['oval-bathtub', 'Freestanding bathtub', 'حوض استحمام بيضاوي', 4200, 'ovalBathtub', [1.7, 0.8, 0.6]],
  ]),
  ...createRole(
    'washer',
    ['bath', 'storage', 'kitchen'],
    ['white', 'silver', 'charcoal'],
    [['washer', 'Washing machine', 'غسالة ملابس', 1700, 'washer', [0.6, 0.6, 0.85]]],
  ),
  ...createRole('dryer', ['bath', 'storage'], APPLIANCE_COLORS, [
    ['dryer', 'Tumble dryer', 'نشافة ملابس', 1900, 'washer', [0.6, 0.6, 0.85]],
  ]),
  ...createRole(
    'shelving',
    ['storage', 'kitchen'],
    ['silver', 'oak', 'white'],
    [['shelving', 'Storage shelves', 'رفوف تخزين', 320, 'shelving', [1.2, 0.45, 1.9]]],
  ),
  ...createRole(
    'prayerMat',
    ['bedroom', 'living', 'other'],
    ['green', 'burgundy', 'navy', 'beige'],
    [['prayer-mat', 'Prayer mat', 'سجادة صلاة', 120, 'prayerMat', [0.7, 1.2, 0.02]]],
  ),
  ...createRole(
    'lamp',
    ['living', 'majlis', 'bedroom'],
    ['ivory', 'gold', 'charcoal'],
    [['floor-lamp', 'Floor lamp', 'أباجورة أرضية', 290, 'floorLamp', [0.45, 0.45, 1.6]]],
  ),
  ...createRole('plant', ['living', 'majlis', 'corridor', 'other'], POT_COLORS, [
    ['plant', 'Potted plant', 'نبتة زينة', 140, 'plant', [0.5, 0.5, 0.9]],
    ['palm', 'Indoor palm', 'نخلة زينة', 380, 'palm', [0.8, 0.8, 1.7]],
  ]),
];
