import { useState } from 'react';

import { createRange } from '@/domain/collections';
import { findDeedConflict, hasAllSides, isDeedApproximate } from '@/domain/design/plot/deed';
import { MAX_PLOT_CORNER_COUNT, MIN_CORNER_COUNT } from '@/domain/design/plot/limits';
import { setDeedArea, setDeedSideCount } from '@/domain/design/plot/plotEdits';
import { useLocale } from '@/hooks/useLocale';
import { setMeasureIndex, tryDraftEdit, updateDraft, usePlotStore } from '@/stores/plotStore';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { NumberSheet } from '../ui/NumberSheet';
import { ScrollRow } from '../ui/ScrollRow';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';

const SIDE_COUNTS = createRange(MAX_PLOT_CORNER_COUNT + 1).slice(MIN_CORNER_COUNT);

function DeedAreaButton({ areaM2 }: { areaM2: number | null }) {
  const { t, formatArea } = useLocale();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <>
      <Button
        label={areaM2 === null ? t('plot.deed.area') : t('plot.deed.typedArea', { area: formatArea(areaM2) })}
        variant="tinted"
        isCompact
        onPress={() => setIsTyping(true)}
      />
      <NumberSheet
        isOpen={isTyping}
        label={t('plot.deed.area')}
        unit={t('common.units.m2')}
        value={areaM2}
        onSubmit={(value) => tryDraftEdit((draft) => setDeedArea(draft, value))}
        onClose={() => setIsTyping(false)}
      />
    </>
  );
}

function SideCountChips({ onChoose }: { onChoose?: () => void }) {
  const selectedCount = usePlotStore((state) => state.draft.deed.sideCount);
  return SIDE_COUNTS.map((sideCount) => (
    <Chip
      key={sideCount}
      label={String(sideCount)}
      isSelected={sideCount === selectedCount}
      onPress={() => {
        if (sideCount !== selectedCount) updateDraft((draft) => setDeedSideCount(draft, sideCount));
        onChoose?.();
      }}
    />
  ));
}

function SideCountButton() {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('plot.deed.changeSideCount')} variant="outlined" isCompact onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('plot.deed.sideCount')} onClose={() => setIsOpen(false)}>
        <Row isWrapping>
          <SideCountChips onChoose={() => setIsOpen(false)} />
        </Row>
      </Sheet>
    </>
  );
}

export function DeedFields() {
  const { t } = useLocale();
  const deed = usePlotStore((state) => state.draft.deed);
  const openForm = () =>
    setMeasureIndex(findDeedConflict(deed)?.measureIndex ?? Math.max(0, deed.lengthsM.indexOf(null)));

  if (hasAllSides(deed)) {
    return (
      <ScrollRow>
        <Button
          label={t('plot.deed.editLengths')}
          icon="keypad-outline"
          variant="tinted"
          isCompact
          onPress={openForm}
        />
        {isDeedApproximate(deed) && <DeedAreaButton areaM2={deed.areaM2} />}
        <SideCountButton />
      </ScrollRow>
    );
  }
  return (
    <>
      <Field label={t('plot.deed.sideCount')}>
        <ScrollRow>
          <SideCountChips />
        </ScrollRow>
      </Field>
      <Button label={t('plot.deed.typeLengths')} icon="keypad-outline" isCompact onPress={openForm} />
    </>
  );
}
