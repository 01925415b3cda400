import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

const MIN_PICKER_YEAR = 1990;
const SEPTEMBER_INDEX = 8;

/** A local calendar date, `yyyy-MM-dd`. */
export type IsoDate = string;

/** Both dates are included. */
export interface DateRange {
  rangeStart: IsoDate;
  rangeEnd: IsoDate;
}

/** Epoch milliseconds; `endTime` is excluded. */
export interface TimeInterval {
  startTime: number;
  endTime: number;
}

export function toIsoDate(date: Date | number): IsoDate {
  return formatISO(date, { representation: 'date' });
}

export function addIsoDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

export function toTimeInterval({ rangeStart, rangeEnd }: DateRange): TimeInterval {
  return {
    startTime: parseISO(rangeStart).getTime(),
    // Where daylight saving skips midnight, rangeEnd starts at 01:00 and the next day does not.
    endTime: startOfDay(addDays(parseISO(rangeEnd), 1)).getTime(),
  };
}

export function isInInterval(time: number, { startTime, endTime }: TimeInterval): boolean {
  return time >= startTime && time < endTime;
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.rangeStart === second.rangeStart && first.rangeEnd === second.rangeEnd;
}

export function getYearRange(year: number): DateRange {
  return { rangeStart: `${year}-01-01`, rangeEnd: `${year}-12-31` };
}

/** `month` is 1 to 12. */
export function getMonthRange(year: number, month: number): DateRange {
  const firstDay = new Date(year, month - 1);
  return { rangeStart: toIsoDate(firstDay), rangeEnd: toIsoDate(lastDayOfMonth(firstDay)) };
}

/** Northern-hemisphere summer. */
export function getSummerRange(year: number): DateRange {
  return { rangeStart: `${year}-06-01`, rangeEnd: `${year}-08-31` };
}

export function getLastSummerRange(today: IsoDate): DateRange {
  const date = parseISO(today);
  const hasSummerEnded = date.getMonth() >= SEPTEMBER_INDEX;
  return getSummerRange(date.getFullYear() - (hasSummerEnded ? 0 : 1));
}

/** Today and the six days before it. */
export function getLastSevenDaysRange(today: IsoDate): DateRange {
  return { rangeStart: addIsoDays(today, -6), rangeEnd: today };
}

/** Moves the end along when the new start would pass it. */
export function setRangeStart(range: DateRange, rangeStart: IsoDate): DateRange {
  return { rangeStart, rangeEnd: range.rangeEnd < rangeStart ? rangeStart : range.rangeEnd };
}

/** Newest first, back to 1990 or `oldestYear`, whichever is earlier. */
export function getSelectableYears(today: IsoDate, oldestYear = MIN_PICKER_YEAR): number[] {
  const currentYear = parseISO(today).getFullYear();
  const yearCount = currentYear - Math.min(oldestYear, MIN_PICKER_YEAR) + 1;
  return Array.from({ length: yearCount }, (_, offset) => currentYear - offset);
}
