import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { listScopes } from '@/domain/design/finishes/finishScopes';
import { useLocale } from '@/hooks/useLocale';
import { chooseScope } from '@/stores/finishModeStore';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { getScopeLabel } from '../../finishes/finishLabels';
import type { FinishPicker } from '../../finishes/useFinishPicker';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { PressableScale } from '../../ui/PressableScale';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';

/** Makes the panel's title choose the scope, where there is no room for a row of scope chips. */
export function ScopeButton({ picker, children }: { picker: FinishPicker; children: ReactNode }) {
  const formatters = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { design, target } = picker;
  const label = formatters.t('finishes.applyTo');
  return (
    <>
      <PressableScale
        aria-label={label}
        aria-valuetext={getScopeLabel(design, target, picker.scope, formatters)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {children}
        <Icon name="chevron-down" size={16} color="accent" />
      </PressableScale>
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Column>
          {listScopes(design, target).map((scope) => (
            <ListRow
              key={scope}
              title={getScopeLabel(design, target, scope, formatters)}
              trailing={scope === picker.scope ? <Icon name="checkmark-circle" color="accent" /> : null}
              onPress={() => {
                setIsOpen(false);
                chooseScope(scope);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
