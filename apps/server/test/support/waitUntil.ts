import { vi } from 'vitest';

/** Polls `isSatisfied`, with a timeout that suits a loaded machine. */
export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  await vi.waitUntil(isSatisfied, { timeout: 30_000, interval: 10 });
}
