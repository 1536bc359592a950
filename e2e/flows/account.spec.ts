import { createSmallDesign } from '../../dev/fixtures/smallDesign';
import { TEST_EMAIL } from '../support/AppDriver';
import { expectSyncState, renameFromMenu, setOffline } from '../support/designList';
import { expect, test } from '../support/fixtures';

test('sign-in recovers from an unreachable server and from a wrong code', async ({ app, server }) => {
  await app.launch();
  server.setOffline(true);
  await app.getControl('textbox', 'Email').fill(` ${TEST_EMAIL.toUpperCase()} `);
  await app.tapButton('Sign in');
  await expect(app.page.getByRole('alert')).toHaveText(app.t('auth.errors.unreachable'));

  server.setOffline(false);
  await app.tapButton('Retry');
  const codeField = app.getControl('textbox', 'Sign-in code');
  await codeField.waitFor();
  const code = server.getLatestCode(TEST_EMAIL);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(app.page.getByRole('alert')).toHaveText(app.t('auth.errors.invalidCode'));

  await app.tapButton('Retry');
  await app.page.keyboard.type(code);
  await expect(app.getText('No designs yet')).toBeVisible();
});

test('the display name, language and appearance hold after a restart', async ({ app }) => {
  await app.signIn();
  await app.tapTab('Settings');
  await app.getText('Display name').tap();
  await app.submitInput('Noura');
  await app.tapTab('Dark');
  await app.tapTab('العربية');
  await expect.poll(() => app.requestApi('GET', '/account')).toMatchObject({ displayName: 'Noura', locale: 'ar' });

  await app.launch();

  await expect(app.getText('أهلًا، Noura')).toBeVisible();
  await expect(app.getControl('heading', 'تصاميمي')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('signing out with an unsent edit warns, and the next sign-in syncs it', async ({ app }) => {
  await app.storeDesign(createSmallDesign('Villa'));
  await app.signIn();
  await expectSyncState(app, 'Villa', 'synced');
  await setOffline(app, true);
  await renameFromMenu(app, 'Villa', 'Unsent');

  await app.tapTab('Settings');
  await app.tapButton('Sign out');
  await expect(app.page.getByRole('dialog')).toContainText('1 design has changes that have not reached your account');
  await app.tapButton('Sign out anyway');
  await app.getControl('textbox', 'Email').waitFor();
  await setOffline(app, false);
  await app.signIn();

  await expectSyncState(app, 'Unsent', 'synced');
});

test('deleting the account needs a connection, and clears the phone and the server', async ({ app }) => {
  await app.storeDesign(createSmallDesign('Villa'));
  await app.signIn();
  await expectSyncState(app, 'Villa', 'synced');
  await app.tapTab('Settings');
  await setOffline(app, true);
  await app.tapButton('Delete account');
  await expect(app.getControl('button', 'Delete everything')).toBeDisabled();

  await setOffline(app, false);
  await app.tapButton('Delete everything');

  await expect(app.getText('Your account and its designs have been deleted.')).toBeVisible();
  await expect
    .poll(() => app.page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('users/'))))
    .toEqual([]);
  await app.signIn();
  await expect(app.getText('No designs yet')).toBeVisible();
});
