import { createTestStore } from '../../../../testing/createTestStore';
import { createLibrary, createMetadataAt, getIds } from '../../../../testing/factories';
import { getDeck } from '../../../../testing/stateHelpers';
import {
  finishDeck,
  getQueuedIds,
  openNewDeck,
  swipeCards,
  swipeTopCard,
} from '../../../../testing/swipeHelpers';
import { SHUFFLE_FILTER, type DeckFilter } from '../../../domain/deckFilter';
import type { AppStore } from '../../createAppStore';
import { rescueAssets } from '../../decisions/decisionThunks';
import { openSwipeSession } from '../../swipeSession/swipeThunks';
import { selectRemainingCount } from '../deckSelectors';

const FILTERS: DeckFilter[] = [SHUFFLE_FILTER, { type: 'oldest' }, { type: 'recent' }];

function getPosition(store: AppStore, deckId: string): string {
  const deck = getDeck(store, deckId);
  const remainingCount = selectRemainingCount(store.getState(), deck) ?? NaN;
  return `${deck.cursor + 1} of ${deck.cursor + remainingCount}`;
}

describe.each(FILTERS)('a deck of type $type', (filter) => {
  describe.each([false, true])('with includeSwiped=%s', (includeSwiped) => {
    async function swipeHalfOfDeck() {
      const testStore = await createTestStore({ assets: createLibrary(300) });
      const deckId = openNewDeck(testStore.store, { filter, includeSwiped });
      const swipedIds = [
        ...swipeCards(testStore.store, 'right', 75),
        ...swipeCards(testStore.store, 'left', 75),
      ];
      async function resumeAfterRestart(): Promise<AppStore> {
        const { store } = await testStore.restart();
        store.dispatch(openSwipeSession(deckId));
        return store;
      }
      return { ...testStore, swipedIds, resumeAfterRestart };
    }

    it('resumes with the same upcoming cards', async () => {
      const { store, resumeAfterRestart } = await swipeHalfOfDeck();
      const expectedIds = getQueuedIds(store).slice(0, 20);

      expect(getQueuedIds(await resumeAfterRestart()).slice(0, 20)).toEqual(expectedIds);
    });

    it('offers each asset once when one is added halfway', async () => {
      const { photoLibrary, swipedIds, resumeAfterRestart } = await swipeHalfOfDeck();
      photoLibrary.device.addAssets([createMetadataAt('2019-02-01T09:00')]);

      const offeredIds = [...swipedIds, ...finishDeck(await resumeAfterRestart())];

      expect(offeredIds.sort()).toEqual(getIds(photoLibrary.device.getAssets()).sort());
    });

    it('misses no asset when swiped ones are deleted halfway', async () => {
      const { photoLibrary, swipedIds, resumeAfterRestart } = await swipeHalfOfDeck();
      photoLibrary.device.removeAssets(swipedIds);

      const offeredIds = finishDeck(await resumeAfterRestart());

      expect(offeredIds.sort()).toEqual(getIds(photoLibrary.device.getAssets()).sort());
    });
  });
});

describe('assets decided in another deck', () => {
  async function decideTwoOfThree() {
    const { store } = await createTestStore({ assets: createLibrary(3), pendingAssetCount: 1 });
    openNewDeck(store);
    swipeTopCard(store, 'right');
    return store;
  }

  it('are left out by default', async () => {
    const store = await decideTwoOfThree();

    const deckId = openNewDeck(store);

    expect(getQueuedIds(store)).toEqual(['asset-2']);
    expect(getPosition(store, deckId)).toBe('1 of 1');
  });

  it('are offered with includeSwiped', async () => {
    const store = await decideTwoOfThree();

    const deckId = openNewDeck(store, { includeSwiped: true });

    expect(getQueuedIds(store)).toEqual(['asset-0', 'asset-1', 'asset-2']);
    expect(getPosition(store, deckId)).toBe('1 of 3');
  });
});

describe.each([false, true])('the position with includeSwiped=%s', (includeSwiped) => {
  it('advances under a constant total', async () => {
    const { store } = await createTestStore();
    const deckId = openNewDeck(store, { includeSwiped });

    swipeCards(store, 'left', 3);

    expect(getPosition(store, deckId)).toBe('4 of 10');
  });

  it('goes back by one after a rescue', async () => {
    const { store } = await createTestStore();
    const deckId = openNewDeck(store, { includeSwiped });
    swipeCards(store, 'left', 3);

    store.dispatch(rescueAssets(['asset-0']));

    expect(getPosition(store, deckId)).toBe('3 of 10');
  });
});
