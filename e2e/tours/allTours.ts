import { STARTUP_TOURS } from './startupTours';
import { SWIPE_TOURS } from './swipeTours';
import { TAB_TOURS } from './tabTours';
import type { Tour } from './Tour';

/** Every screen and state, for the screenshots and the accessibility audit. */
export const ALL_TOURS: Record<string, Tour> = { ...STARTUP_TOURS, ...SWIPE_TOURS, ...TAB_TOURS };
