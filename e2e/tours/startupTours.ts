import { expect } from '@playwright/test';

import { getCollectionKey, VERSION_KEY } from '../../src/store/persistence/storageFormat';
import type { Preview } from '../support/Preview';
import type { Tour } from './Tour';

async function reloadWithStoredValue(preview: Preview, key: string, json: string): Promise<void> {
  const entry: [string, string] = [key, json];
  await preview.page.evaluate((stored) => window.preview.storage.multiSet([stored]), entry);
  await preview.reload();
}

export const STARTUP_TOURS: Record<string, Tour> = {
  async permission(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=android');
    await preview.waitForText(t('permission.title'));
    await capture('permission-first-launch');
    await preview.press(t('permission.allow'));
    await preview.press("Don't allow");
    await preview.waitForText(t('permission.denied'));
    await capture('permission-denied');
    await preview.press(t('permission.allow'));
    await preview.press("Don't allow");
    await expect(preview.getByLabel('button', t('permission.allow'))).toBeHidden();
    await capture('permission-blocked');
  },

  async storageErrors(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=storage-read-failure');
    await preview.waitForText(t('error.readFailedTitle'));
    await capture('storage-read-error');
    await preview.open('scenario=granted,storage-write-failure');
    await preview.openTab('settings');
    await preview.press(t('settings.haptics'), 'switch');
    await preview.waitForText(t('notice.storageWriteFailed'));
    await capture('storage-write-failure-toast');
    await preview.open();
    await preview.waitForText(t('home.title'));
    await reloadWithStoredValue(preview, getCollectionKey('decks'), '{');
    await preview.waitForText(t('error.unreadableTitle'));
    await capture('storage-unreadable-dialog');
    await reloadWithStoredValue(preview, VERSION_KEY, '999');
    await preview.waitForText(t('error.newerFormatTitle'));
    await capture('storage-newer-format');
  },

  async renderError(preview, capture) {
    const { t } = preview;
    await preview.open();
    await preview.waitForText(t('home.title'));
    await preview.waitForLoading();
    await preview.page.evaluate(() => {
      // React logs the error that the boundary catches.
      console.error = () => {};
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined });
    });
    await preview.press(t('stats.title'));
    await preview.waitForText(t('error.renderTitle'));
    await capture('render-error');
  },
};
