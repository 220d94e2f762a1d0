import { screen } from '@testing-library/react-native';
import { pressButton, advanceFrames, typeText } from '../../../test/renderApp';
import {
  createViewerScenario,
  openSharedCollection,
} from '../../../test/sharingScenario';
import { FIRST_PIECE_PAGE_SIZE } from '../../services/api/sharing';

/** The thaler is the oldest piece, and the only one of the second page. */
const TWO_PAGES = [
  { denomination: '1 thaler' },
  ...Array(FIRST_PIECE_PAGE_SIZE).fill({ denomination: '8 reales' }),
];

/** Like FakePhone.intercept, for every request to `route` but the first. */
function interceptLaterPages(phone, route, handler) {
  const interceptor = jest
    .fn(handler)
    .mockImplementationOnce(forward => forward());
  return phone.interceptRequests(route, interceptor);
}

describe('a collection of several pages', () => {
  it('shows the first page while the second loads', async () => {
    const { phone, piecesRoute } = await createViewerScenario({
      pieces: TWO_PAGES,
    });
    interceptLaterPages(phone, piecesRoute, () => new Promise(() => {}));

    await openSharedCollection(phone);

    expect(screen.getAllByText('8 reales')).not.toHaveLength(0);
    expect(screen.getByText('100 loaded…')).toBeOnTheScreen();
  });

  it('is searched as a whole without scrolling', async () => {
    const { phone } = await createViewerScenario({ pieces: TWO_PAGES });
    await openSharedCollection(phone);

    await typeText('Search', 'thaler');

    expect(screen.getByText('1 thaler')).toBeOnTheScreen();
  });

  it('loads a failed page on Retry', async () => {
    const { phone, piecesRoute } = await createViewerScenario({
      pieces: TWO_PAGES,
    });
    const restoreRoute = interceptLaterPages(phone, piecesRoute, () =>
      Promise.reject(new Error('Network Error')),
    );
    await openSharedCollection(phone);
    await typeText('Search', 'thaler');
    restoreRoute();

    await pressButton('Retry');

    expect(screen.getByText('1 thaler')).toBeOnTheScreen();
  });

  it('is not fetched again when a piece opens', async () => {
    const { phone, server, piecesRoute } = await createViewerScenario({
      pieces: TWO_PAGES,
    });
    await openSharedCollection(phone);

    await pressButton('8 reales');

    expect(server.listRequests(piecesRoute)).toHaveLength(2);
  });
});

it('names the owner of an empty collection', async () => {
  const { phone } = await createViewerScenario({ pieces: [] });

  await openSharedCollection(phone);

  expect(screen.getByText(/that Andrés adds/)).toBeOnTheScreen();
});

it('shows a piece that the owner adds', async () => {
  const { phone, server, share } = await createViewerScenario();
  await openSharedCollection(phone);

  server.pieces.insertPiece(share.owner, { denomination: '1 thaler' });
  await advanceFrames(() => phone.receiveEvent('shared_collections'));

  expect(screen.getByText('1 thaler')).toBeOnTheScreen();
});

describe('a shared piece', () => {
  async function openPricedPiece() {
    const scenario = await createViewerScenario({
      pieces: [{ denomination: '8 reales', sellingPrice: '55.00' }],
    });
    scenario.share.showSellingPrice = true;
    await openSharedCollection(scenario.phone);
    await pressButton('8 reales');
    return scenario;
  }

  it('has no action but Back', async () => {
    await openPricedPiece();

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });

  it('shows the selling price that the owner shares', async () => {
    await openPricedPiece();

    expect(screen.getByText('€55.00')).toBeOnTheScreen();
  });

  it('drops a hidden selling price before the pages reload', async () => {
    const { phone, share, piecesRoute } = await openPricedPiece();
    phone.holdRequests(piecesRoute);

    share.showSellingPrice = false;
    await advanceFrames(() => phone.receiveEvent('shared_collections'));

    expect(screen.queryByText('€55.00')).toBeNull();
  });

  it('reports that the owner has deleted it', async () => {
    const { phone, server, share } = await openPricedPiece();
    const [piece] = server.pieces.listPieces(share.owner);

    server.pieces.deletePiece(share.owner, piece.id);
    await advanceFrames(() => phone.receiveEvent('shared_collections'));

    expect(screen.getByText('This piece is gone')).toBeOnTheScreen();
  });
});
