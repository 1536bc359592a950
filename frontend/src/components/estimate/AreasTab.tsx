import { useWindowDimensions } from 'react-native';

import { calculateAreas } from '@/domain/estimate/calculateAreas';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import type { Catalog, Design } from '@/types/entities';

import { AreaCard } from './AreaCard';
import { type AreaSection, createOutdoorSection, listFloorSections } from './areaSections';
import { AreaSummary } from './AreaSummary';
import { HighlightedPlan } from './HighlightedPlan';
import { useScopedSelection } from './useScopedSelection';
import { PlanPreview } from '../plan/PlanPreview';
import { FadeIn } from '../ui/FadeIn';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const FLOOR_PLAN_SIZE = { width: 112, height: 120 };
const SHEET_PLAN_HEIGHT_RATIO = 0.48;

export function AreasTab({ design, catalog }: { design: Design; catalog: Catalog | null }) {
  const formatters = useLocale();
  const { t, formatArea, formatFixedArea, getFloorName } = formatters;
  const { height } = useWindowDimensions();
  const [selectedSection, setSelectedSection] = useScopedSelection<AreaSection>(design);
  const areas = calculateAreas(design);

  return (
    <>
      <AreaSummary design={design} catalog={catalog} />
      {areas.floors.map((floorAreas) => (
        <FadeIn key={floorAreas.floor} index={floorAreas.floor}>
          <AreaCard
            title={getFloorName(floorAreas.floor)}
            subtitle={`${formatArea(floorAreas.builtAreaM2)} · ${t('common.roomCount', { count: floorAreas.roomRegions.length })}`}
            plan={<PlanPreview design={design} floor={floorAreas.floor} floorStyle="roomType" {...FLOOR_PLAN_SIZE} />}
            sections={listFloorSections(design, floorAreas, formatters)}
            onSelect={setSelectedSection}
          />
        </FadeIn>
      ))}
      {areas.outdoors.length > 0 && (
        <AreaCard
          title={t('estimate.areas.outdoors')}
          subtitle={`${formatArea(areas.outdoorAreaM2)} · ${t('estimate.areas.outdoorsNote')}`}
          sections={areas.outdoors.map((outdoorArea) => createOutdoorSection(design, outdoorArea, formatters))}
          onSelect={setSelectedSection}
        />
      )}
      {selectedSection && (
        <Sheet isOpen title={selectedSection.name} onClose={() => setSelectedSection(null)}>
          <HighlightedPlan
            design={design}
            floor={selectedSection.floor}
            rings={selectedSection.rings}
            name={selectedSection.name}
            style={{ height: height * SHEET_PLAN_HEIGHT_RATIO }}
          />
          <Row>
            <Text color="supportingText" style={layoutStyles.fill}>
              {selectedSection.note}
            </Text>
            <Text variant="heading">{formatFixedArea(selectedSection.areaM2)}</Text>
          </Row>
        </Sheet>
      )}
    </>
  );
}
