import { setFloorCount } from '@/domain/design/structure/floors';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit, setFloor, useEditorStore } from '@/stores/editorStore';
import type { Outdoor } from '@/types/entities';

import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Hint';
import { Notice } from '../../ui/Notice';

const OUTDOOR_ICONS = { terrace: 'mdi:umbrella-beach-outline', balcony: 'mdi:balcony' } as const;
const LOWEST_BALCONY_FLOOR = 2;

/** Says how to attach an outdoor area. For a balcony on the ground floor it leads upstairs instead. */
export function OutdoorHint({ kind }: { kind: Outdoor['kind'] }) {
  const { t } = useLocale();
  const hasUpperFloor = useCommittedDesign().floors >= LOWEST_BALCONY_FLOOR;
  const floor = useEditorStore((state) => state.floor);
  if (kind === 'terrace' || floor >= LOWEST_BALCONY_FLOOR) {
    return <Hint icon={OUTDOOR_ICONS[kind]} message={t(`openings.hints.${kind}`)} />;
  }

  const showUpperFloor = () => {
    if (hasUpperFloor || applyEdit((design) => setFloorCount(design, LOWEST_BALCONY_FLOOR)).ok)
      setFloor(LOWEST_BALCONY_FLOOR);
  };
  return (
    <>
      <Notice tone="warning" message={t('errors.balconyNeedsUpperFloor')} />
      <Button
        label={t(hasUpperFloor ? 'openings.showUpperFloor' : 'openings.addUpperFloor')}
        icon={hasUpperFloor ? 'layers-outline' : 'add'}
        variant="tinted"
        isCompact
        onPress={showUpperFloor}
      />
    </>
  );
}
