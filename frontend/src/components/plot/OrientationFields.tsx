import { setNorthAngle, toggleStreet, turnSideToBottom } from '@/domain/design/plot/orientation';
import { getEdges } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import { useLocale } from '@/hooks/useLocale';
import { tryDraftEdit, updateDraft, usePlotStore } from '@/stores/plotStore';

import { getSideName } from './measureNames';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { NumberStepper } from '../ui/NumberStepper';
import { ScrollRow } from '../ui/ScrollRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';

const NORTH_DIRECTIONS = ['up', 'right', 'down', 'left'] as const;
const NORTH_STEP_DEG = 15;

function submitNorthAngle(angleDeg: number) {
  return tryDraftEdit((draft) => setNorthAngle(draft, angleDeg));
}

export function OrientationFields() {
  const { t, formatLength } = useLocale();
  const { vertices, streetEdgeIndexes = [], northAngleDeg = 0 } = usePlotStore((state) => state.draft.plot);
  return (
    <>
      <Field label={t('plot.streetSides')}>
        <Row gap="xs" isWrapping>
          {getEdges(vertices).map((edge, index) => (
            <Chip
              key={index}
              role="checkbox"
              label={`${getSideName(t, vertices, index)} · ${formatLength(getSegmentLength(edge))}`}
              isSelected={streetEdgeIndexes.includes(index)}
              onPress={() => updateDraft((draft) => toggleStreet(draft, index))}
            />
          ))}
        </Row>
      </Field>
      <Field label={t('plot.turnAnySide')}>
        <ScrollRow>
          {vertices.map((_, index) => (
            <Button
              key={index}
              label={getSideName(t, vertices, index)}
              variant="outlined"
              isCompact
              onPress={() => updateDraft((draft) => turnSideToBottom(draft, index))}
            />
          ))}
        </ScrollRow>
      </Field>
      <Field label={t('plot.north.direction')}>
        <SegmentedControl
          options={NORTH_DIRECTIONS.map((name, index) => ({ value: index * 90, label: t(`plot.north.${name}`) }))}
          value={northAngleDeg}
          onChange={submitNorthAngle}
        />
      </Field>
      <NumberStepper
        label={t('plot.north.angle')}
        unit="°"
        value={northAngleDeg}
        step={NORTH_STEP_DEG}
        onSubmit={submitNorthAngle}
      />
    </>
  );
}
