import { useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { tracePolygons } from '@/domain/drawing/path';
import { createPath } from '@/domain/drawing/shape';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';
import type { Design, Polygon } from '@/types/entities';

import { PlanPreview } from '../plan/PlanPreview';

interface HighlightedPlanProps {
  design: Design;
  floor: number;
  /** The outlines and holes of what is highlighted. */
  rings: readonly Polygon[];
  name: string;
  /** Gives the view its size, which the plan then fills. */
  style: StyleProp<ViewStyle>;
}

export function HighlightedPlan({ design, floor, rings, name, style }: HighlightedPlanProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const highlight = createPath(tracePolygons(rings), {
    fill: colors.accent,
    fillOpacity: 0.4,
    fillRule: 'evenodd',
    stroke: colors.accent,
    strokeWidthPt: 3,
    lineCap: 'round',
  });

  return (
    <View
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[{ borderRadius: RADII.control, backgroundColor: colors.canvas }, style]}
    >
      <View style={layoutStyles.overlay}>
        <PlanPreview
          design={design}
          floor={floor}
          floorStyle="roomType"
          width={width}
          height={height}
          overlayShapes={[highlight]}
          label={t('estimate.areas.planOf', { name })}
        />
      </View>
    </View>
  );
}
