import { readdirSync } from 'node:fs';
import { PHOTOS } from './support/Account';
import {
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  selectOption,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getStack, listMail } from './support/stack';

function listStoredFiles(pieces) {
  const storageKeys = pieces.map(piece => piece.photos[0].storageKey);
  return readdirSync(getStack().storageDirectory, { recursive: true }).filter(
    path => storageKeys.some(key => path.includes(key)),
  );
}

test('switching to Spanish changes the labels without a restart', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await openTab(page, 'Settings');

  await pressButton(page, /^Language/);
  await selectOption(page, 'Español');

  await expect(getText(page, 'Cerrar sesión')).toBeVisible();
  await openTab(page, 'Colección');
  await expect(getText(page, 'Aún no hay piezas')).toBeVisible();
});

test('deleting the account signs out, ends the login and removes the photos', async ({
  page,
  account,
}) => {
  const pieces = await Promise.all(
    Array.from({ length: 5 }, () => account.addPiece({}, [PHOTOS.coinObverse])),
  );
  expect(listStoredFiles(pieces)).not.toEqual([]);
  await signIn(page, account);

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');

  await pressButton(page, 'Sign in');
  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill(account.password);
  await pressButton(page, 'Sign in');
  await expect(
    getText(page, 'The email or password is not correct.'),
  ).toBeVisible();
  await expect.poll(() => listStoredFiles(pieces)).toEqual([]);
});

test('a mailed code resets the password', async ({ page, account }) => {
  await openApp(page);
  await pressButton(page, 'Sign in');
  await getField(page, 'Email').fill(account.email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await expect.poll(() => listMail(account.email)).toHaveLength(1);

  await getField(page, 'Code').fill(
    listMail(account.email)[0].text.match(/\d{8}/)[0],
  );
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Save password');

  await expect(getText(page, 'No pieces yet')).toBeVisible();
});
