import type { AnniversarySpan } from './anniversary';
import type { AssetSubtype } from './asset';
import type { DateRange, IsoDate } from './dateRange';

export type Category = AssetSubtype | 'video' | 'favorite';

export interface AlbumFilter {
  type: 'album';
  albumId: string;
  /** Kept so that a deck still has a name after its album is gone. */
  albumTitle: string;
}

export interface RangeFilter extends DateRange {
  type: 'range';
}

export interface MonthOfYearFilter {
  type: 'monthOfYear';
  /** 1 to 12. */
  monthOfYear: number;
}

export interface CategoryFilter {
  type: 'category';
  category: Category;
}

export interface AnniversaryFilter {
  type: 'anniversary';
  date: IsoDate;
  span: AnniversarySpan;
  /** Null covers every earlier year. */
  year: number | null;
}

/** Which assets a deck holds, and in which order. */
export type DeckFilter =
  | { type: 'shuffle' | 'oldest' | 'recent' | 'sizeDescending' }
  | AlbumFilter
  | CategoryFilter
  | RangeFilter
  | MonthOfYearFilter
  | AnniversaryFilter;

export const SHUFFLE_FILTER: DeckFilter = { type: 'shuffle' };

export function createRangeFilter(range: DateRange): RangeFilter {
  return { type: 'range', ...range };
}

export function getFilterAlbumId(filter: DeckFilter): string | undefined {
  return filter.type === 'album' ? filter.albumId : undefined;
}
