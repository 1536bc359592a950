import { TEST_EMAIL } from '../support/AppDriver';
import { setOffline } from '../support/designList';
import { test } from '../support/fixtures';

test('sign-in, the empty list and settings', async ({ app, server }) => {
  const { t } = app;
  await app.launch();
  const emailField = app.getControl('textbox', t('auth.email'));
  await emailField.waitFor();
  await app.captureScreenshot('sign-in');

  server.setOffline(true);
  await emailField.fill(TEST_EMAIL);
  await app.tapButton(t('auth.signIn'));
  await app.page.getByRole('alert').waitFor();
  await app.captureScreenshot('sign-in-error');

  server.setOffline(false);
  await app.tapButton(t('common.retry'));
  const codeField = app.getControl('textbox', t('auth.code'));
  await codeField.fill('482');
  await app.captureScreenshot('sign-in-code');

  await codeField.fill(server.getLatestCode(TEST_EMAIL));
  await app.getText(t('designs.emptyTitle')).waitFor();
  await app.captureScreenshot('designs-empty');

  await app.tapTab(t('common.tabs.settings'));
  await app.getText(t('settings.displayName')).tap();
  await app.submitInput(app.format.isRtl ? 'نورة العتيبي' : 'Noura Salem');
  await app.captureScreenshot('settings');

  await app.tapButton(t('settings.signOut'));
  await app.captureScreenshot('settings-sign-out');
  await app.tapButton(t('common.cancel'));

  await setOffline(app, true);
  await app.tapButton(t('settings.deleteAccount'));
  await app.captureScreenshot('settings-delete-offline');
});
