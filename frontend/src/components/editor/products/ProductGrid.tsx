import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import type { CommandError, CommandResult } from '@/domain/design/commandResult';
import { useLocale } from '@/hooks/useLocale';
import { useSheetContentWidth } from '@/hooks/useSheetContentWidth';
import { playRejectionHaptic } from '@/services/haptics';
import { SPACING } from '@/theme/tokens';
import type { CatalogItem } from '@/types/entities';

import { ProductFacts } from './ProductFacts';
import { CatalogItemPicture } from '../../catalog/CatalogItemPicture';
import { CHOICE_RING_WIDTH, ChoiceCard } from '../../ui/ChoiceCard';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';

const MIN_CARD_WIDTH = 104;
const PICTURE_ASPECT_RATIO = 1.2;

interface ProductGridProps {
  items: readonly CatalogItem[];
  selectedId?: string;
  /** Runs the edit. The grid shows a refusal. */
  onPick: (item: CatalogItem) => CommandResult;
  /** Scrolls by itself and renders only the visible cards, for a full-height sheet. */
  isVirtualized?: boolean;
}

/** Picture cards that fill the width of a sheet. */
export function ProductGrid({ items, selectedId, onPick, isVirtualized }: ProductGridProps) {
  const { getName, formatError } = useLocale();
  const { fontScale } = useWindowDimensions();
  const [error, setError] = useState<CommandError | null>(null);
  const gridWidth = useSheetContentWidth() + SPACING.xs;
  const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_CARD_WIDTH * fontScale + SPACING.xs)));
  const cardWidth = Math.floor(gridWidth / columnCount) - SPACING.xs;
  const pictureWidth = cardWidth - 2 * CHOICE_RING_WIDTH;

  const pickItem = (item: CatalogItem) => {
    const result = onPick(item);
    if (!result.ok) playRejectionHaptic();
    setError(result.ok ? null : result.error);
  };

  const renderCard = (item: CatalogItem) => (
    <ChoiceCard
      key={item.id}
      title={getName(item)}
      width={cardWidth}
      picture={<CatalogItemPicture item={item} width={pictureWidth} height={pictureWidth / PICTURE_ASPECT_RATIO} />}
      isSelected={item.id === selectedId}
      onPress={() => pickItem(item)}
    >
      <ProductFacts item={item} />
    </ChoiceCard>
  );

  return (
    <>
      {error && <Notice tone="danger" message={formatError(error)} />}
      {isVirtualized ? (
        <FlatList
          key={columnCount}
          data={items}
          numColumns={columnCount}
          initialNumToRender={4}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => renderCard(item)}
          columnWrapperStyle={styles.listRow}
        />
      ) : (
        <Row isWrapping gap="xs" align="flex-start" style={styles.wrappedRows}>
          {items.map(renderCard)}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listRow: { gap: SPACING.xs, paddingBottom: SPACING.md },
  wrappedRows: { rowGap: SPACING.md },
});
