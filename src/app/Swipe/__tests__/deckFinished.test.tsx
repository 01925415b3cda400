import { screen } from '@testing-library/react-native';

import { createLibrary } from '../../../../testing/factories';
import { openOrderedDeck, pressButton } from '../../../../testing/screens/actions';
import { swipe } from '../../../../testing/screens/gestures';
import {
  getHeading,
  getLabels,
  getStat,
  getTileIds,
  getTopCardId,
  queryButton,
  queryHeading,
} from '../../../../testing/screens/queries';
import { renderApp } from '../../../../testing/screens/renderApp';
import { finishAnimations } from '../../../../testing/screens/timers';

beforeEach(async () => {
  await renderApp({ assets: createLibrary(3) });
  await openOrderedDeck();
});

describe('"Deck finished"', () => {
  it('counts the decisions of the deck', async () => {
    await swipe('right', 'left', 'up');

    expect(getHeading('Deck finished')).toBeOnTheScreen();
    expect(getLabels(screen.getAllByRole('group'))).toEqual([
      'Kept: 2',
      'Let go: 1',
      'Favourited: 1',
    ]);
  });

  it('leads to Review when a photo is pending', async () => {
    await swipe('right', 'left', 'right');
    await finishAnimations();

    await pressButton('Go to Review');

    expect(getTileIds()).toEqual(['asset-1']);
  });

  it('offers no Review when nothing is pending', async () => {
    await swipe('right', 'right', 'right');

    expect(queryButton('Go to Review')).toBeNull();
  });

  it('leads back to Home', async () => {
    await swipe('right', 'right', 'right');
    await finishAnimations();

    await pressButton('Back home');

    expect(getHeading('Your memories')).toBeOnTheScreen();
  });

  it('ignores a tap that was meant for one more card', async () => {
    await pressButton('Keep', 'Keep', 'Keep');

    await pressButton('Back home');

    expect(getHeading('Deck finished')).toBeOnTheScreen();
  });

  it('keeps Undo', async () => {
    await swipe('right', 'right', 'right');

    await pressButton('Undo');

    expect(queryHeading('Deck finished')).toBeNull();
    expect(getTopCardId()).toBe('asset-2');
  });

  it('starts over with every photo after "Swipe again"', async () => {
    await swipe('right', 'left', 'right');

    await pressButton('Swipe again');

    expect(getTopCardId()).toBe('asset-0');
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });
});

describe('a skipped card', () => {
  beforeEach(() => pressButton('More actions', 'Skip'));

  it('does not count as swiped', async () => {
    await pressButton('Back');

    expect(getStat('Swiped: 0')).toBeOnTheScreen();
  });

  it('returns through "Show skipped" at the end of the deck', async () => {
    await swipe('right', 'right');
    await finishAnimations();

    await pressButton('Show skipped (1)');

    expect(getTopCardId()).toBe('asset-0');
  });

  it('returns when the deck is next opened', async () => {
    await swipe('right');

    await pressButton('Back');
    await openOrderedDeck();

    expect(getTopCardId()).toBe('asset-0');
  });
});
