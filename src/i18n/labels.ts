import type { TFunction } from 'i18next';

import type { Asset } from '../domain/asset';
import type { Deck } from '../domain/deck';
import type { AlbumFilter, DeckFilter } from '../domain/deckFilter';
import { formatDuration, type Formatter } from './Formatter';

export function getFilterName(filter: DeckFilter, t: TFunction, formatter: Formatter): string {
  switch (filter.type) {
    case 'album':
      return filter.albumTitle;
    case 'category':
      return t(`category.${filter.category}`);
    case 'range':
      return formatter.formatRangeName(filter);
    case 'monthOfYear':
      return t('deckName.monthOfYear', {
        month: formatter.formatMonth(filter.monthOfYear, 'long'),
      });
    case 'anniversary':
      return joinDetails([t(`deckName.${filter.span}`), filter.year?.toString()]);
    default:
      return t(`deckName.${filter.type}`);
  }
}

export function getDeckName(deck: Deck, t: TFunction, formatter: Formatter): string {
  return deck.name || getFilterName(deck.filter, t, formatter);
}

/** `excludedAlbum` is the excluded album that made the library read fail, if one did. */
export function getReadErrorTitle(excludedAlbum: AlbumFilter | undefined, t: TFunction): string {
  return excludedAlbum
    ? t('exclusions.readFailed', { name: excludedAlbum.albumTitle })
    : t('library.readFailed');
}

/** Describes an asset to screen readers. */
export function getAssetLabel(asset: Asset, t: TFunction, formatter: Formatter): string {
  return joinLabels([
    t(`asset.${asset.mediaType}`),
    formatter.formatCaptureDate(asset.captureTime),
    asset.captureTime !== null && formatter.formatTime(asset.captureTime),
    asset.mediaType === 'video' && formatDuration(asset.durationMs),
  ]);
}

type OptionalText = string | false | null | undefined;

export function joinDetails(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Suits screen readers, which pause at a comma but may pronounce a dot. */
export function joinLabels(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
