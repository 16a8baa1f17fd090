import {defineConfig} from 'vitest/config';

export default defineConfig({test: {include: ['src/**/*.s3-test.ts']}});
