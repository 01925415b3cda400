/** Counts the calls of one kind of native operation, and injects failures and delays into them. */
export class FakeOperation {
  callCount = 0;
  delayMs = 0;
  private remainingFailureCount = 0;
  private releasePromise: Promise<void> | null = null;

  constructor(private readonly name: string) {}

  failNext(failureCount = 1): void {
    this.remainingFailureCount = failureCount;
  }

  setFailing(isFailing: boolean): void {
    this.remainingFailureCount = isFailing ? Infinity : 0;
  }

  /** Suspends every later call until the returned function is called. */
  hold(): () => void {
    let resolveRelease: () => void;
    this.releasePromise = new Promise((resolve) => {
      resolveRelease = resolve;
    });
    return () => {
      this.releasePromise = null;
      resolveRelease();
    };
  }

  /** Awaited once in each call of the operation. Rejects when the call must fail. */
  async applyFaults(): Promise<void> {
    this.callCount += 1;
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.releasePromise) await this.releasePromise;
    if (this.remainingFailureCount > 0) {
      this.remainingFailureCount -= 1;
      throw new Error(`Injected failure in ${this.name}`);
    }
  }
}
