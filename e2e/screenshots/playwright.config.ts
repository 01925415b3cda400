import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const LOCALES = ['en-GB', 'ru-RU'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 120_000,
  projects: COLOR_SCHEMES.flatMap((colorScheme) =>
    LOCALES.flatMap((locale) =>
      VIEWPORTS.map((viewport) => ({
        name: `${colorScheme}-${locale.slice(0, 2)}-${viewport.width}`,
        use: { colorScheme, locale, viewport, deviceScaleFactor: 2 },
      })),
    ),
  ),
});
