import { create } from 'zustand';

/** How a building's corners are dragged, on the Plot screen and in Structure mode. */
export const useOutlineOptionsStore = create(() => ({ shouldKeepRightAngles: true }));

export function toggleKeepRightAngles(): void {
  useOutlineOptionsStore.setState((state) => ({ shouldKeepRightAngles: !state.shouldKeepRightAngles }));
}
