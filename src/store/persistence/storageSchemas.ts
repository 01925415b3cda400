import * as v from 'valibot';

import type { Deck } from '../../domain/deck';
import type { Decision } from '../../domain/decision';
import type { DecisionShard } from '../../domain/decisionShards';
import type { FavoriteEvents } from '../../domain/favoriteEvent';
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS, type Settings } from '../../domain/settings';
import type { Stats } from '../../domain/stats';

// A field added after format 1 must be `v.optional(schema, defaultValue)`.

export type Schema<Output> = v.GenericSchema<unknown, Output>;

const isoDate = v.pipe(v.string(), v.isoDate());
const isoTimestamp = v.pipe(v.string(), v.isoTimestamp());

const albumFilter = v.object({
  type: v.literal('album'),
  albumId: v.string(),
  albumTitle: v.string(),
});

const rangeFilter = v.object({ type: v.literal('range'), rangeStart: isoDate, rangeEnd: isoDate });

const deckFilter = v.variant('type', [
  v.object({ type: v.picklist(['shuffle', 'oldest', 'recent', 'sizeDescending']) }),
  albumFilter,
  rangeFilter,
  v.object({
    type: v.literal('category'),
    category: v.picklist(['screenshot', 'video', 'favorite', 'panorama', 'livePhoto']),
  }),
  v.object({ type: v.literal('monthOfYear'), monthOfYear: v.number() }),
  v.object({
    type: v.literal('anniversary'),
    date: isoDate,
    span: v.picklist(['day', 'week']),
    year: v.nullable(v.number()),
  }),
]);

export const versionSchema: Schema<number> = v.pipe(v.number(), v.integer(), v.minValue(1));

export const decksSchema: Schema<Deck[]> = v.array(
  v.object({
    id: v.string(),
    name: v.string(),
    filter: deckFilter,
    includeSwiped: v.boolean(),
    isSaved: v.boolean(),
    seed: v.number(),
    createdAt: isoTimestamp,
    lastOpenedAt: isoTimestamp,
    cursor: v.number(),
    keptCount: v.number(),
    letGoCount: v.number(),
    favoritedCount: v.number(),
  }),
);

export const favoriteEventsSchema: Schema<FavoriteEvents> = v.record(
  v.string(),
  v.object({
    id: v.string(),
    assetId: v.string(),
    value: v.boolean(),
    at: isoTimestamp,
    status: v.picklist(['queued', 'failed', 'refused']),
    fingerprint: v.object({
      filename: v.nullable(v.string()),
      creationTime: v.nullable(v.number()),
    }),
  }),
);

export const settingsSchema: Schema<Settings> = v.object({
  language: v.picklist(LANGUAGE_SETTINGS),
  appearance: v.picklist(APPEARANCE_SETTINGS),
  haptics: v.boolean(),
  hideSwipedInShuffle: v.boolean(),
  onboardingDone: v.boolean(),
  hasSeenFavoritePromptNotice: v.boolean(),
  exclusionFilters: v.array(v.variant('type', [albumFilter, rangeFilter])),
});

export const statsSchema: Schema<Stats> = v.object({
  swipedTotal: v.number(),
  keptTotal: v.number(),
  letGoTotal: v.number(),
  favoritedTotal: v.number(),
  deletedTotal: v.number(),
  rescuedTotal: v.number(),
  clearedBytes: v.number(),
  swipeCountsByDate: v.record(isoDate, v.number()),
});

function isDecision(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const { action, state, deckId, decidedAt }: Partial<Record<keyof Decision, unknown>> = value;
  const isValidState =
    action === 'keep'
      ? state === 'active'
      : action === 'letGo' && (state === 'pending' || state === 'rescued' || state === 'deleted');
  if (!isValidState || typeof decidedAt !== 'string') return false;
  // Review formats the date of a pending decision.
  if (state === 'pending' && Number.isNaN(Date.parse(decidedAt))) return false;
  return deckId === null || typeof deckId === 'string';
}

/** A plain guard: a schema for each of 100,000 decisions takes several times as long as parsing. */
export const shardSchema: Schema<DecisionShard> = v.custom<DecisionShard>(
  (value) =>
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value) &&
    // Object.values takes twice as long on an object with this many keys.
    Object.keys(value).every((assetId) => isDecision(Reflect.get(value, assetId))),
);
