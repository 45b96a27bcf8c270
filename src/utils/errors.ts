/** An expected failure whose message is written for the user. */
export class UserError extends Error {}

export class StorageError extends Error {}

/** A value is missing or does not decrypt, so reading it again cannot succeed. */
export class CorruptValueError extends Error {}

/** Resolves to null if the value is corrupt. Any other failure can be transient, so it is rethrown. */
export function ignoreCorruption<Value>(reading: Promise<Value>): Promise<Value | null> {
  return reading.catch((error: unknown) => {
    if (error instanceof CorruptValueError) return null;
    throw error;
  });
}

export function toError(thrown: unknown): Error {
  return thrown instanceof Error ? thrown : new Error(String(thrown));
}

/** For work that no caller awaits. A failure is logged, as no screen can show it. */
export function runInBackground(work: Promise<unknown>): void {
  work.catch((error: unknown) => console.error('Background task failed', error));
}
