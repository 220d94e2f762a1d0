import { screen } from '@testing-library/react-native';
import { openCart } from '../../../test/openShop';
import {
  advanceFrames,
  openTab,
  pressButton,
  restartApp,
} from '../../../test/renderApp';

function changeFirstItem({ items, phone }, fields) {
  Object.assign(items[0], fields);
  return advanceFrames(() => phone.receiveEvent('shop_items'));
}

const getSubtotals = () => screen.getByTestId('subtotals');

it('shows one subtotal per currency', async () => {
  await openCart([
    { price: '10.10' },
    { title: 'Real', price: '0.20' },
    { title: 'Dime', price: '3.00', currency: 'USD' },
  ]);

  expect(getSubtotals()).toHaveTextContent('€10.30US$3.00');
});

it('stops the stepper at the stock', async () => {
  await openCart([{ stock: 2 }]);

  await pressButton('One more: Duro');

  expect(getSubtotals()).toHaveTextContent('€20.00');
  expect(screen.getByRole('button', { name: 'One more: Duro' })).toBeDisabled();
});

it('keeps its lines across an offline restart', async () => {
  const { phone } = await openCart();
  phone.isOnline = false;

  await restartApp(phone);
  await openTab('Shop');
  await pressButton('Cart, 1 item');

  expect(screen.getByText('Duro')).toBeOnTheScreen();
});

it('is empty after its last line is removed', async () => {
  await openCart();

  await pressButton('Remove Duro');

  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
});

it.each([
  [{ stock: 0 }, 'Sold out. Remove it to continue.'],
  [{ status: 'archived' }, 'No longer for sale. Remove it to continue.'],
  [{ price: '12.00' }, 'The price changed from €10.00 to €12.00.'],
  [{ currency: 'USD' }, 'The price changed from €10.00 to US$10.00.'],
])('blocks the order after an item changes to %j', async (fields, expected) => {
  const scenario = await openCart();

  await changeFirstItem(scenario, fields);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Review the marked items' }),
  ).toBeDisabled();
});

it('totals a changed price once it is accepted', async () => {
  await changeFirstItem(await openCart(), { price: '12.00' });

  await pressButton('Accept');

  expect(getSubtotals()).toHaveTextContent('€12.00');
});

it('reduces a quantity to the remaining stock on request', async () => {
  const scenario = await openCart([{ stock: 2 }]);
  await pressButton('One more: Duro');
  await changeFirstItem(scenario, { stock: 1 });

  await pressButton('Keep 1');

  expect(screen.getByLabelText('Quantity: 1')).toBeOnTheScreen();
});
