import { AsyncLocalStorage } from 'node:async_hooks';
import { subscribe } from 'node:diagnostics_channel';
import { APICallError } from 'ai';
import { z } from 'zod';

interface ModelCall {
  isSent: boolean;
}

const callStorage = new AsyncLocalStorage<ModelCall>();
const callsByRequest = new WeakMap<object, ModelCall | undefined>();
const eventSchema = z.object({ request: z.instanceof(Object) });

// An aborted `fetch` does not say whether its request has left. Node's HTTP client publishes that only here.
subscribe('undici:request:create', (event) => {
  callsByRequest.set(eventSchema.parse(event).request, callStorage.getStore());
});
subscribe('undici:request:bodySent', (event) => {
  const call = callsByRequest.get(eventSchema.parse(event).request);
  if (call) call.isSent = true;
});

/** Excludes 400, with which a content filter can answer after the model has run. */
function isRefusal(error: unknown): boolean {
  return APICallError.isInstance(error) && (error.statusCode ?? 0) > 400;
}

/** Runs `callModel`, and calls `onUnbilled` when it fails before it is sent or the provider refuses it. */
export async function detectUnbilledCall<Result>(
  onUnbilled: (() => Promise<void>) | undefined,
  callModel: () => Promise<Result>,
): Promise<Result> {
  const call: ModelCall = { isSent: false };
  try {
    return await callStorage.run(call, callModel);
  } catch (error) {
    if (!call.isSent || isRefusal(error)) await onUnbilled?.();
    throw error;
  }
}
