/** Lets pending touches, timers and renders run between two chunks of a long job. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
