import type { ModeDefinition } from '../modeDefinition';

export const structureMode: ModeDefinition = {
  floorStyle: 'roomType',
  getTool: () => ({ tap: () => ({ selection: null }), startDrag: () => null }),
  Panel: () => null,
};
