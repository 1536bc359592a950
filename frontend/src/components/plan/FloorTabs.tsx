import { createRange } from '@/domain/collections';
import { useLocale } from '@/hooks/useLocale';

import { SegmentedControl } from '../ui/SegmentedControl';

interface FloorTabsProps {
  floorCount: number;
  floor: number;
  onChange: (floor: number) => void;
}

/** Chooses the floor of plans that are shown side by side. Hidden when there is only one. */
export function FloorTabs({ floorCount, floor, onChange }: FloorTabsProps) {
  const { getShortFloorName } = useLocale();
  if (floorCount === 1) return null;

  const options = createRange(floorCount).map((index) => ({ value: index + 1, label: getShortFloorName(index + 1) }));
  return <SegmentedControl options={options} value={floor} onChange={onChange} />;
}
