import type { ErrorCode } from '@/types/api';

/** The Quadrat server answered with an error from its catalogue. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** No response came, or it came from something else, such as a proxy or a captive portal. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export async function ignoreErrorCode(code: ErrorCode, request: Promise<void>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, code)) throw error;
  }
}
