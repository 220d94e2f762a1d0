import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PROJECT_DIRECTORY,
  REACT_NATIVE_CLI_PATH,
} from './stack/paths';
import { runScript } from './stack/runScript';

const FORBIDDEN_SOURCE =
  /^(dev|test|e2e|benchmarks)[/\\]|^src.*\.test\.|react-native-web/;

function buildBundle(platform: string) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, 'bundles', `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execFileSync(
    process.execPath,
    [
      REACT_NATIVE_CLI_PATH,
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
  );
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
}

// Builds the release JavaScript, and checks that no development code is in it.
runScript(async () => {
  for (const platform of ['ios', 'android']) {
    const forbiddenSources = buildBundle(platform).filter(source =>
      FORBIDDEN_SOURCE.test(source),
    );
    if (forbiddenSources.length > 0) {
      throw new Error(
        `The ${platform} bundle contains ${forbiddenSources.join(', ')}`,
      );
    }
  }
});
