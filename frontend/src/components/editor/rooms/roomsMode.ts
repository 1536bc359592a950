import type { ModeDefinition } from '../modeDefinition';

export const roomsMode: ModeDefinition = {
  floorStyle: 'roomType',
  getTool: () => ({ tap: () => ({ selection: null }), startDrag: () => null }),
  Panel: () => null,
};
