import { getRegionRings } from '@/domain/design/regions/region';
import { getFootprint } from '@/domain/design/selectors';
import type { FloorAreas, OutdoorArea } from '@/domain/estimate/calculateAreas';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { Formatters } from '@/i18n/formatters';
import { formatPercent } from '@/i18n/numberFormat';
import type { Design, Polygon } from '@/types/entities';

import { getRoomIcon, SECTION_ICONS, type SectionIcon } from './sectionIcons';

/** One row of the Areas tab. */
export interface AreaSection extends SectionIcon {
  readonly key: string;
  readonly name: string;
  readonly note: string;
  readonly floor: number;
  readonly areaM2: number;
  readonly rings: readonly Polygon[];
}

export function listFloorSections(design: Design, floorAreas: FloorAreas, formatters: Formatters): AreaSection[] {
  const { floor, builtAreaM2, roomRegions, circulationRegions } = floorAreas;
  const { t, getFloorName } = formatters;
  const { getPartName } = getEstimateLabels(design, formatters);
  return [
    ...roomRegions.map((region) => ({
      ...getRoomIcon(region.room.type),
      key: region.room.id,
      name: getPartName(region.room.id),
      areaM2: region.areaM2,
      rings: getRegionRings(region),
    })),
    {
      ...SECTION_ICONS.circulation,
      key: 'circulation',
      name: t('common.circulation'),
      areaM2: floorAreas.circulationAreaM2,
      rings: circulationRegions.flatMap(getRegionRings),
    },
    {
      ...SECTION_ICONS.walls,
      key: 'walls',
      name: t('estimate.areas.walls'),
      areaM2: floorAreas.wallAreaM2,
      rings: [getFootprint(design, floor), ...[...roomRegions, ...circulationRegions].flatMap(getRegionRings)],
    },
  ].map((section) => ({
    ...section,
    floor,
    note: `${getFloorName(floor)} · ${formatPercent(section.areaM2 / builtAreaM2)}`,
  }));
}

export function createOutdoorSection(
  design: Design,
  { outdoor, areaM2 }: OutdoorArea,
  formatters: Formatters,
): AreaSection {
  return {
    ...SECTION_ICONS[outdoor.kind],
    key: outdoor.id,
    name: getEstimateLabels(design, formatters).getPartName(outdoor.id),
    note: formatters.getFloorName(outdoor.floor),
    floor: outdoor.floor,
    areaM2,
    rings: [outdoor.polygon],
  };
}
