import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const DEV_SERVER = `http://localhost:${process.env.PORT ?? 4000}`;

export default defineConfig({
  resolve: { tsconfigPaths: true },
  // The app talks to the origin it came from. While developing, that is passed on to the dev server.
  server: {
    port: 5173,
    strictPort: true,
    proxy: { '^/(auth|sync|roles|media|staff|devices|history|businesses)': DEV_SERVER },
  },
  clearScreen: false,
  optimizeDeps: { exclude: ['@sqlite.org/sqlite-wasm'] },
  worker: { format: 'es' },
  plugins: [
    react(),
    VitePWA({
      // A new version is fetched in the background, and takes over when the app is next opened.
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*.{js,css,html,png,wasm}'],
        maximumFileSizeToCacheInBytes: 5 * 1024 * 1024,
      },
      manifest: {
        name: 'Pakki Bahi',
        short_name: 'Pakki Bahi',
        description: 'GST billing, stock, khata and payroll',
        display: 'standalone',
        theme_color: '#1563C7',
        background_color: '#F4F6F8',
        icons: [192, 512].map((size) => ({
          src: `icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
        })),
      },
    }),
  ],
});
