import { createAddRoomTool } from '@/domain/tools/rooms/addRoomTool';
import { roomTool } from '@/domain/tools/rooms/roomTool';
import { setRoomTemplate, useRoomModeStore } from '@/stores/roomModeStore';

import { RoomAnnotations, RoomDrawing } from './RoomOverlay';
import { RoomsPanel } from './RoomsPanel';
import type { ModeDefinition } from '../modeDefinition';

export const roomsMode: ModeDefinition = {
  floorStyle: 'roomType',
  hasOuterDimensions: true,
  isIndoorOnly: true,
  getTool() {
    const { template } = useRoomModeStore.getState();
    return template ? createAddRoomTool(template, setRoomTemplate) : roomTool;
  },
  Panel: RoomsPanel,
  Drawing: RoomDrawing,
  Annotations: RoomAnnotations,
};
