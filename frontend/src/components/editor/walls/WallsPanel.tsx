import { useEffect, useState } from 'react';

import { GRID_STEP_M } from '@/domain/design/constants';
import { deleteWallSpan } from '@/domain/design/walls/deleteWallSpan';
import { getSegmentLength, getSegmentMidpoint } from '@/domain/geometry/segment';
import { snapWallStart } from '@/domain/tools/walls/wallSnapping';
import { useCommittedDesign, useCommittedLayout } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { setSelection, useEditorStore } from '@/stores/editorStore';
import { showCommandError } from '@/stores/toastStore';
import { setWallChain, setWallTool, useWallModeStore } from '@/stores/wallModeStore';
import { layoutStyles } from '@/theme/layoutStyles';

import { DeleteWallPrompt, type WallDeletion } from './DeleteWallPrompt';
import { useChainPoint } from './useChainPoint';
import { useSelectedWall } from './useSelectedWall';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Hint';
import { IconButton } from '../../ui/IconButton';
import { NumberStepper } from '../../ui/NumberStepper';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { FlaggedNotice } from '../furniture/FlaggedNotice';

type SelectedWall = NonNullable<ReturnType<typeof useSelectedWall>>;

const TOOL_NAMES = ['draw', 'move'] as const;
/** The height of a stepper. The hint takes the same, so the plan stays still as walls are drawn and deselected. */
const DETAILS_STYLE = { minHeight: 71 };

function WallActions({
  selectedWall: { wall, point, span },
  onDelete,
}: {
  selectedWall: SelectedWall;
  onDelete: (deletion: WallDeletion) => void;
}) {
  const { t } = useLocale();
  const design = useCommittedDesign();
  const layout = useCommittedLayout();

  const startChain = () => {
    setWallChain({ point: snapWallStart(layout, point, GRID_STEP_M).point, design, floor: wall.floor });
    setSelection(null);
  };
  const previewDeletion = () => {
    const result = deleteWallSpan(design, wall.id, point);
    if (!result.ok) return showCommandError(result.error);
    const deletedOpeningCount = design.openings.length - result.design.openings.length;
    onDelete({
      design: result.design,
      floor: wall.floor,
      point: getSegmentMidpoint(span),
      deletedOpeningCount,
    });
  };

  return (
    <>
      <IconButton
        icon="mdi:vector-polyline-plus"
        label={t('walls.drawFromHere')}
        variant="inset"
        onPress={startChain}
      />
      <IconButton
        icon="trash-outline"
        label={t('walls.deleteWall')}
        variant="inset"
        color="danger"
        onPress={previewDeletion}
      />
    </>
  );
}

function WallSteppers({ selectedWall: { length, clearances } }: { selectedWall: SelectedWall }) {
  const firstClearances = clearances.filter(({ screenSide }) => screenSide === 'left' || screenSide === 'top');
  return (
    <Row gap="md" align="flex-end">
      {[length, ...firstClearances].map(({ segment, label, onSubmit }) => (
        <NumberStepper
          key={label}
          label={label}
          value={getSegmentLength(segment)}
          onSubmit={onSubmit}
          style={layoutStyles.fill}
        />
      ))}
    </Row>
  );
}

export function WallsPanel() {
  const { t } = useLocale();
  const toolName = useWallModeStore((state) => state.toolName);
  const chainPoint = useChainPoint();
  const selectedWall = useSelectedWall();
  const [deletion, setDeletion] = useState<WallDeletion | null>(null);

  useEffect(() => () => setWallTool('draw'), []);
  useEffect(
    () =>
      useEditorStore.subscribe(({ design, selection }, previous) => {
        if (design !== previous.design || selection !== previous.selection) setDeletion(null);
      }),
    [],
  );

  if (deletion) return <DeleteWallPrompt deletion={deletion} onClose={() => setDeletion(null)} />;
  return (
    <>
      <FlaggedNotice />
      <Row>
        <SegmentedControl
          options={TOOL_NAMES.map((value) => ({ value, label: t(`walls.tools.${value}`) }))}
          value={toolName}
          onChange={setWallTool}
          style={layoutStyles.fill}
        />
        {chainPoint && (
          <Button label={t('walls.endChain')} icon="checkmark" isCompact onPress={() => setWallChain(null)} />
        )}
        {selectedWall && <WallActions selectedWall={selectedWall} onDelete={setDeletion} />}
      </Row>
      <Column justify="center" style={DETAILS_STYLE}>
        {selectedWall ? (
          <WallSteppers selectedWall={selectedWall} />
        ) : (
          <Hint
            icon={chainPoint ? undefined : 'mdi:gesture-swipe-horizontal'}
            message={t(`walls.hints.${chainPoint ? 'chain' : toolName}`)}
          />
        )}
      </Column>
    </>
  );
}
