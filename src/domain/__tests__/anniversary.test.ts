import { createIndex, createMetadataAt, getIds } from '../../../testing/factories';
import { setTimeZone, TIME_ZONES } from '../../../testing/timeZones';
import { getAnniversaryYears, type AnniversarySpan } from '../anniversary';

async function findMatchingTimes(today: string, span: AnniversarySpan, times: string[]) {
  const index = await createIndex(times.map((time) => createMetadataAt(time)));
  return getAnniversaryYears(index, today, span, () => false).flatMap(({ assets }) =>
    getIds(assets),
  );
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('bounds the day to the millisecond across a daylight-saving change', async () => {
    const expectedTimes = ['2018-11-04T00:00', '2018-11-04T23:59:59.999'];
    const times = ['2018-11-03T23:59:59.999', ...expectedTimes, '2018-11-05T00:00'];

    expect(await findMatchingTimes('2025-11-04', 'day', times)).toEqual(expectedTimes);
  });

  it('bounds the week at three days either side, to the millisecond', async () => {
    const expectedTimes = ['2018-11-01T00:00', '2018-11-07T23:59:59.999'];
    const times = ['2018-10-31T23:59:59.999', ...expectedTimes, '2018-11-08T00:00'];

    expect(await findMatchingTimes('2025-11-04', 'week', times)).toEqual(expectedTimes);
  });

  describe('around 29 February', () => {
    const times = ['2019-02-28', '2019-03-01', '2020-02-28', '2020-02-29', '2020-03-01'].map(
      (date) => `${date}T12:00`,
    );

    it('shows only earlier leap days on a leap day', async () => {
      expect(await findMatchingTimes('2024-02-29', 'day', times)).toEqual(['2020-02-29T12:00']);
    });

    it('adds leap days to 28 February of a common year', async () => {
      expect(await findMatchingTimes('2025-02-28', 'day', times)).toEqual([
        '2019-02-28T12:00',
        '2020-02-28T12:00',
        '2020-02-29T12:00',
      ]);
    });

    it('leaves leap days out on 28 February of a leap year', async () => {
      expect(await findMatchingTimes('2024-02-28', 'day', times)).not.toContain('2020-02-29T12:00');
    });

    it('leaves leap days out on 1 March', async () => {
      expect(await findMatchingTimes('2025-03-01', 'day', times)).not.toContain('2020-02-29T12:00');
    });
  });
});

it('leaves out the current year', async () => {
  expect(await findMatchingTimes('2025-06-15', 'day', ['2025-06-15T12:00'])).toEqual([]);
});

it.each([
  ['2025-01-01', '2018-12-30T12:00'],
  ['2025-12-30', '2019-01-01T12:00'],
])('extends the week of %s across New Year to the oldest asset, from %s', async (today, time) => {
  expect(await findMatchingTimes(today, 'week', [time])).toEqual([time]);
});

it('finds nothing in an empty library', async () => {
  expect(await findMatchingTimes('2025-06-15', 'week', [])).toEqual([]);
});

it('omits a year whose assets are all excluded', async () => {
  const index = await createIndex([
    createMetadataAt('2018-06-15T12:00', { id: 'excluded' }),
    createMetadataAt('2020-06-15T12:00'),
  ]);

  const years = getAnniversaryYears(index, '2025-06-15', 'day', ({ id }) => id === 'excluded');

  expect(years.map(({ year }) => year)).toEqual([2020]);
});
