import type { AppLifecycle, AppVisibility } from '../../src/services/Services';

export class FakeAppLifecycle implements AppLifecycle {
  private visibility: AppVisibility = 'foreground';
  private readonly listeners = new Set<(visibility: AppVisibility) => void>();

  subscribe(listener: (visibility: AppVisibility) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setVisibility(visibility: AppVisibility): void {
    if (visibility === this.visibility) return;
    this.visibility = visibility;
    for (const listener of [...this.listeners]) listener(visibility);
  }

  /** Keeps the app in the background until `task` settles. */
  async runInBackground<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    this.setVisibility('background');
    try {
      return await task();
    } finally {
      this.setVisibility('foreground');
    }
  }
}
