/** Starts no timer for a delay of 0, so that calls also settle under fake timers. */
export async function waitForDelay(delayMs = 0): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}
