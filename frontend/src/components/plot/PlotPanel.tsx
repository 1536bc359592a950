import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { selectIsTypingDeed, usePlotStore } from '@/stores/plotStore';

import { BuildingFields, BuildingShapeTabs } from './BuildingFields';
import { PlotFields, PlotMethodTabs } from './PlotFields';
import { PlotPartPanel } from './PlotPartPanel';
import { PlotStats } from './PlotStats';

export function PlotPanel() {
  const isPlotStep = usePlotStore((state) => state.draft.step === 'plot');
  const selection = usePlotStore((state) => state.selection);
  const isTypingDeed = usePlotStore(selectIsTypingDeed);
  // Above a keyboard there is room only for the fields. The canvas shows the area meanwhile.
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isTypingDeed) return null;
  if (selection) return <PlotPartPanel part={selection} />;
  return (
    <>
      {!isKeyboardVisible && (
        <>
          <PlotStats />
          {isPlotStep ? <PlotMethodTabs /> : <BuildingShapeTabs />}
        </>
      )}
      {isPlotStep ? <PlotFields /> : <BuildingFields />}
    </>
  );
}
