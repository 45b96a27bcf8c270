import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

export { fromBase64, toBase64 };

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function encodeJson(value: unknown): Uint8Array {
  return utf8fromString(JSON.stringify(value));
}

export function decodeJson(bytes: Uint8Array): unknown {
  return JSON.parse(utf8toString(bytes));
}

/** Encodes only text that is long enough to exceed `maxBytes`, which speeds up a large import. */
export function exceedsJsonBytes(value: unknown, maxBytes: number): boolean {
  const json = JSON.stringify(value);
  return (
    json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > maxBytes && utf8fromString(json).length > maxBytes
  );
}
