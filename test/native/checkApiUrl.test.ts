import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { resolvePath } from './projectFiles';

let rootDirectory: string;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'exergo-env-'));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

function writeEnvFile(fileName: string, content: string) {
  writeFileSync(path.join(rootDirectory, fileName), content);
}

function runCheck(variables: Record<string, string>) {
  return spawnSync(resolvePath('ios/check-api-url.sh'), {
    cwd: rootDirectory,
    env: { PATH: process.env.PATH, ...variables },
    encoding: 'utf8',
  });
}

it('passes a debug build without an env file', () => {
  expect(runCheck({ CONFIGURATION: 'Debug' }).status).toBe(0);
});

it('fails a release build without an env file', () => {
  const { status, stderr } = runCheck({ CONFIGURATION: 'Release' });

  expect(status).toBe(1);
  expect(stderr).toContain('API_URL in .env must be an https:// URL');
});

it('fails a release build with an HTTP URL', () => {
  writeEnvFile(
    '.env',
    '# API_URL=https://example.com\nAPI_URL=http://example.com\n',
  );

  expect(runCheck({ CONFIGURATION: 'Release' }).status).toBe(1);
});

it('passes a release build with an HTTPS URL', () => {
  writeEnvFile('.env', 'API_URL=https://example.com\n');

  expect(runCheck({ CONFIGURATION: 'Release' }).status).toBe(0);
});

it('reads the file that ENVFILE names', () => {
  writeEnvFile('.env.production', 'API_URL="https://example.com"\n');

  expect(
    runCheck({ CONFIGURATION: 'Release', ENVFILE: '.env.production' }).status,
  ).toBe(0);
});
