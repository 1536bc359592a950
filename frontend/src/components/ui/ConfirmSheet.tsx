import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** The caller closes the sheet when its action is done. */
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isDestructive,
  isLoading,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useLocale();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'solid'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={t('common.cancel')} variant="outlined" onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text color="supportingText">{message}</Text>
      {children}
    </Sheet>
  );
}
