import { useNavigation } from '@react-navigation/native';

import { getFloorLayout } from '@/domain/design/floorLayout';
import { canCopyWallsFromBelow, copyWallsFromBelow } from '@/domain/design/structure/copyWallsFromBelow';
import type { OutlinePart } from '@/domain/design/structure/outlineEdits';
import { reshapeFootprint } from '@/domain/design/structure/reshapeFootprint';
import { setExteriorWallLength } from '@/domain/design/structure/setExteriorWallLength';
import { setWallHeight } from '@/domain/design/structure/setWallHeight';
import { calculateBuiltArea } from '@/domain/estimate/calculateAreas';
import { getPolygonArea } from '@/domain/geometry/polygon';
import { findSelectedPart, getPartSelection } from '@/domain/tools/structureTool';
import { useCommittedDesign, useEditorView } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit, getOpenDesign, setSelection, tryEdit, useEditorStore } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';

import { FloorCountField } from './FloorCountField';
import { OutlinePartPanel } from '../../outline/OutlinePartPanel';
import { Button } from '../../ui/Button';
import { NumberStepper } from '../../ui/NumberStepper';
import { ScrollRow } from '../../ui/ScrollRow';
import { Row } from '../../ui/Stack';
import { FlaggedNotice } from '../furniture/FlaggedNotice';
import { PanelHeader } from '../PanelHeader';
import { AddStairButton } from '../stairs/AddStairButton';
import { StairPanel } from '../stairs/StairPanel';

function BuiltAreaHeader() {
  const { t, formatArea } = useLocale();
  const { design } = useEditorView();
  return (
    <PanelHeader
      title={t('structure.builtArea', { area: formatArea(calculateBuiltArea(design)) })}
      subtitle={t('structure.hint')}
    />
  );
}

function HousePanel() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  return (
    <>
      <FlaggedNotice />
      <BuiltAreaHeader />
      <Row gap="md" align="flex-start">
        <FloorCountField design={design} />
        <NumberStepper
          label={t('structure.wallHeight')}
          value={design.wallHeightM}
          onSubmit={(heightM) => tryEdit((openDesign) => setWallHeight(openDesign, heightM))}
          style={layoutStyles.fill}
        />
      </Row>
      <ScrollRow>
        {canCopyWallsFromBelow(design, floor) && (
          <Button
            label={t('structure.copyWalls')}
            icon="copy-outline"
            variant="tinted"
            isCompact
            onPress={() => applyEdit((openDesign) => copyWallsFromBelow(openDesign, floor))}
          />
        )}
        <AddStairButton />
        <Button
          label={t('structure.editPlot')}
          icon="map-outline"
          variant="outlined"
          isCompact
          onPress={() => navigation.navigate('Plot', { purpose: 'editDesign' })}
        />
      </ScrollRow>
    </>
  );
}

function FloorPartPanel({ part }: { part: OutlinePart }) {
  const { t, formatArea, getShortFloorName } = useLocale();
  const { floor, layout } = useEditorView();
  const { footprint } = getFloorLayout(useCommittedDesign(), floor);
  return (
    <OutlinePartPanel
      outline={footprint}
      part={part}
      title={t(`structure.parts.${part.kind}`)}
      subtitle={`${getShortFloorName(floor)}: ${formatArea(getPolygonArea(layout.footprint))}`}
      isBuilding
      onReshape={(vertices) => tryEdit((design) => reshapeFootprint(design, floor, vertices))}
      onSubmitLength={(lengthM) => tryEdit((design) => setExteriorWallLength(design, floor, part.index, lengthM))}
      onSelect={(nextPart) => setSelection(getPartSelection(getFloorLayout(getOpenDesign(), floor), nextPart))}
    />
  );
}

export function StructurePanel() {
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  const selection = useEditorStore((state) => state.selection);
  if (selection?.kind === 'stair') return <StairPanel stairId={selection.id} />;
  const part = findSelectedPart(getFloorLayout(design, floor), selection);
  return part ? <FloorPartPanel part={part} /> : <HousePanel />;
}
