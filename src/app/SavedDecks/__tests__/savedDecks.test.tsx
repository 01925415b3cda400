import { fireEvent, screen } from '@testing-library/react-native';

import {
  longPress,
  performAccessibilityAction,
  pressButton,
} from '../../../../testing/screens/actions';
import {
  getButton,
  getHeading,
  getLabels,
  getTopCardId,
  queryButton,
} from '../../../../testing/screens/queries';
import { renderApp, type TestApp } from '../../../../testing/screens/renderApp';
import { openNewDeck, swipeCards } from '../../../../testing/swipeHelpers';

/** Saves "Deck 1" to "Deck <deckCount>", opened in that order. */
function renderWithDecks(deckCount: number): Promise<TestApp> {
  return renderApp({
    seedHistory: (store) => {
      for (let deckNumber = 1; deckNumber <= deckCount; deckNumber++) {
        openNewDeck(store, { name: `Deck ${deckNumber}` });
        jest.advanceTimersByTime(1000);
      }
    },
  });
}

function getDeckNames(): string[] {
  const labels = getLabels(screen.queryAllByRole('button', { name: /^Deck \d/ }));
  return labels.map((label) => label.replace(/,.*/, ''));
}

describe('the saved decks on Home', () => {
  it('are the five most recent', async () => {
    await renderWithDecks(6);

    expect(getDeckNames()).toEqual(['Deck 6', 'Deck 5', 'Deck 4', 'Deck 3', 'Deck 2']);
  });

  it('have no "See all" while all of them fit', async () => {
    await renderWithDecks(5);

    expect(queryButton('See all')).toBeNull();
  });

  it('are all listed behind "See all"', async () => {
    await renderWithDecks(6);

    await pressButton('See all');

    expect(getDeckNames()).toHaveLength(6);
  });

  it('start with the deck that was opened last', async () => {
    await renderWithDecks(2);

    await pressButton(/^Deck 1/, 'Back');

    expect(getDeckNames()).toEqual(['Deck 1', 'Deck 2']);
  });

  it('show their progress and resume from it', async () => {
    await renderApp({
      seedHistory: (store) => {
        openNewDeck(store, { name: 'Trip' });
        swipeCards(store, 'right', 3);
      },
    });

    await pressButton('Trip, 3 of 10');

    expect(getTopCardId()).toBe('asset-3');
  });
});

describe('the options of a deck', () => {
  beforeEach(() => renderWithDecks(2));

  it('open through a screen reader action', async () => {
    await performAccessibilityAction(getButton(/^Deck 1/), 'Deck options');

    expect(getHeading('Deck 1')).toBeOnTheScreen();
    expect(getButton('Rename')).toBeOnTheScreen();
  });

  it('rename it', async () => {
    await longPress(getButton(/^Deck 1/));
    await pressButton('Rename');

    await fireEvent.changeText(screen.getByLabelText('Name'), 'Lisbon');
    await pressButton('Save');

    expect(getButton('Lisbon, 0 of 10')).toBeOnTheScreen();
  });

  it('delete it after a confirmation', async () => {
    await longPress(getButton(/^Deck 1/));
    await pressButton('Delete deck');
    expect(getHeading('Delete “Deck 1”?')).toBeOnTheScreen();

    await pressButton('Delete deck');

    expect(getDeckNames()).toEqual(['Deck 2']);
  });

  it('keep it when the confirmation is cancelled', async () => {
    await longPress(getButton(/^Deck 1/));

    await pressButton('Delete deck', 'Cancel');

    expect(getDeckNames()).toEqual(['Deck 2', 'Deck 1']);
  });
});

describe('a deck whose album is gone', () => {
  beforeEach(async () => {
    const app = await renderApp({
      albums: [{ id: 'trip', title: 'Trip', assetIds: ['asset-1'] }],
      seedHistory: (store) =>
        openNewDeck(store, { filter: { type: 'album', albumId: 'trip', albumTitle: 'Trip' } }),
    });
    await app.changeLibrary(() => app.photoLibrary.device.removeAlbum('trip'));
  });

  it('says so on Home', () => {
    expect(getButton('Trip, This album is gone')).toBeOnTheScreen();
  });

  it('says so when it is opened', async () => {
    await pressButton(/^Trip/);

    expect(getHeading('This album is gone')).toBeOnTheScreen();
  });
});
