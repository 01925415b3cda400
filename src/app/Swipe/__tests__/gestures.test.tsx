import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  createGestureController,
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { createLibrary } from '../../../../testing/factories';
import {
  openOrderedDeck,
  performAccessibilityAction,
  pressButton,
} from '../../../../testing/screens/actions';
import { createDrag, dragCard, swipe } from '../../../../testing/screens/gestures';
import {
  getButton,
  getTileIds,
  getTopCardId,
  getTopCardImage,
  queryButton,
} from '../../../../testing/screens/queries';
import { renderApp } from '../../../../testing/screens/renderApp';
import { finishAnimations, flushUpdates } from '../../../../testing/screens/timers';

function getMountedCards() {
  return screen.getAllByTestId(/^(top|next|swiped)Card$/, { includeHiddenElements: true });
}

describe('dragging a card', () => {
  it('causes no React render before the release', async () => {
    const app = await renderApp();
    await openOrderedDeck();
    await finishAnimations();
    const commitCount = app.getCommitCount();
    const pan = createGestureController('topCardPan');

    await act(() => {
      pan.begin();
      pan.activate();
    });
    for (const distanceRatio of [0.1, 0.3, 0.6]) {
      await act(() => pan.update({ ...createDrag('right', distanceRatio) }));
      await flushUpdates();
    }

    expect(app.playedHaptics).toEqual(['threshold']);
    expect(app.getCommitCount()).toBe(commitCount);
  });

  it('commits a short drag that ends in a flick', async () => {
    await renderApp();
    await openOrderedDeck();

    await dragCard('right', 0.1, { velocity: 900 });

    expect(getTopCardId()).toBe('asset-1');
  });

  it('makes no decision when the system cancels the drag', async () => {
    await renderApp();
    await openOrderedDeck();

    await dragCard('left', 0.6, { endState: State.CANCELLED });

    expect(getTopCardId()).toBe('asset-0');
    expect(getButton('Undo')).toBeDisabled();
  });

  it('gives each of two swipes within one exit animation to the photo that was shown', async () => {
    const { photoLibrary } = await renderApp();
    await openOrderedDeck();

    await swipe('left', 'up');

    expect(getTopCardId()).toBe('asset-2');
    expect(photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-1']);
    await pressButton('Review, 1 waiting');
    expect(getTileIds()).toEqual(['asset-0']);
  });

  it('ignores a second gesture that reaches the departing card before React renders', async () => {
    await renderApp();
    await openOrderedDeck();
    const pan = getByGestureTestId('topCardPan');

    await act(() => {
      fireGestureHandler(pan, [{ ...createDrag('right', 0.5), velocityX: 0 }]);
      fireGestureHandler(pan, [{ ...createDrag('left', 0.5), velocityX: 0 }]);
    });
    await flushUpdates();

    expect(getTopCardId()).toBe('asset-1');
    expect(queryButton(/^Review/)).toBeNull();
  });

  it('keeps at most three cards mounted', async () => {
    await renderApp({ assets: createLibrary(200) });
    await openOrderedDeck();

    await swipe('right', 'left', 'right', 'left');

    expect(getMountedCards()).toHaveLength(3);
  });

  it('reads nothing from the library', async () => {
    const app = await renderApp();
    await openOrderedDeck();
    const readCount = app.photoLibrary.operations.read.callCount;

    await swipe('right', 'left');
    await finishAnimations();

    expect(app.photoLibrary.operations.read.callCount).toBe(readCount);
  });
});

describe.each([
  { label: 'Keep', direction: 'right', haptic: 'keep' },
  { label: 'Let go', direction: 'left', haptic: 'letGo' },
  { label: 'Favourite', direction: 'up', haptic: 'favorite' },
  { label: 'Unfavourite', direction: 'down', haptic: 'unfavorite' },
] as const)('$label', ({ label, direction, haptic }) => {
  it('plays its own haptic after the one for the threshold', async () => {
    const { playedHaptics } = await renderApp();
    await openOrderedDeck();

    await swipe(direction);

    expect(playedHaptics).toEqual(['threshold', haptic]);
  });

  it('has a button that acts on the top card', async () => {
    const { playedHaptics } = await renderApp();
    await openOrderedDeck();

    await pressButton(label);

    expect(getTopCardId()).toBe('asset-1');
    expect(playedHaptics).toEqual([haptic]);
  });

  it('is a screen reader action of the top card', async () => {
    const { playedHaptics } = await renderApp();
    await openOrderedDeck();

    await performAccessibilityAction(getTopCardImage(), label);

    expect(getTopCardId()).toBe('asset-1');
    expect(playedHaptics).toEqual([haptic]);
  });
});

describe('undo', () => {
  beforeEach(async () => {
    await renderApp();
    await openOrderedDeck();
  });

  it('reverts only the last swipe', async () => {
    await swipe('right', 'right');

    await pressButton('Undo');

    expect(getTopCardId()).toBe('asset-1');
    expect(getButton('Undo')).toBeDisabled();
  });

  it('returns a card that can be swiped again', async () => {
    await swipe('right');
    await pressButton('Undo');

    await swipe('left');

    await pressButton('Review, 1 waiting');
    expect(getTileIds()).toEqual(['asset-0']);
  });

  it('survives the full view', async () => {
    await swipe('right');

    await pressButton('More actions', 'Open full view', 'Back', 'Undo');

    expect(getTopCardId()).toBe('asset-0');
  });

  it('ends when Swipe closes', async () => {
    await swipe('right');

    await pressButton('Back');
    await openOrderedDeck();

    expect(getButton('Undo')).toBeDisabled();
  });
});
