import fc from 'fast-check';
import {
  formatMoneyInput,
  formatPrice,
  formatTotal,
  parseMoney,
  toCents,
} from './money';

const amountArbitrary = fc.bigInt(0n, 99_999_999_999_999n).map(cents => ({
  cents,
  amount: `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`,
}));
const languageArbitrary = fc.constantFrom('en', 'es');

function assertForAmounts(predicate) {
  fc.assert(fc.property(amountArbitrary, languageArbitrary, predicate), {
    seed: 1,
  });
}

describe('parseMoney', () => {
  it.each([
    ['12,50', '12.50'],
    ['12.5', '12.50'],
    [' 12 € ', '12.00'],
    [',5', '0.50'],
    ['007', '7.00'],
    ['1.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['1 234,56', '1234.56'],
    ['1.234.567', '1234567.00'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  it.each([
    '-5',
    '1.234',
    '1,234',
    '12,5,0',
    '1e3',
    '.',
    'gift',
    '1000000000000',
  ])('refuses "%s"', text => {
    expect(parseMoney(text)).toBeNull();
  });

  it('reads back every amount that a field shows', () => {
    assertForAmounts(({ amount }, language) =>
      expect(parseMoney(formatMoneyInput(amount, language))).toBe(amount),
    );
  });
});

it('formats every price to the cent', () => {
  assertForAmounts(({ amount }, language) =>
    expect(parseMoney(formatPrice(amount, 'EUR', language))).toBe(amount),
  );
});

it('converts every amount to exact cents', () => {
  assertForAmounts(({ amount, cents }) => expect(toCents(amount)).toBe(cents));
});

it('formats a Spanish total without rounding', () => {
  expect(formatTotal(123_456_789n, 'EUR', 'es')).toBe('1.234.567,89\u00A0€');
});
