import { zErrorCode } from '../types/api';
import { en } from './en';
import { es } from './es';

/** Replaces each text with the sorted names of its placeholders. */
function extractPlaceholders(node) {
  return typeof node === 'string'
    ? [...new Set(node.match(/(?<={{)\w+/g))].sort()
    : Object.fromEntries(
        Object.entries(node).map(([key, child]) => [
          key,
          extractPlaceholders(child),
        ]),
      );
}

it('has the same keys and placeholders in both languages', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});

it('translates every error code of the API', () => {
  expect(
    zErrorCode.options.filter(
      code => !en.errors[code] || en.errors[code] === es.errors[code],
    ),
  ).toEqual([]);
});
