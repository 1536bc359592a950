import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useId } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, FadeOut, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { create } from 'zustand';

import { useBackButton } from '@/hooks/useBackButton';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { MAX_CONTENT_WIDTH, MOTION, RADII, SPACING } from '@/theme/tokens';

import { DragHandle } from './DragHandle';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: MOTION.durationMs, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the full height and leaves scrolling to `children`, for a list with its own header. */
  isFullHeight?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const useSheetStack = create<{ sheetIds: readonly string[] }>(() => ({ sheetIds: [] }));

/** Sibling modal views hide each other from screen readers, so only the top sheet is modal. */
function useIsCovered(): boolean {
  const sheetId = useId();
  useEffect(() => {
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => useSheetStack.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  return useSheetStack(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
}

/** Hides `children` from TalkBack while a sheet is open, because Android has no modal views. */
export function BehindSheets({ children }: { children: ReactNode }) {
  const isCovered = useSheetStack(({ sheetIds }) => sheetIds.length > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={layoutStyles.fill}
    >
      {children}
    </View>
  );
}

function OpenSheet({ title, onClose, isFullHeight, footer, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCovered = useIsCovered();
  const offsetY = useSharedValue(height);

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);
  useBackButton(true, onClose);

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / height }));
  const dismissGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offsetY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View
      exiting={FadeOut.duration(MOTION.shortDurationMs)}
      // A native View ignores `aria-modal`.
      accessibilityViewIsModal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.root, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable accessible={false} focusable={false} onPress={onClose} style={layoutStyles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, isFullHeight && layoutStyles.fill, { paddingBottom: insets.bottom }, slideStyle]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View>
            <DragHandle />
            <Row style={styles.header}>
              <Text role="heading" variant="heading" style={layoutStyles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} variant="inset" onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View style={styles.fullHeightContent}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </Animated.View>
    </Animated.View>
  );
}

/**
 * A modal bottom sheet. It renders in the root portal, where it inherits the layout direction and keyboard avoidance.
 * Props reach `children` one render late, so a text field's state belongs in a component inside the sheet.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps & { isOpen: boolean }) {
  if (!isOpen) return null;
  return (
    <Portal>
      <OpenSheet {...sheetProps} />
    </Portal>
  );
}

const useStyles = createStyleHook((colors) => ({
  root: { justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  fullHeightContent: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
}));
