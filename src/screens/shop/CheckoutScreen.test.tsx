import { screen } from '@testing-library/react-native';
import { openCart } from '../../../test/openShop';
import {
  advanceFrames,
  getField,
  openTab,
  pressButton,
  restartApp,
  typeText,
} from '../../../test/renderApp';

async function openCheckout(items) {
  const scenario = await openCart(items);
  await pressButton('Submit order');
  return scenario;
}

/** Sends a checkout that the server commits and the app gets no response to. */
async function loseCheckoutResponse(items) {
  const scenario = await openCheckout(items);
  const stopDropping = scenario.phone.dropResponses('POST /orders');
  await pressButton('Send request');
  stopDropping();
  await advanceFrames(() => scenario.phone.receiveEvent('shop_items'));
  return scenario;
}

describe('the order form', () => {
  it("sends the account's name and email unless they are changed", async () => {
    const { orders, user } = await openCheckout();

    await pressButton('Send request');

    expect(orders).toMatchObject([
      { contactName: user.displayName, contactEmail: user.email },
    ]);
  });

  it.each([
    ['Name', ' ', /Fill in this field/],
    ['Email', 'lucia@', /Enter a valid email/],
    ['Phone', 'call me', /Enter a phone number/],
    ['Message', 'x'.repeat(501), /at most 500 characters/],
  ])('rejects an invalid %s', async (label, text, expected) => {
    const { orders } = await openCheckout();
    await typeText(label, text);

    await pressButton('Send request');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(orders).toEqual([]);
  });

  it('confirms with the order number', async () => {
    await openCheckout();
    await typeText('Message', 'Ship to Cádiz');

    await pressButton('Send request');

    expect(screen.getByText('Order #1001')).toBeOnTheScreen();
  });

  it("prefills the next order with the last one's phone, not its message", async () => {
    await openCheckout([{ stock: 2 }]);
    await typeText('Phone', '600 123 456');
    await typeText('Message', 'Ship to Cádiz');
    await pressButton('Send request');
    await pressButton('Go to the shop');

    await pressButton('Duro');
    await pressButton('Add to cart');
    await pressButton('View in cart (1)');
    await pressButton('Submit order');

    expect(getField('Phone')).toHaveDisplayValue('600 123 456');
    expect(getField('Message')).toHaveDisplayValue('');
  });

  it('keeps the message while a sold-out line is removed', async () => {
    const { items, orders } = await openCheckout([{}, { title: 'Real' }]);
    await typeText('Message', 'Ship to Cádiz');
    items[0].stock = 0;
    await pressButton('Send request');

    await pressButton('Remove');
    await pressButton('Send request');

    expect(orders).toMatchObject([
      { message: 'Ship to Cádiz', lines: [{ title: 'Real' }] },
    ]);
  });

  it('orders at a changed price only after it is accepted', async () => {
    const { items, orders } = await openCheckout();
    items[0].price = '12.00';
    await pressButton('Send request');

    await pressButton('Accept');
    await pressButton('Send request');

    expect(orders).toMatchObject([{ lines: [{ price: '12.00' }] }]);
  });

  it('explains the limit of open orders', async () => {
    const { phone } = await openCheckout();
    phone.failRequests('POST /orders', 409, 'open_order_limit_reached');

    await pressButton('Send request');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 10 open orders/);
  });

  it('opens My orders from the limit of open orders', async () => {
    const { phone } = await openCheckout();
    phone.failRequests('POST /orders', 409, 'open_order_limit_reached');
    await pressButton('Send request');

    await pressButton('My orders');

    expect(
      screen.getByRole('heading', { name: 'My orders' }),
    ).toBeOnTheScreen();
  });

  it('stays open while the request is in flight', async () => {
    const { phone } = await openCheckout();
    const { releaseRequests } = phone.holdRequests('POST /orders');
    await pressButton('Send request');

    await pressButton('Back');
    await advanceFrames(releaseRequests);

    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });

  it('sends nothing when the checkout id cannot be stored', async () => {
    const { orders, phone } = await openCheckout();
    phone.storage.isFull = true;

    await pressButton('Send request');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Couldn't save on this phone/,
    );
    expect(orders).toEqual([]);
  });
});

describe('after a lost response', () => {
  it('a retry returns the first order', async () => {
    const { orders } = await loseCheckoutResponse([{ stock: 5 }]);

    await pressButton('Send again');

    expect(screen.getByText('Order #1001')).toBeOnTheScreen();
    expect(orders).toHaveLength(1);
  });

  it('a retry after a restart returns the order that took the last unit', async () => {
    const { phone } = await loseCheckoutResponse([{ stock: 1 }]);
    await restartApp(phone);
    await openTab('Shop');
    await pressButton(/^Cart/);
    await pressButton('Submit order');

    await pressButton('Send again');

    expect(screen.getByText('Order #1001')).toBeOnTheScreen();
  });

  it('a retry that fails validation keeps the checkout id', async () => {
    const { orders, phone } = await loseCheckoutResponse([{ stock: 5 }]);
    const stopFailing = phone.failRequests(
      'POST /orders',
      422,
      'validation_failed',
    );
    await pressButton('Send again');
    stopFailing();

    await pressButton('Send again');

    expect(orders).toHaveLength(1);
  });

  it('a retry with an edited form says that the first details apply', async () => {
    await loseCheckoutResponse();
    await typeText('Email', 'other@example.com');

    await pressButton('Send again');

    expect(
      screen.getByText(/first attempt had already arrived/),
    ).toBeOnTheScreen();
  });

  it('a changed cart warns about the earlier request', async () => {
    await loseCheckoutResponse([{ stock: 5 }]);
    await pressButton('Back');

    await pressButton('One more: Duro');

    expect(
      screen.getByText(/earlier request may have arrived/),
    ).toBeOnTheScreen();
  });

  it('a changed cart creates its own order', async () => {
    const { orders } = await loseCheckoutResponse([{ stock: 5 }]);
    await pressButton('Back');
    await pressButton('One more: Duro');
    await pressButton('Submit order');

    await pressButton('Send request');

    expect(screen.getByText('Order #1002')).toBeOnTheScreen();
    expect(orders[1].lines).toMatchObject([{ qty: 2 }]);
  });
});
