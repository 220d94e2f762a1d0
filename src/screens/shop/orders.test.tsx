import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openSellerConsole, openShop } from '../../../test/openShop';
import {
  advanceFrames,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/renderApp';
import { buildOrder } from '../../../test/shopFactories';

async function openBuyerOrder(fields = {}) {
  const scenario = await openShop({ orders: [fields] });
  await pressButton('My orders');
  await pressButton('Order #1001');
  return scenario;
}

async function openInbox(orders) {
  const scenario = await openSellerConsole({ orders });
  await openTab(/^Orders/);
  return scenario;
}

async function openSellerOrder(fields = {}) {
  const scenario = await openInbox([fields]);
  await pressButton('Order #1001');
  return scenario;
}

describe('a buyer', () => {
  it('is asked to confirm a cancellation', async () => {
    const { orders } = await openBuyerOrder();

    await pressButton('Cancel order');

    expect(screen.getByText('Cancel order #1001?')).toBeOnTheScreen();
    expect(orders[0].status).toBe('submitted');
  });

  it('cancels a submitted order', async () => {
    const { orders } = await openBuyerOrder();
    await pressButton('Cancel order');

    await pressButton('Cancel order');

    expect(orders[0].status).toBe('cancelled');
  });

  it('is told that the order was cancelled', async () => {
    await openBuyerOrder();
    await pressButton('Cancel order');

    await pressButton('Cancel order');

    expect(screen.getByText('Order cancelled')).toBeOnTheScreen();
  });

  it('cannot cancel once the seller has made contact', async () => {
    await openBuyerOrder({ status: 'contacted' });

    expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  });

  it('is told when the status changed before the cancellation', async () => {
    const { phone } = await openBuyerOrder();
    phone.failRequests('PATCH /orders', 409, 'invalid_status_transition');

    await pressButton('Cancel order');
    await pressButton('Cancel order');

    expect(screen.getByText(/status has already changed/)).toBeOnTheScreen();
  });

  it('keeps the order of a deleted seller', async () => {
    await openBuyerOrder({ sellerId: null, sellerName: null });

    expect(screen.getByText('Former seller')).toBeOnTheScreen();
  });
});

describe('a seller', () => {
  it('sees an order and the count of new ones arrive live', async () => {
    const { orders, phone, user } = await openInbox([]);

    orders.push(buildOrder({ sellerId: user.id }));
    await advanceFrames(() => phone.receiveEvent('orders'));

    expect(screen.getByText('Order #1001')).toBeOnTheScreen();
    expect(
      screen.getByRole('tab', { name: 'Orders, 1 new' }),
    ).toBeOnTheScreen();
  });

  it('filters the inbox by status', async () => {
    await openInbox([{}, { number: 1002, status: 'completed' }]);

    await selectOption('Completed');

    expect(screen.getByText(/^Order #/)).toHaveTextContent('Order #1002');
  });

  it('finds no new order after marking it as contacted', async () => {
    await openSellerOrder();

    await pressButton('Mark as contacted');
    await pressButton('Back');

    expect(screen.getByLabelText('Orders')).toBeOnTheScreen();
  });

  it('completes an order without the contacted step', async () => {
    const { orders } = await openSellerOrder();

    await pressButton('Mark as completed');
    await pressButton('Complete');

    expect(orders[0].status).toBe('completed');
  });

  it("dials the buyer's phone number", async () => {
    await openSellerOrder({ contactPhone: '+34 600 12-34-56' });
    Linking.openURL.mockResolvedValueOnce();

    await pressButton('+34 600 12-34-56');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+34600123456');
  });

  it("gets the buyer's email copied on a device without a mail app", async () => {
    const { phone } = await openSellerOrder();
    Linking.openURL.mockRejectedValueOnce(new Error('no handler for mailto'));

    await pressButton('andres@example.com');

    expect(phone.clipboard.writeText).toHaveBeenCalledWith(
      'andres@example.com',
    );
  });

  it("is told when the open order is removed with the buyer's account", async () => {
    const { orders, phone } = await openSellerOrder();

    orders.pop();
    await advanceFrames(() => phone.receiveEvent('orders'));

    expect(screen.getByText('This order no longer exists')).toBeOnTheScreen();
  });
});
