import { expect } from '@playwright/test';

import { openWithHistory } from '../support/seedHistory';
import type { Tour } from './Tour';

export const TAB_TOURS: Record<string, Tour> = {
  async home(preview, capture) {
    const { t, page } = preview;
    await openWithHistory(preview);
    await capture('home');
    await preview.getByLabel('button', t('category.screenshot')).scrollIntoViewIfNeeded();
    await capture('home-bottom');
    await preview.press(t('stats.title'));
    await capture('stats');
    await preview.goBack();
    await preview.press(t('timeline.title'));
    await capture('timeline');
    await preview.goBack();
    await preview.press(t('home.seeAll'));
    await capture('saved-decks');
    await preview.press(t('savedDecks.options'));
    await capture('deck-options-dialog');
    await preview.press(t('savedDecks.rename'));
    await capture('deck-rename-dialog');
    await preview.press(t('common.cancel'));
    await preview.press(t('savedDecks.options'));
    await preview.press(t('savedDecks.delete'));
    await capture('deck-delete-dialog');
    await preview.press(t('common.cancel'));
    await page.getByRole('button', { name: t('albums.missing') }).click();
    await capture('swipe-album-missing');
  },

  async builder(preview, capture) {
    const { t, page } = preview;
    await openWithHistory(preview);
    await preview.press(t('builder.title'));
    await capture('builder');
    await preview.press(t('builder.range'), 'radio');
    await preview.press(t('builder.year'), 'radio');
    await capture('builder-year');
    await preview.press('2005', 'radio');
    await capture('builder-no-match');
    await preview.press(t('builder.birthdayMonth'), 'radio');
    await capture('builder-month');
    await preview.press(t('builder.customDates'), 'radio');
    await preview.getByLabel('button', t('builder.from')).scrollIntoViewIfNeeded();
    await capture('builder-custom-dates');
    await preview.press(t('builder.album'), 'radio');
    await capture('builder-categories');
    await page.mouse.wheel(0, 2000);
    await capture('builder-albums');
    await preview.press(t('category.screenshot'));
    await page.getByRole('textbox').fill('Receipts 🧾');
    await capture('builder-category-picked');
    await preview.goBack();
    await capture('builder-discard-dialog');
  },

  async review(preview, capture) {
    const { t, page } = preview;
    await openWithHistory(preview);
    await preview.openTab('review');
    await capture('review');
    await preview.getTiles().first().click();
    await capture('viewer-pending');
    await preview.press(t('review.rescue'));
    await preview.goBack();
    await capture('review-rescued-toast');
    await expect(page.getByRole('alert')).toBeHidden();
    await preview.longPress(preview.getTiles().first());
    await preview.getTiles('checkbox').nth(2).click();
    await capture('review-selection');
    await preview.press(t('review.stopSelecting'));
    await preview.press(t('review.deleteAll'));
    await capture('review-warning-dialog');
    await page.getByRole('dialog').getByRole('button').first().click();
    await preview.press('Delete');
    await expect(page.getByText(t('review.deletedRecoverably'))).toBeVisible();
    await capture('review-deleted-dialog');
    await preview.press(t('common.done'));
    await page.evaluate(() => window.preview.photoLibrary.operations.deleteAssets.setFailing(true));
    await preview.press(t('review.deleteAll'));
    await preview.press(t('review.deleteAnyway', { total: 1 }));
    await expect(page.getByText(t('review.failedTitle'))).toBeVisible();
    await capture('review-failure-dialog');
  },

  async favoritesAndSettings(preview, capture) {
    const { t, page } = preview;
    await openWithHistory(preview);
    await preview.openTab('favorites');
    await capture('favorites');
    await preview.getTiles().first().click();
    await capture('viewer-favorite');
    await preview.goBack();
    await preview.openTab('settings');
    await capture('settings');
    await preview.press(t('settings.language'));
    await capture('settings-language-dialog');
    await preview.press(t('common.cancel'));
    await preview.press(t('settings.reset'));
    await capture('settings-reset-dialog');
    await preview.press(t('common.cancel'));
    await preview.press(t('exclusions.title'));
    await capture('exclusions-empty');
    await preview.press(t('exclusions.addRange'));
    await capture('exclusions-range');
    await preview.press(t('exclusions.confirmRange'));
    await preview.press(t('exclusions.addAlbum'));
    await capture('exclusions-albums');
    await page.getByRole('button', { name: /\d/ }).first().click();
    await capture('exclusions');
  },
};
