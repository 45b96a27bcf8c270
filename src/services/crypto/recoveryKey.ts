import { fromBase32crockford, toBase32crockford } from '@exodus/bytes/base32.js';

export const RECOVERY_KEY_BYTE_COUNT = 16;
/** 26 characters hold 130 bits, so the last one ends with two zero bits. */
const RECOVERY_KEY_PATTERN = /^[0-9A-TV-Z]{25}[0O48CGMRW]$/;

/** Returns Crockford base32 in groups of four, an alphabet that reads O as 0, and I or L as 1. */
export function formatRecoveryKey(bytes: Uint8Array): string {
  return toBase32crockford(bytes).replace(/(.{4})(?=.)/g, '$1-');
}

/** Ignores case, spaces and dashes. Returns null if `text` is not a well-formed key. */
export function parseRecoveryKey(text: string): Uint8Array | null {
  const characters = text.toUpperCase().replace(/[\s\-–—]/g, '');
  return RECOVERY_KEY_PATTERN.test(characters) ? fromBase32crockford(characters) : null;
}
