import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { createLibrary } from '../../../../testing/factories';
import {
  openOrderedDeck,
  openTab,
  performAccessibilityAction,
  press,
  pressButton,
} from '../../../../testing/screens/actions';
import { dragPage } from '../../../../testing/screens/gestures';
import { setImageResponse } from '../../../../testing/screens/imageMock';
import {
  getButton,
  getHeading,
  getTile,
  getTileIds,
  getTopCardImage,
} from '../../../../testing/screens/queries';
import { renderApp, type TestApp } from '../../../../testing/screens/renderApp';
import { failPlayback, getPlayingUris } from '../../../../testing/screens/videoMock';
import { letGoOldestAssets } from '../../../../testing/swipeHelpers';

/** Opens the newest of three favourites, `asset-2`. */
async function openFavoriteViewer(): Promise<TestApp> {
  const app = await renderApp({ assets: createLibrary(3, () => ({ isFavorite: true })) });
  await openTab('Favourites');
  await press(getTile('asset-2'));
  return app;
}

describe('the full view', () => {
  it('shows the date, filename, dimensions and size', async () => {
    await openFavoriteViewer();

    expect(getHeading('3 January 2019')).toBeOnTheScreen();
    expect(screen.getByText('asset-2.jpg')).toBeOnTheScreen();
    expect(screen.getByText('4000 × 3000 · about 3 MB')).toBeOnTheScreen();
  });

  it('opens from the screen reader action of a card', async () => {
    await renderApp();
    await openOrderedDeck();

    await performAccessibilityAction(getTopCardImage(), 'Open full view');

    expect(screen.getByText('asset-0.jpg')).toBeOnTheScreen();
  });

  it('disables paging beyond the ends of the list', async () => {
    await openFavoriteViewer();
    expect(getButton('Previous')).toBeDisabled();

    await pressButton('Next', 'Next');

    expect(getButton('Next')).toBeDisabled();
  });

  it('unfavourites one photo for a double tap', async () => {
    const { photoLibrary } = await openFavoriteViewer();

    await fireEvent.press(getButton('Unfavourite'));
    await pressButton('Unfavourite');

    expect(photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0', 'asset-1']);
  });

  it('rescues the visible photo after "Next"', async () => {
    await renderApp({
      seedHistory: (store) => {
        letGoOldestAssets(store, 1);
        jest.advanceTimersByTime(1000);
        letGoOldestAssets(store, 1);
      },
    });
    await openTab('Review');
    await press(getTile('asset-1'));

    await pressButton('Next', 'Rescue', 'Back');

    expect(getTileIds()).toEqual(['asset-1']);
  });

  it('unfavourites the visible photo while the paging animation still runs', async () => {
    const { photoLibrary } = await openFavoriteViewer();
    await dragPage('left');

    await pressButton('Unfavourite');

    expect(photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0', 'asset-2']);
  });

  it('stays on its page when the system cancels a drag', async () => {
    await openFavoriteViewer();

    await dragPage('left', { endState: State.CANCELLED });

    expect(screen.getByText('asset-2.jpg')).toBeOnTheScreen();
  });

  it('stays on the visible photo when another one leaves the list', async () => {
    const app = await openFavoriteViewer();
    await pressButton('Next');

    await app.changeLibrary(() => app.photoLibrary.device.removeAssets(['asset-2']));

    expect(screen.getByText('asset-1.jpg')).toBeOnTheScreen();
  });

  it('closes when its last photo leaves the list', async () => {
    await renderApp({ pendingAssetCount: 1 });
    await openTab('Review');
    await press(getTile('asset-0'));

    await pressButton('Rescue');

    expect(getHeading('Nothing waiting for removal.')).toBeOnTheScreen();
  });

  it('loads a failed photo again after "Try again"', async () => {
    await renderApp();
    await openOrderedDeck();
    setImageResponse('error');
    await pressButton('More actions', 'Open full view');
    setImageResponse('load');

    await pressButton('Try again');

    expect(screen.queryByText("Couldn't load this photo")).toBeNull();
  });
});

describe('a video', () => {
  beforeEach(async () => {
    await renderApp({
      assets: createLibrary(2, () => ({ mediaType: 'video', durationMs: 65_000 })),
    });
    await openOrderedDeck();
  });

  it('states its duration on its card', () => {
    expect(getTopCardImage()).toHaveAccessibleName(/^Video, .*1:05/);
  });

  it('plays from the button on its card', async () => {
    await pressButton('Play video');

    expect(getPlayingUris()).toEqual(['ph://asset-0']);
  });

  it('does not play when only the full view is opened', async () => {
    await pressButton('More actions', 'Open full view');

    expect(getButton('Play video')).toBeOnTheScreen();
    expect(getPlayingUris()).toEqual([]);
  });

  it.each(['Next', 'See this day', 'Back'])('stops after "%s"', async (label) => {
    await pressButton('Play video');

    await pressButton(label);

    expect(getPlayingUris()).toEqual([]);
  });

  it('reports a playback failure', async () => {
    await pressButton('Play video');

    await act(failPlayback);

    expect(screen.getByText("Couldn't play this video")).toBeOnTheScreen();
  });
});
