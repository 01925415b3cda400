import { screen, within } from '@testing-library/react-native';

import { createLibrary, createMetadataAt } from '../../../../testing/factories';
import {
  openDeckBuilder,
  openOrderedDeck,
  openShuffle,
  pressButton,
  toggleSwitch,
} from '../../../../testing/screens/actions';
import { swipe } from '../../../../testing/screens/gestures';
import { setImageResponse } from '../../../../testing/screens/imageMock';
import {
  getButton,
  getHeading,
  getTopCard,
  getTopCardId,
  getTopCardImage,
  queryHeading,
} from '../../../../testing/screens/queries';
import { renderApp } from '../../../../testing/screens/renderApp';
import { advanceTime } from '../../../../testing/screens/timers';
import { openNewDeck, swipeTopCard } from '../../../../testing/swipeHelpers';

const IMAGE_LOAD_TIMEOUT_MS = 15_000;
const LOAD_ERROR = "Couldn't load this photo";

describe('a card whose image is loading', () => {
  beforeEach(async () => {
    setImageResponse('none');
    await renderApp();
    await openOrderedDeck();
  });

  it('refuses a left swipe', async () => {
    await swipe('left');

    expect(getTopCardId()).toBe('asset-0');
  });

  it('refuses the "Let go" button', async () => {
    await pressButton('Let go');

    expect(getTopCardId()).toBe('asset-0');
  });

  it('takes a right swipe', async () => {
    await swipe('right');

    expect(getTopCardId()).toBe('asset-1');
  });

  it('reports a failure after the timeout', async () => {
    expect(screen.queryByText(LOAD_ERROR)).toBeNull();

    await advanceTime(IMAGE_LOAD_TIMEOUT_MS);

    expect(screen.getByText(LOAD_ERROR)).toBeOnTheScreen();
  });
});

describe('a card whose image failed', () => {
  beforeEach(async () => {
    setImageResponse('error');
    await renderApp();
    await openOrderedDeck();
  });

  it('loads again after "Try again"', async () => {
    setImageResponse('load');

    await pressButton('Try again');

    expect(screen.queryByText(LOAD_ERROR)).toBeNull();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('offers "Skip"', async () => {
    await pressButton('Skip');

    expect(getTopCardId()).toBe('asset-1');
  });

  it('takes a left swipe', async () => {
    await swipe('left');

    expect(getButton('Review, 1 waiting')).toBeOnTheScreen();
  });
});

it('calls a video a video when its poster times out', async () => {
  await renderApp({ assets: createLibrary(1, () => ({ mediaType: 'video' })) });
  await openOrderedDeck();

  await advanceTime(IMAGE_LOAD_TIMEOUT_MS);

  expect(screen.getByText("Couldn't load this video")).toBeOnTheScreen();
});

describe('the details of a card', () => {
  async function openDeckWithSwipedPhotos(): Promise<void> {
    await openDeckBuilder();
    await toggleSwitch('Include already-swiped photos');
    await pressButton('Start');
  }

  it('include the date taken and the position', async () => {
    await renderApp();

    await openOrderedDeck();

    expect(screen.getByText('1 January 2019')).toBeOnTheScreen();
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('mark only a favourite as one', async () => {
    await renderApp({ assets: createLibrary(2, (index) => ({ isFavorite: index === 0 })) });
    await openOrderedDeck();
    expect(getTopCardImage()).toHaveAccessibleName(/Favourite/);

    await swipe('right');

    expect(getTopCardImage()).not.toHaveAccessibleName(/Favourite/);
  });

  it.each([
    { direction: 'right', badge: 'Kept before' },
    { direction: 'left', badge: 'To let go' },
  ] as const)('read "$badge" after an earlier $direction swipe', async ({ direction, badge }) => {
    await renderApp({
      seedHistory: (store) => {
        openNewDeck(store);
        swipeTopCard(store, direction);
      },
    });

    await openDeckWithSwipedPhotos();

    expect(getTopCardImage()).toHaveAccessibleName(new RegExp(badge));
    expect(
      within(getTopCard()).getByText(badge, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('include the size in "Biggest first"', async () => {
    await renderApp();

    await openOrderedDeck();

    expect(getTopCardImage()).toHaveAccessibleName(/about 3 MB/);
  });
});

describe('the gesture guide', () => {
  it('covers the first deck', async () => {
    await renderApp({ settings: { onboardingDone: false } });

    await openShuffle();

    expect(getHeading('Four ways to swipe')).toBeOnTheScreen();
  });

  it('does not return after it is closed, even after a restart', async () => {
    const app = await renderApp({ settings: { onboardingDone: false } });
    await openShuffle();
    await pressButton('Got it');

    await app.restart();
    await openShuffle();

    expect(queryHeading('Four ways to swipe')).toBeNull();
  });
});

describe('a library change while a deck is open', () => {
  it('leaves the top card when an older photo is added', async () => {
    const app = await renderApp();
    await openOrderedDeck();

    await app.changeLibrary(() =>
      app.photoLibrary.device.addAssets([createMetadataAt('2010-01-01T12:00')]),
    );

    expect(getTopCardId()).toBe('asset-0');
    expect(screen.getByText('1 of 11')).toBeOnTheScreen();
  });

  it('passes over a photo that was deleted', async () => {
    const app = await renderApp();
    await openOrderedDeck();

    await app.changeLibrary(() => app.photoLibrary.device.removeAssets(['asset-1']));
    await swipe('right');

    expect(getTopCardId()).toBe('asset-2');
  });
});
