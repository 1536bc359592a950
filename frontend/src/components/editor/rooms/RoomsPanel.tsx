import { useEffect } from 'react';

import { MIN_ROOM_AREA_M2 } from '@/domain/design/constants';
import type { FloorRegion } from '@/domain/design/regions/attachRooms';
import { findSelectedRegion } from '@/domain/selection/selectionOutline';
import { useCommittedLayout } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { useEditorStore } from '@/stores/editorStore';
import { resetRoomMode, useRoomModeStore } from '@/stores/roomModeStore';

import { AddRoomButton, RoomTemplateProperties } from './AddRoom';
import { RoomProperties } from './RoomProperties';
import { RoomTypeChips } from './RoomTypeChips';
import { Hint } from '../../ui/Hint';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FlaggedNotice } from '../furniture/FlaggedNotice';
import { PanelHeader } from '../PanelHeader';

export function UntypedRegionProperties({ region }: { region: FloorRegion }) {
  const { t, formatArea, formatFixedArea } = useLocale();
  const canTakeType = region.areaM2 >= MIN_ROOM_AREA_M2;
  return (
    <>
      <PanelHeader
        title={t(canTakeType ? 'rooms.untypedTitle' : 'common.circulation')}
        subtitle={canTakeType ? t('rooms.untypedSubtitle') : undefined}
      >
        <Text variant="subheading">{formatFixedArea(region.areaM2)}</Text>
      </PanelHeader>
      {canTakeType ? (
        <Row isWrapping style={{ rowGap: 0 }}>
          <RoomTypeChips region={region} />
        </Row>
      ) : (
        <Notice tone="warning" message={t('rooms.tooSmall', { area: formatArea(MIN_ROOM_AREA_M2) })} />
      )}
    </>
  );
}

export function RoomsPanel() {
  const { t } = useLocale();
  const template = useRoomModeStore((state) => state.template);
  const selection = useEditorStore((state) => state.selection);
  const region = findSelectedRegion(useCommittedLayout(), selection);
  useEffect(() => resetRoomMode, []);

  if (template) return <RoomTemplateProperties template={template} />;
  if (region?.room) return <RoomProperties key={region.room.id} region={region} room={region.room} />;
  return (
    <>
      <FlaggedNotice />
      {region ? <UntypedRegionProperties region={region} /> : <Hint message={t('rooms.hint')} />}
      <AddRoomButton />
    </>
  );
}
