import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getPlanBounds } from '@/domain/drawing/plan/planBounds';
import { createCenteredBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { HousePicker, type HousePickerProps } from './HousePicker';
import { PlanPreview } from '../plan/PlanPreview';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PLAN_ASPECT_RATIO = 0.9;
const MAX_PLAN_WINDOW_RATIO = 0.45;

/** Bounds around `design` that are large enough for `otherDesign` too, which gives both plans one scale. */
function getSharedBounds(design: Design, otherDesign: Design | null) {
  const allBounds = [design, otherDesign ?? design].map((house) => getPlanBounds(house));
  const widthM = Math.max(...allBounds.map(({ minX, maxX }) => maxX - minX));
  const depthM = Math.max(...allBounds.map(({ minY, maxY }) => maxY - minY));
  return createCenteredBounds(getBoundsCenter(getPlanBounds(design)), widthM, depthM);
}

interface HouseCardProps extends Omit<HousePickerProps, 'sourceModelId'> {
  label: string;
  design: Design | null;
  otherDesign: Design | null;
  floor: number;
}

/** One side of the comparison. Tapping it chooses another house. */
export function HouseCard({ label, design, otherDesign, floor, onSelect, ...pickerProps }: HouseCardProps) {
  const { t } = useLocale();
  const [isPicking, setIsPicking] = useState(false);
  const [planWidth, setPlanWidth] = useState(0);
  const planHeight = Math.min(planWidth / PLAN_ASPECT_RATIO, useWindowDimensions().height * MAX_PLAN_WINDOW_RATIO);
  const name = design?.name ?? t('compare.choose');
  const selectHouse = (houseId: string) => {
    setIsPicking(false);
    onSelect(houseId);
  };

  return (
    <>
      <PressableCard aria-label={label} aria-valuetext={name} onPress={() => setIsPicking(true)} style={styles.card}>
        <Column
          align="center"
          justify="center"
          style={{ height: planHeight }}
          onLayout={({ nativeEvent }) => setPlanWidth(nativeEvent.layout.width)}
        >
          {!design && <IconTile icon="add" size={56} />}
          {design && floor > design.floors && <IconTile icon="mdi:layers-off-outline" tone="neutral" size={56} />}
          {design && floor <= design.floors && planWidth > 0 && (
            <PlanPreview
              design={design}
              floor={floor}
              bounds={getSharedBounds(design, otherDesign)}
              width={planWidth}
              height={planHeight}
            />
          )}
        </Column>
        <Row gap="xs" justify="center">
          <Text variant="label" numberOfLines={1} style={layoutStyles.inlineUserText}>
            {name}
          </Text>
          <Icon name="chevron-down" size={16} color="accent" />
        </Row>
        <Text variant="caption" color="supportingText" isCentered>
          {design && t('common.floorCount', { count: design.floors })}
        </Text>
      </PressableCard>
      <Sheet isOpen={isPicking} title={t('compare.choose')} onClose={() => setIsPicking(false)}>
        <HousePicker {...pickerProps} sourceModelId={otherDesign?.sourceModelId} onSelect={selectHouse} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACING.sm, paddingBottom: SPACING.md },
});
