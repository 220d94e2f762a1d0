import { screen } from '@testing-library/react-native';
import {
  pressButton,
  restartApp,
  advanceFrames,
  typeText,
} from '../../../test/renderApp';
import {
  addShare,
  createViewerScenario,
  openSharedCollection,
  openSharedTab,
} from '../../../test/sharingScenario';

const EXPLANATION = /no longer shared with you/;

function revokeWithEvent({ phone, shares }, { owner }) {
  shares.revokeCode(owner);
  return advanceFrames(() => phone.receiveEvent('shared_collections'));
}

describe('open screens', () => {
  it('close with an explanation', async () => {
    const scenario = await createViewerScenario();
    await openSharedCollection(scenario.phone);
    await pressButton('8 reales');

    await revokeWithEvent(scenario, scenario.share);

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(
      screen.queryByText('8 reales', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('close on a 404 when the live event is missed', async () => {
    const { phone, shares, share, piecesRoute } = await createViewerScenario();
    const heldRequests = phone.holdRequests(piecesRoute);
    await openSharedCollection(phone);

    shares.revokeCode(share.owner);
    await advanceFrames(heldRequests.releaseRequests);

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
  });

  it('stay open when another owner revokes', async () => {
    const scenario = await createViewerScenario();
    const otherShare = addShare(scenario, { displayName: 'Marta' });
    await openSharedCollection(scenario.phone);

    await revokeWithEvent(scenario, otherShare);

    expect(screen.getByText('8 reales')).toBeOnTheScreen();
  });

  it('stay open when the server fails', async () => {
    const { phone } = await createViewerScenario();
    await openSharedCollection(phone);

    phone.failRequests('GET /share/collections');
    await advanceFrames(() => phone.receiveEvent('shared_collections'));

    expect(screen.getByText('8 reales')).toBeOnTheScreen();
  });
});

describe('cached photos', () => {
  it('are erased for the revoking owner only', async () => {
    const scenario = await createViewerScenario();
    const otherShare = addShare(scenario, { displayName: 'Marta' });
    await openSharedTab(scenario.phone);
    expect(scenario.phone.files.listPaths()).toHaveLength(2);

    await revokeWithEvent(scenario, scenario.share);

    expect(scenario.phone.files.listPaths()).toEqual([
      expect.stringContaining(otherShare.owner.id),
    ]);
  });

  it('are erased at launch after a revocation while the app was closed', async () => {
    const { phone, shares, share } = await createViewerScenario();
    await openSharedTab(phone);

    shares.revokeCode(share.owner);
    await restartApp(phone);

    expect(phone.files.listPaths()).toEqual([]);
  });

  it('are kept at a launch without a connection', async () => {
    const { phone } = await createViewerScenario();
    await openSharedTab(phone);

    await advanceFrames(() => phone.setOnline(false));
    await restartApp(phone);

    expect(phone.files.listPaths()).toHaveLength(1);
  });

  it('are erased when their download ends after the revocation', async () => {
    const scenario = await createViewerScenario();
    let finishDownload;
    scenario.phone.interceptRequests(
      'GET /photos',
      forward =>
        new Promise(resolve => {
          const response = forward();
          finishDownload = () => resolve(response);
        }),
    );
    await openSharedTab(scenario.phone);
    await revokeWithEvent(scenario, scenario.share);

    await advanceFrames(finishDownload);

    expect(scenario.phone.files.writeCount).toBe(1);
    expect(scenario.phone.files.listPaths()).toEqual([]);
  });
});

it('keeps no cached piece for a later redemption to show', async () => {
  const scenario = await createViewerScenario();
  const { phone, shares, share, piecesRoute } = scenario;
  await openSharedCollection(phone);
  await revokeWithEvent(scenario, share);
  phone.holdRequests(piecesRoute);

  await typeText("Friend's code", shares.issueCode(share.owner).code);
  await pressButton('Open');

  expect(screen.getByText("Andrés's collection")).toBeOnTheScreen();
  expect(screen.queryByText('8 reales')).toBeNull();
});
