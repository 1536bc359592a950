import { StyleSheet } from 'react-native';

import type { MeasuredSurface } from '@/domain/estimate/measurements';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { SHADOWS, SPACING } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { describeSurface } from './describeSurface';
import { CatalogItemPicture } from '../catalog/CatalogItemPicture';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FadeIn } from '../ui/FadeIn';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PICTURE_SIZE = 60;

interface SurfaceCardProps {
  design: Design;
  surface: MeasuredSurface;
  /** Absent for a model, which is read-only. */
  onEdit?: () => void;
}

function getActionKey({ ownerId, finishId }: MeasuredSurface) {
  if (ownerId === null) return 'scene.setRoomType';
  return finishId === null ? 'scene.choose' : 'scene.change';
}

/** The finish and cost of the tapped surface. */
export function SurfaceCard({ design, surface, onEdit }: SurfaceCardProps) {
  const formatters = useLocale();
  const { t } = formatters;
  const catalog = useCatalogStore((state) => state.catalog);
  const { item, location, finishName, areaText, costText } = describeSurface(design, catalog, surface, formatters);
  return (
    <FadeIn style={styles.container}>
      <Card role="status" aria-live="polite" style={styles.card}>
        <CatalogItemPicture item={item} width={PICTURE_SIZE} />
        <Column flex={1}>
          <Text variant="caption" color="supportingText" numberOfLines={2}>
            {location}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {finishName}
          </Text>
          <Row isWrapping>
            {costText !== null && (
              <Text variant="label" color="accent">
                {costText}
              </Text>
            )}
            <Text variant="caption" color="supportingText">
              {areaText}
            </Text>
          </Row>
          {item?.active === false && (
            <Text variant="caption" color="warning">
              {t('common.discontinued')}
            </Text>
          )}
        </Column>
        {onEdit && <Button label={t(getActionKey(surface))} isCompact onPress={onEdit} />}
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 400 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    boxShadow: SHADOWS.floating,
  },
});
