import { getFingerprint, type Asset, type AssetFingerprint } from './asset';

export type DecisionAction = 'keep' | 'letGo';

export type DecisionState = 'active' | 'pending' | 'rescued' | 'deleted';

/** Stored under its asset id. Times are ISO 8601 strings in UTC. */
export interface Decision {
  action: DecisionAction;
  state: DecisionState;
  /** Null when no deck was open. */
  deckId: string | null;
  decidedAt: string;
  resolvedAt?: string;
  /** Present while pending. */
  fingerprint?: AssetFingerprint;
  /** The pending asset had been kept earlier. */
  wasKept?: true;
  /** Made by comparing a burst, so the deck's counts do not include it. */
  isComparison?: true;
}

interface DecisionInput {
  asset: Asset;
  action: DecisionAction;
  deckId: string | null;
  decidedAt: string;
  previousDecision: Decision | undefined;
}

export function createDecision(input: DecisionInput): Decision {
  const { asset, action, deckId, decidedAt, previousDecision } = input;
  if (action === 'keep') return { action, state: 'active', deckId, decidedAt };

  const wasKept = previousDecision?.state === 'active' || previousDecision?.wasKept;
  const fingerprint = getFingerprint(asset);
  return { action, state: 'pending', deckId, decidedAt, fingerprint, ...(wasKept && { wasKept }) };
}

export function resolveDecision(
  { action, deckId, decidedAt }: Decision,
  state: 'rescued' | 'deleted',
  resolvedAt: string,
): Decision {
  return { action, state, deckId, decidedAt, resolvedAt };
}

/** Rescued and deleted decisions are history: they no longer affect decks. */
export function isInEffect(decision: Decision | undefined): decision is Decision {
  return decision !== undefined && (decision.state === 'active' || decision.state === 'pending');
}
