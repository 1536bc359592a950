import type { ComponentProps } from 'react';

import { useEditorView } from '@/hooks/useEditorView';

import { RoomLabels } from '../canvas/RoomLabels';

/** The current floor's room labels, which follow a drag. */
export function LiveRoomLabels(props: Omit<ComponentProps<typeof RoomLabels>, 'regions'>) {
  return <RoomLabels regions={useEditorView().layout.regions} {...props} />;
}
