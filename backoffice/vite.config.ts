import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  base: '/backoffice/',
  plugins: [react()],
  build: {
    outDir: '../server/dist/backoffice',
    emptyOutDir: true,
    // The server's content security policy allows no data: addresses.
    assetsInlineLimit: 0,
  },
});
