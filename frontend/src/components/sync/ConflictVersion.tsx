import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { calculateEstimate } from '@/domain/estimate/calculateEstimate';
import type { Bounds } from '@/domain/geometry/bounds';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { formatExactTime } from '@/i18n/formatEditTime';
import type { Revision } from '@/services/storage/designRecord';
import { useCatalogStore } from '@/stores/catalogStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING, TYPOGRAPHY } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { TotalText } from '../designs/TotalText';
import { PlanPreview } from '../plan/PlanPreview';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PLAN_HEIGHT_RATIO = 0.19;
const MIN_PLAN_HEIGHT = 100;

interface VersionFrameProps {
  title: string;
  isoTime: string;
  isNewer?: boolean;
  picture: ReactNode;
  children?: ReactNode;
}

function VersionFrame({ title, isoTime, isNewer, picture, children }: VersionFrameProps) {
  const styles = useStyles();
  const formatters = useLocale();
  const isWideLayout = useIsWideLayout();
  return (
    <Row role="group" aria-label={title} flex={1} align="stretch" style={styles.frame}>
      <Column flex={3} gap={isWideLayout ? 'none' : 'sm'}>
        <Column>
          <Row gap="xs" justify="space-between" style={styles.titleRow}>
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit style={layoutStyles.shrink}>
              {title}
            </Text>
            {isNewer && <Badge label={formatters.t('sync.conflict.newer')} tone="accent" />}
          </Row>
          <Text variant="caption" color="supportingText">
            {formatExactTime(formatters, isoTime)}
          </Text>
        </Column>
        {!isWideLayout && picture}
        {children}
      </Column>
      {isWideLayout && <Column flex={2}>{picture}</Column>}
    </Row>
  );
}

function VersionTotal({ design }: { design: Design }) {
  const catalog = useCatalogStore((state) => state.catalog);
  const { total, isComplete } = useMemo(() => calculateEstimate(design, catalog), [design, catalog]);
  return <TotalText total={{ amount: total, isComplete }} />;
}

interface ConflictVersionProps {
  title: string;
  revision: Revision;
  /** Null while the content loads. */
  design: Design | null;
  isNewer: boolean;
  floor: number;
  bounds: Bounds;
}

/** One side of a conflict: its edit time, plan, name, area and cost. */
export function ConflictVersion({ title, revision, design, isNewer, floor, bounds }: ConflictVersionProps) {
  const styles = useStyles();
  const { t, formatArea } = useLocale();
  const [width, setWidth] = useState(0);
  const height = Math.max(MIN_PLAN_HEIGHT, useWindowDimensions().height * PLAN_HEIGHT_RATIO);
  const plan = (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={[styles.plan, { height }]}>
      {floor > revision.floors ? (
        <Text variant="caption" color="supportingText" isCentered>
          {t('sync.conflict.noFloor')}
        </Text>
      ) : (
        design && <PlanPreview design={design} floor={floor} bounds={bounds} width={width} height={height} />
      )}
    </View>
  );
  return (
    <VersionFrame title={title} isoTime={revision.updatedAt} isNewer={isNewer} picture={plan}>
      <Column justify="space-between" style={styles.details}>
        <Text variant="label" numberOfLines={2} style={layoutStyles.userText}>
          {revision.name}
        </Text>
        <Column>
          <Text variant="caption" color="supportingText">
            {formatArea(revision.builtAreaM2)} · {t(`designs.statuses.${revision.status}`)}
          </Text>
          {design ? <VersionTotal design={design} /> : <Skeleton height={TYPOGRAPHY.heading.lineHeight} />}
        </Column>
      </Column>
    </VersionFrame>
  );
}

export function DeletedVersion({ title, deletedAt }: { title: string; deletedAt: string }) {
  const { t } = useLocale();
  const picture = (
    <Column flex={1} gap="sm" align="center" justify="center">
      <IconTile icon="trash-outline" tone="danger" size={56} />
      <Text variant="label" color="danger">
        {t('sync.conflict.deleted')}
      </Text>
    </Column>
  );
  return <VersionFrame title={title} isoTime={deletedAt} picture={picture} />;
}

const useStyles = createStyleHook((colors) => ({
  frame: { padding: 10, borderRadius: RADII.control, backgroundColor: colors.inset },
  titleRow: { minHeight: SPACING.xl },
  plan: { alignItems: 'center', justifyContent: 'center' },
  details: { flexGrow: 1 },
}));
