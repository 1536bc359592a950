import { View } from 'react-native';

import { findCatalogItem } from '@/domain/catalog/lookup';
import { getPricePerM2 } from '@/domain/design/finishes/finishQuotes';
import type { FinishTarget } from '@/domain/design/finishes/finishScopes';
import { needsFinish } from '@/domain/design/finishes/surfaceQueries';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { formatUnitPrice } from './finishLabels';
import type { FinishPicker } from './useFinishPicker';
import { CatalogItemPicture } from '../catalog/CatalogItemPicture';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PICTURE_SIZE = 36;

interface ReplacementCardProps {
  picker: FinishPicker;
  /** Receives a surface that has the finish to replace. */
  onReplace: (target: FinishTarget) => void;
}

/** Marks the first finish in the picker's scope that is discontinued or has left the catalogue. */
export function ReplacementCard({ picker: { surfaces, catalog, scope }, onReplace }: ReplacementCardProps) {
  const styles = useStyles();
  const formatters = useLocale();
  const { t, getName } = formatters;
  const surface = surfaces.find((candidate) => candidate.finishId !== null && needsFinish(candidate, catalog));
  if (!surface) return null;

  const item = findCatalogItem(catalog, surface.finishId);
  const pricePerM2 = item ? getPricePerM2(surface.kind, item) : null;
  const description = (
    <>
      <Row>
        <CatalogItemPicture item={item} width={PICTURE_SIZE} />
        <Column style={layoutStyles.shrink}>
          {item && <Text variant="captionStrong">{getName(item)}</Text>}
          <Text variant="micro">
            {pricePerM2 === null
              ? t('estimate.noPrice')
              : formatUnitPrice(pricePerM2, 'm2', catalog.priceList.currency, formatters)}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" color="warning">
        {t('common.discontinued')}
      </Text>
    </>
  );
  if (scope === 'sameFinish') return <View style={styles.card}>{description}</View>;
  return (
    <PressableScale pressedScale={0.98} onPress={() => onReplace(surface)} style={styles.card}>
      {description}
      <Row gap="xs">
        <Text variant="label" color="warning">
          {t('finishes.replacement.action')}
        </Text>
        <Icon name="chevron-forward" size={16} color="warning" />
      </Row>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.warningTint,
  },
}));
