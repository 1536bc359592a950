import dayjs from 'dayjs';
import 'dayjs/locale/ar';

import type { CommandError } from '@/domain/design/commandResult';
import { memoizeRecent } from '@/domain/memoize';
import type { CatalogItem, Design, Locale, Room } from '@/types/entities';

import { i18n } from './instance';
import { countPriceDecimals, formatFixed, formatNumber, isolateLeftToRight } from './numberFormat';
import { numberRepeatedNames } from './numberRepeatedNames';

type Unit = CatalogItem['unit'] | 'm';

const FLOOR_KEYS = ['ground', 'first', 'second'] as const;

const getRoomNamesById = memoizeRecent((rooms: readonly Room[], typeNames: Record<Room['type'], string>) => {
  const roomsInFloorOrder = [...rooms].sort((a, b) => a.floor - b.floor);
  return new Map<string | null | undefined, string>(
    numberRepeatedNames(roomsInFloorOrder.map(({ id, name, type }) => [id, name || typeNames[type]])),
  );
});

function createFormatters(locale: Locale) {
  const t = i18n.getFixedT(locale);
  // Looked up once, because a drag formats lengths, areas and the total on every frame.
  const units = t('common.units', { returnObjects: true });
  const roomTypeNames = t('common.roomTypes', { returnObjects: true });
  const circulationName = t('common.circulation');
  const riyalName = t('common.currencies.SAR');
  const appendUnit = (text: string, unit: Unit) => `${text}\u00A0${units[unit]}`;
  const getFloorKey = (floor: number) => FLOOR_KEYS[floor - 1] ?? 'ground';
  const getCurrencyName = (currency: string) => (currency === 'SAR' ? riyalName : currency);
  const formatMoney = (amount: number, currency: string, decimalCount = 0) =>
    t('common.money', { amount: formatFixed(amount, decimalCount), currency: getCurrencyName(currency) });

  return {
    t,
    locale,
    isRtl: locale === 'ar',
    getCurrencyName,
    /** "4.00 m" */
    formatLength: (lengthM: number) => appendUnit(formatFixed(lengthM), 'm'),
    /** "600 m²" or "41.25 m²" */
    formatArea: (areaM2: number) => appendUnit(formatNumber(areaM2), 'm2'),
    /** "20.00 m²", for columns and plan labels. */
    formatFixedArea: (areaM2: number) => appendUnit(formatFixed(areaM2), 'm2'),
    /** "2.20 × 0.90 m" */
    formatSize: (widthM: number, depthM: number) =>
      appendUnit(isolateLeftToRight(`${formatFixed(widthM)} × ${formatFixed(depthM)}`), 'm'),
    /** "37.2 m³" */
    formatQuantity: (quantity: number, unit: Unit) => appendUnit(formatNumber(quantity), unit),
    /** "SAR 251,533" */
    formatMoney,
    /** "SAR 950", "SAR 7.60" or "SAR 0.125" */
    formatPrice: (price: number, currency: string) => formatMoney(price, currency, countPriceDecimals(price)),
    /** "1 January 2027". dayjs keeps Latin digits without its preParsePostFormat plugin. */
    formatDate: (isoDate: string) => dayjs(isoDate).locale(locale).format('D MMMM YYYY'),
    formatError: ({ code, values }: CommandError) => t(`errors.${code}`, { ...values }),
    getName: (entity: { nameAr: string; nameEn: string }) => (locale === 'ar' ? entity.nameAr : entity.nameEn),
    /** "Bedroom 2", or "Circulation" when there is no `roomId`. */
    getRoomName: ({ rooms }: Design, roomId: string | null | undefined) =>
      getRoomNamesById(rooms, roomTypeNames).get(roomId) ?? circulationName,
    getFloorName: (floor: number) => t(`common.floorNames.${getFloorKey(floor)}`),
    getShortFloorName: (floor: number) => t(`common.shortFloorNames.${getFloorKey(floor)}`),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** The translator and value formatters of each language. Components get them from `useLocale`. */
export const FORMATTERS: Record<Locale, Formatters> = { en: createFormatters('en'), ar: createFormatters('ar') };

export function getCurrentFormatters(): Formatters {
  return FORMATTERS[i18n.language === 'ar' ? 'ar' : 'en'];
}
