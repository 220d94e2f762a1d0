import { buildPiece } from '../../test/factories';
import { findDuplicates } from './duplicates';

const PIECE = buildPiece({
  denomination: '25 Pesetas',
  country: 'España',
  countryCode: 'ES',
  year: 1974,
  yearLabel: '1957*74',
});
const VALUES = {
  denomination: '25 pesetas ',
  country: { name: 'Spain', code: 'ES' },
  year: '1974',
};

it('matches the year shown on the piece as well as the year of striking', () => {
  expect(findDuplicates([PIECE], { ...VALUES, year: '1957' })).toEqual([PIECE]);
});

it('does not match another denomination', () => {
  expect(
    findDuplicates([PIECE], { ...VALUES, denomination: '5 pesetas' }),
  ).toEqual([]);
});
