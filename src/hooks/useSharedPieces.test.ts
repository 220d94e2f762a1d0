import { act, screen } from '@testing-library/react-native';
import { typeText } from '../../test/renderApp';
import {
  createViewerScenario,
  openSharedCollection,
} from '../../test/sharingScenario';
import { FIRST_PIECE_PAGE_SIZE } from '../services/api/sharing';

const RESPONSE_TIME_MS = 500;
const EVENT_INTERVAL_MS = 250;
const EVENT_COUNT = 24;

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Opens a collection of two pages; the thaler is on the second. */
async function openSlowCollection() {
  const scenario = await createViewerScenario({
    pieces: [
      { denomination: '1 thaler' },
      ...Array(FIRST_PIECE_PAGE_SIZE).fill({ denomination: '8 reales' }),
    ],
  });
  scenario.phone.interceptRequests(scenario.piecesRoute, async forward => {
    const response = await forward();
    await new Promise(resolve => setTimeout(resolve, RESPONSE_TIME_MS));
    return response;
  });
  await openSharedCollection(scenario.phone);
  return scenario;
}

async function receiveEventBurst(phone) {
  for (let index = 0; index < EVENT_COUNT; index += 1) {
    phone.receiveEvent('shared_collections');
    await advanceTime(EVENT_INTERVAL_MS);
  }
}

describe('live events that arrive faster than a page', () => {
  it('let every page load', async () => {
    const { phone } = await openSlowCollection();

    await receiveEventBurst(phone);
    await typeText('Search', 'thaler');

    expect(screen.getByText('1 thaler')).toBeOnTheScreen();
  });

  it('end with the last change shown', async () => {
    const { phone, server, share } = await openSlowCollection();
    await receiveEventBurst(phone);

    server.pieces.insertPiece(share.owner, { denomination: '1 ducat' });
    phone.receiveEvent('shared_collections');
    await advanceTime(5000);

    expect(screen.getByText('1 ducat')).toBeOnTheScreen();
  });
});
