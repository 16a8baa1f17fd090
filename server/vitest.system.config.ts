import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/system/*.system-test.ts'],
    fileParallelism: false,
    testTimeout: 60_000,
    hookTimeout: 600_000,
  },
});
