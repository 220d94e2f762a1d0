import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressButton, advanceFrames } from '../../../test/renderApp';
import { createSharingScenario } from '../../../test/sharingScenario';

/** The user has the code K7QM4XR1, redeemed by one user per `viewerNames`. */
async function createOwnerScenario(viewerNames = []) {
  const scenario = await createSharingScenario();
  const { server, shares, user } = scenario;
  const viewers = viewerNames.map(displayName =>
    server.addUser({ displayName }),
  );
  return { ...scenario, share: shares.issueCode(user, viewers) };
}

async function openScreen(phone) {
  await launchApp(phone);
  await pressButton('Share collection');
}

function getPriceToggle() {
  return screen.getByRole('switch', { name: 'Selling price' });
}

function enablePriceToggle() {
  return advanceFrames(() => fireEvent(getPriceToggle(), 'valueChange', true));
}

describe('a private collection', () => {
  it('stays private when the screen opens', async () => {
    const { phone, shares } = await createSharingScenario();

    await openScreen(phone);

    expect(screen.getByText('Your collection is private')).toBeOnTheScreen();
    expect(shares.rows).toEqual([]);
  });

  it('gets a code with the selling price hidden', async () => {
    const { phone } = await createSharingScenario();
    await openScreen(phone);

    await pressButton('Create a code');

    expect(screen.getByText('K7QM 4XR1')).toBeOnTheScreen();
    expect(getPriceToggle()).not.toBeChecked();
  });

  it('shows a code whose response was lost', async () => {
    const { phone } = await createSharingScenario();
    await openScreen(phone);
    phone.dropResponses('POST /share/code');

    await pressButton('Create a code');

    expect(screen.getByText('K7QM 4XR1')).toBeOnTheScreen();
  });
});

describe('an active code', () => {
  it('is copied to the clipboard', async () => {
    const { phone } = await createOwnerScenario();
    await openScreen(phone);

    await pressButton('Copy');

    expect(phone.clipboard.writeText).toHaveBeenCalledWith('K7QM4XR1');
    expect(screen.getByText('Code copied')).toBeOnTheScreen();
  });

  it('is sent in an invitation', async () => {
    const { phone } = await createOwnerScenario();
    await openScreen(phone);

    await pressButton('Send');

    expect(phone.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Exergo.*K7QM-4XR1$/),
    );
  });

  it('is kept until a confirmation that counts its viewers', async () => {
    const { phone, shares, share } = await createOwnerScenario(['Ana', 'Leo']);
    await openScreen(phone);

    await pressButton('Revoke');

    expect(screen.getByText(/^2 friends will lose access/)).toBeOnTheScreen();
    expect(shares.rows).toEqual([share]);
  });

  it('is regenerated without its viewers', async () => {
    const { phone } = await createOwnerScenario(['Ana']);
    await openScreen(phone);

    await pressButton('Regenerate');
    await pressButton('Regenerate');

    expect(screen.getByText('K7QM 4XR2')).toBeOnTheScreen();
    expect(screen.getByText('No one yet')).toBeOnTheScreen();
  });

  it('leaves the collection private when revoked', async () => {
    const { phone, shares } = await createOwnerScenario();
    await openScreen(phone);

    await pressButton('Revoke');
    await pressButton('Revoke');

    expect(screen.getByText('Your collection is private')).toBeOnTheScreen();
    expect(shares.rows).toEqual([]);
  });

  it('reports a failed revocation in the confirmation', async () => {
    const { phone } = await createOwnerScenario();
    await openScreen(phone);
    phone.failRequests('DELETE /share/code');

    await pressButton('Revoke');
    await pressButton('Revoke');

    expect(screen.getByRole('alert')).toHaveTextContent(/had a problem/);
    expect(screen.queryByText('Your collection is private')).toBeNull();
  });

  it('cannot be changed while offline', async () => {
    const { phone } = await createOwnerScenario();
    await openScreen(phone);

    await advanceFrames(() => phone.setOnline(false));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Revoke' })).toBeNull();
  });
});

describe('the selling price toggle', () => {
  it('saves its value', async () => {
    const { phone, share } = await createOwnerScenario();
    await openScreen(phone);

    await enablePriceToggle();

    expect(getPriceToggle()).toBeChecked();
    expect(share.showSellingPrice).toBe(true);
  });

  it('reverts when the request fails', async () => {
    const { phone } = await createOwnerScenario();
    await openScreen(phone);
    phone.failRequests('PATCH /share/code');

    await enablePriceToggle();

    expect(getPriceToggle()).not.toBeChecked();
    expect(screen.getByText(/had a problem/)).toBeOnTheScreen();
  });
});

describe('the list of viewers', () => {
  it('gains a viewer on a live event', async () => {
    const { phone, server, share } = await createOwnerScenario();
    await openScreen(phone);

    share.viewers.add(server.addUser({ displayName: 'Marta' }));
    await advanceFrames(() => phone.receiveEvent('share_code'));

    expect(screen.getByText('Marta')).toBeOnTheScreen();
  });

  it('loads its next page on request', async () => {
    const names = Array.from({ length: 21 }, (_, index) => `Viewer ${index}`);
    const { phone } = await createOwnerScenario(names);
    await openScreen(phone);

    await pressButton('Show more');

    expect(screen.getAllByText(/^Viewer /)).toHaveLength(21);
  });
});
