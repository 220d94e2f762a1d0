import { screen } from '@testing-library/react-native';
import {
  getField,
  pressButton,
  advanceFrames,
  typeText,
} from '../../../test/renderApp';
import {
  createSharingScenario,
  createViewerScenario,
  openSharedTab,
} from '../../../test/sharingScenario';

async function redeemCode(text) {
  await typeText("Friend's code", text);
  await pressButton('Open');
}

describe('the code field', () => {
  it('opens the collection of a code in lower case with separators', async () => {
    const { phone } = await createViewerScenario({ viewers: [] });
    await openSharedTab(phone);

    await redeemCode(' k7qm - 4xr1 ');

    expect(screen.getByText("Andrés's collection")).toBeOnTheScreen();
    expect(screen.getByText('8 reales')).toBeOnTheScreen();
  });

  it('keeps an unknown code for correction', async () => {
    const { phone } = await createSharingScenario();
    await openSharedTab(phone);

    await redeemCode('ZZZZ9999');

    expect(screen.getByRole('alert')).toHaveTextContent('Code not valid');
    expect(getField("Friend's code")).toHaveDisplayValue('ZZZZ9999');
  });

  it('clears its error when the code is edited', async () => {
    const { phone } = await createSharingScenario();
    await openSharedTab(phone);
    await redeemCode('ZZZZ9999');

    await typeText("Friend's code", 'ZZZZ');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('rejects a malformed code without a request', async () => {
    const { phone, server } = await createSharingScenario();
    await openSharedTab(phone);

    await redeemCode('K7QM');

    expect(screen.getByRole('alert')).toHaveTextContent(/8 letters or numbers/);
    expect(server.listRequests('POST /share/redeem')).toEqual([]);
  });

  it("rejects the user's own code", async () => {
    const { phone, shares, user } = await createSharingScenario();
    await openSharedTab(phone);

    await redeemCode(shares.issueCode(user).code);

    expect(screen.getByRole('alert')).toHaveTextContent(/your own code/);
  });

  it('reports the rate limit', async () => {
    const { phone } = await createSharingScenario();
    await openSharedTab(phone);
    phone.failRequests('POST /share/redeem', 429, 'rate_limited');

    await redeemCode('ZZZZ9999');

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
  });

  it('keeps its text through a lost connection', async () => {
    const { phone } = await createSharingScenario();
    await openSharedTab(phone);
    await typeText("Friend's code", 'K7QM');

    await advanceFrames(() => phone.setOnline(false));
    await advanceFrames(() => phone.setOnline(true));

    expect(getField("Friend's code")).toHaveDisplayValue('K7QM');
  });
});

async function leaveCollection() {
  await pressButton("Options for Andrés's collection");
  await pressButton('Leave collection');
  await pressButton('Leave');
}

describe('the list of collections', () => {
  it('has one entry for a code that is redeemed twice', async () => {
    const { phone, share } = await createViewerScenario();
    await openSharedTab(phone);
    phone.holdRequests('GET /share/collections');

    await redeemCode(share.code);
    await pressButton('Back');

    expect(screen.getAllByLabelText('Andrés, 1 piece')).toHaveLength(1);
  });

  it('drops a collection that the user leaves', async () => {
    const { phone, share } = await createViewerScenario();
    await openSharedTab(phone);

    await leaveCollection();

    expect(screen.getByText('Nothing shared with you yet')).toBeOnTheScreen();
    expect(share.viewers.size).toBe(0);
  });

  it('erases the photos of a collection that the user leaves', async () => {
    const { phone, share } = await createViewerScenario();
    await openSharedTab(phone);

    await leaveCollection();

    expect(phone.files.listPaths(share.owner.id)).toEqual([]);
  });

  it('is replaced by the offline state', async () => {
    const { phone } = await createViewerScenario();
    await openSharedTab(phone);

    await advanceFrames(() => phone.setOnline(false));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText('Andrés')).toBeNull();
  });

  it('loads on Retry after a failure', async () => {
    const { phone } = await createViewerScenario();
    const restoreRoute = phone.failRequests('GET /share/collections');
    await openSharedTab(phone);
    restoreRoute();

    await pressButton('Retry');

    expect(screen.getByLabelText('Andrés, 1 piece')).toBeOnTheScreen();
  });
});
