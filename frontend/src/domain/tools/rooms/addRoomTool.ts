import type { Point, RoomType } from '@/types/entities';

import { getById } from '../../collections';
import { addRoom } from '../../design/rooms/addRoom';
import { createCenteredBounds, getBoundsPolygon } from '../../geometry/bounds';
import { getEdges } from '../../geometry/polygon';
import type { Tool, ToolContext, ToolOutcome } from '../tool';

export interface RoomTemplate {
  readonly type: RoomType;
  readonly widthM: number;
  readonly depthM: number;
}

export const ROOM_TEMPLATES: readonly RoomTemplate[] = [
  { type: 'bedroom', widthM: 4, depthM: 4 },
  { type: 'majlis', widthM: 4, depthM: 6 },
  { type: 'living', widthM: 5, depthM: 4.5 },
  { type: 'kitchen', widthM: 4, depthM: 3.5 },
  { type: 'bath', widthM: 2, depthM: 2.5 },
  { type: 'corridor', widthM: 1.4, depthM: 4 },
  { type: 'storage', widthM: 2, depthM: 1.5 },
  { type: 'other', widthM: 3, depthM: 3 },
];

/** Drops a room where the finger taps or lifts. The template is then cleared, or takes the size that a refusal names. */
export function createAddRoomTool(
  template: RoomTemplate,
  onTemplateChange: (template: RoomTemplate | null) => void,
): Tool {
  const dropRoom = ({ design, floor }: ToolContext, center: Point): ToolOutcome => {
    const result = addRoom(design, floor, { ...template, center });
    if (!result.ok) return { error: result.error };
    return { design: result.design, selection: result.createdId ? { kind: 'room', id: result.createdId } : null };
  };

  const finishDrop = (outcome: ToolOutcome) => {
    if (outcome.design) onTemplateChange(null);
    if (outcome.error?.code === 'roomDoesNotFit') onTemplateChange({ ...template, ...outcome.error.values });
    return outcome;
  };

  return {
    tap: (context, point) => finishDrop(dropRoom(context, point)),
    startDrag(context) {
      let outcome: ToolOutcome = {};
      return {
        move(point) {
          outcome = dropRoom(context, point);
          const { design = context.design, selection, error } = outcome;
          const outline =
            selection?.kind === 'room'
              ? getById(design.rooms, selection.id).polygon
              : getBoundsPolygon(createCenteredBounds(point, template.widthM, template.depthM));
          return { design, error, outline, measurements: getEdges(outline).slice(0, 2) };
        },
        end: () => finishDrop(outcome),
      };
    },
  };
}
