import { spawn } from 'node:child_process';
import path from 'node:path';
import { DEMO_LOGINS } from './demo/logins';
import { seedDemoData } from './demo/seedDemoData';
import { ensureDatabase, getDatabaseUrl } from './stack/database';
import { type Mail, startInbox } from './stack/inbox';
import {
  OUTPUT_DIRECTORY,
  PROJECT_DIRECTORY,
  REACT_NATIVE_CLI_PATH,
} from './stack/paths';
import { startLivePreview } from './stack/preview';
import { runScript } from './stack/runScript';
import { buildServer, grantSeller, startServer } from './stack/server';

function printMail({ recipient, subject, text }: Mail) {
  console.log(`\nMail to ${recipient}: ${subject}\n${text}`);
}

function startMetro() {
  const metro = spawn(
    process.execPath,
    [REACT_NATIVE_CLI_PATH, 'start', '--no-interactive'],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  process.on('exit', () => metro.kill());
}

runScript(async () => {
  // Exiting runs the `exit` listeners, which stop the child processes.
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());

  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  buildServer();
  startMetro();
  const inbox = await startInbox(printMail);
  const server = await startServer({
    databaseUrl,
    bindAddress: process.env.BIND_ADDRESS ?? '127.0.0.1:8080',
    smtpPort: inbox.port,
    storageDirectory: path.join(OUTPUT_DIRECTORY, 'storage'),
    logFilter: 'warn',
  });
  await seedDemoData({
    apiUrl: server.url,
    grantSeller: email => grantSeller(databaseUrl, email),
  });
  const previewUrl = await startLivePreview(server.url);

  console.log(
    `\nPreview  ${previewUrl}\nServer   ${server.url}\n\nDemo logins`,
  );
  for (const { email, password, role } of DEMO_LOGINS) {
    console.log(`  ${email}  ${password}  (${role})`);
  }
  await server.exited;
  throw new Error('The server stopped.');
});
