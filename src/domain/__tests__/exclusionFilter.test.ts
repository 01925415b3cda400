import { createIndexedAsset, parseLocalTime } from '../../../testing/factories';
import { setTimeZone, TIME_ZONES } from '../../../testing/timeZones';
import { createRangeFilter } from '../deckFilter';
import { createExclusionPredicate } from '../exclusionFilter';

it.each(TIME_ZONES)('excludes a date range to the millisecond in %s', (timeZone) => {
  setTimeZone(timeZone);
  const filter = createRangeFilter({ rangeStart: '2018-10-28', rangeEnd: '2018-11-04' });
  const startTime = parseLocalTime('2018-10-28T00:00');
  const endTime = parseLocalTime('2018-11-05T00:00');
  const assets = [startTime - 1, startTime, endTime - 1, endTime].map((creationTime) =>
    createIndexedAsset({ creationTime }),
  );

  expect(assets.map(createExclusionPredicate([filter], []))).toEqual([false, true, true, false]);
});

it('excludes no undated asset by a date range', () => {
  const filter = createRangeFilter({ rangeStart: '1960-01-01', rangeEnd: '2030-01-01' });
  const isExcluded = createExclusionPredicate([filter], []);

  expect(isExcluded(createIndexedAsset({ creationTime: null }))).toBe(false);
});

it('excludes the members of every excluded album', () => {
  const assets = ['a', 'b', 'c'].map((id) => createIndexedAsset({ id }));

  expect(assets.map(createExclusionPredicate([], [['a'], ['c']]))).toEqual([true, false, true]);
});
