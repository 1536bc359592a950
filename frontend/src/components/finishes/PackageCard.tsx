import { findCatalogItem } from '@/domain/catalog/lookup';
import { ROOM_TYPES } from '@/domain/design/constants';
import type { PackageQuote } from '@/domain/design/finishes/finishQuotes';
import { listFinishableSurfaces } from '@/domain/design/finishes/finishScopes';
import { useLocale } from '@/hooks/useLocale';
import { useSheetContentWidth } from '@/hooks/useSheetContentWidth';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';
import type { Catalog, Design, Room } from '@/types/entities';

import { ElevationPreview, RoomPreview } from './FinishPreviews';
import { TotalChangeBadge } from './TotalChangeBadge';
import { PressableScale } from '../ui/PressableScale';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const BORDER_WIDTH = 2;
const PREVIEW_ROOM_COUNT = 2;
const PREVIEW_HEIGHT_RATIO = 0.23;

interface PackageCardProps {
  quote: PackageQuote;
  catalog: Catalog;
  isApplied: boolean;
  onPress: () => void;
}

/** Rooms of different types, so that the previews show different finishes. */
function listPreviewRooms({ rooms }: Design): Room[] {
  return ROOM_TYPES.flatMap((type) => rooms.find((room) => room.type === type) ?? []).slice(0, PREVIEW_ROOM_COUNT);
}

/** The customer's own house in one package, with its price. */
export function PackageCard({ quote, catalog, isApplied, onPress }: PackageCardProps) {
  const styles = useStyles();
  const { t, getName, formatMoney } = useLocale();
  const { finishPackage, design, cost, totalChange } = quote;
  const rooms = listPreviewRooms(design);
  const innerWidth = useSheetContentWidth() - 2 * (SPACING.sm + BORDER_WIDTH);
  const previewSize = {
    width: Math.floor((innerWidth - rooms.length * SPACING.xs) / (rooms.length + 1)),
    height: Math.round(innerWidth * PREVIEW_HEIGHT_RATIO),
  };
  // In an unfinished house the change is the price again, rounded differently.
  const doesReplaceFinishes = Math.abs(cost - totalChange) > 1;
  const hasDiscontinuedFinish = listFinishableSurfaces(design).some(
    ({ finishId }) => findCatalogItem(catalog, finishId)?.active === false,
  );

  return (
    <PressableScale
      role="radio"
      aria-checked={isApplied}
      pressedScale={0.98}
      onPress={onPress}
      style={[styles.card, isApplied && styles.appliedCard]}
    >
      <Row gap="xs">
        <ElevationPreview design={design} side="front" {...previewSize} />
        {rooms.map((room) => (
          <RoomPreview key={room.id} design={design} room={room} {...previewSize} />
        ))}
      </Row>
      <Row style={styles.caption}>
        <Column flex={1}>
          <Text variant="subheading">{getName(finishPackage)}</Text>
          {hasDiscontinuedFinish && (
            <Text variant="caption" color="warning">
              {t('finishes.packages.hasDiscontinued')}
            </Text>
          )}
        </Column>
        {(isApplied || doesReplaceFinishes) && <TotalChangeBadge totalChange={totalChange} isApplied={isApplied} />}
        <Text variant="bodyStrong">{formatMoney(cost, catalog.priceList.currency)}</Text>
      </Row>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.divider,
    borderRadius: RADII.control + SPACING.xs,
  },
  appliedCard: { borderColor: colors.accentFill },
  caption: { paddingHorizontal: SPACING.xs },
}));
