import { expect } from '@playwright/test';

import type { Preview } from '../support/Preview';
import { openWithHistory } from '../support/seedHistory';
import type { Tour } from './Tour';

async function openExclusionAlbumPicker(preview: Preview): Promise<void> {
  await preview.openTab('settings');
  await preview.press(preview.t('exclusions.title'));
  await preview.press(preview.t('exclusions.addAlbum'));
}

export const LIBRARY_STATE_TOURS: Record<string, Tour> = {
  async loading(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=granted,slow');
    await preview.holdOperation('getAllAssets');
    await expect(preview.getByLabel('button', t('deckName.shuffle')).locator('img')).toHaveCount(3);
    await capture('home-loading');
    await preview.openTab('review');
    await capture('review-loading');
    await preview.openTab('favorites');
    await capture('favorites-loading');
    await preview.openTab('home');
    await preview.press(t('stats.title'));
    await capture('stats-loading');
    await preview.goBack();
    await preview.press(t('timeline.title'));
    await capture('timeline-loading');
    await preview.goBack();
    await preview.press(t('builder.title'));
    await capture('builder-loading');
    await preview.holdOperation('getAlbums');
    await preview.press(t('builder.album'), 'radio');
    await preview.scrollToEnd();
    await capture('builder-albums-loading');
    await preview.goBack();
    await preview.press(t('deckName.shuffle'));
    await capture('swipe-loading');
  },

  async empty(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=granted,empty');
    await preview.waitForText(t('library.emptyTitle'));
    await capture('home-empty');
    await preview.press(t('stats.title'));
    await capture('stats-empty');
    await preview.goBack();
    await preview.openTab('review');
    await capture('review-empty');
    await preview.openTab('favorites');
    await capture('favorites-empty');
    await openExclusionAlbumPicker(preview);
    await preview.waitForText(t('albums.none'));
    await capture('exclusions-albums-empty');
  },

  async limited(preview, capture) {
    const { t, page } = preview;
    await preview.open('scenario=limited-empty');
    await preview.waitForText(t('library.limitedEmptyTitle'));
    await capture('home-limited-empty');
    await preview.open('scenario=limited');
    await preview.waitForText(t('library.limitedTitle'));
    await preview.waitForLoading();
    await capture('home-limited');
    await preview.press(t('timeline.title'));
    await capture('timeline-limited');
    await preview.goBack();
    await preview.press(t('builder.title'));
    await preview.press(t('builder.album'), 'radio');
    await page.getByText(t('albums.restricted')).scrollIntoViewIfNeeded();
    await capture('builder-limited');
    await preview.goBack();
    await preview.openTab('review');
    await capture('review-limited');
    await preview.openTab('settings');
    await preview.scrollToEnd();
    await capture('settings-limited');
    await openWithHistory(preview, 'limited');
    await page
      .getByRole('button', { name: t('albums.restricted') })
      .first()
      .click();
    await capture('swipe-album-limited');
  },

  async readError(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=granted,read-failure');
    await preview.waitForText(t('library.readFailed'));
    await capture('home-read-error');
    await preview.openTab('review');
    await capture('review-read-error');
  },

  async albumListError(preview, capture) {
    const { t } = preview;
    await preview.open();
    await preview.failOperation('getAlbums');
    await openExclusionAlbumPicker(preview);
    await preview.waitForText(t('albums.failed'));
    await capture('exclusions-albums-error');
  },

  async excludedAlbumError(preview, capture) {
    const { t, page } = preview;
    await preview.open();
    await openExclusionAlbumPicker(preview);
    await page.getByRole('button', { name: /\d/ }).first().click();
    await preview.goBack();
    await preview.openTab('home');
    await preview.failOperation('getAlbumAssetIds');
    await preview.returnToForeground();
    await preview.waitForText(t('common.tryAgain'));
    await capture('home-refresh-error');
    // Losing access drops the index, so the next failure has no older one to show.
    await preview.changePermission('blocked');
    await preview.waitForText(t('permission.title'));
    await preview.changePermission('full');
    await preview.waitForText(t('exclusions.readFailedText'));
    await capture('home-hidden-album-error');
  },
};
