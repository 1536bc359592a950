import { i18n } from '@/i18n/instance';
import { reportError } from '@/services/platform/reportError';
import { UnreadableValueError } from '@/services/storage/storedValue';

import { showToast } from './toastStore';

/** Reports a failed read or write, and tells the customer. */
export function showStorageError(error: unknown): void {
  reportError(error);
  const message = i18n.t(error instanceof UnreadableValueError ? 'sync.readFailed' : 'sync.storageFailed');
  showToast({ kind: 'error', message });
}
