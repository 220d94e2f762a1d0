import { z } from 'zod';

/** Whitespace, the hyphen, and the dashes that keyboards substitute for it. */
const SEPARATORS = /[\s\-\u2010-\u2015]/g;
const CODE = /^[0-9A-Z]{8}$/;
const CODE_IN_INVITATION = /\b[0-9A-Z]{4}-[0-9A-Z]{4}$/;

/** Splits `code` into two groups of four characters. */
export function formatShareCode(code: string, separator: ' ' | '-') {
  return `${code.slice(0, 4)}${separator}${code.slice(4)}`;
}

/**
 * Reads a typed code, or the one that ends a pasted invitation, since chat apps
 * copy only whole messages. Returns null when `text` holds no code.
 */
export function parseShareCode(text: string) {
  const codeText = text.trim().match(CODE_IN_INVITATION)?.[0] ?? text;
  const code = codeText.replace(SEPARATORS, '').toUpperCase();
  return CODE.test(code) ? code : null;
}

/** Rejects a malformed code locally, where it costs no rate-limited attempt. */
export function createRedeemSchema(malformedMessage: string) {
  return z.object({
    code: z
      .string()
      .trim()
      .min(1)
      .transform(parseShareCode)
      .pipe(z.string(malformedMessage)),
  });
}
