import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';
import { compareBudget } from '@/domain/estimate/compareBudget';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import type { Catalog } from '@/types/entities';

import { PlanPreview } from '../plan/PlanPreview';
import { DividedCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface UnreachableBudgetProps {
  catalog: Catalog;
  budget: number;
  excessAreaM2: number;
}

/** Says that swaps cannot reach the budget, and offers the models that do, largest first. */
export function UnreachableBudget({ catalog, budget, excessAreaM2 }: UnreachableBudgetProps) {
  const { t, getName, formatArea, formatMoney } = useLocale();
  const navigation = useNavigation();
  const models = useCatalogStore((state) => state.models);
  const fittingModels = useMemo(
    () =>
      (models ?? [])
        .map((model) => ({ model, moveInCost: calculateMoveInCost(model.payload, catalog) }))
        .filter(({ moveInCost }) => compareBudget(budget, moveInCost).status === 'within')
        .sort((a, b) => b.model.builtAreaM2 - a.model.builtAreaM2),
    [models, catalog, budget],
  );
  const sentences = [t('savings.unreachableMessage', { area: formatArea(excessAreaM2) })];
  if (models && fittingModels.length === 0) sentences.push(t('savings.noFittingModels'));

  return (
    <>
      <DividedCard>
        <ListRow
          icon="alert-circle-outline"
          tone="warning"
          title={t('savings.unreachableTitle')}
          subtitle={sentences.join(' ')}
        />
      </DividedCard>
      {fittingModels.length > 0 && (
        <Section title={t('savings.fittingModels')}>
          {fittingModels.map(({ model, moveInCost }) => (
            <ListRow
              key={model.id}
              leading={<PlanPreview design={model.payload} width={64} height={64} floorStyle="roomType" />}
              title={getName(model)}
              subtitle={[
                `${formatArea(model.builtAreaM2)} · ${t('common.bedroomCount', { count: model.bedrooms })}`,
                t('savings.modelCost', { amount: formatMoney(moveInCost.amount, catalog.priceList.currency) }),
              ].join('\n')}
              onPress={() => navigation.navigate('ModelPreview', { modelId: model.id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
