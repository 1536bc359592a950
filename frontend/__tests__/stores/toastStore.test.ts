import { dismissPassiveToast, showCommandError, showToast, useToastStore } from '@/stores/toastStore';

test('the next touch dismisses a refusal', () => {
  showCommandError({ code: 'stairNeedsUpperFloor' });
  dismissPassiveToast();

  expect(useToastStore.getState().toast).toBeNull();
});

test('a toast with an action survives the touch that presses it', () => {
  showToast({ kind: 'error', message: 'Failed', action: { label: 'Retry', onPress: jest.fn() } });
  dismissPassiveToast();

  expect(useToastStore.getState().toast.message).toBe('Failed');
});
