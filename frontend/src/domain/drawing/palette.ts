import type { RoomType } from '@/types/entities';

export interface PlanPalette {
  readonly background: string;
  readonly wall: string;
  readonly roomTints: Readonly<Record<RoomType, string>>;
  readonly untypedRegion: string;
  readonly hatch: string;
  readonly threshold: string;
  /** A translucent fill over the floor, for door swings and furniture outlines. */
  readonly highlight: string;
  readonly windowFill: string;
  readonly windowLine: string;
  readonly entranceArrow: string;
  readonly outdoorFill: string;
  readonly outdoorLine: string;
  /** The roof of the floor below. */
  readonly roof: string;
  readonly plotFill: string;
  readonly plotLine: string;
  readonly street: string;
  readonly streetMarking: string;
  readonly invalid: string;
  /** Replaces this palette where floor finishes are shown. */
  readonly finishPalette?: PlanPalette;
}

/** The saturated colour of each room type, for icons and bars. The plan's tints are of the same hues. */
export const ROOM_TYPE_COLORS: Readonly<Record<RoomType, string>> = {
  majlis: '#EC4899',
  bedroom: '#6366F1',
  living: '#F59E0B',
  kitchen: '#22C55E',
  bath: '#06B6D4',
  corridor: '#7C8CA3',
  storage: '#8C837C',
  other: '#F97316',
};

export const LIGHT_PLAN_PALETTE: PlanPalette = {
  background: '#F8FAFC',
  wall: '#1E293B',
  roomTints: {
    majlis: '#FCE4F1',
    bedroom: '#E0E7FF',
    living: '#FEF3C7',
    kitchen: '#DCFCE7',
    bath: '#CFFAFE',
    corridor: '#EDF1F6',
    storage: '#E7E5E4',
    other: '#FFEAD2',
  },
  untypedRegion: '#FFFFFF',
  hatch: '#64748B',
  threshold: '#F4F4F2',
  highlight: '#FFFFFF',
  windowFill: '#E3F0FF',
  windowLine: '#3B82F6',
  entranceArrow: '#2563EB',
  outdoorFill: '#EAE5DA',
  outdoorLine: '#A39A88',
  roof: '#E5E9EF',
  plotFill: '#DFF0DA',
  plotLine: '#15803D',
  street: '#CBD5E1',
  streetMarking: '#FFFFFF',
  invalid: '#DC2626',
};

export const DARK_PLAN_PALETTE: PlanPalette = {
  background: '#151518',
  wall: '#CBD5E1',
  roomTints: {
    majlis: '#44293B',
    bedroom: '#2B2F52',
    living: '#433A24',
    kitchen: '#1F3B2E',
    bath: '#1A404A',
    corridor: '#2B3039',
    storage: '#383532',
    other: '#463125',
  },
  untypedRegion: '#1E1F23',
  hatch: '#94A3B8',
  threshold: '#33373F',
  highlight: '#1E1F23',
  windowFill: '#1B3252',
  windowLine: '#6DB1FF',
  entranceArrow: '#409CFF',
  outdoorFill: '#34322D',
  outdoorLine: '#7D7668',
  roof: '#2A2D34',
  plotFill: '#1B2C20',
  plotLine: '#3FAE68',
  street: '#30343C',
  streetMarking: '#7C8491',
  invalid: '#FF453A',
  // Finishes keep their true, mostly light colours, so only what meets the dark background differs from the light plan.
  finishPalette: { ...LIGHT_PLAN_PALETTE, wall: '#5B6A85', roof: '#2A2D34', entranceArrow: '#409CFF' },
};
