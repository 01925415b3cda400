// The product rules in their plainest form. This file imports nothing from the app.

export type Direction = 'left' | 'right' | 'up' | 'down';
export type Access = 'full' | 'limited' | 'blocked';

/** Filenames by asset id. Each photo has its own filename, so a new one means another photo. */
export type Library = Record<string, string>;

/** Rescued and deleted decisions have no effect, so the model omits them. */
export type ModelDecision =
  | { state: 'active'; deckId: string | null }
  | { state: 'pending'; deckId: string | null; filename: string | null | undefined };

export interface ModelDeck {
  isShuffle: boolean;
  includeSwiped: boolean;
  cursor: number;
}

/** Everything that must survive a restart. */
export interface History {
  decisions: Record<string, ModelDecision>;
  decks: Record<string, ModelDeck>;
  totals: Record<'swiped' | 'kept' | 'letGo' | 'favorited' | 'rescued' | 'deleted', number>;
}

interface Session {
  deckId: string;
  skippedIds: string[];
  lastSwipe: { assetId: string; direction: Direction; previous?: ModelDecision } | null;
}

export function cloneHistory(history: History): History {
  return JSON.parse(JSON.stringify(history));
}

export class AppModel {
  access: Access = 'full';
  selectedIds: string[] = [];
  isLibraryFailing = false;
  isStorageFailing = false;
  /** The result of the app's last successful read, which can be stale. */
  listed: Library | null = null;
  session: Session | null = null;
  history: History = {
    decisions: {},
    decks: {},
    totals: { swiped: 0, kept: 0, letGo: 0, favorited: 0, rescued: 0, deleted: 0 },
  };
  storedHistory = cloneHistory(this.history);

  constructor(readonly device: Library) {}

  getListedIds(): string[] {
    return Object.keys(this.listed ?? {});
  }

  getPendingIds(): string[] {
    return this.getListedIds().filter((id) => this.history.decisions[id]?.state === 'pending');
  }

  getUndecidedIds(): string[] {
    return this.getListedIds().filter((id) => !this.history.decisions[id]);
  }

  getRemainingIds(deckId: string): string[] {
    if (!this.history.decks[deckId]?.includeSwiped) return this.getUndecidedIds();
    return this.getListedIds().filter((id) => this.history.decisions[id]?.deckId !== deckId);
  }

  /** The cards that the open deck still has to show. */
  getOfferedIds(): string[] {
    if (!this.session) return [];
    const { deckId, skippedIds } = this.session;
    return this.getRemainingIds(deckId).filter((id) => !skippedIds.includes(id));
  }

  /** Returns whether the read succeeded. */
  readLibrary(): boolean {
    if (this.access === 'blocked') this.listed = null;
    if (this.access === 'blocked' || this.isLibraryFailing) return false;

    const previous = this.listed;
    const listed = Object.fromEntries(
      Object.entries(this.device).filter(
        ([id]) => this.access === 'full' || this.selectedIds.includes(id),
      ),
    );
    this.listed = listed;

    for (const [id, decision] of Object.entries(this.history.decisions)) {
      if (decision.state !== 'pending' || listed[id] === decision.filename) continue;
      if (id in listed || this.access === 'full') delete this.history.decisions[id];
    }
    if (this.session) {
      const isSamePhoto = (id: string) => listed[id] === previous?.[id];
      const { skippedIds, lastSwipe } = this.session;
      this.session.skippedIds = skippedIds.filter(isSamePhoto);
      if (lastSwipe && !isSamePhoto(lastSwipe.assetId)) this.session.lastSwipe = null;
    }
    return true;
  }

  openDeck(deckId: string): void {
    this.session = { deckId, skippedIds: [], lastSwipe: null };
  }

  swipe(assetId: string, direction: Direction): void {
    if (!this.session) return;
    const { deckId } = this.session;
    this.session.lastSwipe = { assetId, direction, previous: this.history.decisions[assetId] };
    this.history.decisions[assetId] =
      direction === 'left'
        ? { state: 'pending', deckId, filename: this.listed?.[assetId] }
        : { state: 'active', deckId };
    this.updateSwipeCounts(deckId, direction, 1);
  }

  undo(): void {
    if (!this.session?.lastSwipe) return;
    const { assetId, direction, previous } = this.session.lastSwipe;
    this.session.lastSwipe = null;
    if (previous) this.history.decisions[assetId] = previous;
    else delete this.history.decisions[assetId];
    this.updateSwipeCounts(this.session.deckId, direction, -1);
  }

  rescue(requestedIds: string[]): void {
    for (const id of this.getPendingIds().filter((id) => requestedIds.includes(id))) {
      this.moveCursor(this.history.decisions[id]?.deckId, -1);
      delete this.history.decisions[id];
      this.history.totals.rescued += 1;
      if (this.session) this.session.lastSwipe = null;
    }
  }

  /** Returns the ids that the system prompt may offer for deletion. */
  requestDeletion(requestedIds: string[]): string[] {
    return this.readLibrary() ? this.getPendingIds().filter((id) => requestedIds.includes(id)) : [];
  }

  completeDeletion(deletedIds: string[]): void {
    for (const id of deletedIds) {
      delete this.device[id];
      delete this.history.decisions[id];
    }
    this.history.totals.deleted += deletedIds.length;
    this.readLibrary();
  }

  reset(): void {
    this.history.decisions = {};
    for (const deck of Object.values(this.history.decks)) deck.cursor = 0;
  }

  restart(): void {
    this.history = cloneHistory(this.storedHistory);
    this.session = null;
    this.listed = null;
    this.readLibrary();
  }

  private updateSwipeCounts(deckId: string, direction: Direction, delta: number): void {
    const { totals } = this.history;
    totals.swiped += delta;
    totals[direction === 'left' ? 'letGo' : 'kept'] += delta;
    if (direction === 'up') totals.favorited += delta;
    this.moveCursor(deckId, delta);
  }

  private moveCursor(deckId: string | null | undefined, delta: number): void {
    const deck = deckId ? this.history.decks[deckId] : undefined;
    // After a crash the cursor can be behind the decisions.
    if (deck) deck.cursor = Math.max(deck.cursor + delta, 0);
  }
}
