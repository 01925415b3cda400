import { test as baseTest, expect } from '@playwright/test';

import { resolveLanguage } from '../../src/domain/settings';
import { Preview } from './Preview';

/** Adds the `preview` fixture, and fails a test during which the app logs a warning or an error. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page, context, locale }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'warning' || message.type() === 'error') problems.push(message.text());
    });

    const language = resolveLanguage('system', [locale?.slice(0, 2) ?? null]);
    await provide(new Preview(page, language, await context.newCDPSession(page)));

    expect(problems).toEqual([]);
  },
});
