import { recordError, setAttribute } from '@react-native-firebase/crashlytics';
import { openURL } from 'expo-linking';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { setAppServices } from '@/services/platform/appServices';
import { nativeServices } from '@/services/platform/nativeServices';
import { reportError } from '@/services/platform/reportError';

jest.mock('@/config/apiUrl', () => ({ readApiUrl: () => 'https://api.example.com' }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'instance',
  recordError: jest.fn(),
  setAttribute: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('Crashlytics gets the error, with the design id as its only attribute', () => {
  const error = new Error('Render failed');
  nativeServices.crashReporter.setDesignId('design-1');
  nativeServices.crashReporter.recordError(error);

  expect(setAttribute.mock.calls).toEqual([['instance', 'designId', 'design-1']]);
  expect(recordError).toHaveBeenCalledWith('instance', error);
});

test("the file name in a native module's error does not reach Crashlytics", () => {
  setAppServices(nativeServices);
  reportError(Object.assign(new Error('Cannot write "Noura villa.pdf"'), { code: 'ERR_UNABLE_TO_CREATE' }));

  expect(recordError).toHaveBeenCalledWith('instance', new Error('Native call failed with ERR_UNABLE_TO_CREATE'));
});

test('an export goes to the share sheet', async () => {
  isAvailableAsync.mockResolvedValue(true);
  await nativeServices.fileSharer.shareFile('file:///Villa.csv', { mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///Villa.csv', { mimeType: 'text/csv' });
  expect(openURL).not.toHaveBeenCalled();
});

test('an export is opened where sharing is unavailable', async () => {
  isAvailableAsync.mockResolvedValue(false);
  await nativeServices.fileSharer.shareFile('file:///Villa.csv', { mimeType: 'text/csv' });

  expect(openURL).toHaveBeenCalledWith('file:///Villa.csv');
});
