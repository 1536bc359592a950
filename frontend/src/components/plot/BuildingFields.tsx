import { setPresetSize } from '@/domain/design/plot/buildingEdits';
import { describePreset, type Preset, PRESET_KINDS, type PresetField } from '@/domain/design/plot/footprintPresets';
import { placePreset } from '@/domain/design/plot/placeBuilding';
import { useLocale } from '@/hooks/useLocale';
import { updateDraft, usePlotStore } from '@/stores/plotStore';

import { SizeField } from './SizeField';
import { SketchControls } from './SketchControls';
import { usePlanningRules } from './usePlanningRules';
import { Hint } from '../ui/Hint';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';

const SHAPES = [...PRESET_KINDS, 'draw'] as const;

export function BuildingShapeTabs() {
  const { t } = useLocale();
  const rules = usePlanningRules();
  const { house, sketch, footprint } = usePlotStore((state) => state.draft);
  if (house) return null;
  const currentShape = (sketch ? null : describePreset(footprint)?.kind) ?? 'draw';
  return (
    <SegmentedControl
      options={SHAPES.map((value) => ({ value, label: t(`plot.shapes.${value}`) }))}
      value={currentShape}
      onChange={(shape) => {
        if (shape === currentShape) return;
        updateDraft((draft) => (shape === 'draw' ? { ...draft, sketch: [] } : placePreset(draft, shape, rules)));
      }}
    />
  );
}

function PresetFieldRow({ preset, measure }: { preset: Preset; measure: PresetField['measure'] }) {
  const { t } = useLocale();
  const rules = usePlanningRules();
  return (
    <Row gap="md">
      {(['width', 'depth'] as const).map((dimension) => (
        <SizeField
          key={dimension}
          label={t(measure === 'sizeM' ? `common.${dimension}` : `plot.notch.${dimension}`)}
          valueM={preset[dimension][measure]}
          applySize={(draft, sizeM) => setPresetSize(draft, { dimension, measure }, sizeM, rules)}
        />
      ))}
    </Row>
  );
}

export function BuildingFields() {
  const { t } = useLocale();
  const { house, sketch, footprint } = usePlotStore((state) => state.draft);
  if (house) return <Hint icon="move-outline" message={t('plot.hints.house')} />;
  const preset = sketch ? null : describePreset(footprint);
  if (!preset) return <SketchControls />;
  return (
    <>
      <PresetFieldRow preset={preset} measure="sizeM" />
      {preset.kind !== 'rectangle' && <PresetFieldRow preset={preset} measure="notchSizeM" />}
    </>
  );
}
