import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import {
  getMonthRange,
  getSummerRange,
  getYearRange,
  isSameRange,
  type DateRange,
  type IsoDate,
} from '../domain/dateRange';
import type { Language } from '../domain/settings';
import { RESOURCES_BY_LANGUAGE } from './languages';
import type { Translation } from './Translation';

const BYTES_PER_KILOBYTE = 1e3;
const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

type DatePatternName = keyof Translation['datePattern'];

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats numbers, sizes and dates in one language. */
export class Formatter {
  private readonly numberFormat: Intl.NumberFormat;
  private readonly percentFormat: Intl.NumberFormat;

  constructor(
    readonly language: Language,
    private readonly t: TFunction,
    private readonly uses24HourClock: boolean,
  ) {
    this.numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
    this.percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  }

  formatNumber(value: number): string {
    return this.numberFormat.format(value);
  }

  /** Rounds down, so that 100% means all. */
  formatPercent(part: number, total: number): string {
    const ratio = total === 0 ? 0 : Math.floor((part * 100) / total) / 100;
    // In the monospaced font, a space before the sign would be as wide as a digit.
    return this.percentFormat.format(ratio).replace(/\s/, '');
  }

  /** Every size is an estimate, so show the result only beside the word "about". */
  formatBytes(bytes: number): string {
    const formatValue = (value: number): { value: string } => ({
      value: this.formatNumber(value < 10 ? value : Math.round(value)),
    });
    if (Math.round(bytes / BYTES_PER_MEGABYTE) >= 1000) {
      return this.t('size.gigabytes', formatValue(bytes / BYTES_PER_GIGABYTE));
    }
    if (Math.round(bytes / BYTES_PER_KILOBYTE) >= 1000) {
      return this.t('size.megabytes', formatValue(bytes / BYTES_PER_MEGABYTE));
    }
    return this.t('size.kilobytes', formatValue(bytes / BYTES_PER_KILOBYTE));
  }

  formatSizeEstimate(bytes: number): string {
    return preventLineBreaks(this.t('size.estimate', { size: this.formatBytes(bytes) }));
  }

  formatDate(date: IsoDate | number, patternName: DatePatternName = 'full'): string {
    const value = typeof date === 'string' ? parseISO(date) : date;
    return this.formatPattern(value, this.t(`datePattern.${patternName}`));
  }

  formatCaptureDate(captureTime: number | null): string {
    return captureTime === null ? this.t('asset.dateUnknown') : this.formatDate(captureTime);
  }

  formatTime(time: number): string {
    // No locale: date-fns would translate PM as the unidiomatic "ПП" (ru) and "nachm." (de).
    return format(time, this.uses24HourClock ? 'HH:mm' : 'h:mm a');
  }

  formatTimeAgo(time: number): string {
    return formatDistanceStrict(time, Date.now(), {
      addSuffix: true,
      roundingMethod: 'floor',
      locale: RESOURCES_BY_LANGUAGE[this.language].dateLocale,
    });
  }

  /** `month` is 1 to 12. */
  formatMonth(month: number, width: 'long' | 'short'): string {
    return this.formatPattern(new Date(2000, month - 1), width === 'long' ? 'LLLL' : 'LLL');
  }

  formatRangeBounds({ rangeStart, rangeEnd }: DateRange): string {
    if (rangeStart === rangeEnd) return this.formatDate(rangeStart);
    const startPatternName = isSameYear(parseISO(rangeStart), parseISO(rangeEnd))
      ? 'dayAndShortMonth'
      : 'short';
    return [this.formatDate(rangeStart, startPatternName), this.formatDate(rangeEnd, 'short')]
      .map(preventLineBreaks)
      .join(' – ');
  }

  /** Names a whole year, summer or month as such, and any other range by its bounds. */
  formatRangeName(range: DateRange): string {
    const start = parseISO(range.rangeStart);
    const year = start.getFullYear();
    if (isSameRange(range, getYearRange(year))) return String(year);
    if (isSameRange(range, getSummerRange(year))) return this.t('deckName.summer', { year });
    if (isSameRange(range, getMonthRange(year, start.getMonth() + 1))) {
      return this.formatDate(range.rangeStart, 'monthAndYear');
    }
    return this.formatRangeBounds(range);
  }

  private formatPattern(date: Date | number, pattern: string): string {
    const locale = RESOURCES_BY_LANGUAGE[this.language].dateLocale;
    return capitalize(format(date, pattern, { locale }));
  }
}
