import {
  test as base,
  type BrowserContext,
  expect,
  type Page,
} from '@playwright/test';
import { Account } from './Account';

/** Chromium itself logs each failed request, which tests cause on purpose. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

function collectProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', webError =>
    problems.push(String(webError.error().stack)),
  );
  context.on('console', message => {
    if (
      ['warning', 'error'].includes(message.type()) &&
      !NETWORK_LOG.test(message.text())
    ) {
      problems.push(message.text());
    }
  });
}

interface Fixtures {
  /** A new collector who is not signed in yet. */
  account: Account;
  /** Another phone: a page with storage of its own. */
  secondPage: Page;
  /** Fails the test on any warning, error or uncaught exception in the app. */
  consoleProblems: string[];
}

export const test = base.extend<Fixtures>({
  account: async ({ locale }, provide) =>
    provide(await Account.create({ language: locale?.slice(0, 2) })),
  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      collectProblems(context, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  secondPage: async ({ browser, consoleProblems }, provide) => {
    const context = await browser.newContext();
    collectProblems(context, consoleProblems);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
