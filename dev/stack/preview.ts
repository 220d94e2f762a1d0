import path from 'node:path';
import type { LogLevel, ProxyOptions } from 'vite';
import { PROJECT_DIRECTORY } from './paths';

const configFile = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mts');
const DISCONNECTION_CODES = ['ECONNRESET', 'EPIPE'];

function createProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    '/api/': {
      target: apiUrl,
      ws: true,
      rewrite: url => url.replace(/^\/api/, ''),
    },
  };
}

/**
 * Vite's logger, without the errors that a closed tab causes by resetting its
 * proxied WebSocket. A refused connection and HTTP proxy errors are still logged.
 */
async function createPreviewLogger(level: LogLevel) {
  const { createLogger } = await import('vite');
  const logger = createLogger(level, { allowClearScreen: false });
  const logError = logger.error;
  logger.error = (message, options) => {
    const { code = '' } = (options?.error ?? {}) as { code?: string };
    const isClosedTab =
      message.includes('ws proxy') && DISCONNECTION_CODES.includes(code);
    if (!isClosedTab) {
      logError(message, options);
    }
  };
  return logger;
}

/** Serves the preview with hot reloading; resolves with its address. */
export async function startLivePreview(apiUrl: string) {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile,
    customLogger: await createPreviewLogger('info'),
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
    logLevel: 'warn' as const,
    customLogger: await createPreviewLogger('warn'),
    build: { outDir: outputDirectory, minify: false },
  };
  await build(config);
  const server = await preview({
    ...config,
    preview: { host: '127.0.0.1', port: 0, proxy: createProxy(apiUrl) },
  });
  return {
    url: server.resolvedUrls?.local[0],
    stopPreview: () => server.close(),
  };
}
