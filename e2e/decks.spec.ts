import { expect } from '@playwright/test';

import { openWithHistory } from './support/seedHistory';
import { test } from './support/test';

const KEYBOARD_HEIGHT = 336;

test.beforeEach(({ preview }) => openWithHistory(preview));

test('a named album deck resumes from Home after a reload', async ({ preview, page }) => {
  await preview.press('Custom Deck');
  await preview.press('Album', 'radio');
  await preview.press('Seaside');
  await page.getByRole('textbox').fill('  Beach days ');
  await preview.press('Start');
  await preview.swipe('right');
  await preview.reload();
  await preview.press('Beach days');

  await expect(page.getByText(/^2 of /)).toBeVisible();
});

test('the name field stays in view when the keyboard shortens the screen', async ({
  preview,
  page,
}) => {
  await preview.press('Custom Deck');
  await preview.press('Date range', 'radio');
  await preview.press('Birthday month', 'radio');
  await page.getByRole('textbox').click();
  await page.setViewportSize({ width: 390, height: 844 - KEYBOARD_HEIGHT });

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
});

test('a year without photos disables "Start"', async ({ preview, page }) => {
  await preview.press('Custom Deck');
  await preview.press('Date range', 'radio');
  await preview.press('A year', 'radio');
  await preview.press('2005', 'radio');

  await expect(page.getByText('No photos match')).toBeVisible();
  await expect(preview.getByLabel('button', 'Start')).toBeDisabled();
});

test('a picked start date becomes the bound of a custom range', async ({ preview, page }) => {
  await preview.press('Custom Deck');
  await preview.press('Date range', 'radio');
  await preview.press('Custom dates', 'radio');
  await preview.press('From');
  await page.getByLabel('Date', { exact: true }).fill('2020-02-29');
  await preview.press('OK');

  await expect(preview.getByLabel('button', 'From, 29 February 2020')).toBeVisible();
});

test('a long press renames a saved deck', async ({ preview, page }) => {
  await preview.longPress(preview.getByLabel('button', 'Oldest first'));
  await preview.press('Rename');
  await page.getByRole('textbox').fill('Early years');
  await preview.press('Save');

  await expect(preview.getByLabel('button', 'Early years')).toBeVisible();
});

test('a Timeline month resumes where it was left', async ({ preview, page }) => {
  await preview.press('Timeline');
  const month = page.getByRole('button', { name: /, 0 of [3-9] swiped$/ }).first();
  const monthName = (await month.getAttribute('aria-label'))?.split(',')[0] ?? '';
  await month.click();
  await preview.swipe('right');
  await preview.goBack();
  await preview.press(monthName);

  await expect(page.getByText(/^2 of \d$/)).toBeVisible();
});

test('"Swipe again" restarts a finished deck', async ({ preview, page }) => {
  await preview.press('On this day');
  await preview.waitForCard();
  while (await preview.getTopCard().isVisible()) await preview.swipe('right');
  await preview.press('Swipe again');

  await expect(page.getByText(/^1 of \d+$/)).toBeVisible();
});

test('Favourites follows a change made in the gallery', async ({ preview, page }) => {
  await preview.openTab('favorites');
  await page.evaluate(() => {
    const { device } = window.preview.photoLibrary;
    device.setFavorite(device.getFavoriteAssetIds().slice(1), false);
  });

  await expect(preview.getTiles()).toHaveCount(1);
});

test('the chosen language survives a reload', async ({ preview }) => {
  await preview.openTab('settings');
  await preview.press('Language');
  await preview.press('Русский', 'radio');
  await expect(preview.getByLabel('tab', 'Настройки')).toBeVisible();
  await preview.reload();

  await expect(preview.getByLabel('tab', 'Главная')).toBeVisible();
});
