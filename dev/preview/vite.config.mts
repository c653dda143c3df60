import react from '@vitejs/plugin-react';
import { defaultClientConditions, defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const apiPort = process.env.API_PORT ?? '3000';
const previewPort = process.env.PREVIEW_PORT ?? '5173';

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../../.cache/vite',
  clearScreen: false,
  plugins: [createWorkletsPlugin(), react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // As in Metro. The carousel's other builds hold worklets from an older Babel plugin, whose reactions never rerun.
    conditions: ['react-native', ...defaultClientConditions],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [createWorkletsPlugin()] } },
  server: {
    host: '127.0.0.1',
    port: Number(previewPort),
    strictPort: true,
    proxy: { '/api/': { target: `http://127.0.0.1:${apiPort}`, rewrite: path => path.slice('/api'.length) } },
  },
  preview: { port: Number(previewPort) },
  build: {
    outDir: `../../.cache/preview-${previewPort}`,
    emptyOutDir: true,
    rolldownOptions: { checks: { pluginTimings: false } },
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
}));
