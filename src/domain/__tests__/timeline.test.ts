import {
  createDecisionRecord,
  createIndex,
  createLibrary,
  createMetadataAt,
} from '../../../testing/factories';
import type { Decision } from '../decision';
import { applyDecisionChanges, createEmptyShards } from '../decisionShards';
import { RemainingAssets } from '../RemainingAssets';
import { buildTimeline, getMonthRows } from '../timeline';

async function buildTimelineOfDates(dates: string[]) {
  const index = await createIndex(dates.map((date) => createMetadataAt(`${date}T12:00`)));
  return buildTimeline(
    index,
    new RemainingAssets(index.assets, null),
    createEmptyShards(),
    () => false,
  );
}

it('lists the years that have assets, newest first, with their totals', async () => {
  const years = await buildTimelineOfDates(['2015-03-01', '2019-01-01', '2019-12-31']);

  expect(years).toMatchObject([
    { year: 2019, assetCount: 2 },
    { year: 2015, assetCount: 1 },
  ]);
});

it('gives a year twelve months, empty ones included', async () => {
  const [year] = await buildTimelineOfDates(['2020-02-01', '2020-02-29', '2020-12-31']);

  expect(year?.months.map(({ assetCount }) => assetCount)).toEqual([
    0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1,
  ]);
});

describe('getMonthRows', () => {
  it.each([
    {
      name: 'all rows of a past year',
      date: '2019-01-05',
      today: '2020-01-10',
      expectedRowCount: 3,
    },
    {
      name: 'no row that has not begun',
      date: '2020-01-05',
      today: '2020-04-30',
      expectedRowCount: 1,
    },
    {
      name: 'a row from its first day',
      date: '2020-01-05',
      today: '2020-05-01',
      expectedRowCount: 2,
    },
    {
      name: 'a future row with an asset',
      date: '2020-05-01',
      today: '2020-04-30',
      expectedRowCount: 2,
    },
  ])('returns $name', async ({ date, today, expectedRowCount }) => {
    const years = await buildTimelineOfDates([date]);

    expect(years.flatMap((year) => getMonthRows(year, 4, today))).toHaveLength(expectedRowCount);
  });
});

it('counts kept and pending assets as progress, and rescued ones not', async () => {
  const index = await createIndex(createLibrary(4));
  const decisions: Decision[] = [
    createDecisionRecord(),
    createDecisionRecord({ action: 'letGo', state: 'pending' }),
    createDecisionRecord({ action: 'letGo', state: 'rescued' }),
  ];
  const changes = index.assets.map((asset, assetIndex) => ({
    asset,
    decision: decisions[assetIndex],
  }));

  const [year] = buildTimeline(
    index,
    new RemainingAssets(index.assets, null),
    applyDecisionChanges(createEmptyShards(), changes),
    () => false,
  );

  expect([year?.swipedCount, year?.months[0]?.swipedCount]).toEqual([2, 2]);
});

it('counts an excluded asset without using it as a cover', async () => {
  const index = await createIndex(createLibrary(2));

  const [year] = buildTimeline(
    index,
    new RemainingAssets(index.assets, null),
    createEmptyShards(),
    ({ id }) => id === 'asset-0',
  );

  expect(year?.months[0]).toMatchObject({ assetCount: 2, cover: { id: 'asset-1' } });
});
