import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { useLocale } from '@/hooks/useLocale';
import { reportError } from '@/services/platform/reportError';
import { getUserValue } from '@/stores/authStore';
import { useEditorStore } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const TIP_NAMES = ['draw', 'navigate', 'total'] as const;

/** Short tips in the panel while the customer draws. Each shows until it is dismissed, once for each user. */
export function EditorTips() {
  const styles = useStyles();
  const { t } = useLocale();
  const hasSpace = useEditorStore(({ mode, selection }) => !selection && (mode === 'walls' || mode === 'rooms'));
  const [storedIndex] = useState(() => getUserValue('editorTipIndex', v.pipe(v.number(), v.integer())));
  const [tipIndex, setTipIndex] = useState<number>(TIP_NAMES.length);

  useEffect(() => {
    storedIndex.read().then((index) => setTipIndex(index ?? 0), reportError);
  }, [storedIndex]);

  const showTip = (index: number) => {
    setTipIndex(index);
    storedIndex.write(index).catch(reportError);
  };

  const tipName = TIP_NAMES[tipIndex];
  if (!tipName || !hasSpace) return null;
  return (
    <Row gap="none" style={styles.tip}>
      <Icon name="bulb-outline" size={20} color="warning" />
      <Text aria-live="polite" variant="caption" color="warning" style={[layoutStyles.fill, styles.message]}>
        {t(`editor.tips.${tipName}`)}
      </Text>
      {tipIndex + 1 < TIP_NAMES.length && (
        <IconButton
          icon="arrow-forward"
          label={t('editor.tips.next')}
          variant="plain"
          color="warning"
          onPress={() => showTip(tipIndex + 1)}
        />
      )}
      <IconButton
        icon="close"
        label={t('editor.tips.dismiss')}
        variant="plain"
        color="warning"
        onPress={() => showTip(TIP_NAMES.length)}
      />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  tip: { paddingStart: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.warningTint },
  message: { paddingStart: SPACING.sm, paddingVertical: SPACING.sm },
}));
