import { AsyncLocalStorage } from 'node:async_hooks';

interface Allowance {
  /** Queued requests start in descending order of priority. */
  priority: number;
  /** How many connections this purpose may hold together with all that have the same number or a lower one. */
  maxConnectionCount: 1 | 2 | 3;
  /** The purpose is refused once this share of the quota is used, which reserves the rest for higher shares. */
  quotaShare: number;
  /** How much one client may use for this purpose, of what all other requests have left of `quotaShare`. */
  clientShare: number;
}

/** Over all purposes. Large, because one phone that saves an area needs the details of 40 sights. */
export const MAX_CLIENT_SHARE = 0.8;

/** How the purposes share Wikimedia's connections and quota. */
export const ALLOWANCES = {
  command: { priority: 4, maxConnectionCount: 3, quotaShare: 1, clientShare: 1 },
  details: { priority: 4, maxConnectionCount: 3, quotaShare: 1, clientShare: 0.8 },
  places: { priority: 3, maxConnectionCount: 2, quotaShare: 0.75, clientShare: 0.4 },
  photo: { priority: 2, maxConnectionCount: 2, quotaShare: 0.9, clientShare: 0.8 },
  thumbnail: { priority: 1, maxConnectionCount: 1, quotaShare: 0.4, clientShare: 0.6 },
} satisfies Record<string, Allowance>;

export type Purpose = keyof typeof ALLOWANCES;

export interface Requester {
  clientKey: string;
  purpose: Purpose;
}

const requesterStorage = new AsyncLocalStorage<Requester>();

/** Attributes to `requester` every Wikimedia request that `runOperation` causes, also asynchronously. */
export function runAsRequester<Result>(requester: Requester, runOperation: () => Result): Result {
  return requesterStorage.run(requester, runOperation);
}

/** Outside `runAsRequester`, the requester is an operator's command. */
export function getRequester(): Requester {
  return requesterStorage.getStore() ?? { clientKey: 'operator', purpose: 'command' };
}
