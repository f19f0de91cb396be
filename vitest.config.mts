import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['test/core/**/*.test.ts'], setupFiles: ['test/core/seed.ts'], testTimeout: 60_000 },
});
