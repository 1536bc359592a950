import { create } from 'zustand';

import { getDotProduct } from '@/domain/geometry/point';
import type { RoomTemplate } from '@/domain/tools/rooms/addRoomTool';
import type { Point } from '@/types/entities';

interface RoomModeState {
  /** The room that the next touch drops. */
  readonly template: RoomTemplate | null;
  /** The outward normals of the sides that the customer chose to move. A side's index can change with an edit. */
  readonly movingSideNormals: readonly Point[];
}

export const useRoomModeStore = create<RoomModeState>(() => ({ template: null, movingSideNormals: [] }));

export function resetRoomMode(): void {
  useRoomModeStore.setState(useRoomModeStore.getInitialState());
}

export function setRoomTemplate(template: RoomTemplate | null): void {
  useRoomModeStore.setState({ template });
}

export function chooseMovingSide(outwardNormal: Point): void {
  useRoomModeStore.setState(({ movingSideNormals }) => ({
    movingSideNormals: [
      outwardNormal,
      ...movingSideNormals.filter((normal) => Math.abs(getDotProduct(normal, outwardNormal)) < Math.SQRT1_2),
    ],
  }));
}
