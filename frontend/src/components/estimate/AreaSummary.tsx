import { StyleSheet } from 'react-native';

import { tracePolygon } from '@/domain/drawing/path';
import { drawFloorPlan } from '@/domain/drawing/plan/drawFloorPlan';
import { createPath, type ShapeStyle } from '@/domain/drawing/shape';
import { calculateAreas } from '@/domain/estimate/calculateAreas';
import { expandBounds, getBounds } from '@/domain/geometry/bounds';
import { useLocale } from '@/hooks/useLocale';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { formatPercent } from '@/i18n/numberFormat';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADII, SPACING } from '@/theme/tokens';
import type { Catalog, Design } from '@/types/entities';

import { PictureView } from '../plan/PictureView';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const SITE_PLAN_SIZE = { width: 112, height: 128 };
const PLOT_MARGIN_M = 0.5;

export function AreaSummary({ design, catalog }: { design: Design; catalog: Catalog | null }) {
  const { t, formatArea, getFloorName } = useLocale();
  const palette = usePlanPalette();
  const areas = calculateAreas(design);
  // The stroke rounds the plot's corners.
  const plotStyle: ShapeStyle = {
    fill: palette.plotFill,
    stroke: palette.plotFill,
    strokeWidthM: 2 * PLOT_MARGIN_M,
    lineCap: 'round',
  };
  const sitePlan = {
    shapes: [
      createPath(tracePolygon(design.plot.vertices), plotStyle),
      ...drawFloorPlan({ design, floor: 1, catalog, palette, floorStyle: 'finish' }),
    ],
    bounds: expandBounds(getBounds(design.plot.vertices), PLOT_MARGIN_M),
  };
  const statistics = [
    [t('estimate.areas.plot'), formatArea(areas.plotAreaM2)],
    [t('estimate.areas.footprint'), formatArea(areas.footprintAreaM2)],
    [t('estimate.areas.coverage'), formatPercent(areas.coverageRatio)],
  ];

  return (
    <>
      <Card>
        <Row justify="space-between">
          <Column style={layoutStyles.shrink}>
            <Text variant="detail" color="supportingText">
              {t('estimate.areas.builtArea')}
            </Text>
            <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
              {formatArea(areas.builtAreaM2)}
            </Text>
            {areas.floors.map(({ floor, builtAreaM2 }) => (
              <Text key={floor} variant="caption" color="supportingText">
                {`${getFloorName(floor)} ${formatArea(builtAreaM2)}`}
              </Text>
            ))}
          </Column>
          <PictureView picture={sitePlan} {...SITE_PLAN_SIZE} />
        </Row>
      </Card>
      <Row gap="md" align="stretch" isWrapping>
        {statistics.map(([label, value]) => (
          <Card key={label} accessible style={styles.statistic}>
            <Text variant="caption" color="supportingText">
              {label}
            </Text>
            <Text variant="subheading">{value}</Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  statistic: {
    flexGrow: 1,
    minWidth: '28%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
});
