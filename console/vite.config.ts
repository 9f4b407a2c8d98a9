import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // maplibre-gl is a single 1 MB module. Only the pages with a map load it.
  build: { chunkSizeWarningLimit: 1200 },
});
