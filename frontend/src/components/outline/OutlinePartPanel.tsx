import type { ReactNode } from 'react';

import { type CommandFailure, rejectEdit } from '@/domain/design/commandResult';
import { GRID_STEP_M } from '@/domain/design/constants';
import { MIN_CORNER_COUNT } from '@/domain/design/plot/limits';
import {
  insertCorner,
  isRightAngle,
  moveCorner,
  moveSide,
  moveSquareCorner,
  type OutlinePart,
  removeCorner,
} from '@/domain/design/structure/outlineEdits';
import { offsetPoint } from '@/domain/geometry/point';
import { getEdge } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import { useLocale } from '@/hooks/useLocale';
import { toggleKeepRightAngles, useOutlineOptionsStore } from '@/stores/outlineOptionsStore';
import { showCommandError } from '@/stores/toastStore';
import { LEFT_TO_RIGHT_STYLE } from '@/theme/tokens';
import type { Polygon } from '@/types/entities';

import { PanelHeader } from '../editor/PanelHeader';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import type { SubmitNumber } from '../ui/NumberSheet';
import { NumberStepper } from '../ui/NumberStepper';
import { Row } from '../ui/Stack';

const NUDGES = [
  { name: 'left', direction: { x: -1, y: 0 } },
  { name: 'up', direction: { x: 0, y: -1 } },
  { name: 'down', direction: { x: 0, y: 1 } },
  { name: 'right', direction: { x: 1, y: 0 } },
] as const;

/** The nudge buttons wrap below the stepper before its value is cut off. */
const LENGTH_STEPPER_STYLE = { flexGrow: 1, flexBasis: 152 };

interface OutlinePartPanelProps {
  outline: Polygon;
  part: OutlinePart;
  title: string;
  subtitle: string;
  /** A building's corners can keep their right angles. */
  isBuilding: boolean;
  onReshape: (vertices: Polygon) => CommandFailure | { readonly ok: true };
  onSubmitLength: SubmitNumber;
  onSelect: (part: OutlinePart | null) => void;
  /** More controls for a side. */
  sideControls?: ReactNode;
}

interface PartControlsProps extends OutlinePartPanelProps {
  /** Shows a refusal. On success it selects `nextPart`, if that is given. */
  applyOutline: (vertices: Polygon, nextPart?: OutlinePart | null) => void;
}

function CornerControls({ outline, part: { index }, isBuilding, applyOutline }: PartControlsProps) {
  const { t } = useLocale();
  const shouldKeepRightAngles = useOutlineOptionsStore((state) => state.shouldKeepRightAngles);
  const nudgeCorner = isBuilding && shouldKeepRightAngles ? moveSquareCorner : moveCorner;
  const corner = getEdge(outline, index).start;
  return (
    <Row isWrapping justify="space-between" align="flex-end">
      <Field label={t('plot.outline.nudge')}>
        <Row gap="xs" style={LEFT_TO_RIGHT_STYLE}>
          {NUDGES.map(({ name, direction }) => (
            <IconButton
              key={name}
              icon={`mdi:arrow-${name}`}
              label={t(`plot.outline.nudges.${name}`)}
              variant="inset"
              color="accent"
              onPress={() => applyOutline(nudgeCorner(outline, index, offsetPoint(corner, direction, GRID_STEP_M)))}
            />
          ))}
        </Row>
      </Field>
      {isBuilding && isRightAngle(outline, index) && (
        <Chip
          role="checkbox"
          icon="mdi:angle-right"
          label={t('plot.outline.keepRightAngles')}
          isSelected={shouldKeepRightAngles}
          onPress={toggleKeepRightAngles}
        />
      )}
    </Row>
  );
}

function SideControls({ outline, part: { index }, onSubmitLength, sideControls, applyOutline }: PartControlsProps) {
  const { t } = useLocale();
  return (
    <>
      <Row isWrapping align="flex-start">
        <NumberStepper
          label={t('common.length')}
          value={getSegmentLength(getEdge(outline, index))}
          onSubmit={onSubmitLength}
          style={LENGTH_STEPPER_STYLE}
        />
        <Field label={t('plot.outline.nudge')}>
          <Row gap="xs">
            {(['inward', 'outward'] as const).map((name) => (
              <Button
                key={name}
                label={t(`plot.outline.nudges.${name}`)}
                variant="outlined"
                isCompact
                onPress={() => applyOutline(moveSide(outline, index, name === 'outward' ? GRID_STEP_M : -GRID_STEP_M))}
              />
            ))}
          </Row>
        </Field>
      </Row>
      {sideControls && <Row isWrapping>{sideControls}</Row>}
    </>
  );
}

/** The controls of a selected corner or side, for a plot, a footprint or a floor. */
export function OutlinePartPanel(props: OutlinePartPanelProps) {
  const { outline, part, title, subtitle, onReshape, onSelect } = props;
  const { t } = useLocale();
  const Controls = part.kind === 'corner' ? CornerControls : SideControls;

  const applyOutline: PartControlsProps['applyOutline'] = (vertices, nextPart) => {
    const result = vertices.length < MIN_CORNER_COUNT ? rejectEdit('tooFewCorners') : onReshape(vertices);
    if (!result.ok) showCommandError(result.error);
    else if (nextPart !== undefined) onSelect(nextPart);
  };

  return (
    <>
      <PanelHeader title={title} subtitle={subtitle}>
        {part.kind === 'side' ? (
          <Button
            label={t('plot.outline.addCorner')}
            icon="add"
            variant="tinted"
            isCompact
            onPress={() => applyOutline(insertCorner(outline, part.index), { kind: 'corner', index: part.index + 1 })}
          />
        ) : (
          <IconButton
            icon="trash-outline"
            label={t('plot.outline.deleteCorner')}
            variant="inset"
            color="danger"
            onPress={() => applyOutline(removeCorner(outline, part.index), null)}
          />
        )}
        <IconButton icon="close" label={t('common.close')} variant="inset" onPress={() => onSelect(null)} />
      </PanelHeader>
      <Controls {...props} applyOutline={applyOutline} />
    </>
  );
}
