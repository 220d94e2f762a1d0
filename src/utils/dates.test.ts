import { formatDate, parseDateInput } from './dates';

it.each(['3/2/2025', '03-02-2025', '3.2.2025', '2025-02-03'])(
  'reads "%s" as 3 February 2025',
  text => {
    expect(parseDateInput(text)).toBe('2025-02-03');
  },
);

it.each(['30/02/2025', '12/31/2025', '3/2/25', '3/2/0225'])(
  'refuses the date "%s"',
  text => {
    expect(parseDateInput(text)).toBeNull();
  },
);

it('formats a date in the given language', () => {
  expect(formatDate('2025-01-03', 'es')).toBe('3 ene 2025');
});
