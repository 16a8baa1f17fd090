import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.{ts,tsx}'],
    globalSetup: './test/support/globalSetup.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
