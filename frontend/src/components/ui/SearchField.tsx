import { useLocale } from '@/hooks/useLocale';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ query, onChange }: { query: string; onChange: (query: string) => void }) {
  const { t } = useLocale();
  return (
    <TextField
      label={t('common.search')}
      isLabelHidden
      placeholder={t('common.search')}
      icon="search"
      value={query}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            variant="plain"
            color="supportingText"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
