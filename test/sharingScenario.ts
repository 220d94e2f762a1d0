import { buildPhoto } from './factories';
import { createSharingRoutes, ShareTable } from './fakeServer/sharingRoutes';
import { launchApp, openTab, pressButton } from './renderApp';
import { createScenario } from './scenario';

/** createScenario, plus the sharing routes and their table, `shares`. */
export async function createSharingScenario() {
  const scenario = await createScenario();
  const shares = new ShareTable();
  scenario.server.addRoutes(createSharingRoutes(scenario.server, shares));
  return { ...scenario, shares };
}

/** Adds another user who shares `pieces` with `viewers`; returns their row. */
export function addShare(
  { server, shares, user },
  {
    displayName = 'Andrés',
    pieces = [{ denomination: '8 reales', photos: [buildPhoto()] }],
    viewers = [user],
  } = {},
) {
  const owner = server.addUser({ displayName });
  pieces.forEach(fields => server.pieces.insertPiece(owner, fields));
  return shares.issueCode(owner, viewers);
}

/** A scenario with one `share`; takes the options of addShare. */
export async function createViewerScenario(options) {
  const scenario = await createSharingScenario();
  const share = addShare(scenario, options);
  const piecesRoute = `GET /share/collections/${share.owner.id}/pieces`;
  return { ...scenario, share, piecesRoute };
}

export async function openSharedTab(phone) {
  await launchApp(phone);
  await openTab('Shared');
}

export async function openSharedCollection(phone) {
  await openSharedTab(phone);
  await pressButton(/^Andrés,/);
}
