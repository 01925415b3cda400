import { millisecondsInHour } from 'date-fns/constants';

import { createIndex, createMetadata, getIds, parseLocalTime } from '../../../testing/factories';
import { setTimeZone, TIME_ZONES } from '../../../testing/timeZones';
import {
  addIsoDays,
  getLastSevenDaysRange,
  getLastSummerRange,
  getMonthRange,
  getSelectableYears,
  getYearRange,
  toIsoDate,
  toTimeInterval,
  setRangeStart,
} from '../dateRange';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2019-01-01', '2019-12-31', '2020-01-01'],
    ['2020-02-29', '2020-02-29', '2020-03-01'],
    ['2018-03-11', '2018-03-25', '2018-03-26'],
    ['2018-02-17', '2018-02-17', '2018-02-18'],
    ['2018-11-03', '2018-11-03', '2018-11-04'],
    ['2018-11-04', '2018-11-04', '2018-11-05'],
  ])('bounds %s to %s to the millisecond', async (rangeStart, rangeEnd, nextDate) => {
    const startTime = parseLocalTime(`${rangeStart}T00:00`);
    const endTime = parseLocalTime(`${nextDate}T00:00`);
    const index = await createIndex([
      createMetadata({ id: 'before', creationTime: startTime - 1 }),
      createMetadata({ id: 'first', creationTime: startTime }),
      createMetadata({ id: 'last', creationTime: endTime - 1 }),
      createMetadata({ id: 'after', creationTime: endTime }),
    ]);

    const assets = index.getAssetsInInterval(toTimeInterval({ rangeStart, rangeEnd }));

    expect(getIds(assets)).toEqual(['first', 'last']);
  });

  it('changes the date at local midnight', () => {
    const midnight = parseLocalTime('2020-03-01T00:00');

    expect([toIsoDate(midnight - 1), toIsoDate(midnight)]).toEqual(['2020-02-29', '2020-03-01']);
  });

  it('steps through every date of a year once', () => {
    const dates = ['2018-01-01'];
    while (dates.length <= 365) dates.push(addIsoDays(dates.at(-1) ?? '', 1));

    expect(dates).toEqual(
      dates.map((_, offset) => new Date(Date.UTC(2018, 0, 1 + offset)).toISOString().slice(0, 10)),
    );
  });

  it.each([
    [2019, '2019-02-28'],
    [2020, '2020-02-29'],
  ])('ends February %i on %s', (year, rangeEnd) => {
    expect(getMonthRange(year, 2)).toEqual({ rangeStart: `${year}-02-01`, rangeEnd });
  });

  it.each([
    ['2026-08-31', 2025],
    ['2026-09-01', 2026],
    ['2027-01-01', 2026],
  ])('on %s takes the summer of %i as the last one', (today, year) => {
    expect(getLastSummerRange(today)).toEqual({
      rangeStart: `${year}-06-01`,
      rangeEnd: `${year}-08-31`,
    });
  });

  it('counts today among the last seven days', () => {
    expect(getLastSevenDaysRange('2018-11-06')).toEqual({
      rangeStart: '2018-10-31',
      rangeEnd: '2018-11-06',
    });
  });
});

it.each([
  ['Europe/Berlin', '2018-03-25', 23],
  ['Europe/Berlin', '2018-10-28', 25],
  ['America/Sao_Paulo', '2018-11-04', 23],
  ['America/Sao_Paulo', '2018-02-17', 25],
  ['America/Havana', '2018-03-11', 23],
  ['America/Havana', '2018-11-04', 25],
  ['Australia/Lord_Howe', '2018-10-07', 23.5],
])('in %s, the day %s lasts %d hours', (timeZone, date, expectedHours) => {
  setTimeZone(timeZone);

  const { startTime, endTime } = toTimeInterval({ rangeStart: date, rangeEnd: date });

  expect((endTime - startTime) / millisecondsInHour).toBe(expectedHours);
});

it('spans a year from 1 January to 31 December', () => {
  expect(getYearRange(2019)).toEqual({ rangeStart: '2019-01-01', rangeEnd: '2019-12-31' });
});

describe('setRangeStart', () => {
  it('keeps an end that follows the new start', () => {
    expect(setRangeStart(getYearRange(2019), '2019-06-01').rangeEnd).toBe('2019-12-31');
  });

  it('moves an end that would precede the new start', () => {
    expect(setRangeStart(getYearRange(2019), '2020-06-01').rangeEnd).toBe('2020-06-01');
  });
});

describe('getSelectableYears', () => {
  it.each([undefined, 1991])('goes back to 1990 when the oldest year is %s', (oldestYear) => {
    expect(getSelectableYears('1992-01-01', oldestYear)).toEqual([1992, 1991, 1990]);
  });

  it('goes back to the oldest year when that is before 1990', () => {
    expect(getSelectableYears('1991-12-31', 1988)).toEqual([1991, 1990, 1989, 1988]);
  });
});
