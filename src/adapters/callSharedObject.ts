const pendingCalls = new Set<() => Promise<unknown>>();

/**
 * Runs an idempotent native `call` on the Expo shared objects that it captures, such as a `File`.
 *
 * Android passes only an object's id, and looks it up later on another thread. The lookup fails if
 * the object has been garbage-collected (expo/expo#49799), so `call` is retained until it settles.
 * It can also fail while the unsynchronised registry grows, so a rejected call is retried once.
 */
export async function callSharedObject<Result>(call: () => Promise<Result>): Promise<Result> {
  pendingCalls.add(call);
  try {
    return await call().catch(call);
  } finally {
    pendingCalls.delete(call);
  }
}
