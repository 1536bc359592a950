import { create } from 'zustand';

import { findPlacement, type Placement } from '@/domain/design/placements/placementQueries';

import { useEditorStore } from './editorStore';

/** `rejectedPlacement` is a furniture item or stair in a refused pose, from which the plan animates it back. */
export const useSpringBackStore = create<{ rejectedPlacement: Placement | null }>(() => ({ rejectedPlacement: null }));

export function startSpringBack(rejectedPlacement: Placement): void {
  useSpringBackStore.setState({ rejectedPlacement });
}

export function endSpringBack(): void {
  useSpringBackStore.setState({ rejectedPlacement: null });
}

/** Starts a spring-back when a drag ends in a collision, and ends it on the next change. Returns the unsubscriber. */
export function watchRejectedDrops(): () => void {
  return useEditorStore.subscribe((state, previous) => {
    if (state.preview || state.design !== previous.design || state.floor !== previous.floor) return endSpringBack();
    const { preview } = previous;
    const placement = preview?.collidingId && findPlacement(preview.design, preview.collidingId);
    if (placement) startSpringBack(placement);
  });
}
