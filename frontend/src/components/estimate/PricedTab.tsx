import { calculateEstimate } from '@/domain/estimate/calculateEstimate';
import type { QuantityLine } from '@/domain/estimate/quantityLines';
import type { EditorFocus } from '@/domain/selection/selection';
import type { Catalog, Design } from '@/types/entities';

import { CostBreakdown } from './CostBreakdown';
import { MoveInCard } from './MoveInCard';
import { ProblemsCard } from './ProblemsCard';
import { QuantitiesTab } from './QuantitiesTab';
import { TotalCard } from './TotalCard';
import { useScopedSelection } from './useScopedSelection';
import { WorkingSheet } from './WorkingSheet';
import { FadeIn } from '../ui/FadeIn';

interface PricedTabProps {
  tab: 'quantities' | 'cost';
  design: Design;
  catalog: Catalog;
  /** Absent for a model, which is read-only. */
  onEdit?: (focus: EditorFocus) => void;
}

/** The two tabs that need the catalogue. A line in either opens its working. */
export function PricedTab({ tab, design, catalog, onEdit }: PricedTabProps) {
  const estimate = calculateEstimate(design, catalog);
  const [selectedLine, setSelectedLine] = useScopedSelection<QuantityLine>(estimate);

  return (
    <>
      {tab === 'quantities' ? (
        <QuantitiesTab design={design} estimate={estimate} onSelectLine={setSelectedLine} />
      ) : (
        <>
          <FadeIn>
            <TotalCard design={design} estimate={estimate} currency={catalog.priceList.currency} />
          </FadeIn>
          <FadeIn index={1}>
            <MoveInCard design={design} catalog={catalog} total={estimate.total} isEditable={onEdit !== undefined} />
          </FadeIn>
          <ProblemsCard design={design} catalog={catalog} onEdit={onEdit} />
          <CostBreakdown design={design} estimate={estimate} onSelectLine={setSelectedLine} />
        </>
      )}
      {selectedLine && (
        <WorkingSheet
          design={design}
          catalog={catalog}
          line={selectedLine}
          onEdit={onEdit}
          onClose={() => setSelectedLine(null)}
        />
      )}
    </>
  );
}
