import type { ModeDefinition } from '../modeDefinition';

export const wallsMode: ModeDefinition = {
  floorStyle: 'roomType',
  getTool: () => ({ tap: () => ({ selection: null }), startDrag: () => null }),
  Panel: () => null,
};
