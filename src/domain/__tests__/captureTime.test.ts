import { millisecondsInDay } from 'date-fns/constants';

import { createMetadata } from '../../../testing/factories';
import { resolveCaptureTime } from '../captureTime';

const NOW = Date.UTC(2026, 5, 15);
const MODIFICATION_TIME = Date.UTC(2020, 0, 1);
const START_OF_1900 = new Date(1900, 0, 1).getTime();

const INVALID_TIMES: [string, number | null][] = [
  ['null', null],
  ['0', 0],
  ['NaN', NaN],
  ['a millisecond before 1900', START_OF_1900 - 1],
  ['a day and a millisecond ahead', NOW + millisecondsInDay + 1],
  ['in the year 52000', Date.UTC(52000, 0, 1)],
];

it.each([
  ['at the start of 1900', START_OF_1900],
  ['before 1970', Date.UTC(1965, 3, 2)],
  ['exactly a day ahead', NOW + millisecondsInDay],
])('accepts a creation time %s', (_description, creationTime) => {
  const metadata = createMetadata({ creationTime, modificationTime: MODIFICATION_TIME });

  expect(resolveCaptureTime(metadata, NOW)).toBe(creationTime);
});

it.each(INVALID_TIMES)('uses the modification time when the creation time is %s', (_, time) => {
  const metadata = createMetadata({ creationTime: time, modificationTime: MODIFICATION_TIME });

  expect(resolveCaptureTime(metadata, NOW)).toBe(MODIFICATION_TIME);
});

it.each(INVALID_TIMES)('returns null when both times are %s', (_, time) => {
  const metadata = createMetadata({ creationTime: time, modificationTime: time });

  expect(resolveCaptureTime(metadata, NOW)).toBeNull();
});
