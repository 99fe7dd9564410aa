import path from 'node:path';
import { createLogger } from 'vite';
import { createAppSourcePlugin } from './createAppSourcePlugin.js';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];

// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };

// Vite reloads the page whenever it discovers a library, so all are bundled at startup.
const APP_LIBRARIES = [
  '@react-native-vector-icons/material-design-icons/static',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/stack',
  '@reduxjs/toolkit',
  '@reduxjs/toolkit/query',
  '@reduxjs/toolkit/query/react',
  '@shopify/flash-list',
  '@turf/boolean-point-in-polygon',
  '@turf/distance',
  'formik',
  'i18next',
  'intl-pluralrules',
  'moment',
  'moment/locale/ru',
  'react',
  'react/jsx-runtime',
  'react-dom',
  'react-dom/client',
  'react-i18next',
  'react-native',
  'react-native-calendars',
  'react-native-gesture-handler',
  'react-native-modal',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-svg',
  'react-native-toast-message',
  'react-native-web',
  'react-redux',
  'redux-persist',
  'socket.io-client',
  'zod',
];

// The WebSocket proxy reports one of these whenever a page closes.
const DISCONNECTION_ERROR_CODES = ['ECONNRESET', 'EPIPE'];

function createPreviewLogger() {
  const logger = createLogger('warn');

  return {
    ...logger,
    error(message, options) {
      if (!DISCONNECTION_ERROR_CODES.includes(options?.error?.code)) {
        logger.error(message, options);
      }
    },
  };
}

/** Returns the config for Vite's `createServer`, `build` and `preview`. */
export function createPreviewConfig({
  host,
  port,
  apiUrl,
  plugins = [],
  hmr = true,
  outputDirectory = path.join(import.meta.dirname, 'dist'),
}) {
  return {
    configFile: false,
    root: import.meta.dirname,
    // Concurrent servers would overwrite a shared cache.
    cacheDir: path.join(
      PROJECT_DIRECTORY,
      `node_modules/.vite/preview-${port}`,
    ),
    logLevel: 'warn',
    customLogger: createPreviewLogger(),
    plugins: [createAppSourcePlugin(PROJECT_DIRECTORY), ...plugins],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      entries: [],
      include: APP_LIBRARIES,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        // The libraries' 'use client' directives have no effect in a client-only bundle.
        checks: { moduleLevelDirective: false },
      },
    },
    server: {
      host,
      port,
      hmr,
      strictPort: true,
      proxy: {
        '/api/': { target: apiUrl, rewrite: url => url.replace(/^\/api/, '') },
        '/socket.io': { target: apiUrl, ws: true },
      },
    },
    preview: { port },
  };
}
