import { StyleSheet } from 'react-native';

import { type BoundaryGap, listBoundaryGaps } from '@/domain/design/plot/boundaryGaps';
import { setBoundaryGap } from '@/domain/design/plot/buildingEdits';
import { getSegmentLength } from '@/domain/geometry/segment';
import { useLocale } from '@/hooks/useLocale';
import type { Formatters } from '@/i18n/formatters';
import { tryDraftEdit, usePlotStore } from '@/stores/plotStore';
import type { Plot } from '@/types/entities';

import { getSideCorners } from './measureNames';
import { Hint } from '../ui/Hint';
import { NumberStepper } from '../ui/NumberStepper';
import { Row } from '../ui/Stack';

/** The label and handler of a control that types the distance of `gap`. */
export function getGapInput(t: Formatters['t'], plot: Plot, gap: BoundaryGap) {
  const boundary = plot.streetEdgeIndexes?.includes(gap.edgeIndex) ? 'street' : 'neighbor';
  return {
    label: t(`plot.distanceTo.${boundary}`, getSideCorners(plot.vertices, gap.edgeIndex)),
    onSubmit: (distanceM: number) => tryDraftEdit((draft) => setBoundaryGap(draft, gap, distanceM)),
  };
}

export function BoundaryGapFields() {
  const { t } = useLocale();
  const { plot, footprint } = usePlotStore((state) => state.draft);
  const gaps = listBoundaryGaps(plot.vertices, footprint);
  return (
    <>
      <Hint icon="move-outline" message={t(gaps.length > 0 ? 'plot.hints.distances' : 'plot.hints.noDistances')} />
      <Row gap="md" isWrapping>
        {gaps.map((gap) => (
          <NumberStepper
            key={gap.edgeIndex}
            {...getGapInput(t, plot, gap)}
            value={getSegmentLength(gap.segment)}
            style={styles.field}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: '45%' } });
