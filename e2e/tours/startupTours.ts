import { expect } from '@playwright/test';

import { getCollectionKey, VERSION_KEY } from '../../src/store/persistence/storageFormat';
import type { Preview } from '../support/Preview';
import type { Tour } from './Tour';

async function reloadWithStoredValue(preview: Preview, key: string, json: string): Promise<void> {
  const entry: [string, string] = [key, json];
  await preview.page.evaluate((stored) => window.preview.storage.multiSet([stored]), entry);
  await preview.reload();
}

async function waitForText(preview: Preview, text: string): Promise<void> {
  await expect(preview.page.getByText(text).last()).toBeVisible();
}

export const STARTUP_TOURS: Record<string, Tour> = {
  async permission(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=android');
    await waitForText(preview, t('permission.title'));
    await capture('permission-first-launch');
    await preview.press(t('permission.allow'));
    await preview.press("Don't allow");
    await waitForText(preview, t('permission.denied'));
    await capture('permission-denied');
    await preview.press(t('permission.allow'));
    await preview.press("Don't allow");
    await expect(preview.getByLabel('button', t('permission.allow'))).toBeHidden();
    await capture('permission-blocked');
  },

  async loading(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=granted,slow');
    await preview.page.evaluate(
      () => void window.preview.photoLibrary.operations.getAllAssets.hold(),
    );
    await expect(preview.getByLabel('button', t('deckName.shuffle')).locator('img')).toHaveCount(3);
    await capture('home-loading');
    await preview.openTab('review');
    await capture('review-loading');
    await preview.openTab('home');
    await preview.press(t('deckName.shuffle'));
    await capture('swipe-loading');
  },

  async empty(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=granted,empty');
    await waitForText(preview, t('library.emptyTitle'));
    await capture('home-empty');
    await preview.press(t('stats.title'));
    await capture('stats-empty');
    await preview.goBack();
    await preview.openTab('review');
    await capture('review-empty');
    await preview.openTab('favorites');
    await capture('favorites-empty');
  },

  async limited(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=limited-empty');
    await waitForText(preview, t('library.limitedEmptyTitle'));
    await capture('home-limited-empty');
    await preview.open('scenario=limited');
    await waitForText(preview, t('library.limitedTitle'));
    await preview.waitForLoading();
    await capture('home-limited');
    await preview.press(t('builder.title'));
    await preview.press(t('builder.album'), 'radio');
    await preview.page.getByText(t('albums.restricted')).scrollIntoViewIfNeeded();
    await capture('builder-limited');
    await preview.goBack();
    await preview.openTab('settings');
    await preview.page.getByText(t('settings.privacyNote')).scrollIntoViewIfNeeded();
    await capture('settings-limited');
  },

  async errors(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=granted,read-failure');
    await waitForText(preview, t('library.readFailed'));
    await capture('home-read-error');
    await preview.open('scenario=storage-read-failure');
    await waitForText(preview, t('error.readFailedTitle'));
    await capture('storage-read-error');
    await preview.open();
    await waitForText(preview, t('home.title'));
    await reloadWithStoredValue(preview, getCollectionKey('decks'), '{');
    await waitForText(preview, t('error.unreadableTitle'));
    await capture('storage-unreadable-dialog');
    await reloadWithStoredValue(preview, VERSION_KEY, '999');
    await waitForText(preview, t('error.newerFormatTitle'));
    await capture('storage-newer-format');
  },
};
