import { screen } from '@testing-library/react-native';

import { createLibrary } from '../../../../testing/factories';
import { openOrderedDeck, openTab, press, pressButton } from '../../../../testing/screens/actions';
import { swipe } from '../../../../testing/screens/gestures';
import {
  getButton,
  getHeading,
  getTile,
  getTileIds,
  queryButton,
  queryHeading,
} from '../../../../testing/screens/queries';
import { PLATFORM, renderApp, type TestApp } from '../../../../testing/screens/renderApp';
import { advanceTime } from '../../../../testing/screens/timers';

const WRITE_ERROR = "Couldn't update favourite in Photos";
const SYNC_BANNER = '1 change is not in your gallery yet, Sync now';
const TOAST_DURATION_MS = 5000;

async function returnToFavorites(): Promise<void> {
  await pressButton('Back');
  await openTab('Favourites');
}

describe('Favourites', () => {
  const assets = createLibrary(3, (index) => ({ isFavorite: index !== 1 }));

  it('says how to add one when there is none', async () => {
    await renderApp();

    await openTab('Favourites');

    expect(screen.getByText('Swipe up on a photo to favourite it.')).toBeOnTheScreen();
  });

  it("lists the gallery's favourites, newest first", async () => {
    await renderApp({ assets });

    await openTab('Favourites');

    expect(getTileIds()).toEqual(['asset-2', 'asset-0']);
  });

  it('drops a photo that is unfavourited in the full view', async () => {
    await renderApp({ assets });
    await openTab('Favourites');

    await press(getTile('asset-0'));
    await pressButton('Unfavourite', 'Back');

    expect(getTileIds()).toEqual(['asset-2']);
  });

  it('follows a change made in the gallery', async () => {
    const app = await renderApp({ assets });
    await openTab('Favourites');

    await app.returnToForeground(() => app.photoLibrary.device.setFavorite(['asset-1'], true));

    expect(getTileIds()).toEqual(['asset-2', 'asset-1', 'asset-0']);
  });
});

describe('a failed favourite write', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderApp();
    app.photoLibrary.operations.setFavorite.failNext();
    await openOrderedDeck();
    await swipe('up');
  });

  it('shows a toast for a while', async () => {
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();

    await advanceTime(TOAST_DURATION_MS);

    expect(screen.queryByText(WRITE_ERROR)).toBeNull();
  });

  it('lists the photo under the sync banner', async () => {
    await returnToFavorites();

    expect(getTileIds()).toEqual(['asset-0']);
    expect(getButton(SYNC_BANNER)).toBeOnTheScreen();
  });

  it('is retried from the sync banner', async () => {
    await returnToFavorites();

    await pressButton(SYNC_BANNER);

    expect(app.photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0']);
    expect(queryButton(SYNC_BANNER)).toBeNull();
  });

  it('is retried at the next return to the foreground', async () => {
    await app.returnToForeground();

    expect(app.photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0']);
  });
});

describe('the first favourite', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderApp({ settings: { hasSeenFavoritePromptNotice: false } });
    await openOrderedDeck();
    await swipe('up');
  });

  if (PLATFORM === 'android') {
    it('explains the system prompt before it appears', () => {
      expect(getHeading('Android will ask first')).toBeOnTheScreen();
      expect(app.photoLibrary.prompts.favorite.requests).toEqual([]);
    });

    it('is the only one that is explained', async () => {
      await pressButton('Got it');

      await swipe('up');

      expect(app.photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0', 'asset-1']);
    });

    it('waits under the sync banner when the prompt is refused', async () => {
      app.photoLibrary.prompts.favorite.setResponse('deny');

      await pressButton('Got it');
      await returnToFavorites();

      expect(getButton(SYNC_BANNER)).toBeOnTheScreen();
    });
  } else {
    it('is written without an explanation', () => {
      expect(queryHeading('Android will ask first')).toBeNull();
      expect(app.photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0']);
    });
  }
});
