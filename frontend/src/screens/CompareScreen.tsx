import { useState } from 'react';

import { ComparisonTable } from '@/components/compare/ComparisonTable';
import { HouseCard } from '@/components/compare/HouseCard';
import { useComparedDesign } from '@/components/compare/useComparedDesign';
import { FloorTabs } from '@/components/plan/FloorTabs';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Row } from '@/components/ui/Stack';
import { useLocale } from '@/hooks/useLocale';
import { useDesignsStore } from '@/stores/designsStore';

export function CompareScreen() {
  const { t } = useLocale();
  // It starts with the two designs edited last, or with the only design and the model that it came from.
  const summaries = useDesignsStore((state) => state.summaries);
  const [firstId, setFirstId] = useState(summaries[0]?.id);
  const [chosenSecondId, setSecondId] = useState(summaries[1]?.id);
  const [chosenFloor, setFloor] = useState(1);

  const firstDesign = useComparedDesign(firstId);
  const secondId = chosenSecondId ?? firstDesign?.sourceModelId ?? undefined;
  const secondDesign = useComparedDesign(secondId);
  const floorCount = Math.max(firstDesign?.floors ?? 1, secondDesign?.floors ?? 1);
  const floor = Math.min(chosenFloor, floorCount);

  return (
    <Screen>
      <ScreenHeader title={t('compare.title')} subtitle={t('compare.subtitle')} />
      <ScreenScrollView>
        <Row gap="md" align="stretch">
          <HouseCard
            label={t('compare.slots.first')}
            design={firstDesign}
            otherDesign={secondDesign}
            floor={floor}
            selectedId={firstId}
            otherId={secondId}
            onSelect={setFirstId}
          />
          <HouseCard
            label={t('compare.slots.second')}
            design={secondDesign}
            otherDesign={firstDesign}
            floor={floor}
            selectedId={secondId}
            otherId={firstId}
            onSelect={setSecondId}
          />
        </Row>
        <FloorTabs floorCount={floorCount} floor={floor} onChange={setFloor} />
        {firstDesign && secondDesign && <ComparisonTable firstDesign={firstDesign} secondDesign={secondDesign} />}
        {!(firstId && secondId) && (
          <Notice tone="accent" icon="information-circle-outline" message={t('compare.hint')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
