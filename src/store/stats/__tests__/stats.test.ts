import { createTestStore } from '../../../../testing/createTestStore';
import { parseLocalTime } from '../../../../testing/factories';
import { openNewDeck, swipeTopCard } from '../../../../testing/swipeHelpers';
import { setTimeZone, TIME_ZONES } from '../../../../testing/timeZones';
import { getStreakLength } from '../../../domain/stats';
import { SWIPE_DIRECTIONS } from '../../../domain/swipe';
import type { AppStore } from '../../createAppStore';
import { undoSwipe } from '../../swipeSession/swipeThunks';
import { selectStats } from '../statsSlice';

afterEach(() => jest.useRealTimers());

async function createSwipingStore(): Promise<AppStore> {
  const { store } = await createTestStore();
  openNewDeck(store);
  jest.useFakeTimers();
  return store;
}

function swipeAt(store: AppStore, dateTime: string): void {
  jest.setSystemTime(parseLocalTime(dateTime));
  swipeTopCard(store, 'right');
}

it.each([
  ['right', { keptTotal: 1, letGoTotal: 0, favoritedTotal: 0 }],
  ['left', { keptTotal: 0, letGoTotal: 1, favoritedTotal: 0 }],
  ['up', { keptTotal: 1, letGoTotal: 0, favoritedTotal: 1 }],
  ['down', { keptTotal: 1, letGoTotal: 0, favoritedTotal: 0 }],
] as const)('counts a swipe %s', async (direction, expectedTotals) => {
  const store = await createSwipingStore();

  swipeTopCard(store, direction);

  expect(selectStats(store.getState())).toMatchObject({ swipedTotal: 1, ...expectedTotals });
});

it.each(SWIPE_DIRECTIONS)('reverts every counter when a swipe %s is undone', async (direction) => {
  const store = await createSwipingStore();
  swipeTopCard(store, direction);
  const expectedStats = selectStats(store.getState());
  swipeTopCard(store, direction);

  store.dispatch(undoSwipe());

  expect(selectStats(store.getState())).toEqual(expectedStats);
});

it.each(TIME_ZONES)('counts swipes by their local day in %s', async (timeZone) => {
  setTimeZone(timeZone);
  const store = await createSwipingStore();

  swipeAt(store, '2024-02-29T23:59:59.999');
  swipeAt(store, '2024-03-01T00:00');

  expect(selectStats(store.getState()).swipeCountsByDate).toEqual({
    '2024-02-29': 1,
    '2024-03-01': 1,
  });
});

it("shortens the streak when the day's only swipe is undone", async () => {
  const store = await createSwipingStore();
  swipeAt(store, '2025-05-01T12:00');
  swipeAt(store, '2025-05-02T12:00');

  store.dispatch(undoSwipe());

  expect(getStreakLength(selectStats(store.getState()), '2025-05-02')).toBe(1);
});

it('takes an undo after midnight from the day of the swipe', async () => {
  const store = await createSwipingStore();
  swipeAt(store, '2025-05-01T23:58');
  swipeAt(store, '2025-05-01T23:59');

  jest.setSystemTime(parseLocalTime('2025-05-02T00:01'));
  store.dispatch(undoSwipe());

  expect(selectStats(store.getState()).swipeCountsByDate).toEqual({ '2025-05-01': 1 });
});
