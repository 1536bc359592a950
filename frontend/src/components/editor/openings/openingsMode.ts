import type { ModeDefinition } from '../modeDefinition';

export const openingsMode: ModeDefinition = {
  floorStyle: 'roomType',
  getTool: () => ({ tap: () => ({ selection: null }), startDrag: () => null }),
  Panel: () => null,
};
