import { expect, type Page } from '@playwright/test';
import type { Account } from './Account';
import { getStack } from './stack';

export function getButton(page: Page, name: string | RegExp) {
  // A sheet or an editor is last in the document, after the screen it covers.
  return page.getByRole('button', { name, exact: true }).last();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens that the current one covers. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function openApp(page: Page) {
  return page.goto(getStack().previewUrl);
}

/** Opens the app and signs in through its screens, in either language. */
export async function signIn(page: Page, { email, password }: Account) {
  const signInLabel = /^(Sign in|Iniciar sesión)$/;
  await openApp(page);
  await pressButton(page, signInLabel);
  await page.getByLabel(/^(Email|Correo electrónico)$/).fill(email);
  await page.getByLabel(/^(Password|Contraseña)$/).fill(password);
  await pressButton(page, signInLabel);
  await expect(
    page.getByRole('group', { name: /^(Invested|Invertido): .*\d/ }),
  ).toBeVisible();
}

/** Answers the preview's photo picker, once a button has opened it. */
export async function choosePhotos(page: Page, photoPaths: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from disk');
  await (await fileChooser).setFiles(photoPaths);
}

/** Makes the server answer requests that match `url` with an error of its own. */
export function failRequests(
  page: Page,
  url: string | RegExp,
  status = 500,
  code = 'internal_error',
) {
  return page.route(url, route =>
    route.fulfill({ status, json: { code, message: 'injected by the test' } }),
  );
}

/** Holds requests that match `url` until the returned function is called. */
export async function holdRequests(page: Page, url: string | RegExp) {
  let releaseRequests!: () => void;
  const released = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(url, route => released.then(() => route.continue()));
  return releaseRequests;
}

/** Without live events, only a response tells the app of a change. */
export function muteLiveEvents(page: Page) {
  return page.routeWebSocket(/\/events$/, () => {});
}
