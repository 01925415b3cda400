/** Lets input and rendering run between two chunks of a long task. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
