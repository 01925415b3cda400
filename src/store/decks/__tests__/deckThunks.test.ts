import { createTestStore } from '../../../../testing/createTestStore';
import { getIds } from '../../../../testing/factories';
import { getDeck } from '../../../../testing/stateHelpers';
import {
  finishDeck,
  getQueuedIds,
  openNewDeck,
  swipeTopCard,
} from '../../../../testing/swipeHelpers';
import { getMonthRange } from '../../../domain/dateRange';
import { createRangeFilter, type DeckFilter } from '../../../domain/deckFilter';
import type { AppStore } from '../../createAppStore';
import { openSwipeSession } from '../../swipeSession/swipeThunks';
import { selectSavedDecks, selectShuffleRemainingCount } from '../deckSelectors';
import { deckDeleted, deckRenamed } from '../decksSlice';
import { prepareShortcutDeck, prepareShuffleDeck, repeatDeck } from '../deckThunks';

afterEach(() => jest.useRealTimers());

function getSavedDeckIds(store: AppStore): string[] {
  return getIds(selectSavedDecks(store.getState()));
}

describe('saved decks', () => {
  it('are created anew for the same filter', async () => {
    const { store } = await createTestStore();

    openNewDeck(store);
    openNewDeck(store);

    expect(getSavedDeckIds(store)).toHaveLength(2);
  });

  it('are listed most recently opened first', async () => {
    const { store } = await createTestStore();
    jest.useFakeTimers();
    const [firstId, secondId, thirdId] = [1, 2, 3].map(() => {
      jest.advanceTimersByTime(1000);
      return openNewDeck(store);
    });

    jest.advanceTimersByTime(1000);
    store.dispatch(openSwipeSession(secondId ?? ''));

    expect(getSavedDeckIds(store)).toEqual([secondId, thirdId, firstId]);
  });

  it('have their name trimmed when created', async () => {
    const { store } = await createTestStore();

    expect(getDeck(store, openNewDeck(store, { name: ' Lisbon ' })).name).toBe('Lisbon');
  });

  it('have their name trimmed when renamed', async () => {
    const { store } = await createTestStore();
    const deckId = openNewDeck(store);

    store.dispatch(deckRenamed({ deckId, name: ' Porto ' }));

    expect(getDeck(store, deckId).name).toBe('Porto');
  });

  it('leave their decisions behind when deleted', async () => {
    const { store } = await createTestStore();
    const deckId = openNewDeck(store);
    swipeTopCard(store, 'right');

    store.dispatch(deckDeleted(deckId));

    expect(getSavedDeckIds(store)).toEqual([]);
    expect(selectShuffleRemainingCount(store.getState())).toBe(9);
  });

  it('do not include the shuffle or shortcut decks', async () => {
    const { store } = await createTestStore();

    store.dispatch(prepareShuffleDeck());
    store.dispatch(prepareShortcutDeck({ type: 'sizeDescending' }));

    expect(getSavedDeckIds(store)).toEqual([]);
  });
});

describe('a shortcut deck', () => {
  const createMonthFilter = (month: number) => createRangeFilter(getMonthRange(2019, month));
  const createAnniversaryFilter = (date: string): DeckFilter => ({
    type: 'anniversary',
    date,
    span: 'day',
    year: null,
  });

  it('resumes by its filter, also after a restart', async () => {
    const { store, restart } = await createTestStore();
    store.dispatch(prepareShortcutDeck(createMonthFilter(2)));
    const deckId = store.dispatch(prepareShortcutDeck(createMonthFilter(1)));

    const { store: restartedStore } = await restart();

    expect(restartedStore.dispatch(prepareShortcutDeck(createMonthFilter(1)))).toBe(deckId);
  });

  it('is separate from a shortcut deck with another filter', async () => {
    const { store } = await createTestStore();
    const deckId = store.dispatch(prepareShortcutDeck(createMonthFilter(1)));

    expect(store.dispatch(prepareShortcutDeck(createMonthFilter(2)))).not.toBe(deckId);
  });

  it('is separate from a saved deck with the same filter', async () => {
    const { store } = await createTestStore();
    const savedDeckId = openNewDeck(store, { filter: createMonthFilter(1) });

    expect(store.dispatch(prepareShortcutDeck(createMonthFilter(1)))).not.toBe(savedDeckId);
  });

  it('includes kept assets for an anniversary', async () => {
    const { store } = await createTestStore();
    openNewDeck(store);
    swipeTopCard(store, 'right');

    const deckId = store.dispatch(prepareShortcutDeck(createAnniversaryFilter('2025-01-01')));
    store.dispatch(openSwipeSession(deckId));

    expect(getQueuedIds(store)).toEqual(['asset-0']);
  });

  it("for an anniversary replaces an earlier date's", async () => {
    const { store } = await createTestStore();
    store.dispatch(prepareShortcutDeck(createAnniversaryFilter('2025-01-01')));

    const deckId = store.dispatch(prepareShortcutDeck(createAnniversaryFilter('2025-01-02')));

    expect(getIds(store.getState().decks)).toEqual([deckId]);
  });
});

describe('repeatDeck', () => {
  it('offers the cards of a finished deck again', async () => {
    const { store } = await createTestStore();
    const deckId = openNewDeck(store, { filter: { type: 'recent' } });
    const expectedIds = finishDeck(store);

    store.dispatch(openSwipeSession(store.dispatch(repeatDeck(getDeck(store, deckId)))));

    expect(finishDeck(store)).toEqual(expectedIds);
  });

  it('takes the place of the saved deck, under its name', async () => {
    const { store } = await createTestStore();
    const deckId = openNewDeck(store, { name: 'Lisbon' });
    finishDeck(store);

    const id = store.dispatch(repeatDeck(getDeck(store, deckId)));

    expect(selectSavedDecks(store.getState())).toMatchObject([{ id, name: 'Lisbon', cursor: 0 }]);
  });
});
