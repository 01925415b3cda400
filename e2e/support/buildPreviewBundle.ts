import type { FullConfig } from '@playwright/test';

/** Metro builds on the first request, which on a cold cache would use up the first test's timeout. */
export default async function buildPreviewBundle({ projects }: FullConfig): Promise<void> {
  const baseUrl = projects[0]?.use.baseURL;
  if (!baseUrl) throw new Error('The Playwright configuration has no baseURL.');

  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${baseUrl} has no script tag.`);
  await (await fetch(new URL(bundlePath, baseUrl))).arrayBuffer();
}
