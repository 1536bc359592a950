import { useState } from 'react';

import { getFloorNumbers, getFootprint } from '@/domain/design/selectors';
import { getPolygonArea } from '@/domain/geometry/polygon';
import { useLocale } from '@/hooks/useLocale';
import type { Design } from '@/types/entities';

import { FloatingPill } from './FloatingPill';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';

interface FloorSwitcherProps {
  design: Design;
  floor: number;
  onChange: (floor: number) => void;
  /** Adds a button that leads to where floors are added and removed. */
  onManageFloors?: () => void;
}

export function FloorSwitcher({ design, floor, onChange, onManageFloors }: FloorSwitcherProps) {
  const { t, getFloorName, getShortFloorName, formatArea } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FloatingPill
        aria-label={t('editor.switchFloor')}
        aria-valuetext={getFloorName(floor)}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="layers-outline" size={18} />
        <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {getShortFloorName(floor)}
        </Text>
        <Icon name="chevron-down" size={16} />
      </FloatingPill>
      <Sheet isOpen={isOpen} title={t('editor.floors')} onClose={() => setIsOpen(false)}>
        <Column>
          {getFloorNumbers(design)
            .reverse()
            .map((listedFloor) => (
              <ListRow
                key={listedFloor}
                icon="layers-outline"
                tone={listedFloor === floor ? 'accent' : 'neutral'}
                title={getFloorName(listedFloor)}
                subtitle={formatArea(getPolygonArea(getFootprint(design, listedFloor)))}
                trailing={listedFloor === floor ? <Icon name="checkmark-circle" color="accent" /> : null}
                onPress={() => {
                  setIsOpen(false);
                  onChange(listedFloor);
                }}
              />
            ))}
        </Column>
        {onManageFloors && (
          <Button
            label={t('editor.manageFloors')}
            variant="tinted"
            onPress={() => {
              setIsOpen(false);
              onManageFloors();
            }}
          />
        )}
      </Sheet>
    </>
  );
}
