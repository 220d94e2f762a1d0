import { screen } from '@testing-library/react-native';
import { openShop } from '../../../test/openShop';
import {
  advanceFrames,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../../../test/renderApp';

async function searchCatalog(text) {
  await typeText('Search', text);
  await advanceFrames(() => jest.advanceTimersByTime(300));
}

describe('the catalog', () => {
  it('lists only the selected category', async () => {
    await openShop({ items: [{}, { category: 'material', title: 'Album' }] });

    await openTab('Materials');

    expect(screen.getByText('Album')).toBeOnTheScreen();
    expect(screen.queryByText('Duro')).toBeNull();
  });

  it.each([
    [1, 'Last one'],
    [0, 'Sold out'],
  ])('marks a stock of %i as "%s"', async (stock, expected) => {
    await openShop({ items: [{ stock }] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("abbreviates a card's long country name", async () => {
    await openShop({ items: [{ countryCode: 'US', year: 1899 }] });

    expect(screen.getByText('1899 · USA')).toBeOnTheScreen();
  });

  it('names a search without results', async () => {
    await openShop({ items: [{}] });

    await searchCatalog('denarius');

    expect(screen.getByText('Nothing matches “denarius”.')).toBeOnTheScreen();
  });

  it("truncates a search to the API's limit", async () => {
    const { server } = await openShop();

    await searchCatalog('x'.repeat(150));

    expect(
      server.listRequests('GET /shop/items').at(-1).query.search,
    ).toHaveLength(100);
  });

  it('requests the selected sort order', async () => {
    const { server } = await openShop();

    await pressButton('Sort by');
    await selectOption('Price: low to high');

    expect(server.listRequests('GET /shop/items').at(-1).query.sort).toBe(
      'price_ascending',
    );
  });

  it('loads the next page at the end of the list', async () => {
    await openShop({ items: [{ title: 'Oldest' }, {}, {}], pageSize: 2 });

    await advanceFrames();

    expect(screen.getByText('Oldest')).toBeOnTheScreen();
  });

  it('shows "You\'re offline" in place of the items', async () => {
    const { phone } = await openShop({ items: [{}] });

    await advanceFrames(() => phone.setOnline(false));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText('Duro')).toBeNull();
  });

  it('recovers from a server error on Retry', async () => {
    const { phone } = await openShop({
      items: [{ category: 'material', title: 'Album' }],
    });
    const stopFailing = phone.failRequests('GET /shop/items');
    await openTab('Materials');
    stopFailing();

    await pressButton('Retry');

    expect(screen.getByText('Album')).toBeOnTheScreen();
  });

  it('offers a collector no Seller Console', async () => {
    await openShop();

    expect(screen.queryByRole('button', { name: /Seller Console/ })).toBeNull();
  });
});

describe('Item Detail', () => {
  it('shows measurements with their units', async () => {
    await openShop({
      items: [{ weightGrams: '24.5000', diameterMillimeters: '37' }],
    });

    await pressButton('Duro');

    expect(screen.getByText('24.5 g')).toBeOnTheScreen();
    expect(screen.getByText('37 mm')).toBeOnTheScreen();
  });

  it('cannot add a sold-out item to the cart', async () => {
    await openShop({ items: [{ stock: 0 }] });

    await pressButton('Duro');

    expect(screen.getByRole('button', { name: 'Sold out' })).toBeDisabled();
  });

  it('offers no more units than are in stock', async () => {
    await openShop({ items: [{ stock: 2 }] });
    await pressButton('Duro');

    await pressButton('Add to cart');
    await pressButton('Add another');

    expect(screen.queryByRole('button', { name: 'Add another' })).toBeNull();
  });

  it('shows a change that is made while the item first loads', async () => {
    const { items, phone } = await openShop({ items: [{}] });
    const removeInterceptor = phone.interceptRequests(
      'GET /shop/items/',
      () => new Promise(() => {}),
    );
    await pressButton('Duro');
    removeInterceptor();

    items[0].status = 'archived';
    await advanceFrames(() => phone.receiveEvent('shop_items'));

    expect(screen.getByText('No longer for sale')).toBeOnTheScreen();
  });

  it('says so when the open item is archived', async () => {
    const { items, phone } = await openShop({ items: [{}] });
    await pressButton('Duro');

    items[0].status = 'archived';
    await advanceFrames(() => phone.receiveEvent('shop_items'));

    expect(screen.getByText('No longer for sale')).toBeOnTheScreen();
  });
});
