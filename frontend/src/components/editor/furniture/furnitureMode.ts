import type { ModeDefinition } from '../modeDefinition';

export const furnitureMode: ModeDefinition = {
  floorStyle: 'finish',
  getTool: () => ({ tap: () => ({ selection: null }), startDrag: () => null }),
  Panel: () => null,
};
