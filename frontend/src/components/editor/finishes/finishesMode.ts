import type { ModeDefinition } from '../modeDefinition';

export const finishesMode: ModeDefinition = {
  floorStyle: 'finish',
  getTool: () => ({ tap: () => ({ selection: null }), startDrag: () => null }),
  Panel: () => null,
};
