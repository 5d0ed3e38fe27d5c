import { defineConfig, transformWithOxc } from 'vite';
import {
  FIREBASE_CONFIG,
  HOST,
  PORT_OFFSET,
  PORTS,
} from '../services/settings.js';

// Libraries ship their browser variants as .web.js files. The app itself has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig({
  root: 'dev/preview',
  // Each server rewrites its cache at start-up, so Vite refuses a second one on the same directory.
  cacheDir: `../../build/vite-cache-${PORT_OFFSET}`,
  plugins: [jsxInJsFiles],
  define: {
    global: 'globalThis',
    __DEV__: 'true',
    'import.meta.env.FIREBASE_CONFIG': JSON.stringify(FIREBASE_CONFIG),
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
    // Vite's default also reads jsnext:main, which gives moment and its locales different copies.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    // A cache that lacks a newly imported module would make the first page load fail and reload.
    force: true,
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx', '.ttf': 'empty' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: {
    host: HOST,
    port: PORTS.preview,
    strictPort: true,
    proxy: { '^/inbox$': `http://${HOST}:${PORTS.inbox}` },
  },
});
