import { PLOT_METHODS } from '@/domain/design/plot/plotDraft';
import { setPlotMethod, setPlotSize } from '@/domain/design/plot/plotEdits';
import { getBounds } from '@/domain/geometry/bounds';
import { useLocale } from '@/hooks/useLocale';
import { updateDraft, usePlotStore } from '@/stores/plotStore';

import { DeedFields } from './DeedFields';
import { SizeField } from './SizeField';
import { SketchControls } from './SketchControls';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';

export function PlotMethodTabs() {
  const { t } = useLocale();
  const method = usePlotStore((state) => state.draft.method);
  return (
    <SegmentedControl
      options={PLOT_METHODS.map((value) => ({ value, label: t(`plot.shapes.${value}`) }))}
      value={method}
      onChange={(value) => updateDraft((draft) => setPlotMethod(draft, value))}
    />
  );
}

export function PlotFields() {
  const { t } = useLocale();
  const { method, plot } = usePlotStore((state) => state.draft);
  if (method === 'draw') return <SketchControls />;
  if (method === 'deed') return <DeedFields />;

  const { minX, minY, maxX, maxY } = getBounds(plot.vertices);
  return (
    <Row gap="md">
      <SizeField
        label={t('common.width')}
        valueM={maxX - minX}
        applySize={(draft, sizeM) => setPlotSize(draft, 'width', sizeM)}
      />
      <SizeField
        label={t('common.depth')}
        valueM={maxY - minY}
        applySize={(draft, sizeM) => setPlotSize(draft, 'depth', sizeM)}
      />
    </Row>
  );
}
