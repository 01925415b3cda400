import { runInThisContext } from 'node:vm';

export const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  // Daylight saving skipped midnight on 4 November 2018, and repeated 23:00 on 17 February 2018.
  'America/Sao_Paulo',
];

// Jest gives a test a copy of `process`, and Node resets its time zone only through the original.
const nodeProcess: NodeJS.Process = runInThisContext('process');
const initialTimeZone = nodeProcess.env.TZ;

afterEach(() => {
  if (initialTimeZone === undefined) delete nodeProcess.env.TZ;
  else nodeProcess.env.TZ = initialTimeZone;
});

/** Switches the local time zone until the current test ends. */
export function setTimeZone(timeZone: string): void {
  nodeProcess.env.TZ = timeZone;
}
