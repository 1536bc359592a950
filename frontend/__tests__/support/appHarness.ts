import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { act, cleanup, configure, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppState } from 'react-native';

import { createApiClient } from '@/services/api/apiClient';
import { setAppServices } from '@/services/platform/appServices';
import { useAuthStore } from '@/stores/authStore';
import { useCatalogStore } from '@/stores/catalogStore';
import { flushAutosave, useDesignsStore } from '@/stores/designsStore';
import { closeDesign } from '@/stores/editorStore';
import { useNetworkStore } from '@/stores/networkStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { requestSignInCode, signIn, syncAllData } from '@/stores/sessionActions';
import { startApp } from '@/stores/startApp';
import { useToastStore } from '@/stores/toastStore';

import { createTestServices } from './testServices';
import { startTestServer } from '../../../dev/server/testServer';

const STORES = [useAuthStore, useCatalogStore, useDesignsStore, useNetworkStore, usePreferencesStore, useToastStore];
const writeItem = AsyncStorage.setItem.getMockImplementation();

// These tests wait for real requests and for the delay before a sync.
configure({ asyncUtilTimeout: 20_000 });

/** Runs the app's real stores against the test server. Each test starts on a new phone, with a new address. */
export function setUpApp() {
  let stopApp;

  async function launchApp() {
    stopApp = startApp();
    await waitFor(() => expect(useAuthStore.getState().status).not.toBe('restoring'));
  }

  async function quitApp() {
    stopApp();
    await useAuthStore.getState().session?.close();
    closeDesign();
    for (const store of STORES) store.setState(store.getInitialState());
  }

  const app = {
    server: null,
    services: null,
    email: '',

    async signIn(email = app.email, chosenLocale = null) {
      await requestSignInCode(email);
      await signIn(email, app.server.getLatestCode(email), chosenLocale);
      await syncAllData();
    },
    async restart() {
      await quitApp();
      await launchApp();
      await syncAllData();
    },
    /** An API client of the same account, as on another device. */
    async connectOtherDevice() {
      return createApiClient({ apiUrl: app.server.url, token: (await app.server.signIn(app.email)).token });
    },
    setAppState: (appState) =>
      act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState))),
    setOffline(isOffline) {
      app.server.setOffline(isOffline);
      return act(async () => addNetworkListener.mock.lastCall[0]({ isConnected: !isOffline }));
    },
    setStorageFull: (isFull) =>
      AsyncStorage.setItem.mockImplementation(isFull ? () => Promise.reject(new Error('Disk is full')) : writeItem),
  };

  beforeAll(async () => {
    app.server = await startTestServer();
  });
  beforeEach(async () => {
    jest.clearAllMocks();
    jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
    await AsyncStorage.clear();
    app.email = `${randomUUID()}@example.com`;
    app.services = createTestServices(app.server.url);
    setAppServices(app.services);
    await launchApp();
  });
  afterEach(async () => {
    cleanup();
    app.server.setOffline(false);
    app.setStorageFull(false);
    await flushAutosave();
    await quitApp();
  });
  afterAll(() => app.server.close());

  return app;
}
