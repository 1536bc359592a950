import { useMemo, useState } from 'react';

import { alignSteppedWalls } from '@/domain/design/rooms/alignSteppedWalls';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { commitDesign } from '@/stores/editorStore';

import { Button } from '../../ui/Button';

/** Shows while resizing the room, since it was selected, has left a step in a longer wall. */
export function AlignWallsButton({ roomId }: { roomId: string }) {
  const { t } = useLocale();
  const design = useCommittedDesign();
  const [initialDesign] = useState(design);
  const alignedDesign = useMemo(
    () => alignSteppedWalls(initialDesign, design, roomId),
    [initialDesign, design, roomId],
  );
  if (!alignedDesign) return null;

  return (
    <Button
      label={t('rooms.moveWholeWall')}
      icon="mdi:wall"
      variant="tinted"
      isCompact
      onPress={() => commitDesign(alignedDesign)}
    />
  );
}
