import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { useDesignsStore } from '@/stores/designsStore';
import type { ModelDesign } from '@/types/entities';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface HousePickerProps {
  selectedId?: string;
  /** The house on the other side, and the model that it came from. */
  otherId?: string;
  sourceModelId?: string | null;
  onSelect: (houseId: string) => void;
}

export function HousePicker({ selectedId, otherId, sourceModelId, onSelect }: HousePickerProps) {
  const { t, getName, formatArea } = useLocale();
  const summaries = useDesignsStore((state) => state.summaries);
  const models = useCatalogStore((state) => state.models) ?? [];
  const describeModel = (model: ModelDesign) => ({ ...model, name: getName(model), bedroomCount: model.bedrooms });
  const groups = [
    {
      title: t('compare.sourceModel'),
      isModel: true,
      houses: models.filter(({ id }) => id === sourceModelId).map(describeModel),
    },
    { title: t('common.tabs.designs'), isModel: false, houses: summaries.filter(({ id }) => id !== otherId) },
    {
      title: t('common.tabs.models'),
      isModel: true,
      houses: models.filter(({ id }) => id !== sourceModelId && id !== otherId).map(describeModel),
    },
  ];

  return groups
    .filter(({ houses }) => houses.length > 0)
    .map(({ title, isModel, houses }) => (
      <Column key={title}>
        <Text role="heading" variant="label" color="supportingText">
          {title}
        </Text>
        {houses.map(({ id, name, builtAreaM2, bedroomCount }) => (
          <ListRow
            key={id}
            icon={isModel ? 'albums-outline' : 'home-outline'}
            tone={isModel ? 'violet' : 'accent'}
            title={name}
            subtitle={`${formatArea(builtAreaM2)} · ${t('common.bedroomCount', { count: bedroomCount })}`}
            trailing={id === selectedId ? <Icon name="checkmark-circle" color="accent" /> : null}
            onPress={() => onSelect(id)}
          />
        ))}
      </Column>
    ));
}
