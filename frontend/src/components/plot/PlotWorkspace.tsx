import { useLocale } from '@/hooks/useLocale';
import type { PlotPurpose } from '@/stores/plotSession';
import { usePlotStore } from '@/stores/plotStore';
import { RADII } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { PlotCanvas } from './PlotCanvas';
import { PlotControls } from './PlotControls';
import { PlotFooter } from './PlotFooter';
import { PlotHeader } from './PlotHeader';
import { PlotPanel } from './PlotPanel';
import { usePlotSession } from './usePlotSession';
import { Workspace } from '../canvas/Workspace';
import { ScreenScrollView } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';

export function PlotWorkspace({ purpose, house }: { purpose: PlotPurpose; house: Design | null }) {
  const { t } = useLocale();
  const { status, saveDraft, startOver } = usePlotSession(purpose, house);
  const panelKey = usePlotStore(({ draft, selection }) => `${draft.step}/${selection?.kind}`);

  if (status === 'loading') {
    return (
      <>
        <ScreenHeader title={t('plot.titles.plot')} />
        <ScreenScrollView>
          <Skeleton height={420} borderRadius={RADII.card} />
        </ScreenScrollView>
      </>
    );
  }
  return (
    <>
      <PlotHeader onStartOver={startOver} />
      <Workspace
        panel={<PlotPanel />}
        panelKey={panelKey}
        footer={
          <PlotFooter
            saveLabel={t(purpose === 'editDesign' ? 'common.save' : 'common.next')}
            isSaving={status === 'saving'}
            onSave={saveDraft}
          />
        }
      >
        <PlotCanvas />
        <PlotControls />
      </Workspace>
    </>
  );
}
