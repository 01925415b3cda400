import { setTimeZone, TIME_ZONES } from '../../../testing/timeZones';
import { getDailyActivity, getStreakLength, INITIAL_STATS, type Stats } from '../stats';

function createStats(swipeCountsByDate: Stats['swipeCountsByDate']): Stats {
  return { ...INITIAL_STATS, swipeCountsByDate };
}

describe('getStreakLength', () => {
  it('is 0 without swipes', () => {
    expect(getStreakLength(INITIAL_STATS, '2020-03-01')).toBe(0);
  });

  it('counts consecutive days across 29 February', () => {
    const stats = createStats({ '2020-02-28': 1, '2020-02-29': 9, '2020-03-01': 2 });

    expect(getStreakLength(stats, '2020-03-01')).toBe(3);
  });

  it('stops at a day without swipes', () => {
    expect(getStreakLength(createStats({ '2020-02-28': 1, '2020-03-01': 1 }), '2020-03-01')).toBe(
      1,
    );
  });

  it('holds through the day after the last swipe', () => {
    expect(getStreakLength(createStats({ '2019-12-31': 1 }), '2020-01-01')).toBe(1);
  });

  it('is 0 two days after the last swipe', () => {
    expect(getStreakLength(createStats({ '2019-12-31': 1 }), '2020-01-02')).toBe(0);
  });

  it.each(TIME_ZONES)('continues across a daylight-saving change in %s', (timeZone) => {
    setTimeZone(timeZone);
    const stats = createStats({ '2018-11-03': 1, '2018-11-04': 1, '2018-11-05': 1 });

    expect(getStreakLength(stats, '2018-11-05')).toBe(3);
  });
});

it.each(TIME_ZONES)('lists each day up to today, idle days included, in %s', (timeZone) => {
  setTimeZone(timeZone);
  const stats = createStats({ '2018-11-02': 7, '2018-11-03': 4, '2018-11-05': 2 });

  expect(getDailyActivity(stats, '2018-11-05', 3)).toEqual([
    { date: '2018-11-03', swipeCount: 4 },
    { date: '2018-11-04', swipeCount: 0 },
    { date: '2018-11-05', swipeCount: 2 },
  ]);
});
