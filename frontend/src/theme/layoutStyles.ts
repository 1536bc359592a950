import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** For a typed name, which can be in either script: it reads in its own direction and is truncated at its own end. */
  userText: { alignSelf: 'flex-start', writingDirection: 'auto' },
  /** `userText` for a name in a row. */
  inlineUserText: { flexShrink: 1, writingDirection: 'auto' },
  /** Covers the parent and lets touches through to what lies below. */
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  /** The content container of a scrolling screen or list. */
  pageContent: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
    gap: SPACING.md,
  },
});
