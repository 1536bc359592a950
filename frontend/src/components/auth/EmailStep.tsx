import { useLocale } from '@/hooks/useLocale';
import { useAuthStore } from '@/stores/authStore';

import { SignInFailure } from './SignInFailure';
import type { SignInForm } from './useSignInForm';
import { BrandMark } from '../ui/BrandMark';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function EmailStep({ form }: { form: SignInForm }) {
  const { t } = useLocale();
  const signOutReason = useAuthStore((state) => state.signOutReason);
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Row gap="md">
          <BrandMark size={52} />
          <Text role="heading" variant="display">
            {t('common.appName')}
          </Text>
        </Row>
        <Text color="supportingText">{t('auth.tagline')}</Text>
      </Column>
      <Column gap="md">
        {signOutReason && (
          <Notice tone="accent" icon="information-circle-outline" message={t(`auth.signOutReasons.${signOutReason}`)} />
        )}
        <TextField
          label={t('auth.email')}
          icon="mail-outline"
          placeholder={t('auth.emailPlaceholder')}
          value={form.typedEmail}
          error={form.fieldErrorCode && t(`auth.errors.${form.fieldErrorCode}`)}
          onChangeText={form.changeEmail}
          onSubmitEditing={form.submitEmail}
          submitBehavior="submit"
          inputMode="email"
          enterKeyHint="go"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {form.failure && <SignInFailure error={form.failure.error} onRetry={form.retryRequest} />}
        <Button label={t('auth.signIn')} isLoading={form.isBusy} onPress={form.submitEmail} />
        <Text variant="caption" color="supportingText" isCentered>
          {t('auth.codeHint')}
        </Text>
      </Column>
    </Column>
  );
}
