import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native libraries ship their browser builds as `.web.js` files.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-flash-message has JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  plugins: [react()],
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: { moduleTypes },
  },
  worker: { format: 'es' },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    // sqlite-wasm logs a warning in a page that is not cross-origin isolated.
    headers: {
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    },
    proxy: {
      '/api/': {
        target: process.env.API_BASE_URL ?? 'http://127.0.0.1:8080',
        changeOrigin: true,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));
