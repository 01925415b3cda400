import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';

import type { Preview } from '../support/Preview';
import type { Tour } from './Tour';

const SHOT_INTERVAL_MS = 2000;

/** Reduces the library to one photo for each of `creationTimes`. */
async function openWithPhotos(preview: Preview, creationTimes: (number | null)[]): Promise<void> {
  await preview.open();
  await preview.page.evaluate((times) => {
    const { device } = window.preview.photoLibrary;
    const assets = device.getAssets();
    const photos = assets
      .filter(({ mediaType, subtype, width }) => mediaType === 'photo' && !subtype && width > 0)
      .slice(0, times.length);
    device.removeAssets(assets.filter((asset) => !photos.includes(asset)).map(({ id }) => id));
    photos.forEach(({ id }, index) => {
      device.updateAsset(id, { creationTime: times[index], modificationTime: null });
    });
  }, creationTimes);
  await preview.waitForText(preview.t('home.stillToSee', { total: creationTimes.length }));
}

export const SMALL_LIBRARY_TOURS: Record<string, Tour> = {
  async undatedPhoto(preview, capture) {
    const { t } = preview;
    await openWithPhotos(preview, [null]);
    await preview.press(t('timeline.title'));
    await capture('timeline-empty');
    await preview.goBack();
    await preview.startShuffle();
    await preview.closeGestureGuide();
    await capture('swipe-undated');
    await preview.press(t('swipe.right'));
    await preview.press(t('finished.backHome'));
    await capture('home-all-seen');
    await preview.press(t('deckName.sizeDescending'));
    await preview.waitForText(t('finished.title'));
    await capture('deck-nothing-left');
  },

  async oneBurst(preview, capture) {
    const { t } = preview;
    const startTime = subDays(subYears(Date.now(), 1), 1).setHours(12, 0);
    await openWithPhotos(
      preview,
      Array.from({ length: 5 }, (_, index) => startTime + index * SHOT_INTERVAL_MS),
    );
    await preview.page.getByText(t('deckName.week')).scrollIntoViewIfNeeded();
    await capture('home-this-week');
    await preview.startShuffle();
    await preview.closeGestureGuide();
    for (const direction of ['left', 'up', 'right', 'right', 'right'] as const) {
      await preview.swipe(direction);
    }
    await capture('deck-finished');
    await preview.press(t('swipe.undo'));
    await preview.press(t('swipe.more'));
    await preview.press(t('common.seeThisDay'));
    await capture('same-day-decided');
    await preview.press(t('sameDay.compare'));
    await capture('burst-comparison-decided');
    await preview.goBack();
    await preview.page.evaluate(() => {
      const { device } = window.preview.photoLibrary;
      device.removeAssets(device.getAssets().map(({ id }) => id));
    });
    await preview.waitForText(t('sameDay.emptyTitle'));
    await capture('same-day-empty');
  },
};
