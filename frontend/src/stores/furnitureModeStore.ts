import { create } from 'zustand';

/** While `isAdjusting`, the panel of the selected item shows its position and product instead of its colours. */
export const useFurnitureModeStore = create(() => ({ isAdjusting: false }));

export function setIsAdjusting(isAdjusting: boolean): void {
  useFurnitureModeStore.setState({ isAdjusting });
}
