import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['@bahi/core/test/setup'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    isolate: false,
  },
});
