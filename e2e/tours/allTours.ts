import { HOME_TOURS } from './homeTours';
import { LIBRARY_STATE_TOURS } from './libraryStateTours';
import { SMALL_LIBRARY_TOURS } from './smallLibraryTours';
import { STARTUP_TOURS } from './startupTours';
import { SWIPE_TOURS } from './swipeTours';
import { TAB_TOURS } from './tabTours';
import type { Tour } from './Tour';

/** Every screen and state, for the screenshots and the accessibility audit. */
export const ALL_TOURS: Record<string, Tour> = {
  ...STARTUP_TOURS,
  ...LIBRARY_STATE_TOURS,
  ...SMALL_LIBRARY_TOURS,
  ...HOME_TOURS,
  ...SWIPE_TOURS,
  ...TAB_TOURS,
};
