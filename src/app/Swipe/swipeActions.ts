import type { SwipeDirection } from '../../domain/swipe';

/** Each action's name is also the name of its colour and of its haptic effect. */
export const ACTIONS_BY_DIRECTION = {
  left: 'letGo',
  right: 'keep',
  up: 'favorite',
  down: 'unfavorite',
} as const satisfies Record<SwipeDirection, string>;
