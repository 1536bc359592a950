import type { EditorMode } from '@/domain/selection/selection';

import { finishesMode } from './finishes/finishesMode';
import { furnitureMode } from './furniture/furnitureMode';
import type { ModeDefinition } from './modeDefinition';
import { openingsMode } from './openings/openingsMode';
import { roomsMode } from './rooms/roomsMode';
import { structureMode } from './structure/structureMode';
import { wallsMode } from './walls/wallsMode';

export const MODE_DEFINITIONS: Record<EditorMode, ModeDefinition> = {
  structure: structureMode,
  walls: wallsMode,
  rooms: roomsMode,
  openings: openingsMode,
  finishes: finishesMode,
  furniture: furnitureMode,
};
