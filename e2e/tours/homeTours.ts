import { openWithHistory } from '../support/seedHistory';
import type { Tour } from './Tour';

const LONGEST_DECK_NAME = 'Summer by the lake with all the family 🏖️';

export const HOME_TOURS: Record<string, Tour> = {
  async home(preview, capture) {
    const { t } = preview;
    await openWithHistory(preview);
    await capture('home');
    await preview.scrollToEnd();
    await capture('home-bottom');
    await preview.press(t('stats.title'));
    await capture('stats');
    await preview.scrollToEnd();
    await capture('stats-bottom');
    await preview.goBack();
    await preview.press(t('timeline.title'));
    await capture('timeline');
  },

  async savedDecks(preview, capture) {
    const { t, page } = preview;
    await openWithHistory(preview);
    await preview.press(t('home.seeAll'));
    await capture('saved-decks');
    await preview.press(t('savedDecks.options'));
    await capture('deck-options-dialog');
    await preview.press(t('savedDecks.rename'));
    await page.getByRole('textbox').fill(LONGEST_DECK_NAME);
    await capture('deck-rename-dialog');
    await preview.press(t('savedDecks.save'));
    await capture('saved-decks-long-name');
    await preview.press(t('savedDecks.options'));
    await preview.press(t('savedDecks.delete'));
    await capture('deck-delete-dialog');
    await preview.press(t('common.cancel'));
    await page.getByRole('button', { name: t('albums.missing') }).click();
    await capture('swipe-album-missing');
    await preview.goBack();
    while ((await preview.getByLabel('button', t('savedDecks.options')).count()) > 0) {
      await preview.press(t('savedDecks.options'));
      await preview.press(t('savedDecks.delete'));
      await preview.press(t('savedDecks.delete'));
    }
    await preview.waitForText(t('savedDecks.emptyTitle'));
    await capture('saved-decks-empty');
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
    await preview.scrollToEnd();
    await capture('builder-albums');
    await preview.press(t('category.screenshot'));
    await page.getByRole('textbox').fill('Receipts 🧾');
    await preview.scrollToEnd();
    await capture('builder-category-picked');
    await preview.goBack();
    await capture('builder-discard-dialog');
  },
};
