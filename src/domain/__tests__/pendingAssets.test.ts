import {
  createDecisionRecord,
  createIndex,
  createIndexedAsset,
  createMetadata,
  createMetadataAt,
  getIds,
} from '../../../testing/factories';
import { setTimeZone, TIME_ZONES } from '../../../testing/timeZones';
import {
  compareByNewestDecision,
  getPendingEntries,
  groupByDecisionDate,
  type PendingEntry,
} from '../pendingAssets';

function createEntry(decisionTime: string, captureTime = '2015-01-01T12:00'): PendingEntry {
  return {
    asset: createIndexedAsset(createMetadataAt(captureTime)),
    decision: createDecisionRecord({
      action: 'letGo',
      state: 'pending',
      decidedAt: new Date(decisionTime).toISOString(),
    }),
  };
}

it('orders the newest decision first', () => {
  const older = createEntry('2020-01-01T10:00');
  const newer = createEntry('2020-01-01T11:00');

  expect([older, newer].sort(compareByNewestDecision)).toEqual([newer, older]);
});

it('orders simultaneous decisions by capture time', () => {
  const captureTimes = ['2015-01-01T12:00:01', '2015-01-01T12:00:02'];
  const entries = captureTimes.map((time) => createEntry('2020-01-01T10:00', time)).reverse();

  const assets = entries.sort(compareByNewestDecision).map(({ asset }) => asset);

  expect(getIds(assets)).toEqual(captureTimes);
});

it.each(TIME_ZONES)('groups by the local day of the decision in %s', (timeZone) => {
  setTimeZone(timeZone);
  const entries = [
    '2018-11-05T00:00',
    '2018-11-04T23:59:59.999',
    '2018-11-04T00:00',
    '2018-11-03T23:59:59.999',
  ].map((time) => createEntry(time));

  expect(groupByDecisionDate(entries).map(({ date, assets }) => [date, assets.length])).toEqual([
    ['2018-11-05', 1],
    ['2018-11-04', 2],
    ['2018-11-03', 1],
  ]);
});

it('does not list a pending id whose fingerprint differs from the asset', async () => {
  const metadata = createMetadata();
  const fingerprint = { filename: 'other.jpg', creationTime: metadata.creationTime };
  const decision = createDecisionRecord({ action: 'letGo', state: 'pending', fingerprint });

  expect(getPendingEntries({ [metadata.id]: decision }, await createIndex([metadata]))).toEqual([]);
});
