import { buildShopItem } from '../../test/shopFactories';
import { calculateSubtotals, countOrders, groupLinesBySeller } from './cart';

function buildLine(fields, quantity = 1) {
  return { item: buildShopItem(fields), quantity };
}

it('totals beyond the precision of a float without rounding', () => {
  const lines = [buildLine({ price: '999999999999.99' }, 99_999)];

  expect(calculateSubtotals(lines)).toEqual([
    { amount: '99998999999999000.01', currency: 'EUR' },
  ]);
});

it('keeps two sellers with the same name apart', () => {
  const lines = ['a', 'b', 'a'].map(sellerId => buildLine({ sellerId }));

  expect(groupLinesBySeller(lines)).toMatchObject([
    { sellerId: 'a', lines: [lines[0], lines[2]] },
    { sellerId: 'b', lines: [lines[1]] },
  ]);
});

it('counts one order per seller and currency', () => {
  const lines = [
    buildLine({ sellerId: 'a' }),
    buildLine({ sellerId: 'a' }),
    buildLine({ sellerId: 'a', currency: 'USD' }),
    buildLine({ sellerId: 'b' }),
  ];

  expect(countOrders(lines)).toBe(3);
});
