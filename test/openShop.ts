import { createShopRoutes } from './fakeServer/shopRoutes';
import { launchApp, openTab, pressButton } from './renderApp';
import { createScenario } from './scenario';
import { buildOrder, buildShopItem } from './shopFactories';

/**
 * Opens the Shop tab. A seller owns `items` and has received `orders`; a
 * collector has submitted `orders`.
 */
export async function openShop({
  role = 'collector',
  items = [],
  orders = [],
  pageSize = 20,
} = {}) {
  const scenario = await createScenario({ user: { role } });
  const owner = {
    [role === 'seller' ? 'sellerId' : 'buyerId']: scenario.user.id,
  };
  const shop = {
    items: items.map(fields => buildShopItem({ ...owner, ...fields })),
    orders: orders.map(fields => buildOrder({ ...owner, ...fields })),
    pageSize,
  };
  scenario.server.addRoutes(createShopRoutes(shop));
  await launchApp(scenario.phone);
  await openTab('Shop');
  return { ...scenario, ...shop };
}

/** Opens a cart that holds one unit of each of `items`. */
export async function openCart(items = [{}]) {
  const scenario = await openShop({ items });
  for (const { title } of scenario.items) {
    await pressButton(title);
    await pressButton('Add to cart');
    await pressButton('Back');
  }
  await pressButton(/^Cart/);
  return scenario;
}

export async function openSellerConsole(options = {}) {
  const scenario = await openShop({ ...options, role: 'seller' });
  await pressButton(/^Seller Console/);
  return scenario;
}
