import { AppState } from 'react-native';

import { reportError } from '@/services/platform/reportError';

import { useAuthStore } from './authStore';
import { restoreCatalog } from './catalogStore';
import { flushAutosave } from './designsStore';
import { connectEditor } from './editorSync';
import { useNetworkStore, watchNetwork } from './networkStore';
import { restorePreferences } from './preferencesStore';
import { restoreSession, syncAllData } from './sessionActions';

async function restoreState(): Promise<void> {
  await Promise.all([restorePreferences().catch(reportError), restoreCatalog().catch(reportError)]);
  await restoreSession();
}

/** Restores the stored state and starts autosave and the sync triggers. Returns a function that stops them. */
export function startApp(): () => void {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    void (appState === 'active' ? syncAllData() : flushAutosave());
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    connectEditor(),
    watchNetwork(),
    useNetworkStore.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) void syncAllData();
    }),
  ];
  // The stores outlive the root component, which Android mounts again when it recreates the activity.
  if (useAuthStore.getState().status === 'restoring') void restoreState();
  return () => stopFunctions.forEach((stop) => stop());
}
