import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
} from '../../dev/stack/database';
import { startInbox } from '../../dev/stack/inbox';
import { OUTPUT_DIRECTORY } from '../../dev/stack/paths';
import { startBundledPreview } from '../../dev/stack/preview';
import { buildServer, startServer } from '../../dev/stack/server';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the real server on a new database, an SMTP inbox and the preview. */
export default async function startStack() {
  // A development bundle, so that React's warnings reach the console check.
  process.env.NODE_ENV ??= 'development';

  const runName = `exergo_e2e_${randomUUID().slice(0, 8)}`;
  const runDirectory = path.join(OUTPUT_DIRECTORY, runName);
  const storageDirectory = path.join(runDirectory, 'storage');
  const mailPath = path.join(runDirectory, 'mail.jsonl');
  const databaseUrl = getDatabaseUrl(runName);
  const bindAddress = `127.0.0.1:${await findFreePort()}`;

  // Both builds come first, so that a failed one leaves no database behind.
  buildServer();
  const { url: previewUrl, stopPreview } = await startBundledPreview(
    `http://${bindAddress}`,
    path.join(runDirectory, 'preview'),
  );
  await ensureDatabase(databaseUrl);
  writeFileSync(mailPath, '');
  const { port: smtpPort, stopInbox } = await startInbox(mail =>
    appendFileSync(mailPath, `${JSON.stringify(mail)}\n`),
  );
  const { url: apiUrl, stopServer } = await startServer({
    databaseUrl,
    bindAddress,
    smtpPort,
    storageDirectory,
    logFilter: 'error',
  });
  process.env.E2E_STACK = JSON.stringify({
    apiUrl,
    previewUrl,
    databaseUrl,
    storageDirectory,
    mailPath,
  });

  return async function stopStack() {
    await stopPreview();
    await stopServer();
    stopInbox();
    await dropDatabase(databaseUrl);
    rmSync(runDirectory, { recursive: true });
  };
}
