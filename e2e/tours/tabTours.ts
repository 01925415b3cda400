import { expect } from '@playwright/test';

import { openWithHistory } from '../support/seedHistory';
import type { Tour } from './Tour';

export const TAB_TOURS: Record<string, Tour> = {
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
    await preview.waitForText(t('review.deletedRecoverably'));
    await capture('review-deleted-dialog');
    await preview.press(t('common.done'));
    await preview.failOperation('deleteAssets');
    await preview.press(t('review.deleteAll'));
    await preview.press(t('review.deleteAnyway', { total: 1 }));
    await preview.waitForText(t('review.failedTitle'));
    await capture('review-failure-dialog');
  },

  async permanentDeletion(preview, capture) {
    const { t } = preview;
    await openWithHistory(preview, 'granted,android');
    await preview.openTab('review');
    await capture('review-android');
    await preview.holdOperation('getAllAssets');
    await preview.press(t('review.deleteAll'));
    await preview.waitForText(t('review.deleting'));
    await capture('review-deleting-dialog');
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
    await preview.press(t('settings.appearance'));
    await capture('settings-appearance-dialog');
    await preview.press(t('common.cancel'));
    await preview.press(t('settings.reset'));
    await capture('settings-reset-dialog');
    await preview.press(t('settings.resetConfirm'));
    await capture('settings-reset-toast');
    await expect(page.getByRole('alert')).toBeHidden();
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
