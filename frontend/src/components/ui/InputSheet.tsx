import { type ReactNode, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { useLocale } from '@/hooks/useLocale';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

interface InputFormProps {
  label: string;
  initialText: string;
  /** Returns an error message, which keeps the sheet open with the typed text, or null. */
  onSubmit: (text: string) => string | null | Promise<string | null>;
  onClose: () => void;
  inputMode?: TextInputProps['inputMode'];
  placeholder?: string;
  unit?: string;
  /** Shown between the field and the button. */
  children?: ReactNode;
}

function InputForm({ label, initialText, onSubmit, onClose, inputMode, placeholder, unit, children }: InputFormProps) {
  const { t } = useLocale();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  const submitText = async () => {
    const message = await onSubmit(text);
    setError(message);
    if (message === null) onClose();
  };

  return (
    <>
      <TextField
        label={label}
        isLabelHidden
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={submitText}
        submitBehavior="submit"
        inputMode={inputMode}
        placeholder={placeholder}
        autoFocus
        selectTextOnFocus
        trailing={<Text color="supportingText">{unit}</Text>}
      />
      {children}
      <Button label={t('common.done')} onPress={submitText} />
    </>
  );
}

/** A sheet that asks for one value, such as a name. */
export function InputSheet({ isOpen, ...formProps }: InputFormProps & { isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} title={formProps.label} onClose={formProps.onClose}>
      <InputForm {...formProps} />
    </Sheet>
  );
}
