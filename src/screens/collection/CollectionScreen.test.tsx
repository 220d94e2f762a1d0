import { screen } from '@testing-library/react-native';
import {
  getField,
  pressButton,
  renderApp,
  selectOption,
  advanceFrames,
  typeText,
} from '../../../test/renderApp';

const PESETAS = {
  denomination: '100 pesetas',
  country: 'España',
  countryCode: 'ES',
  year: 1966,
  condition: 'vf',
};
const PESO = {
  type: 'banknote',
  denomination: '1 peso',
  country: 'México',
  countryCode: 'MX',
  year: 1970,
};

function listTileLabels() {
  return screen
    .queryAllByRole('button', { name: /pes(o|etas)/ })
    .map(tile => tile.props.accessibilityLabel);
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

describe('the totals', () => {
  it('have one line per currency', async () => {
    await renderApp({
      pieces: [
        { pricePaid: '7.00', currency: 'USD' },
        { pricePaid: '0.10' },
        { pricePaid: '0.20' },
      ],
    });

    expect(screen.getByLabelText('Invested: €0.30, US$7')).toBeOnTheScreen();
  });

  it('exclude the prices of a deleted piece', async () => {
    await renderApp({
      pieces: [{ ...PESO, sellingPrice: '10.00' }, { sellingPrice: '15.00' }],
    });

    await pressButton(/1 peso/);
    await pressButton('More actions');
    await pressButton('Delete piece');
    await pressButton('Delete');

    expect(screen.getByLabelText('Selling value: €15')).toBeOnTheScreen();
  });
});

describe('the grid', () => {
  it('ignores a late layout event of a tile that a filter removed', async () => {
    await renderApp({ pieces: [PESO, PESETAS, PESETAS] });
    const handlers = screen.getAllByTestId('piece-tile').map(findLayoutHandler);
    const event = { nativeEvent: { layout: { width: 110, height: 150 } } };
    await selectOption('Banknotes');

    await advanceFrames(() => handlers.forEach(handler => handler(event)));

    expect(listTileLabels()).toEqual(['1 peso, Mexico, 1970']);
  });

  it("names a piece's country in the user's language", async () => {
    await renderApp({ pieces: [PESETAS] });

    expect(listTileLabels()).toEqual(['100 pesetas, Spain, 1966']);
  });

  it('filters by type', async () => {
    await renderApp({ pieces: [PESETAS, PESO] });

    await selectOption('Banknotes');

    expect(listTileLabels()).toEqual(['1 peso, Mexico, 1970']);
  });

  it('counts the matches of a condition filter', async () => {
    await renderApp({ pieces: [PESETAS, PESO] });
    await pressButton('Sort and filter');

    await selectOption('VF');

    expect(
      screen.getByRole('button', { name: 'Show 1 piece' }),
    ).toBeOnTheScreen();
  });

  it('keeps the capitals of a free-text country in the filter summary', async () => {
    await renderApp({
      pieces: [{ country: 'New Atlantis', countryCode: null }],
    });
    await pressButton('Sort and filter');

    await selectOption('New Atlantis · 1');

    expect(screen.getByText('1 piece · New Atlantis')).toBeOnTheScreen();
  });

  it('names a search without results', async () => {
    await renderApp({ pieces: [PESETAS] });

    await typeText('Search', 'thaler');

    expect(screen.getByText('Nothing matches “thaler”.')).toBeOnTheScreen();
  });

  it('clears a search without results', async () => {
    await renderApp({ pieces: [PESETAS] });
    await typeText('Search', 'thaler');

    await pressButton('Clear search');

    expect(getField('Search')).toHaveDisplayValue('');
  });

  it('renders only the tile of the piece that changed', async () => {
    const { server, user, pieces, phone } = await renderApp({
      pieces: Array(6).fill(PESETAS),
    });
    const listTileProps = () =>
      screen.getAllByTestId('piece-tile').map(tile => tile.props);
    const propsBefore = listTileProps();

    server.pieces.updatePiece(user, pieces[2].id, { year: 1970 });
    await advanceFrames(() => phone.receiveEvent('pieces'));

    expect(
      listTileProps().filter(props => !propsBefore.includes(props)).length,
    ).toBe(1);
  });
});

it('shows a banner while offline', async () => {
  const { phone } = await renderApp({ pieces: [PESETAS] });

  await advanceFrames(() => phone.setOnline(false));

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

it('opens the filtered grid from a country in Insights', async () => {
  await renderApp({ pieces: [PESETAS, PESO] });
  await pressButton('Insights');

  await pressButton('Mexico, 1 piece');

  expect(listTileLabels()).toEqual(['1 peso, Mexico, 1970']);
});
