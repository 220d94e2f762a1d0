import { buildPiece } from '../../test/factories';
import {
  accumulateInvestment,
  countPieces,
  getDecade,
  listMostValuable,
  sumComparablePrices,
} from './insights';

const PIECES = [
  {
    year: 1957,
    pricePaid: '10.00',
    sellingPrice: '15.00',
    acquiredAt: '2024-11-30',
  },
  { year: 1950, pricePaid: '40.00', acquiredAt: '2025-01-01' },
  { year: -44, sellingPrice: '99.00' },
  { pricePaid: '500.00', sellingPrice: '900.00', currency: 'USD' },
].map(buildPiece);

it('accumulates one currency month by month', () => {
  expect(
    accumulateInvestment(PIECES, 'EUR').map(month => month.totalCents),
  ).toEqual([0n, 1000n, 1000n, 5000n]);
});

it('computes the gain only over pieces that have both prices', () => {
  expect(sumComparablePrices(PIECES, 'EUR')).toEqual({
    pieceCount: 1,
    paidCents: 1000n,
    sellingCents: 1500n,
  });
});

it('ranks the most valuable pieces within one currency', () => {
  expect(
    listMostValuable(PIECES, 'EUR', 2).map(({ amount }) => amount),
  ).toEqual(['99.00', '40.00']);
});

it('counts decades and leaves out unknown years', () => {
  expect(Object.fromEntries(countPieces(PIECES, getDecade))).toEqual({
    1950: 2,
    '-40': 1,
  });
});
