import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig, normalizePath, type Plugin } from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const sourceDirectory = normalizePath(path.join(projectDirectory, 'src'));

// The libraries publish their browser builds as `.web.*` files.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** Runs the Babel plugin that Metro runs for reanimated and gesture-handler. */
function transformWorklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, filename) {
      if (
        !filename.startsWith(sourceDirectory) ||
        !/reanimated|gesture-handler|'worklet'/.test(source)
      ) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(() => ({
  root: import.meta.dirname,
  cacheDir: path.join(projectDirectory, '.dev/vite'),
  publicDir: '../demo/photos',
  plugins: [transformWorklets(), react()],
  define: {
    __DEV__: process.env.NODE_ENV !== 'production',
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    chunkSizeWarningLimit: Infinity,
    emptyOutDir: true,
    reportCompressedSize: false,
  },
}));
