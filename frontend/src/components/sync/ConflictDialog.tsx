import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useLocale } from '@/hooks/useLocale';
import { keepMyDesign, keepServerDesign } from '@/stores/designActions';
import { useDesignSummary } from '@/stores/designsStore';
import { layoutStyles } from '@/theme/layoutStyles';

import { ConflictComparison } from './ConflictComparison';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ConflictDialogProps {
  designId: string;
  onClose: () => void;
  /** Handles "Decide later". Defaults to `onClose`. */
  onPostpone?: () => void;
  /** Gets the id of the design that remains: a new id or null when the server had deleted it. */
  onResolved?: (keptDesignId: string | null) => void;
}

/** Shows both versions of a design in conflict and applies the customer's choice. It is open while mounted. */
export function ConflictDialog({ designId, onClose, onPostpone = onClose, onResolved }: ConflictDialogProps) {
  const { t } = useLocale();
  const isLandscapePhone = useIsLandscapePhone();
  const summary = useDesignSummary(designId);
  if (!summary?.conflict) return null;
  const { conflict, name } = summary;

  function applyChoice(keepDesign: typeof keepMyDesign | typeof keepServerDesign): void {
    onClose();
    void keepDesign(designId, onResolved);
  }

  const choiceProps = { variant: 'tinted', style: layoutStyles.fill } as const;
  const postponeButton = (
    <Button label={t('sync.conflict.decideLater')} variant="plain" isCompact onPress={onPostpone} />
  );
  return (
    <Sheet
      isOpen
      title={t(`sync.conflict.${conflict.kind}Title`)}
      onClose={onClose}
      footer={
        <>
          <Row gap="md" align="stretch">
            <Button {...choiceProps} label={t('sync.conflict.keepMine')} onPress={() => applyChoice(keepMyDesign)} />
            <Button
              {...choiceProps}
              label={t('sync.conflict.keepServer')}
              onPress={() => applyChoice(keepServerDesign)}
            />
            {isLandscapePhone && postponeButton}
          </Row>
          {!isLandscapePhone && postponeButton}
        </>
      }
    >
      <Text variant="detail" color="supportingText">
        {t(`sync.conflict.${conflict.kind}Message`, { name })}
      </Text>
      <ConflictComparison summary={summary} conflict={conflict} />
    </Sheet>
  );
}
