import { createContext, type ReactNode, useContext, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { DragHandle } from '../ui/DragHandle';
import { Text } from '../ui/Text';

const PanelInsetContext = createContext(0);

/** The height of the workspace that the bottom panel covers. It is 0 when the panel docks at the side. */
export function usePanelInset(): number {
  return useContext(PanelInsetContext);
}

interface WorkspaceProps {
  panel: ReactNode;
  /** A collapsed panel opens again when this changes. */
  panelKey?: string;
  /** The main action. It stays below the panel's scrolling content, clear of the home bar. */
  footer?: ReactNode;
  /** The canvas and the controls that float over it. */
  children: ReactNode;
}

/** A canvas with its properties panel: over its bottom in portrait, and beside it in landscape and on tablets. */
export function Workspace({ panel, panelKey = '', footer, children }: WorkspaceProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [panelHeight, setPanelHeight] = useState(0);
  const [collapsedKey, setCollapsedKey] = useState<string | null>(null);
  const isCollapsed = !isWideLayout && collapsedKey === panelKey;
  const setIsCollapsed = (shouldCollapse: boolean) => setCollapsedKey(shouldCollapse ? panelKey : null);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SPACING.sm, SPACING.sm])
    .onEnd(({ translationY }) => setIsCollapsed(translationY > 0));

  return (
    <View style={[styles.workspace, isWideLayout && styles.wideWorkspace]}>
      <View style={layoutStyles.fill}>
        <PanelInsetContext value={isWideLayout ? 0 : panelHeight}>{children}</PanelInsetContext>
      </View>
      <View
        testID="workspace-panel"
        style={isWideLayout ? styles.sidePanel : [styles.bottomPanel, isKeyboardVisible && styles.panelAboveKeyboard]}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) setPanelHeight(Math.round(layout.height));
        }}
      >
        {!isWideLayout && (
          <GestureDetector gesture={swipeGesture}>
            <Pressable
              role="button"
              aria-label={t(isCollapsed ? 'common.expandPanel' : 'common.collapsePanel')}
              hitSlop={{ top: SPACING.xl }}
              onPress={() => setIsCollapsed(!isCollapsed)}
              style={styles.handle}
            >
              <DragHandle />
              {isCollapsed && (
                <Text variant="captionStrong" color="accent" isCentered style={styles.expandLabel}>
                  {t('common.expandPanel')}
                </Text>
              )}
            </Pressable>
          </GestureDetector>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={isCollapsed && styles.hidden}
          contentContainerStyle={styles.panelContent}
        >
          {panel}
        </ScrollView>
        {footer ? (
          <View style={[styles.panelContent, { paddingBottom: Math.max(bottom, SPACING.md) }]}>{footer}</View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  workspace: { flex: 1, overflow: 'hidden', borderTopWidth: 1, borderTopColor: colors.divider },
  wideWorkspace: { flexDirection: 'row' },
  sidePanel: {
    width: 344,
    maxWidth: '50%',
    paddingTop: SPACING.md,
    borderStartWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  bottomPanel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '58%',
    borderTopWidth: 1,
    borderColor: colors.divider,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.panel,
  },
  panelAboveKeyboard: { maxHeight: '85%' },
  handle: { alignSelf: 'center', minWidth: 140 },
  expandLabel: { paddingBottom: SPACING.sm },
  hidden: { display: 'none' },
  panelContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
