import type { Category } from '../domain/deckFilter';
import type { IconName } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  screenshot: 'phone-portrait',
  video: 'videocam',
  favorite: 'star',
  panorama: 'tablet-landscape',
  livePhoto: 'radio-button-on',
};

export const SIZE_DESCENDING_ICON: IconName = 'server';
