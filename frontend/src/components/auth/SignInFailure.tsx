import { useLocale } from '@/hooks/useLocale';
import type { Formatters } from '@/i18n/formatters';
import { ApiError } from '@/services/api/apiError';

import { Notice } from '../ui/Notice';

function describeError({ t }: Formatters, error: unknown): string {
  if (!(error instanceof ApiError)) return t('sync.storageFailed');
  switch (error.code) {
    case 'invalidCode':
    case 'codeExpired':
    case 'mailFailed':
      return t(`auth.errors.${error.code}`);
    case 'unreachable':
    case 'timeout':
      return t('auth.errors.unreachable');
    case 'rateLimited':
      return t('auth.errors.rateLimited', { count: Math.max(1, Math.ceil(error.retryAfterSeconds / 60)) });
    default:
      return t(error.field === 'email' ? 'auth.errors.emailInvalid' : 'auth.errors.refused');
  }
}

export function SignInFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const formatters = useLocale();
  const action = { label: formatters.t('common.retry'), onPress: onRetry };
  return <Notice tone="danger" message={describeError(formatters, error)} action={action} />;
}
