import { SWIPE_DIRECTIONS } from '../../src/domain/swipe';
import { openWithHistory } from '../support/seedHistory';
import type { Tour } from './Tour';

export const SWIPE_TOURS: Record<string, Tour> = {
  async swipe(preview, capture) {
    const { t } = preview;
    await preview.open('scenario=granted,android');
    await preview.press(t('builder.title'));
    await preview.press(t('deckName.recent'), 'radio');
    await preview.press(t('common.start'));
    await preview.waitForText(t('swipe.guideTitle'));
    await capture('swipe-guide');
    await preview.closeGestureGuide();
    await capture('swipe-card');
    for (const direction of SWIPE_DIRECTIONS) {
      await preview.startDrag(preview.getTopCard(), direction, 0.42);
      await capture(`swipe-drag-${direction}`);
      await preview.sendTouch('touchCancel', []);
      await preview.waitForAnimations();
    }
    await preview.press(t('swipe.more'));
    await capture('swipe-menu');
    await preview.press(t('swipe.fullView'));
    await capture('viewer-card');
    await preview.goBack();
    await preview.swipe('up');
    await capture('favorite-prompt-dialog');
    await preview.press(t('common.gotIt'));
    await preview.press('Deny');
    await preview.goBack();
    await preview.openTab('favorites');
    await capture('favorites-unsynced');
  },

  async favoriteFailure(preview, capture) {
    const { t } = preview;
    await openWithHistory(preview, 'granted,favorite-write-failure');
    await preview.startShuffle();
    await preview.swipe('up');
    await preview.waitForText(t('notice.favoriteWriteFailed'));
    await capture('swipe-favorite-failure-toast');
  },

  async unreadableImages(preview, capture) {
    const { t, page } = preview;
    await page.route('**/media/**/*.jpg', (route) => route.fulfill({ body: 'not an image' }));
    await openWithHistory(preview);
    await preview.startShuffle();
    await capture('swipe-image-error');
    await preview.goBack();
    await preview.openTab('review');
    await capture('review-image-errors');
    await preview.getByLabel('button', t('asset.photo')).first().click();
    await preview.waitForText(t('asset.photoLoadFailed'));
    await capture('viewer-image-error');
  },

  async anniversary(preview, capture) {
    const { t, page } = preview;
    await openWithHistory(preview);
    const allYearsButton = page.getByRole('button', {
      name: new RegExp(`, ${t('home.allYears')},`),
    });
    // A library from PHOTO_DIRECTORY may have no anniversary.
    if ((await allYearsButton.count()) === 0) return;
    await allYearsButton.click();
    await preview.swipe('left');
    await preview.waitForCard();
    await capture('swipe-anniversary');
    await preview.press(t('swipe.more'));
    await preview.press(t('swipe.skip'));
    while (await preview.getTopCard().isVisible()) await preview.press(t('swipe.right'));
    await capture('deck-finished-skipped');
  },

  async video(preview, capture) {
    const { t, page } = preview;
    await openWithHistory(preview);
    await preview.press(t('deckName.sizeDescending'));
    await preview.waitForCard();
    await capture('swipe-biggest-first');
    // A library from PHOTO_DIRECTORY has no videos.
    if (!(await preview.getByLabel('button', t('asset.play')).isVisible())) return;
    await preview.press(t('asset.play'));
    await capture('viewer-video');
    await page.locator('video').dispatchEvent('error');
    await preview.waitForText(t('asset.playbackFailed'));
    await capture('viewer-video-error');
  },

  async sameDay(preview, capture) {
    const { t, page } = preview;
    await openWithHistory(preview);
    const yearButtons = page.getByRole('button', {
      name: new RegExp(`^${t('deckName.day')}, \\d`),
    });
    for (const yearButton of await yearButtons.all()) {
      await yearButton.click();
      await preview.press(t('swipe.more'));
      await preview.press(t('common.seeThisDay'));
      await preview.getTiles().first().waitFor();
      if (await preview.getByLabel('button', t('sameDay.compare')).first().isVisible()) {
        await capture('same-day');
        await preview.press(t('sameDay.compare'));
        await preview.getTiles('checkbox').nth(1).click();
        await capture('burst-comparison');
        return;
      }
      await preview.goBack();
      await preview.goBack();
    }
  },
};
