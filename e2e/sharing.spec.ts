import type { Page } from '@playwright/test';
import { Account, PHOTOS } from './support/Account';
import {
  getButton,
  getField,
  getText,
  muteLiveEvents,
  openApp,
  openTab,
  pressButton,
  signIn,
} from './support/actions';
import { test as base, expect } from './support/fixtures';
import { shareCollection } from './support/sharing';

const PRIVATE_FIELDS = {
  pricePaid: '738.19',
  notes: 'Inherited from my grandmother',
  acquiredFrom: 'Plaza Mayor market',
  acquiredAt: '2019-03-17',
  storageLocation: 'Safe behind the painting',
  serialNumber: 'ZX7654321',
};
const COLLECTION_LABEL = 'Andrés, 1 piece';
const PIECE_LABEL = '5 pesetas, Spain, 1975';
const EXPLANATION = /no longer shared with you/;

/** `account` is the viewer. `owner` has one piece with every private field. */
const test = base.extend<{ owner: Account }>({
  owner: async ({ locale }, provide) => {
    const owner = await Account.create({
      displayName: 'Andrés',
      language: locale?.slice(0, 2),
    });
    await owner.addPiece(
      {
        denomination: '5 pesetas',
        country: 'Spain',
        year: 1975,
        sellingPrice: '955.00',
        ...PRIVATE_FIELDS,
      },
      [PHOTOS.coinObverse],
    );
    await provide(owner);
  },
});

async function openSharedTab(page: Page, account: Account) {
  await signIn(page, account);
  await openTab(page, 'Shared');
}

async function redeemCode(page: Page, code: string) {
  await getField(page, "Friend's code").fill(code);
  await pressButton(page, 'Open');
}

async function openSharedPiece(page: Page, viewer: Account) {
  await openSharedTab(page, viewer);
  await pressButton(page, COLLECTION_LABEL);
  await pressButton(page, PIECE_LABEL);
  await expect(getText(page, 'Shared by Andrés')).toBeVisible();
}

/** Presses Regenerate or Revoke as `owner`, whose code has one viewer. */
async function deactivateCode(page: Page, owner: Account, action: string) {
  await signIn(page, owner);
  await pressButton(page, 'Share collection');
  await pressButton(page, action);
  await expect(getText(page, /^1 friend will lose access/)).toBeVisible();
  await pressButton(page, action);
  await expect(page.getByRole('status')).toBeVisible();
}

/** Collects the unparsed body of each JSON response and each live event. */
async function recordRawResponses(page: Page) {
  const bodies: string[] = [];
  await page.route(/\/api\/(?!photos)/, async route => {
    const response = await route.fetch();
    bodies.push(await response.text());
    await route.fulfill({ response });
  });
  page.on('websocket', socket =>
    socket.on('framereceived', frame => bodies.push(String(frame.payload))),
  );
  return bodies;
}

/** The names and values of PRIVATE_FIELDS that occur in `bodies`. */
function findPrivateFields(bodies: string[]) {
  return Object.entries(PRIVATE_FIELDS)
    .flat()
    .filter(text => bodies.some(body => body.includes(text)));
}

/** The renditions of `owner`'s photo in the preview's file system. */
async function listCachedRenditions(page: Page, owner: Account) {
  const paths = await page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await getResult(indexedDB.open('exergo-files'));
    const store = database.transaction('files').objectStore('files');
    return (await getResult(store.getAllKeys())).map(String);
  });
  return paths
    .filter(path => path.includes(owner.id))
    .map(path => path.replace(/^.*_|\.jpg$/g, ''))
    .sort();
}

test('a code shows the pieces and photos, with no price paid or other private field on screen or in a response', async ({
  page,
  account,
  owner,
}) => {
  const code = await shareCollection(owner);
  const bodies = await recordRawResponses(page);
  await openSharedTab(page, account);

  await redeemCode(page, code.toLowerCase());
  await pressButton(page, PIECE_LABEL);

  const photo = page.getByRole('img', { name: 'Photo 1 of 1' }).locator('img');
  await expect(photo.last()).not.toHaveJSProperty('naturalWidth', 0);
  for (const text of ['Price paid', '€', ...Object.values(PRIVATE_FIELDS)]) {
    await expect(page.getByText(text).filter({ visible: true })).toHaveCount(0);
  }
  await page.unrouteAll({ behavior: 'wait' });
  expect(bodies.join()).toContain('"denomination":"5 pesetas"');
  expect(findPrivateFields(bodies)).toEqual([]);
});

