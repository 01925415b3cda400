import { screen } from '@testing-library/react-native';

import { createLibrary, createMetadata } from '../../../../testing/factories';
import { openShuffle, openTab, pressButton } from '../../../../testing/screens/actions';
import { swipe } from '../../../../testing/screens/gestures';
import {
  getButton,
  getHeading,
  getImageIds,
  getLabels,
  getStat,
  getTopCardImage,
  queryButton,
  queryHeading,
} from '../../../../testing/screens/queries';
import {
  createAppServices,
  renderApp,
  renderAppWithServices,
} from '../../../../testing/screens/renderApp';
import { finishAnimations, flushUpdates } from '../../../../testing/screens/timers';

describe('Home before indexing ends', () => {
  let releaseRead: () => void;

  beforeEach(async () => {
    const services = await createAppServices({ pendingAssetCount: 2 });
    releaseRead = services.photoLibrary.operations.getAllAssets.hold();
    await renderAppWithServices(services);
  });

  it('shows covers', () => {
    expect(getImageIds(getButton(/^Random Shuffle/))).toHaveLength(3);
  });

  it('shows the stored count', () => {
    expect(getStat('Swiped: 2')).toBeOnTheScreen();
  });

  it('marks a count that needs the index as loading', () => {
    expect(getStat('To let go: Loading')).toBeOnTheScreen();
  });

  it('opens another tab', async () => {
    await openTab('Settings');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  it('does not call Review empty', async () => {
    await openTab('Review');

    expect(queryHeading('Nothing waiting for removal.')).toBeNull();
    expect(screen.getAllByRole('progressbar')).not.toHaveLength(0);
  });

  it('opens the shuffle, whose cards arrive with the index', async () => {
    await openShuffle();
    expect(getButton('Keep')).toBeDisabled();

    releaseRead();
    await flushUpdates();

    expect(screen.getByText('1 of 8')).toBeOnTheScreen();
    expect(getButton('Keep')).toBeEnabled();
  });
});

describe('an empty library', () => {
  it('says so and hides the decks', async () => {
    await renderApp({ assets: [] });

    expect(getHeading('No photos on this device')).toBeOnTheScreen();
    expect(queryButton(/^(Random Shuffle|Custom Deck)/)).toBeNull();
  });

  it('gives way to the decks when a photo is added', async () => {
    const app = await renderApp({ assets: [] });

    await app.changeLibrary(() => app.photoLibrary.device.addAssets(createLibrary(1)));

    expect(getButton(/^Random Shuffle, 1 still to see/)).toBeOnTheScreen();
  });
});

describe('a failed library read', () => {
  it('recovers from the first read after "Try again"', async () => {
    const services = await createAppServices();
    services.photoLibrary.operations.getAllAssets.failNext();
    await renderAppWithServices(services);
    expect(getHeading("Couldn't read your photos")).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getButton(/^Random Shuffle, 10 still to see/)).toBeOnTheScreen();
  });

  it('keeps the decks under a banner when a refresh fails', async () => {
    const app = await renderApp();
    app.photoLibrary.operations.getAllAssets.failNext();

    await app.returnToForeground();

    expect(getButton("Couldn't read your photos, Try again")).toBeOnTheScreen();
    expect(getButton(/^Random Shuffle, 10 still to see/)).toBeOnTheScreen();
  });
});

describe('a finished shuffle', () => {
  it('offers every photo again', async () => {
    await renderApp({ assets: createLibrary(2), pendingAssetCount: 2 });

    await pressButton("Random Shuffle, You've seen them all, Swipe again");

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });
});

describe('"Free up space"', () => {
  beforeEach(() =>
    renderApp({
      assets: [
        createMetadata({ id: 'photo' }),
        createMetadata({ id: 'screenshot', subtype: 'screenshot', width: 1000, height: 2500 }),
        createMetadata({ id: 'video', mediaType: 'video', durationMs: 5000 }),
      ],
    }),
  );

  it('gives each deck its count and size', () => {
    expect(getLabels(screen.getAllByRole('button', { name: /about/ }))).toEqual([
      'Biggest first, 3 left · about 40 MB',
      'Videos, 1 left · about 36 MB',
      'Screenshots, 1 left · about 1 MB',
    ]);
  });

  it('starts "Biggest first" with the largest asset', async () => {
    await pressButton(/^Biggest first/);

    expect(getTopCardImage()).toHaveAccessibleName(/^Video/);
  });

  it('says when a deck has nothing left', async () => {
    await pressButton(/^Screenshots/);
    await swipe('right');
    await finishAnimations();

    await pressButton('Back home');

    expect(getButton('Screenshots, Nothing left to swipe')).toBeOnTheScreen();
  });

  it('adds no deck to the saved ones', async () => {
    await pressButton(/^Screenshots/, 'Back');

    expect(queryHeading('Recent decks')).toBeNull();
  });
});
