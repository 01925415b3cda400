import { parseISO } from 'date-fns/parseISO';

import {
  getLastSevenDaysRange,
  getLastSummerRange,
  getYearRange,
  type DateRange,
  type IsoDate,
} from './dateRange';
import {
  createRangeFilter,
  type AlbumFilter,
  type CategoryFilter,
  type DeckFilter,
} from './deckFilter';

export const PERIOD_PRESETS = [
  'lastSummer',
  'year',
  'birthdayMonth',
  'lastSevenDays',
  'customDates',
] as const;

export type DeckType = 'oldest' | 'recent' | 'album' | 'range' | 'sizeDescending';

export interface PeriodDraft {
  preset: (typeof PERIOD_PRESETS)[number];
  year: number;
  monthOfYear: number;
  customRange: DateRange;
}

/** The Deck Builder's choices. Those of other types are kept, so that switching back loses none. */
export interface DeckDraft {
  type: DeckType;
  collection: AlbumFilter | CategoryFilter | null;
  period: PeriodDraft;
}

export function createDeckDraft(today: IsoDate): DeckDraft {
  const date = parseISO(today);
  return {
    type: 'oldest',
    collection: null,
    period: {
      preset: 'lastSummer',
      year: date.getFullYear() - 1,
      monthOfYear: date.getMonth() + 1,
      customRange: getLastSevenDaysRange(today),
    },
  };
}

function getPeriodFilter(period: PeriodDraft, today: IsoDate): DeckFilter {
  switch (period.preset) {
    case 'lastSummer':
      return createRangeFilter(getLastSummerRange(today));
    case 'year':
      return createRangeFilter(getYearRange(period.year));
    case 'birthdayMonth':
      return { type: 'monthOfYear', monthOfYear: period.monthOfYear };
    case 'lastSevenDays':
      return createRangeFilter(getLastSevenDaysRange(today));
    case 'customDates':
      return createRangeFilter(period.customRange);
  }
}

/** Null until an album or category has been picked for the album type. */
export function getDraftFilter(
  { type, collection, period }: DeckDraft,
  today: IsoDate,
): DeckFilter | null {
  if (type === 'album') return collection;
  return type === 'range' ? getPeriodFilter(period, today) : { type };
}
