import { useMemo, useState } from 'react';

import { alignSteppedWalls } from '@/domain/design/rooms/alignSteppedWalls';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { commitDesign } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';

import { useChangedRooms } from './useChangedRooms';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Names the other rooms that a resize changed, and offers to remove any step that it left in a longer wall. */
export function ResizeEffects({ roomId }: { roomId: string }) {
  const { t, getRoomName, formatFixedArea } = useLocale();
  const design = useCommittedDesign();
  const [initialDesign] = useState(design);
  const alignedDesign = useMemo(
    () => alignSteppedWalls(initialDesign, design, roomId),
    [initialDesign, design, roomId],
  );
  const changedRooms = useChangedRooms().map(
    (changedRoom) => `${getRoomName(design, changedRoom.id)} ${formatFixedArea(changedRoom.areaM2)}`,
  );
  if (!alignedDesign && changedRooms.length === 0) return null;

  return (
    <Row justify="center">
      {changedRooms.length > 0 && (
        <Text aria-live="polite" variant="caption" color="supportingText" numberOfLines={3} style={layoutStyles.fill}>
          {t('rooms.alsoChanged', { rooms: changedRooms.join(' · ') })}
        </Text>
      )}
      {alignedDesign && (
        <Button
          label={t('rooms.moveWholeWall')}
          variant="tinted"
          isCompact
          onPress={() => commitDesign(alignedDesign)}
        />
      )}
    </Row>
  );
}
