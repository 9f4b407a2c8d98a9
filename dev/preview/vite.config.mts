import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their own browser code in `.web.*` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: { global: 'globalThis', 'process.env': '{}', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {
      input: [`${import.meta.dirname}/index.html`, `${import.meta.dirname}/app.html`],
    },
  },
}));
