import { useLocale } from '@/hooks/useLocale';
import { SPACING } from '@/theme/tokens';

import { usePanelInset } from './Workspace';
import { FadeIn } from '../ui/FadeIn';
import { IconButton } from '../ui/IconButton';

/** Sits in the canvas's bottom corner at the end of the reading direction. The canvas itself is never mirrored. */
export function FitButton({ onPress }: { onPress: () => void }) {
  const { t, isRtl } = useLocale();
  return (
    <FadeIn
      style={{ position: 'absolute', bottom: usePanelInset() + SPACING.sm, [isRtl ? 'left' : 'right']: SPACING.md }}
    >
      <IconButton icon="scan-outline" label={t('common.fitToScreen')} variant="floating" onPress={onPress} />
    </FadeIn>
  );
}
