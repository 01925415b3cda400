import type { Preview } from '../support/Preview';

/** Walks through related screens, and calls `capture` at each state with a unique name. */
export type Tour = (preview: Preview, capture: (name: string) => Promise<void>) => Promise<void>;
