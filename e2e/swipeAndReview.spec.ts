import { expect } from '@playwright/test';

import type { SwipeDirection } from '../src/domain/swipe';
import type { Preview } from './support/Preview';
import { test } from './support/test';

async function swipeInShuffle(preview: Preview, directions: SwipeDirection[], query?: string) {
  await preview.open(query);
  await preview.startShuffle();
  await preview.closeGestureGuide();
  for (const direction of directions) await preview.swipe(direction);
}

async function openReviewWithPending(preview: Preview, count: number, query?: string) {
  await swipeInShuffle(preview, Array(count).fill('left'), query);
  await preview.press('Review');
  await expect(preview.getTiles()).toHaveCount(count);
}

function getTopCardLabel(preview: Preview) {
  return preview.getTopCard().getByRole('img').first().getAttribute('aria-label');
}

test('a first launch leads from the permission prompt to a deletion', async ({ preview, page }) => {
  await preview.open('');
  await preview.press('Allow access');
  await preview.press('Allow');
  const assetCount = (await preview.getDeviceAssets()).length;
  await preview.startShuffle();
  await preview.closeGestureGuide();
  await preview.swipe('right');
  await preview.swipe('left');
  await preview.swipe('left');
  await preview.press('Review');
  await preview.press('Delete all');
  await preview.press('Delete');

  await expect(page.getByText('2 items deleted')).toBeVisible();
  expect(await preview.getDeviceAssets()).toHaveLength(assetCount - 2);
});

test('access granted in the system settings opens Home', async ({ preview, page }) => {
  await preview.open('scenario=denied');
  await preview.press('Open system settings');
  await preview.press('Full access', 'radio');
  await preview.press('Back to Riffle');

  await expect(page.getByText('Your memories')).toBeVisible();
});

test('revoked access returns from Swipe to the Permission screen', async ({ preview }) => {
  await swipeInShuffle(preview, []);
  await preview.changePermission('blocked');

  await expect(preview.getByLabel('button', 'Open system settings')).toBeVisible();
});

test('a reload resumes the shuffle at the same card', async ({ preview, page }) => {
  await swipeInShuffle(preview, ['right', 'left', 'up']);
  const cardLabel = await getTopCardLabel(preview);
  await preview.reload();
  await preview.startShuffle();

  await expect(page.getByText(/^4 of /)).toBeVisible();
  expect(await getTopCardLabel(preview)).toBe(cardLabel);
});

test('a short drag springs back', async ({ preview, page }) => {
  await swipeInShuffle(preview, []);
  const restingBox = await preview.getBox(preview.getTopCard());
  await preview.startDrag(preview.getTopCard(), 'right', 0.2);
  await preview.releaseDrag();

  await expect
    .poll(async () => (await preview.getBox(preview.getTopCard())).x)
    .toBeCloseTo(restingBox.x, 0);
  await expect(page.getByText(/^1 of /)).toBeVisible();
});

test('a drag that the system cancels makes no decision', async ({ preview, page }) => {
  await swipeInShuffle(preview, []);
  await preview.startDrag(preview.getTopCard(), 'left', 0.6);
  await preview.sendTouch('touchCancel', []);

  await expect.poll(async () => (await preview.getBox(preview.getTopCard())).x).toBeGreaterThan(0);
  await expect(page.getByText(/^1 of /)).toBeVisible();
});

test('a mouse drag swipes the card', async ({ preview, page }) => {
  await swipeInShuffle(preview, []);
  await page.mouse.move(80, 300);
  await page.mouse.down();
  await page.mouse.move(340, 310, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText(/^2 of /)).toBeVisible();
});

test('undo flies the same card back', async ({ preview }) => {
  await swipeInShuffle(preview, []);
  const cardLabel = await getTopCardLabel(preview);
  await preview.swipe('left');
  await preview.press('Undo');

  await expect.poll(() => getTopCardLabel(preview)).toBe(cardLabel);
  await expect(preview.getTopCard()).toBeInViewport({ ratio: 1 });
});

test('an up swipe sets the favourite flag on the device', async ({ preview, page }) => {
  await swipeInShuffle(preview, ['up']);

  await expect
    .poll(() => page.evaluate(() => window.preview.photoLibrary.device.getFavoriteAssetIds()))
    .toHaveLength(1);
});

test('a cancelled deletion prompt leaves the photos in Review', async ({ preview }) => {
  await openReviewWithPending(preview, 2, 'scenario=granted,android');
  await preview.press('Delete all');
  await preview.press('Cancel');

  await expect(preview.getByLabel('button', 'Delete all')).toBeEnabled();
  await expect(preview.getTiles()).toHaveCount(2);
});

test('a long press selects photos for rescue', async ({ preview }) => {
  await openReviewWithPending(preview, 3);
  await preview.longPress(preview.getTiles().first());
  await preview.getTiles('checkbox').nth(1).click();
  await preview.press('Rescue (2)');

  await expect(preview.getTiles()).toHaveCount(1);
});

test('"Rescue" after a paging drag rescues the visible photo', async ({ preview, page }) => {
  await openReviewWithPending(preview, 2);
  const firstTileLabel = await preview.getTiles().first().getAttribute('aria-label');
  await preview.getTiles().first().click();
  await preview.waitForLoading();
  await preview.startDrag(page.locator('#root'), 'left', 0.7);
  await preview.releaseDrag();
  await expect(page.getByText(/2 of 2/)).toBeVisible();
  await preview.press('Rescue');
  await preview.goBack();

  await expect(preview.getTiles()).toHaveAttribute('aria-label', firstTileLabel ?? '');
});
