import { memo, useState } from 'react';

import { getCyclicItem } from '@/domain/collections';
import { roundHalfUp } from '@/domain/rounding';
import type { Saving } from '@/domain/savings/listSavings';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { Formatters } from '@/i18n/formatters';
import { createStyleHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { CatalogItemPicture } from '../catalog/CatalogItemPicture';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const INITIAL_ROW_COUNT = 8;

function describeLocation(saving: Saving, design: Design, formatters: Formatters): string {
  const { t } = formatters;
  if (saving.kind !== 'finish')
    return t('estimate.pieceCount', { count: saving.pieceIds.length, quantity: saving.pieceIds.length });
  const { kind, ownerId, floor } = getCyclicItem(saving.surfaces, 0);
  if (kind === 'facade') return t('common.surfaces.facade');
  const { getPartName, appendFloor } = getEstimateLabels(design, formatters);
  const name = getPartName(ownerId);
  return appendFloor(kind === 'outdoor' ? name : t(`savings.roomSurfaces.${kind}`, { room: name }), floor);
}

interface RowOptions {
  design: Design;
  currency: string;
  onToggle: (saving: Saving) => void;
}

const SavingRow = memo(function SavingRow({
  saving,
  isSelected,
  design,
  currency,
  onToggle,
}: RowOptions & { saving: Saving; isSelected: boolean }) {
  const styles = useStyles();
  const formatters = useLocale();
  const { t, getName, formatPrice } = formatters;

  return (
    <PressableScale
      role="checkbox"
      aria-checked={isSelected}
      pressedScale={0.98}
      onPress={() => onToggle(saving)}
      style={styles.row}
    >
      <Column style={styles.picture}>
        <CatalogItemPicture item={saving.item} width={52} height={52} />
      </Column>
      <Column flex={1}>
        <Text variant="label">
          {t('savings.swap', { item: getName(saving.item), currentItem: getName(saving.currentItem) })}
        </Text>
        <Text variant="caption" color="supportingText">
          {describeLocation(saving, design, formatters)}
        </Text>
        <Text variant="captionStrong" color="success">
          {t('savings.save', { amount: formatPrice(roundHalfUp(saving.amount, 2), currency) })}
        </Text>
      </Column>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isSelected ? 'selection' : 'supportingText'}
      />
    </PressableScale>
  );
});

interface SavingSectionProps extends RowOptions {
  title: string;
  savings: readonly Saving[];
  selectedIds: ReadonlySet<string>;
}

export function SavingSection({ title, savings, selectedIds, ...rowOptions }: SavingSectionProps) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSavings = isExpanded ? savings : savings.slice(0, INITIAL_ROW_COUNT);
  if (savings.length === 0) return null;
  return (
    <Section title={title}>
      {visibleSavings.map((saving) => (
        <SavingRow key={saving.id} saving={saving} isSelected={selectedIds.has(saving.id)} {...rowOptions} />
      ))}
      {visibleSavings.length < savings.length && (
        <Button
          label={t('savings.showAll', { total: savings.length })}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  picture: {
    overflow: 'hidden',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
}));
