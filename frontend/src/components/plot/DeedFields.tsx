import { useState } from 'react';

import { createRange } from '@/domain/collections';
import { findDeedConflict, hasAllSides, isDeedApproximate } from '@/domain/design/plot/deed';
import { MAX_PLOT_CORNER_COUNT, MIN_CORNER_COUNT } from '@/domain/design/plot/limits';
import { setDeedArea, setDeedSideCount } from '@/domain/design/plot/plotEdits';
import { useLocale } from '@/hooks/useLocale';
import { selectDeedMeasure, tryDraftEdit, updateDraft, usePlotStore } from '@/stores/plotStore';
import { layoutStyles } from '@/theme/layoutStyles';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { NumberSheet } from '../ui/NumberSheet';
import { ScrollRow } from '../ui/ScrollRow';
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
        style={layoutStyles.fill}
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

export function DeedFields() {
  const { t } = useLocale();
  const deed = usePlotStore((state) => state.draft.deed);
  const firstMeasureIndex = findDeedConflict(deed)?.measureIndex ?? Math.max(0, deed.lengthsM.indexOf(null));
  return (
    <>
      <Field label={t('plot.deed.sideCount')}>
        <ScrollRow>
          {SIDE_COUNTS.map((sideCount) => (
            <Chip
              key={sideCount}
              label={String(sideCount)}
              isSelected={sideCount === deed.sideCount}
              onPress={() => updateDraft((draft) => setDeedSideCount(draft, sideCount))}
            />
          ))}
        </ScrollRow>
      </Field>
      <Row>
        <Button
          label={t(hasAllSides(deed) ? 'plot.deed.editLengths' : 'plot.deed.typeLengths')}
          icon="keypad-outline"
          variant={hasAllSides(deed) ? 'tinted' : 'solid'}
          isCompact
          style={layoutStyles.fill}
          onPress={() => selectDeedMeasure(firstMeasureIndex)}
        />
        {isDeedApproximate(deed) && <DeedAreaButton areaM2={deed.areaM2} />}
      </Row>
    </>
  );
}
