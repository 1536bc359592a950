import { MIN_CORNER_COUNT } from '@/domain/design/plot/limits';
import { closeSketch } from '@/domain/design/plot/stepOutline';
import { useLocale } from '@/hooks/useLocale';
import { applyDraftEdit, updateDraft, usePlotStore } from '@/stores/plotStore';
import { layoutStyles } from '@/theme/layoutStyles';

import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Column, Row } from '../ui/Stack';

export function SketchControls() {
  const { t } = useLocale();
  const sketch = usePlotStore((state) => state.draft.sketch);

  if (!sketch) {
    return (
      <Row>
        <Column flex={1}>
          <Hint message={t('plot.hints.edit')} />
        </Column>
        <Button
          label={t('plot.redraw')}
          variant="tinted"
          isCompact
          onPress={() => updateDraft((draft) => ({ ...draft, sketch: [] }))}
        />
      </Row>
    );
  }
  return (
    <>
      <Hint message={t('plot.hints.sketch')} />
      <Row>
        <Button
          label={t('common.cancel')}
          variant="outlined"
          isCompact
          style={layoutStyles.fill}
          onPress={() => updateDraft((draft) => ({ ...draft, sketch: null }))}
        />
        <Button
          label={t('plot.closeShape')}
          variant="tinted"
          isCompact
          isDisabled={sketch.length < MIN_CORNER_COUNT}
          style={layoutStyles.fill}
          onPress={() => applyDraftEdit(closeSketch)}
        />
      </Row>
    </>
  );
}
