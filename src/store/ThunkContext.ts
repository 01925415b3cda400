import pLimit, { type LimitFunction } from 'p-limit';

import type { Services } from '../services/Services';

/** The thunks' extra argument: the services, and the coordination state of their calls. */
export interface ThunkContext extends Services {
  /** Runs calls that can open a system prompt. Two at once can leave one unsettled on Android. */
  promptQueue: LimitFunction;
  albumReadQueue: LimitFunction;
  libraryReadQueue: LimitFunction;
  /** The library read that waits behind the running one. Further requests share it. */
  queuedLibraryRead: Promise<boolean> | null;
  /** The library has reported a change since the last read began. */
  hasUnreadLibraryChange: boolean;
  /** Assets whose next change event comes from the app's own favourite write. */
  ownWriteAssetIds: Set<string>;
}

export function createThunkContext(services: Services): ThunkContext {
  return {
    ...services,
    promptQueue: pLimit(1),
    albumReadQueue: pLimit(1),
    libraryReadQueue: pLimit(1),
    queuedLibraryRead: null,
    hasUnreadLibraryChange: false,
    ownWriteAssetIds: new Set(),
  };
}
