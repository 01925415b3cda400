import { isLeapYear } from 'date-fns/isLeapYear';
import { parseISO } from 'date-fns/parseISO';

import type { Asset } from './asset';
import type { AssetIndex } from './AssetIndex';
import type { IsoDate, TimeInterval } from './dateRange';

const FEBRUARY_INDEX = 1;
const WEEK_RADIUS_DAYS = 3;

export type AnniversarySpan = 'day' | 'week';

export interface AnniversaryYear {
  year: number;
  /** Oldest first; never empty. */
  assets: readonly Asset[];
}

function getAnniversaryInterval(date: Date, span: AnniversarySpan, year: number): TimeInterval {
  const monthIndex = date.getMonth();
  const day = date.getDate();
  const getDayStart = (dayOfMonth: number): number =>
    new Date(year, monthIndex, dayOfMonth).getTime();

  if (span === 'week') {
    return {
      startTime: getDayStart(day - WEEK_RADIUS_DAYS),
      endTime: getDayStart(day + WEEK_RADIUS_DAYS + 1),
    };
  }
  // The last day of February runs until 1 March. So 28 February of a common year includes earlier
  // leap days, and 29 February matches nothing in a common year.
  const isEndOfFebruary = monthIndex === FEBRUARY_INDEX && day === (isLeapYear(date) ? 29 : 28);
  return {
    startTime: getDayStart(day),
    endTime: isEndOfFebruary ? new Date(year, FEBRUARY_INDEX + 1).getTime() : getDayStart(day + 1),
  };
}

/** The assets taken on or around `isoDate` in each earlier year, oldest year first. */
export function getAnniversaryYears(
  index: AssetIndex,
  isoDate: IsoDate,
  span: AnniversarySpan,
  isExcluded: (asset: Asset) => boolean,
): AnniversaryYear[] {
  const date = parseISO(isoDate);
  const years: AnniversaryYear[] = [];
  // A week that starts in December reaches the assets of the following January.
  const firstYear = (index.months[0]?.year ?? Infinity) - 1;
  for (let year = firstYear; year < date.getFullYear(); year++) {
    const assets = index
      .getAssetsInInterval(getAnniversaryInterval(date, span, year))
      .filter((asset) => !isExcluded(asset));
    if (assets.length > 0) years.push({ year, assets });
  }
  return years;
}
