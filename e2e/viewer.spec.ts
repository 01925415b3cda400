import { expect } from '@playwright/test';

import type { Preview } from './support/Preview';
import { test } from './support/test';

const VIEWPORT_WIDTH = 390;
const DOUBLE_TAP_SCALE = 4;
const CENTER = { x: VIEWPORT_WIDTH / 2, y: 400 };

async function openFirstCard(preview: Preview, deckType: string) {
  await preview.open();
  await preview.press('Custom Deck');
  await preview.press(deckType, 'radio');
  await preview.press('Start');
  await preview.closeGestureGuide();
}

async function openPhotoViewer(preview: Preview) {
  await openFirstCard(preview, 'Recent');
  await preview.page.touchscreen.tap(CENTER.x, CENTER.y);
  await expect(preview.getByLabel('button', 'See this day')).toBeVisible();
  await preview.waitForLoading();
}

function getImageBox(preview: Preview) {
  return preview.getBox(preview.page.getByTestId('currentPage').locator('img').first());
}

async function getImageWidth(preview: Preview) {
  return (await getImageBox(preview)).width;
}

/** Sent without waiting in between, so that a slow machine cannot turn it into two single taps. */
async function sendDoubleTap(preview: Preview) {
  await Promise.all([
    preview.sendTouch('touchStart', [CENTER]),
    preview.sendTouch('touchEnd', []),
    preview.sendTouch('touchStart', [CENTER]),
    preview.sendTouch('touchEnd', []),
  ]);
}

test('a double tap zooms the photo', async ({ preview }) => {
  await openPhotoViewer(preview);
  await sendDoubleTap(preview);

  await expect.poll(() => getImageWidth(preview)).toBeCloseTo(VIEWPORT_WIDTH * DOUBLE_TAP_SCALE, 0);
});

test('a drag pans a zoomed photo instead of paging', async ({ preview, page }) => {
  await openPhotoViewer(preview);
  await sendDoubleTap(preview);
  await expect.poll(() => getImageWidth(preview)).toBeCloseTo(VIEWPORT_WIDTH * DOUBLE_TAP_SCALE, 0);
  const { x } = await getImageBox(preview);
  await preview.startDrag(page.locator('#root'), 'left', 0.7);
  await preview.releaseDrag();

  expect((await getImageBox(preview)).x).toBeLessThan(x - 100);
  await expect(preview.getByLabel('button', 'Previous')).toBeDisabled();
});

test('a pinch leaves the photo zoomed', async ({ preview }) => {
  await openPhotoViewer(preview);
  const getTouchPoints = (distance: number) => [
    { x: CENTER.x - distance, y: CENTER.y },
    { x: CENTER.x + distance, y: CENTER.y },
  ];
  await preview.sendTouch('touchStart', getTouchPoints(30));
  for (let distance = 40; distance <= 150; distance += 10) {
    await preview.sendTouch('touchMove', getTouchPoints(distance));
  }
  await preview.sendTouch('touchEnd', []);
  await preview.waitForAnimations();

  expect(await getImageWidth(preview)).toBeGreaterThan(VIEWPORT_WIDTH * 2);
});

test("a card's play button plays its video", async ({ preview, page }) => {
  await openFirstCard(preview, 'Biggest first');
  await preview.press('Play video');

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});
