import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { getCyclicItem } from '@/domain/collections';
import { findDeedConflict, listDeedMeasures } from '@/domain/design/plot/deed';
import { setDeedLength } from '@/domain/design/plot/plotEdits';
import { parseDecimalInput } from '@/domain/input/numbers';
import { useBackButton } from '@/hooks/useBackButton';
import { useLocale } from '@/hooks/useLocale';
import { setMeasureIndex, tryDraftEdit, usePlotStore } from '@/stores/plotStore';

import { getMeasureName } from './measureNames';
import { PanelHeader } from '../editor/PanelHeader';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface TypedLength {
  readonly text: string;
  readonly error?: string;
}

/** Asks for the deed's lengths one after another, in one field so that the keyboard stays open. */
export function DeedLengthForm({ measureIndex }: { measureIndex: number }) {
  const { t, formatError } = useLocale();
  const deed = usePlotStore((state) => state.draft.deed);
  const [typedLength, setTypedLength] = useState<TypedLength | null>(null);
  const inputRef = useRef<TextInput>(null);

  const measures = listDeedMeasures(deed);
  const measure = getCyclicItem(measures, measureIndex);
  const conflict = findDeedConflict(deed);
  const text = typedLength?.text ?? String(measure.lengthM ?? '');
  const isBlank = text.trim() === '';
  const nextIndex = measureIndex + 1 < measures.length ? measureIndex + 1 : null;
  const isSkipping = isBlank && measure.kind === 'diagonal';

  /** Returns the error message, or null when the length was committed. */
  const commitText = (isBlankAllowed: boolean) => {
    const parsed = parseDecimalInput(text);
    if (!parsed.ok && !(isBlank && isBlankAllowed)) return t(`common.numberErrors.${parsed.code}`);
    const result = tryDraftEdit((draft) => setDeedLength(draft, measureIndex, parsed.ok ? parsed.value : null));
    return result.ok ? null : formatError(result.error);
  };

  const leaveMeasure = (isBlankAllowed: boolean, getTargetIndex: () => number | null) => {
    const error = commitText(isBlankAllowed);
    setTypedLength(error === null ? null : { text, error });
    inputRef.current?.focus();
    if (error === null) setMeasureIndex(getTargetIndex());
  };

  const submitLength = () =>
    leaveMeasure(isSkipping, () => {
      // A newly typed length leads to the one at fault. A press without typing moves on, to correct another.
      const newConflict = typedLength && findDeedConflict(usePlotStore.getState().draft.deed);
      return newConflict?.measureIndex ?? nextIndex;
    });
  const closeForm = () => leaveMeasure(true, () => null);
  useBackButton(true, closeForm);

  const submitLabel = t(nextIndex === null ? 'common.done' : 'common.next');
  return (
    <>
      <PanelHeader
        title={getMeasureName(t, measure)}
        subtitle={t(`plot.deed.progress.${measure.kind}`, { number: measureIndex + 1, total: deed.sideCount })}
      >
        <IconButton
          icon="arrow-back"
          label={t('plot.deed.previous')}
          variant="inset"
          isDisabled={measureIndex === 0}
          onPress={() => leaveMeasure(true, () => measureIndex - 1)}
        />
        <IconButton icon="close" label={t('common.close')} variant="inset" onPress={closeForm} />
      </PanelHeader>
      {measureIndex === 0 && deed.sideCount > 3 && (
        <Text variant="caption" color="supportingText">
          {t('plot.deed.firstCornerHint')}
        </Text>
      )}
      <Field error={conflict && formatError(conflict.error)}>
        <Row align="flex-start">
          <Column flex={1}>
            <TextField
              ref={inputRef}
              label={getMeasureName(t, measure)}
              isLabelHidden
              value={text}
              error={typedLength?.error}
              onChangeText={(nextText) => setTypedLength({ text: nextText })}
              onSubmitEditing={submitLength}
              submitBehavior="submit"
              inputMode="decimal"
              autoFocus
              selectTextOnFocus
              trailing={<Text color="supportingText">{t('common.units.m')}</Text>}
            />
          </Column>
          <Button
            label={isSkipping ? t('plot.deed.skip') : submitLabel}
            variant={isSkipping ? 'tinted' : 'solid'}
            onPress={submitLength}
          />
        </Row>
      </Field>
    </>
  );
}
