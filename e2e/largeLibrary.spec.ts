import { expect } from '@playwright/test';

import { seedHistory } from './support/seedHistory';
import { test } from './support/test';

test('the shuffle offers all of 100,000 assets', async ({ preview, page }) => {
  await preview.open('scenario=granted&assetCount=100000');
  await preview.startShuffle();
  await preview.closeGestureGuide();
  await preview.swipe('left');

  await expect(page.getByText('2 of 100,000')).toBeVisible();
});

test('a covered grid of 5,000 photos stays virtualised', async ({ preview, page }) => {
  await preview.open('scenario=granted&assetCount=10000');
  await seedHistory(preview, { keptCount: 0, pendingCount: 5000, favoriteCount: 0 });
  await preview.openTab('review');
  await preview.getTiles().first().click();
  await preview.waitForAnimations();

  expect(await page.locator('img').count()).toBeLessThan(200);
});

test('a list of 500 albums reads only the albums near the screen', async ({ preview, page }) => {
  await preview.open('scenario=granted&assetCount=10000&albumCount=500');
  await preview.press('Custom Deck');
  await preview.press('Album', 'radio');
  await expect(preview.getByLabel('button', 'Hiking')).toContainText('photos');

  const readCount = await page.evaluate(
    () => window.preview.photoLibrary.operations.getAlbumAssetIds.callCount,
  );
  expect(readCount).toBeLessThan(30);
});
