import { isDeedApproximate } from '@/domain/design/plot/deed';
import { getStepArea } from '@/domain/design/plot/draftProblems';
import { getCoverageRatio, type PlotDraft } from '@/domain/design/plot/plotDraft';
import { getPerimeter } from '@/domain/geometry/polygon';
import { useLocale } from '@/hooks/useLocale';
import { formatPercent, formatSigned } from '@/i18n/numberFormat';
import { selectVisibleDraft, usePlotStore } from '@/stores/plotStore';
import type { ColorName } from '@/theme/colors';

import { usePlanningRules } from './usePlanningRules';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const NO_VALUE = '—';
const DEED_AREA_TOLERANCE_M2 = 0.2;

function Stat({ label, value, color }: { label: string; value: string; color?: ColorName }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="caption" color="supportingText" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="subheading" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Column>
  );
}

function PlotStepStats({ draft }: { draft: PlotDraft }) {
  const { t, formatArea, formatQuantity } = useLocale();
  const { method, deed, plot, sketch } = draft;
  const areaM2 = getStepArea(draft);
  const isApproximate = method === 'deed' && isDeedApproximate(deed);
  const differenceM2 = isApproximate && areaM2 !== null && deed.areaM2 !== null ? areaM2 - deed.areaM2 : null;
  return (
    <Row>
      <Stat
        label={t(isApproximate ? 'plot.stats.approximateArea' : 'plot.stats.plotArea')}
        value={areaM2 === null ? NO_VALUE : formatArea(areaM2)}
      />
      {differenceM2 === null ? (
        <Stat
          label={t('plot.stats.perimeter')}
          value={areaM2 === null ? NO_VALUE : formatQuantity(getPerimeter(sketch ?? plot.vertices), 'm')}
        />
      ) : (
        <Stat
          label={t('plot.stats.deedDifference')}
          value={`${formatSigned(differenceM2, 1)} ${t('common.units.m2')}`}
          color={Math.abs(differenceM2) <= DEED_AREA_TOLERANCE_M2 ? 'success' : 'warning'}
        />
      )}
      <Stat label={t('plot.stats.corners')} value={String((sketch ?? plot.vertices).length)} />
    </Row>
  );
}

function BuildingStepStats({ draft }: { draft: PlotDraft }) {
  const { t, formatArea } = useLocale();
  const maxCoverageRatio = usePlanningRules()?.maxCoverageRatio ?? 1;
  const areaM2 = getStepArea(draft);
  const coverageRatio = getCoverageRatio(draft);
  return (
    <Row>
      <Stat label={t('plot.stats.plotArea')} value={formatArea(draft.plot.areaM2)} />
      <Stat label={t('plot.building')} value={areaM2 === null ? NO_VALUE : formatArea(areaM2)} />
      <Stat
        label={t('plot.stats.coverage')}
        value={areaM2 === null ? NO_VALUE : formatPercent(coverageRatio)}
        color={coverageRatio > maxCoverageRatio ? 'warning' : 'success'}
      />
    </Row>
  );
}

/** The figures that follow a drag. */
export function PlotStats() {
  const draft = usePlotStore(selectVisibleDraft);
  return draft.step === 'plot' ? <PlotStepStats draft={draft} /> : <BuildingStepStats draft={draft} />;
}
