import { readFileSync } from 'node:fs';
import type { Mail } from '../../dev/stack/inbox';

type Stack = Record<
  'apiUrl' | 'previewUrl' | 'databaseUrl' | 'storageDirectory' | 'mailPath',
  string
>;

/** The addresses and paths of what startStack has started. */
export function getStack(): Stack {
  return JSON.parse(process.env.E2E_STACK!);
}

export function listMail(recipient: string): Mail[] {
  return readFileSync(getStack().mailPath, 'utf8')
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line))
    .filter(mail => mail.recipient === recipient);
}
