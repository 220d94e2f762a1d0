import { execFileSync } from 'node:child_process';
import { ensureDatabase, getDatabaseUrl } from './stack/database';
import { SERVER_DIRECTORY } from './stack/paths';
import { runScript } from './stack/runScript';
import { OCR_MODEL_DIRECTORY } from './stack/server';

// Runs `cargo test` with a database, and with the tests that need the models.
runScript(async () => {
  const databaseUrl = getDatabaseUrl('exergo_test');
  await ensureDatabase(databaseUrl);
  execFileSync(
    'cargo',
    ['test', '--locked', ...process.argv.slice(2), '--', '--include-ignored'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl, OCR_MODEL_DIRECTORY },
      stdio: 'inherit',
    },
  );
});
