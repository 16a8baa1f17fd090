import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testDir: './screenshots',
  testMatch: '*.ts',
  globalSetup: './support/buildPreview.ts',
  globalTeardown: './support/writeContactSheets.ts',
  outputDir: '../test-results',
  timeout: 180_000,
});
