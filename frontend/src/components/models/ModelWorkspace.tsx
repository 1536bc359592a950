import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { localizeModel } from '@/domain/design/localizeModel';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';
import type { ModelDesign, Room } from '@/types/entities';

import { ModelActions } from './ModelActions';
import { ModelCanvas } from './ModelCanvas';
import { ModelCostSummary } from './ModelCostSummary';
import { ModelRoomList } from './ModelRoomList';
import { FloatingPill } from '../canvas/FloatingPill';
import { FloorSwitcher } from '../canvas/FloorSwitcher';
import { Workspace } from '../canvas/Workspace';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The read-only plan of `model`. Its room list is in the side panel where there is one, and otherwise in a sheet. */
export function ModelWorkspace({ model }: { model: ModelDesign }) {
  const { t, locale } = useLocale();
  const isWideLayout = useIsWideLayout();
  const [floor, setFloor] = useState(1);
  const [selectedRoomId, setSelectedRoomId] = useState<string | null>(null);
  const [isRoomListOpen, setIsRoomListOpen] = useState(false);
  const design = localizeModel(model, locale);

  function showRoom(room: Room): void {
    setFloor(room.floor);
    setSelectedRoomId(room.id);
    setIsRoomListOpen(false);
  }

  const roomList = <ModelRoomList design={design} onSelect={showRoom} />;
  const panel = (
    <>
      <ModelCostSummary model={model} />
      {isWideLayout && roomList}
    </>
  );

  return (
    <Workspace panel={panel} footer={<ModelActions model={model} />}>
      <ModelCanvas design={design} floor={floor} selectedRoomId={selectedRoomId} onSelectRoom={setSelectedRoomId} />
      <Row align="flex-start" justify="space-between" style={[layoutStyles.overlay, styles.controls]}>
        {design.floors > 1 && <FloorSwitcher design={design} floor={floor} onChange={setFloor} />}
        {!isWideLayout && (
          <FloatingPill aria-label={t('models.rooms')} onPress={() => setIsRoomListOpen(true)}>
            <Icon name="list-outline" size={18} />
            <Text variant="label">{t('models.rooms')}</Text>
          </FloatingPill>
        )}
      </Row>
      <Sheet isOpen={isRoomListOpen} title={t('models.rooms')} onClose={() => setIsRoomListOpen(false)}>
        {roomList}
      </Sheet>
    </Workspace>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm } });
