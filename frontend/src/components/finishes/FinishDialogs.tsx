import { ConfirmRoomsSheet } from './ConfirmRoomsSheet';
import { FinishDetailsSheet } from './FinishDetailsSheet';
import type { FinishPicker } from './useFinishPicker';

/** The sheet that `picker` has open, if any. */
export function FinishDialogs({ picker }: { picker: FinishPicker }) {
  const { dialog, quotes } = picker;
  const quote = quotes.find(({ item }) => item.id === dialog?.itemId);
  if (!quote) return null;
  if (dialog?.name === 'confirmation') return <ConfirmRoomsSheet picker={picker} item={quote.item} />;
  return <FinishDetailsSheet picker={picker} quote={quote} />;
}
