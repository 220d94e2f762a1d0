import {
  formatColumnIndex,
  interpretAmount,
  interpretDate,
} from './columnMapping';

it.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [199, 'GR'],
])('names column %i %s', (index, expected) => {
  expect(formatColumnIndex(index)).toBe(expected);
});

it.each([
  ['1.250 €', 'comma', '1250'],
  ['1.250 €', 'point', '1,25'],
  ['$12,500', 'point', '12500'],
  ['$12,500', 'comma', '12,5'],
] as const)('reads %s with a decimal %s as %s', (text, separator, expected) => {
  expect(interpretAmount(text, separator, 'es')).toBe(expected);
});

it.each([
  ['dayFirst', '3 February'],
  ['monthFirst', '2 March'],
] as const)('reads 03/02/2025 in %s order as %s', (order, expected) => {
  expect(interpretDate('03/02/2025', order, 'en')).toBe(expected);
});
