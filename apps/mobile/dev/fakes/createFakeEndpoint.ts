import { ServiceError, type ServiceFailure } from '../../src/services/ServiceError';

interface EndpointBehavior {
  /** 0, the default, settles without a timer. `Infinity` hangs until the timeout or the caller's abort. */
  delayMs?: number;
  /** Rejects with this failure after `delayMs`. */
  failure?: ServiceFailure;
  retryAfterMs?: number;
}

export interface FakeEndpointOptions extends EndpointBehavior {
  isOnline?: () => boolean;
}

export interface FakeEndpoint {
  /** Replaces the behavior of later requests. `setBehavior({})` restores immediate success. */
  setBehavior: (behavior: EndpointBehavior) => void;
  waitForResponse: (signal?: AbortSignal, timeoutMs?: number) => Promise<void>;
}

/** The latency and failures of one backend service, as the HTTP adapters report them. */
export function createFakeEndpoint({
  isOnline = () => true,
  ...initialBehavior
}: FakeEndpointOptions): FakeEndpoint {
  let behavior: EndpointBehavior = initialBehavior;

  return {
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    async waitForResponse(signal, timeoutMs = Infinity) {
      const { delayMs = 0, failure, retryAfterMs } = behavior;
      if (delayMs > 0 && isOnline()) await waitForDelayOrAbort(Math.min(delayMs, timeoutMs), signal);

      if (signal?.aborted) throw signal.reason;
      if (!isOnline()) throw new ServiceError('unreachable');
      if (delayMs > timeoutMs) throw new ServiceError('timeout');
      if (failure) throw new ServiceError(failure, retryAfterMs);
    },
  };
}

function waitForDelayOrAbort(delayMs: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();

  return new Promise((resolve) => {
    const timer = Number.isFinite(delayMs) ? setTimeout(resolve, delayMs) : undefined;
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}
