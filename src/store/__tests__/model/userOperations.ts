import { getIds } from '../../../../testing/factories';
import { getQueuedIds, swipeTopCard } from '../../../../testing/swipeHelpers';
import { historyReset } from '../../actions';
import { rescueAssets } from '../../decisions/decisionThunks';
import { prepareShuffleDeck, saveDeck } from '../../decks/deckThunks';
import { deletePendingAssets } from '../../deletion/deletePendingAssets';
import { selectQueuedCards } from '../../swipeSession/swipeSessionSelectors';
import { cardSkipped, skippedCardsRestored } from '../../swipeSession/swipeSessionSlice';
import { undoSwipe } from '../../swipeSession/swipeThunks';
import type { AppDriver } from './AppDriver';
import type { AppModel, Direction } from './AppModel';
import { expectSameIds } from './invariants';
import { closeDeck, pickItem, type Operation } from './Operation';

/** `retain`: the device reports success, and keeps the first asset. */
export type DeletionOutcome = 'confirm' | 'cancel' | 'fail' | 'retain';

function openDeck(model: AppModel, app: AppDriver, deckId: string | undefined): void {
  if (!model.listed || deckId === undefined) return;
  model.openDeck(deckId);
  app.openDeck(deckId);
}

/** Includes ids that Review does not list, as a stale selection would. */
function selectIds(model: AppModel, stride: number): string[] {
  const knownIds = new Set([...model.getListedIds(), ...Object.keys(model.history.decisions)]);
  return [...knownIds].filter((_id, index) => index % stride === 0);
}

export function startDeck(type: 'oldest' | 'recent', includeSwiped: boolean): Operation {
  return {
    label: `startDeck(${type}, includeSwiped=${includeSwiped})`,
    apply(model, app) {
      if (!model.listed) return;
      const deckId = app.store.dispatch(saveDeck({ name: '', filter: { type }, includeSwiped }));
      model.history.decks[deckId] = { isShuffle: false, includeSwiped, cursor: 0 };
      openDeck(model, app, deckId);
    },
  };
}

/** `randomValue` determines the seed of a new shuffle. */
export function openShuffle(randomValue: number): Operation {
  return {
    label: `openShuffle(${randomValue})`,
    apply(model, app) {
      if (!model.listed) return;
      const { decks } = model.history;
      const previousId = Object.keys(decks).find((id) => decks[id]?.isShuffle);
      const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(randomValue);
      const deckId = app.store.dispatch(prepareShuffleDeck());
      randomSpy.mockRestore();
      if (previousId === undefined || model.getRemainingIds(previousId).length === 0) {
        if (previousId !== undefined) delete decks[previousId];
        decks[deckId] = { isShuffle: true, includeSwiped: false, cursor: 0 };
      }
      openDeck(model, app, deckId);
    },
  };
}

export function resumeDeck(deckIndex: number): Operation {
  return {
    label: `resumeDeck(${deckIndex})`,
    apply: (model, app) =>
      openDeck(model, app, pickItem(Object.keys(model.history.decks), deckIndex)),
  };
}

/** Resumes the newest deck when none is open. */
export function swipeCards(direction: Direction, cardCount = 1): Operation {
  return {
    label: `swipeCards(${direction}, cardCount=${cardCount})`,
    apply(model, app) {
      if (!model.session) openDeck(model, app, Object.keys(model.history.decks).at(-1));
      for (let count = 0; count < cardCount && model.getOfferedIds().length > 0; count++) {
        const assetId = swipeTopCard(app.store, direction);
        expect(model.getOfferedIds()).toContain(assetId);
        model.swipe(assetId, direction);
      }
    },
  };
}

export function undoLastSwipe(): Operation {
  return {
    label: 'undoLastSwipe',
    apply(model, app) {
      const assetId = model.session?.lastSwipe?.assetId;
      model.undo();
      app.store.dispatch(undoSwipe());
      if (assetId !== undefined) expect(getQueuedIds(app.store)[0]).toBe(assetId);
    },
  };
}

export function skipTopCard(): Operation {
  return {
    label: 'skipTopCard',
    apply(model, app) {
      const [card] = selectQueuedCards(app.store.getState());
      if (!model.session || !card) return;
      model.session.skippedIds.push(card.id);
      app.store.dispatch(cardSkipped(card));
    },
  };
}

export function showSkippedCards(): Operation {
  return {
    label: 'showSkippedCards',
    apply(model, app) {
      if (model.session) model.session.skippedIds = [];
      app.store.dispatch(skippedCardsRestored());
    },
  };
}

export function rescueSelection(stride: number): Operation {
  return {
    label: `rescueSelection(stride=${stride})`,
    apply(model, app) {
      const assetIds = selectIds(model, stride);
      model.rescue(assetIds);
      app.store.dispatch(rescueAssets(assetIds));
    },
  };
}

export function deleteAssets(stride: number, outcome: DeletionOutcome): Operation {
  return {
    label: `deleteAssets(stride=${stride}, ${outcome})`,
    async apply(model, app) {
      closeDeck(model, app);
      const requestedIds = selectIds(model, stride);
      const expectedPromptIds = model.requestDeletion(requestedIds);
      const retainedIds = outcome === 'retain' ? expectedPromptIds.slice(0, 1) : [];
      if (outcome === 'confirm' || outcome === 'retain') {
        model.completeDeletion(expectedPromptIds.filter((id) => !retainedIds.includes(id)));
      }

      const { photoLibrary } = app.testStore;
      photoLibrary.setDeletionResponse(outcome === 'cancel' ? 'cancel' : 'confirm');
      photoLibrary.setRetainedAssetIds(retainedIds);
      photoLibrary.operations.deleteAssets.setFailing(outcome === 'fail');
      await app.store.dispatch(deletePendingAssets(requestedIds, { includesFlagged: true }));

      const promptedIds = getIds(photoLibrary.prompts.deletion.requests.splice(0).flat());
      expectSameIds(promptedIds, outcome === 'fail' ? [] : expectedPromptIds);
    },
  };
}

export function resetHistory(): Operation {
  return {
    label: 'resetHistory',
    apply(model, app) {
      closeDeck(model, app);
      model.reset();
      app.store.dispatch(historyReset());
    },
  };
}
