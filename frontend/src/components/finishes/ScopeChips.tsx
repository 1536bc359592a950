import { type FinishScope, listScopes } from '@/domain/design/finishes/finishScopes';
import { useLocale } from '@/hooks/useLocale';

import { getScopeLabel } from './finishLabels';
import type { FinishPicker } from './useFinishPicker';
import { Chip } from '../ui/Chip';
import { ScrollRow } from '../ui/ScrollRow';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function ScopeChips({ picker, onChange }: { picker: FinishPicker; onChange: (scope: FinishScope) => void }) {
  const formatters = useLocale();
  const { design, target } = picker;
  const label = formatters.t('finishes.applyTo');
  return (
    <ScrollRow>
      <Row role="radiogroup" aria-label={label}>
        <Text variant="caption" color="supportingText">
          {label}
        </Text>
        {listScopes(design, target).map((scope) => (
          <Chip
            key={scope}
            label={getScopeLabel(design, target, scope, formatters)}
            isSelected={scope === picker.scope}
            onPress={() => onChange(scope)}
          />
        ))}
      </Row>
    </ScrollRow>
  );
}
