import path from 'node:path';
import type { ProxyOptions } from 'vite';
import { PROJECT_DIRECTORY } from './paths';

const configFile = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mts');

function createProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    '/api/': {
      target: apiUrl,
      ws: true,
      rewrite: url => url.replace(/^\/api/, ''),
    },
  };
}

/** Serves the preview with hot reloading; resolves with its address. */
export async function startLivePreview(apiUrl: string) {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile,
    clearScreen: false,
    server: { proxy: createProxy(apiUrl) },
  });
  await server.listen();
  return server.resolvedUrls?.local[0];
}

/** Serves the preview as one bundle, which a fresh browser loads quickly. */
export async function startBundledPreview(
  apiUrl: string,
  outputDirectory: string,
) {
  const { build, preview } = await import('vite');
  const config = {
    configFile,
    build: { outDir: outputDirectory, minify: false },
  };
  await build({ ...config, logLevel: 'warn' });
  // Silent, because the proxy logs an error for each browser that is closed.
  const server = await preview({
    ...config,
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0, proxy: createProxy(apiUrl) },
  });
  return { url: server.resolvedUrls?.local[0], stop: () => server.close() };
}
