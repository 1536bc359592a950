import { type ReactElement, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { useLocale } from '@/hooks/useLocale';
import type { DesignSummary } from '@/stores/designsStore';
import { syncAllData } from '@/stores/sessionActions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';

import { DesignCard } from './DesignCard';
import { DesignDialogs } from './DesignDialogs';
import { SWIPE_ACTIONS_WIDTH, SwipeActions } from './SwipeActions';
import { useDesignActions } from './useDesignActions';

/** The cards that fill a phone's screen. */
const INITIAL_CARD_COUNT = 5;
/** Above the wobble of a tap, which the library's default of 2 takes for a swipe. */
const SWIPE_START_DISTANCE = 12;

interface DesignListProps {
  summaries: readonly DesignSummary[];
  header: ReactElement;
  emptyContent: ReactElement;
}

export function DesignList({ summaries, header, emptyContent }: DesignListProps) {
  const { isRtl } = useLocale();
  const { colors } = useTheme();
  const actions = useDesignActions();
  const [swipedDesignId, setSwipedDesignId] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await syncAllData();
    setIsRefreshing(false);
  }

  // The library knows only physical sides.
  const swipeProps = isRtl
    ? { leftOpenValue: SWIPE_ACTIONS_WIDTH, disableLeftSwipe: true }
    : { rightOpenValue: -SWIPE_ACTIONS_WIDTH, disableRightSwipe: true };

  return (
    <>
      <SwipeListView
        testID="design-list"
        data={summaries}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item: summary }) => (
          <DesignCard
            summary={summary}
            // A tap on a swiped card only closes it.
            onPress={() => summary.id !== swipedDesignId && actions.openCard(summary)}
            onOpenMenu={() => actions.openMenu(summary.id)}
          />
        )}
        renderHiddenItem={({ item: summary }, rowsById) => (
          <SwipeActions
            actions={summary.id === swipedDesignId ? actions.getActions(summary) : null}
            onActionPressed={() => rowsById[summary.id]?.closeRow()}
          />
        )}
        {...swipeProps}
        swipeToOpenPercent={25}
        swipeToClosePercent={10}
        directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
        disableHiddenLayoutCalculation
        swipeGestureBegan={setSwipedDesignId}
        onRowOpen={(designId) => setSwipedDesignId(designId)}
        onRowDidClose={(designId) => setSwipedDesignId((currentId) => (currentId === designId ? null : currentId))}
        closeOnRowBeginSwipe
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={INITIAL_CARD_COUNT}
        windowSize={3}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.supportingText}
            colors={[colors.accentFill]}
          />
        }
        contentContainerStyle={[layoutStyles.pageContent, styles.content]}
      />
      <DesignDialogs actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
