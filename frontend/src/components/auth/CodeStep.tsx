import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocale } from '@/hooks/useLocale';
import { isolateLeftToRight } from '@/i18n/numberFormat';
import { showToast } from '@/stores/toastStore';

import { CodeField } from './CodeField';
import { SignInFailure } from './SignInFailure';
import type { SignInForm } from './useSignInForm';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const RESEND_DELAY_SECONDS = 45;

interface CodeStepProps {
  form: SignInForm;
  codeSentAtMs: number;
}

function ResendButton({ form, codeSentAtMs }: CodeStepProps) {
  const { t } = useLocale();
  const elapsedSeconds = Math.max(0, Math.round((useCurrentTime(1000) - codeSentAtMs) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const time = `0:${String(remainingSeconds).padStart(2, '0')}`;

  async function resendCode(): Promise<void> {
    if (await form.sendCode()) showToast({ kind: 'success', message: t('auth.codeResent') });
  }

  return (
    <Button
      label={remainingSeconds > 0 ? t('auth.resendIn', { time }) : t('auth.resend')}
      variant="plain"
      isCompact
      isDisabled={remainingSeconds > 0 || form.isBusy}
      onPress={resendCode}
    />
  );
}

export function CodeStep({ form, codeSentAtMs }: CodeStepProps) {
  const { t } = useLocale();
  const inputRef = useRef<TextInput>(null);
  useBackButton(true, form.returnToEmail);

  function retryRequest(): void {
    inputRef.current?.focus();
    form.retryRequest();
  }

  return (
    <Column gap="md">
      <Column>
        <Text role="heading" variant="title">
          {t('auth.codeTitle')}
        </Text>
        <Text color="supportingText">{t('auth.codeSent')}</Text>
        <Text variant="bodyStrong">{isolateLeftToRight(form.email)}</Text>
      </Column>
      <CodeField
        ref={inputRef}
        code={form.code}
        error={form.fieldErrorCode && t(`auth.errors.${form.fieldErrorCode}`)}
        onChangeText={form.changeCode}
      />
      {form.failure && <SignInFailure error={form.failure.error} onRetry={retryRequest} />}
      <Button label={t('auth.signIn')} isLoading={form.isBusy} onPress={form.submitCode} />
      <Row justify="space-between" gap="none" isWrapping>
        <Button
          label={t('auth.changeEmail')}
          variant="plain"
          isCompact
          isDisabled={form.isBusy}
          onPress={form.returnToEmail}
        />
        <ResendButton form={form} codeSentAtMs={codeSentAtMs} />
      </Row>
    </Column>
  );
}
