import { buildPiece } from '../../test/factories';
import { DEFAULT_QUERY, filterPieces, sortPieces } from './pieceQuery';

const PIECE = buildPiece({
  denomination: '10.000 pesetas',
  country: 'Spain',
  countryCode: 'ES',
  year: 1970,
  yearLabel: '1966*70',
  title: 'Águila',
  catalogReference: 'KM# 797',
  notes: 'From my grandmother',
});

function searchPiece(searchText) {
  return filterPieces([PIECE], { ...DEFAULT_QUERY, searchText });
}

function sortFields(fieldsOfPieces, sortOrder, language = 'en') {
  return sortPieces(fieldsOfPieces.map(buildPiece), sortOrder, language, 'EUR');
}

describe('search', () => {
  it.each([
    'espana 1966',
    '1970 SPAIN',
    'km 797',
    'km797',
    'aguila',
    'grandm',
    '10000',
    '10,000 pes',
  ])('finds "%s"', searchText => {
    expect(searchPiece(searchText)).toEqual([PIECE]);
  });

  it.each(['espana 1957', '97 km', 'mexico'])(
    'does not find "%s"',
    searchText => {
      expect(searchPiece(searchText)).toEqual([]);
    },
  );
});

describe('sorting', () => {
  it("orders countries by their names in the user's language", () => {
    expect(
      sortFields(
        [{ countryCode: 'FR' }, { countryCode: 'DE' }],
        'country',
        'es',
      ),
    ).toMatchObject([{ countryCode: 'DE' }, { countryCode: 'FR' }]);
  });

  it('puts years BC first and unknown years last', () => {
    expect(
      sortFields([{ year: null }, { year: 1957 }, { year: -44 }], 'year'),
    ).toMatchObject([{ year: -44 }, { year: 1957 }, { year: null }]);
  });

  it('compares values within one currency only', () => {
    const prices = [
      { sellingPrice: '900.00', currency: 'JPY' },
      { sellingPrice: '9.00' },
      { pricePaid: '10.00' },
    ];

    expect(sortFields(prices, 'value')).toMatchObject([...prices].reverse());
  });
});
