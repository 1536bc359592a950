import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createApiClient } from '@/services/api/apiClient';
import { syncAccount, updateAccount } from '@/stores/accountActions';
import { getSession, useAuthStore } from '@/stores/authStore';
import { addDesign, useDesignsStore } from '@/stores/designsStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { deleteAccount, signOut, syncAllData } from '@/stores/sessionActions';

import { createSmallDesign } from '../../../dev/fixtures/smallDesign';
import { setUpApp } from '../support/appHarness';
import { PNG_BASE64 } from '../support/syncClient';

const app = setUpApp();

const getSummaries = () => useDesignsStore.getState().summaries;
const listUserKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('users/'));

describe('at launch', () => {
  test('a signed-in customer gets their designs offline', async () => {
    await app.signIn();
    await addDesign(createSmallDesign('Villa'));
    app.server.setOffline(true);
    await app.restart();

    expect(useAuthStore.getState().status).toBe('signedIn');
    expect(getSummaries()).toMatchObject([{ name: 'Villa', syncState: 'pending' }]);
  });

  test('a token that outlived a reinstall is discarded', async () => {
    await app.signIn();
    await AsyncStorage.clear();
    await app.restart();

    expect(useAuthStore.getState().status).toBe('signedOut');
    expect(await app.services.tokenStore.readToken()).toBeNull();
  });

  test('a refused token returns to Sign-in and keeps the local edits', async () => {
    await app.signIn();
    await addDesign(createSmallDesign('Unsent'));
    await getSession().api.signOut();
    await app.restart();
    await waitFor(() => expect(useAuthStore.getState().signOutReason).toBe('tokenRefused'));

    await app.signIn();
    expect(getSummaries()).toMatchObject([{ name: 'Unsent', syncState: 'synced' }]);
  });
});

test('the token is kept out of ordinary storage', async () => {
  await app.signIn();

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).not.toContain(getSession().token);
});

describe('sign-out', () => {
  beforeEach(() => app.signIn());

  test('revokes the token', async () => {
    const api = createApiClient({ apiUrl: app.server.url, token: getSession().token });
    await signOut();

    await expect(api.getAccount(null)).rejects.toMatchObject({ code: 'invalidToken' });
  });

  test('works offline and holds after a restart', async () => {
    app.server.setOffline(true);
    await signOut();
    await app.restart();

    expect(useAuthStore.getState().status).toBe('signedOut');
  });

  test("leaves another account on the phone neither seeing nor uploading the first one's designs", async () => {
    await addDesign(createSmallDesign('Private'));
    await signOut();
    await app.signIn(`other.${app.email}`);

    expect(getSummaries()).toEqual([]);
    expect((await getSession().api.listDesignChanges(null)).designs).toEqual([]);
  });

  test('discards a response that arrives afterwards', async () => {
    await (await app.connectOtherDevice()).putDesign(createSmallDesign('Late'), 'key');
    const pendingSync = getSession().syncEngine.syncNow();
    await signOut();
    await pendingSync;

    expect(useDesignsStore.getState()).toEqual(useDesignsStore.getInitialState());
    expect((await listUserKeys()).filter((key) => key.includes('/designs/'))).toEqual([]);
  });
});

describe('account deletion', () => {
  beforeEach(async () => {
    await app.signIn();
    await addDesign(createSmallDesign('Villa'));
  });

  test('clears designs, files and the token from the phone', async () => {
    await getSession().thumbnailFiles.writeFile('design', 'revision', PNG_BASE64);
    await app.services.fileStore.writeFile('exports/Villa.csv', 'text');
    await deleteAccount();

    expect(await listUserKeys()).toEqual([]);
    expect(app.services.files.size).toBe(0);
    expect(await app.services.tokenStore.readToken()).toBeNull();
  });

  test('changes nothing when the server cannot be reached', async () => {
    app.server.setOffline(true);

    await expect(deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
    expect(useAuthStore.getState().status).toBe('signedIn');
    expect(getSummaries()).toHaveLength(1);
  });
});

describe('the language', () => {
  test('of the account applies on a new phone', async () => {
    await app.server.signIn(app.email, 'ar');
    await app.signIn();

    expect(usePreferencesStore.getState().locale).toBe('ar');
  });

  test("picked on Sign-in replaces the account's", async () => {
    await app.server.signIn(app.email, 'ar');
    await app.signIn(app.email, 'en');

    expect(usePreferencesStore.getState().locale).toBe('en');
    expect((await getSession().api.getAccount(null)).data.locale).toBe('en');
  });
});

describe('the display name', () => {
  beforeEach(() => app.signIn());

  test('changed offline survives a restart and is sent on reconnect', async () => {
    app.server.setOffline(true);
    updateAccount({ displayName: 'Noura' });
    await syncAccount();
    await app.restart();
    expect(useAuthStore.getState().user.displayName).toBe('Noura');

    app.server.setOffline(false);
    await syncAllData();
    expect((await getSession().api.getAccount(null)).data.displayName).toBe('Noura');
  });

  test('changed on another device arrives with the next sync', async () => {
    await (await app.connectOtherDevice()).updateAccount({ displayName: 'Noura' });
    await syncAllData();

    expect(useAuthStore.getState().user.displayName).toBe('Noura');
  });
});
