import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { validateNameLength } from '@/domain/design/designProperties';
import { normalizeName } from '@/domain/input/text';
import { useLocale } from '@/hooks/useLocale';
import { updateAccount } from '@/stores/accountActions';
import { APPEARANCES, setPreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { SPACING } from '@/theme/tokens';

import { LanguageSwitch } from './LanguageSwitch';
import { DividedCard } from '../ui/Card';
import { InputSheet } from '../ui/InputSheet';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';

function DisplayNameRow({ displayName }: { displayName: string }) {
  const { t, formatError } = useLocale();
  const [isEditing, setIsEditing] = useState(false);

  function submitName(typedName: string): string | null {
    const name = normalizeName(typedName);
    const failure = validateNameLength(name);
    if (failure) return formatError(failure.error);
    updateAccount({ displayName: name });
    return null;
  }

  return (
    <>
      <ListRow
        icon="person-outline"
        title={t('settings.displayName')}
        subtitle={displayName || t('settings.addName')}
        onPress={() => setIsEditing(true)}
      />
      <InputSheet
        isOpen={isEditing}
        label={t('settings.displayName')}
        initialText={displayName}
        onSubmit={submitName}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

export function PreferencesCard({ displayName }: { displayName: string }) {
  const { t } = useLocale();
  const appearance = usePreferencesStore((state) => state.appearance);
  return (
    <DividedCard>
      <DisplayNameRow displayName={displayName} />
      <ListRow
        icon="language-outline"
        tone="violet"
        title={t('settings.language')}
        trailing={<LanguageSwitch onChange={(locale) => updateAccount({ locale })} style={styles.languageSwitch} />}
      />
      <Column style={styles.appearance}>
        <ListRow icon="contrast-outline" tone="warning" title={t('settings.appearance')} />
        <SegmentedControl
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
          value={appearance}
          onChange={(value) => setPreferences({ appearance: value })}
        />
      </Column>
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  languageSwitch: { width: 144 },
  appearance: { paddingBottom: SPACING.md },
});