test('showing the selling price adds no private field to a response', async ({
  page,
  account,
  owner,
}) => {
  const code = await shareCollection(owner);
  await owner.fetchJson('PATCH', '/share/code', { showSellingPrice: true });
  const bodies = await recordRawResponses(page);
  await openSharedTab(page, account);

  await redeemCode(page, code);
  await pressButton(page, PIECE_LABEL);
  await expect(getText(page, '€955.00')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  expect(bodies.join()).toContain('"sellingPrice":"955.00"');
  expect(findPrivateFields(bodies)).toEqual([]);
});

test('an invitation sent from one phone opens the collection on another', async ({
  page,
  secondPage,
  account,
  owner,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, owner);
  await pressButton(page, 'Share collection');
  await pressButton(page, 'Create a code');
  await pressButton(page, 'Send');
  const invitation = await page.evaluate(() => navigator.clipboard.readText());

  await openSharedTab(secondPage, account);
  await redeemCode(secondPage, invitation);

  await expect(getButton(secondPage, PIECE_LABEL)).toBeVisible();
});

test("a new viewer appears in the owner's open list", async ({
  page,
  account,
  owner,
}) => {
  const code = await shareCollection(owner);
  await signIn(page, owner);
  await pressButton(page, 'Share collection');
  await expect(getText(page, 'No one yet')).toBeVisible();

  await account.fetchJson('POST', '/share/redeem', { code });

  await expect(getText(page, 'Lucía')).toBeVisible();
});

test("the selling price follows the owner's toggle on an open piece", async ({
  page,
  secondPage,
  account,
  owner,
}) => {
  await shareCollection(owner, [account]);
  await openSharedPiece(page, account);
  await signIn(secondPage, owner);
  await pressButton(secondPage, 'Share collection');
  const toggle = secondPage.getByRole('switch', { name: 'Selling price' });

  await toggle.click();
  await expect(getText(page, '€955.00')).toBeVisible();

  await toggle.click();
  await expect(getText(page, '€955.00')).toHaveCount(0);
});

test('regenerating ends access to a reopened collection and invalidates the old code', async ({
  page,
  secondPage,
  account,
  owner,
}) => {
  const oldCode = await shareCollection(owner, [account]);
  await muteLiveEvents(page);
  await openSharedTab(page, account);
  await pressButton(page, COLLECTION_LABEL);
  await expect(getButton(page, PIECE_LABEL)).toBeVisible();
  await pressButton(page, 'Back');

  await deactivateCode(secondPage, owner, 'Regenerate');
  await pressButton(page, COLLECTION_LABEL);

  await expect(getText(page, EXPLANATION)).toBeVisible();
  await expect(getButton(page, COLLECTION_LABEL)).toHaveCount(0);
  await redeemCode(page, oldCode);
  await expect(page.getByRole('alert')).toHaveText('Code not valid');
});

test("regenerating removes the collection from a viewer's open list", async ({
  page,
  account,
  owner,
}) => {
  await shareCollection(owner, [account]);
  await openSharedTab(page, account);
  await expect(getButton(page, COLLECTION_LABEL)).toBeVisible();

  await owner.fetchJson('POST', '/share/code');

  await expect(getText(page, 'Nothing shared with you yet')).toBeVisible();
});

test('revoking closes an open screen with an explanation', async ({
  page,
  secondPage,
  account,
  owner,
}) => {
  await shareCollection(owner, [account]);
  await openSharedPiece(page, account);

  await deactivateCode(secondPage, owner, 'Revoke');

  await expect(getText(page, EXPLANATION)).toBeVisible();
  await expect(page.getByText('5 pesetas')).toHaveCount(0);
});

test('revoking erases every cached rendition while the Photo Viewer is open', async ({
  page,
  account,
  owner,
}) => {
  await shareCollection(owner, [account]);
  await openSharedPiece(page, account);
  await pressButton(page, 'View full screen');
  await expect
    .poll(() => listCachedRenditions(page, owner))
    .toEqual(['full', 'medium', 'thumb']);

  await owner.fetchJson('DELETE', '/share/code');

  await expect(getText(page, EXPLANATION)).toBeVisible();
  await expect.poll(() => listCachedRenditions(page, owner)).toEqual([]);
});

test('a revocation while the app is closed erases the photos at launch', async ({
  page,
  account,
  owner,
}) => {
  await shareCollection(owner, [account]);
  await openSharedPiece(page, account);
  await expect
    .poll(() => listCachedRenditions(page, owner))
    .toEqual(['medium', 'thumb']);
  await page.goto('about:blank');
  await owner.fetchJson('DELETE', '/share/code');

  await openApp(page);

  await expect.poll(() => listCachedRenditions(page, owner)).toEqual([]);
});

test("the owner's account deletion closes a viewer's open screen", async ({
  page,
  account,
  owner,
}) => {
  await shareCollection(owner, [account]);
  await openSharedPiece(page, account);

  await owner.fetchJson('DELETE', '/account');

  await expect(getText(page, EXPLANATION)).toBeVisible();
});

test("a viewer's account deletion removes them from the owner's list", async ({
  page,
  account,
  owner,
}) => {
  await shareCollection(owner, [account]);
  await signIn(page, owner);
  await pressButton(page, 'Share collection');
  await expect(getText(page, 'Lucía')).toBeVisible();

  await account.fetchJson('DELETE', '/account');

  await expect(getText(page, 'No one yet')).toBeVisible();
});
