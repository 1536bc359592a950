import { create } from 'zustand';

import type { CommandError } from '@/domain/design/commandResult';
import { getCurrentFormatters } from '@/i18n/formatters';
import { playRejectionHaptic } from '@/services/haptics';

export interface Toast {
  readonly message: string;
  readonly kind: 'success' | 'error';
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** A toast covers the header, so the next touch clears it. One with an action stays, to be pressed. */
export function dismissPassiveToast(): void {
  const { toast } = useToastStore.getState();
  if (toast && !toast.action) dismissToast();
}

/** Tells the customer why an edit was refused. */
export function showCommandError(error: CommandError): void {
  playRejectionHaptic();
  showToast({ kind: 'error', message: getCurrentFormatters().formatError(error) });
}
