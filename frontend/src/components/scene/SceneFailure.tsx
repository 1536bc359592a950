import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { drawElevation } from '@/domain/drawing/elevation/drawElevation';
import { ELEVATION_SIDES, type ElevationSide } from '@/domain/drawing/elevation/elevationSides';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { PictureView } from '../plan/PictureView';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ScreenScrollView } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';

const PICTURE_WINDOW_RATIO = 0.4;

/** Shows the elevations when GL has failed. */
export function SceneFailure({ design, onRetry }: { design: Design; onRetry: () => void }) {
  const styles = useStyles();
  const { t } = useLocale();
  const catalog = useCatalogStore((state) => state.catalog);
  const [side, setSide] = useState<ElevationSide>('front');
  const [pictureWidth, setPictureWidth] = useState(0);
  const pictureHeight = useWindowDimensions().height * PICTURE_WINDOW_RATIO;
  const elevation = useMemo(() => drawElevation(design, catalog, side), [design, catalog, side]);
  return (
    <>
      <ScreenHeader title={design.name} subtitle={t('scene.title')} />
      <ScreenScrollView>
        <Card role="alert" style={styles.message}>
          <ListRow
            icon="cube-outline"
            tone="warning"
            title={t('scene.failure.title')}
            subtitle={t('scene.failure.message')}
          />
        </Card>
        <View
          style={styles.sky}
          onLayout={({ nativeEvent }) => setPictureWidth(nativeEvent.layout.width - 2 * SPACING.lg)}
        >
          <PictureView
            picture={elevation}
            width={pictureWidth}
            height={pictureHeight}
            label={t('finishes.elevationLabel', { side: t(`finishes.sides.${side}`) })}
          />
        </View>
        <SegmentedControl
          options={ELEVATION_SIDES.map((value) => ({ value, label: t(`finishes.sides.${value}`) }))}
          value={side}
          onChange={setSide}
        />
        <Button label={t('common.retry')} icon="refresh" variant="tinted" onPress={onRetry} />
      </ScreenScrollView>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  message: { paddingVertical: SPACING.xs },
  sky: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.sky },
}));
