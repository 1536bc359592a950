import { useState } from 'react';

import { createRange } from '@/domain/collections';
import { MAX_FLOOR_COUNT } from '@/domain/design/constants';
import { hasContentAbove, setFloorCount } from '@/domain/design/structure/floors';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit, setFloor } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';
import type { Design } from '@/types/entities';

import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';

const FLOOR_COUNT_OPTIONS = createRange(MAX_FLOOR_COUNT).map((index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function FloorCountField({ design }: { design: Design }) {
  const { t, getFloorName } = useLocale();
  const [pendingCount, setPendingCount] = useState<number | null>(null);

  const applyCount = (floorCount: number) => {
    setPendingCount(null);
    const result = applyEdit((openDesign) => setFloorCount(openDesign, floorCount));
    if (result.ok && floorCount > design.floors) setFloor(floorCount);
  };

  return (
    <Field label={t('editor.floors')} style={layoutStyles.fill}>
      <SegmentedControl
        options={FLOOR_COUNT_OPTIONS}
        value={design.floors}
        onChange={(floorCount) =>
          floorCount < design.floors && hasContentAbove(design, floorCount)
            ? setPendingCount(floorCount)
            : applyCount(floorCount)
        }
      />
      {pendingCount !== null && (
        <ConfirmSheet
          isOpen
          title={
            design.floors - pendingCount > 1
              ? t('structure.removeUpperFloorsTitle')
              : t('structure.removeFloorTitle', { floorName: getFloorName(design.floors).toLowerCase() })
          }
          message={t('structure.removeMessage')}
          confirmLabel={t('structure.remove')}
          isDestructive
          onConfirm={() => applyCount(pendingCount)}
          onClose={() => setPendingCount(null)}
        />
      )}
    </Field>
  );
}
