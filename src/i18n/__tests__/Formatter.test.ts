import { parseLocalTime } from '../../../testing/factories';
import { getMonthRange, getSummerRange, getYearRange } from '../../domain/dateRange';
import { LANGUAGES, type Language } from '../../domain/settings';
import { createI18n } from '../createI18n';
import { formatDuration, Formatter } from '../Formatter';

function createFormatter(language: Language, { uses24HourClock = true } = {}): Formatter {
  return new Formatter(language, createI18n(language).t, uses24HourClock);
}

describe('formatNumber', () => {
  it.each([
    ['en', '15,976'],
    ['ru', '15\u00a0976'],
    ['de', '15.976'],
    ['es', '15.976'],
    ['fr', '15\u202f976'],
  ] as const)('groups thousands in %s as %s', (language, expected) => {
    expect(createFormatter(language).formatNumber(15976)).toBe(expected);
  });
});

describe('formatPercent', () => {
  it('rounds down, so that an incomplete total is below 100%', () => {
    expect(createFormatter('en').formatPercent(999, 1000)).toBe('99%');
  });

  it('returns 0% for a total of 0', () => {
    expect(createFormatter('en').formatPercent(0, 0)).toBe('0%');
  });

  it('leaves out the space that German puts before the sign', () => {
    expect(createFormatter('de').formatPercent(29, 100)).toBe('29%');
  });
});

describe('formatBytes', () => {
  it.each([
    [0, '0 KB'],
    [999_499, '999 KB'],
    [999_500, '1 MB'],
    [9_940_000, '9.9 MB'],
    [10_400_000, '10 MB'],
    [999_499_999, '999 MB'],
    [999_500_000, '1 GB'],
  ])('formats %i bytes as %s', (bytes, expected) => {
    expect(createFormatter('en').formatBytes(bytes)).toBe(expected);
  });

  it.each([
    ['ru', '1,5 ГБ'],
    ['de', '1,5 GB'],
    ['es', '1,5 GB'],
    ['fr', '1,5 Go'],
  ] as const)('uses the unit and decimal separator of %s', (language, expected) => {
    expect(createFormatter(language).formatBytes(1.5e9)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [42_000, '0:42'],
    [59_500, '1:00'],
    [3_599_000, '59:59'],
    [3_605_000, '1:00:05'],
  ])('formats %i ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatTime', () => {
  const time = parseLocalTime('2020-10-18T15:20');

  it('formats for a 24-hour clock', () => {
    expect(createFormatter('en').formatTime(time)).toBe('15:20');
  });

  it.each(LANGUAGES)('formats for a 12-hour clock in %s', (language) => {
    expect(createFormatter(language, { uses24HourClock: false }).formatTime(time)).toBe('3:20 PM');
  });
});

describe('formatDate', () => {
  it.each([
    ['en', '18 October 2020'],
    ['ru', '18 октября 2020'],
    ['de', '18. Oktober 2020'],
    ['es', '18 de octubre de 2020'],
    ['fr', '18 octobre 2020'],
  ] as const)('formats a full date in %s as %s', (language, expected) => {
    expect(createFormatter(language).formatDate('2020-10-18')).toBe(expected);
  });

  it.each([
    ['en', 'Sunday, 18 October'],
    ['ru', 'Воскресенье, 18 октября'],
    ['de', 'Sonntag, 18. Oktober'],
    ['es', 'Domingo, 18 de octubre'],
    ['fr', 'Dimanche 18 octobre'],
  ] as const)('capitalizes a leading weekday in %s', (language, expected) => {
    expect(createFormatter(language).formatDate('2020-10-18', 'weekday')).toBe(expected);
  });

  it('writes the first day of a month as an ordinal in French', () => {
    expect(createFormatter('fr').formatDate('2020-05-01')).toBe('1er mai 2020');
  });
});

describe('Russian month names', () => {
  it('use the nominative case without a day', () => {
    expect(createFormatter('ru').formatMonth(5, 'long')).toBe('Май');
  });

  it('use the genitive case after a day', () => {
    expect(createFormatter('ru').formatDate('2020-05-09', 'dayAndMonth')).toBe('9 мая');
  });
});

describe('formatRangeName', () => {
  it('names a whole year by its number', () => {
    expect(createFormatter('en').formatRangeName(getYearRange(2019))).toBe('2019');
  });

  it.each([
    ['en', 'Summer 2019'],
    ['ru', 'Лето 2019'],
    ['de', 'Sommer 2019'],
    ['es', 'Verano de 2019'],
    ['fr', 'Été 2019'],
  ] as const)('names a summer in %s as %s', (language, expected) => {
    expect(createFormatter(language).formatRangeName(getSummerRange(2019))).toBe(expected);
  });

  it.each([
    ['en', 'February 2020'],
    ['ru', 'Февраль 2020'],
    ['de', 'Februar 2020'],
    ['es', 'Febrero de 2020'],
    ['fr', 'Février 2020'],
  ] as const)('names a whole month in %s as %s', (language, expected) => {
    expect(createFormatter(language).formatRangeName(getMonthRange(2020, 2))).toBe(expected);
  });

  it('names a single day by its date', () => {
    const range = { rangeStart: '2020-02-29', rangeEnd: '2020-02-29' };

    expect(createFormatter('en').formatRangeName(range)).toBe('29 February 2020');
  });

  it('names any other range by its bounds', () => {
    const range = { rangeStart: '2020-02-01', rangeEnd: '2020-02-28' };

    expect(createFormatter('en').formatRangeName(range)).toBe('1\u00A0Feb – 28\u00A0Feb\u00A02020');
  });

  it('gives both years of a range that spans a new year', () => {
    const range = { rangeStart: '2019-12-31', rangeEnd: '2020-01-01' };

    expect(createFormatter('en').formatRangeName(range)).toBe(
      '31\u00A0Dec\u00A02019 – 1\u00A0Jan\u00A02020',
    );
  });
});
