import {
  getField,
  getText,
  openApp,
  pressButton,
  signIn,
} from '../support/actions';
import { test } from './fixtures';

test('signed out', async ({ page, account, t, captureScreen }) => {
  await openApp(page);
  await getText(page, t('auth.tagline')).waitFor();
  await captureScreen('auth-welcome');
  await pressButton(page, t('auth.createAccount'));
  await captureScreen('auth-sign-up');
  await pressButton(page, t('auth.createAccount'));
  await captureScreen('auth-sign-up-invalid');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('auth.signIn'));
  await getField(page, t('common.email')).fill(account.email);
  await getField(page, t('auth.password')).fill('wrong password');
  await pressButton(page, t('auth.signIn'));
  await page.getByRole('alert').waitFor();
  await captureScreen('auth-sign-in-error');
  await pressButton(page, t('auth.forgotPassword'));
  await captureScreen('auth-reset');
  await pressButton(page, t('auth.sendCode'));
  await getText(page, t('auth.codeTitle')).waitFor();
  await captureScreen('auth-reset-code');
});

test('forced sign-out', async ({ page, account, t, captureScreen }) => {
  await signIn(page, account);
  await account.fetchJson('POST', '/account/password', {
    currentPassword: account.password,
    newPassword: 'a new password',
  });
  await page.reload();
  await getText(page, t('auth.sessionEnded.expired')).waitFor();
  await captureScreen('auth-session-ended');
});

test('crash', async ({ page, t, captureScreen, consoleProblems }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('injected by the test');
    };
  });
  await openApp(page);
  await getText(page, t('common.crashMessage')).waitFor();
  await captureScreen('crash');
  // React logs each error that a boundary catches.
  consoleProblems.length = 0;
});
