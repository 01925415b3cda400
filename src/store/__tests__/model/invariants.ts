import { isDeepStrictEqual } from 'node:util';

import { getIds } from '../../../../testing/factories';
import { getPendingIds } from '../../../../testing/stateHelpers';
import { getQueuedIds } from '../../../../testing/swipeHelpers';
import { selectRemainingCount } from '../../decks/deckSelectors';
import { getDecisionsById, getStoredState } from '../../persistence/__tests__/support/storedState';
import type { StoredState } from '../../persistence/storageFormat';
import type { AppDriver } from './AppDriver';
import type { AppModel, History } from './AppModel';

/** The app loads the next page once this many cards remain in the queue. */
const PREFETCH_THRESHOLD = 10;

function toHistory(stored: StoredState): History {
  const decisions: History['decisions'] = {};
  for (const [id, { state, deckId, fingerprint }] of Object.entries(getDecisionsById(stored))) {
    if (state === 'active') decisions[id] = { state, deckId };
    if (state === 'pending') decisions[id] = { state, deckId, filename: fingerprint?.filename };
  }
  const decks: History['decks'] = {};
  for (const { id, filter, includeSwiped, cursor } of stored.decks) {
    decks[id] = { isShuffle: filter.type === 'shuffle', includeSwiped, cursor };
  }
  const { stats } = stored;
  const totals = {
    swiped: stats.swipedTotal,
    kept: stats.keptTotal,
    letGo: stats.letGoTotal,
    favorited: stats.favoritedTotal,
    rescued: stats.rescuedTotal,
    deleted: stats.deletedTotal,
  };
  return { decisions, decks, totals };
}

export async function readStoredHistory(app: AppDriver): Promise<History> {
  return toHistory(await app.readStoredState());
}

export function expectSameIds(actualIds: string[], expectedIds: string[]): void {
  expect([...actualIds].sort()).toEqual([...expectedIds].sort());
}

/** The model deletes only pending, listed and confirmed assets, so any other deletion shows here. */
function expectSameDeviceContents(model: AppModel, app: AppDriver): void {
  expectSameIds(getIds(app.device.getAssets()), Object.keys(model.device));
}

function expectSameReviewList(model: AppModel, app: AppDriver): void {
  expectSameIds(getPendingIds(app.store), model.getPendingIds());
}

function expectSameRemainingCounts(model: AppModel, app: AppDriver): void {
  const state = app.store.getState();
  expect(state.decks.map((deck) => selectRemainingCount(state, deck))).toEqual(
    state.decks.map((deck) => model.listed && model.getRemainingIds(deck.id).length),
  );
}

/** The queue is the start of the offered cards, and holds all of them once it is short. */
function expectSameCards(model: AppModel, app: AppDriver): void {
  const queuedIds = getQueuedIds(app.store);
  const offeredIds = model.getOfferedIds();
  const hasUnloadedPage = queuedIds.length > PREFETCH_THRESHOLD;
  expectSameIds(
    queuedIds,
    hasUnloadedPage ? offeredIds.filter((id) => queuedIds.includes(id)) : offeredIds,
  );
}

export async function expectInvariants(model: AppModel, app: AppDriver): Promise<void> {
  expectSameDeviceContents(model, app);
  expectSameReviewList(model, app);
  expectSameRemainingCounts(model, app);
  expectSameCards(model, app);

  const state = getStoredState(app.store);
  const stored = await app.readStoredState();
  expect(toHistory(state)).toEqual(model.history);
  expect(toHistory(stored)).toEqual(model.storedHistory);
  // The model does not track favorite events, but they must survive a restart too.
  if (!model.isStorageFailing) expect(stored.favoriteEvents).toEqual(state.favoriteEvents);
}

/** Each stored value is from one of the three versions, and no counter leads the decisions. */
export function expectRecoverableHistory(
  stored: History,
  { lastStored, before, after }: Record<'lastStored' | 'before' | 'after', History>,
): void {
  const versions = [lastStored, before, after];
  const assetIds = new Set(
    [stored, ...versions].flatMap(({ decisions }) => Object.keys(decisions)),
  );
  const corruptedIds = [...assetIds].filter(
    (id) =>
      !versions.some(({ decisions }) => isDeepStrictEqual(decisions[id], stored.decisions[id])),
  );
  expect(corruptedIds).toEqual([]);
  expect(versions.map(({ decks }) => decks)).toContainEqual(stored.decks);
  expect(versions.map(({ totals }) => totals)).toContainEqual(stored.totals);

  const matchesTotals = ({ totals }: History) => isDeepStrictEqual(totals, stored.totals);
  if (!matchesTotals(lastStored) && !matchesTotals(before)) {
    expect(stored.decisions).toEqual(after.decisions);
  }
}
