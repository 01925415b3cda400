import { addIsoDays, type IsoDate } from './dateRange';

export interface Stats {
  swipedTotal: number;
  keptTotal: number;
  letGoTotal: number;
  favoritedTotal: number;
  deletedTotal: number;
  rescuedTotal: number;
  /** Estimated, like every size. */
  clearedBytes: number;
  swipeCountsByDate: Record<IsoDate, number>;
}

export interface DailyActivity {
  date: IsoDate;
  swipeCount: number;
}

export const INITIAL_STATS: Stats = {
  swipedTotal: 0,
  keptTotal: 0,
  letGoTotal: 0,
  favoritedTotal: 0,
  deletedTotal: 0,
  rescuedTotal: 0,
  clearedBytes: 0,
  swipeCountsByDate: {},
};

/** Consecutive days with a swipe. A streak that reached yesterday holds until today ends. */
export function getStreakLength({ swipeCountsByDate }: Stats, today: IsoDate): number {
  let date = swipeCountsByDate[today] ? today : addIsoDays(today, -1);
  let dayCount = 0;
  while (swipeCountsByDate[date]) {
    dayCount += 1;
    date = addIsoDays(date, -1);
  }
  return dayCount;
}

/** The `dayCount` days that end with today, oldest first. */
export function getDailyActivity(stats: Stats, today: IsoDate, dayCount: number): DailyActivity[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addIsoDays(today, index + 1 - dayCount);
    return { date, swipeCount: stats.swipeCountsByDate[date] ?? 0 };
  });
}
