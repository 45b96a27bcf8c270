import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

export { fromBase64, toBase64 };

export function encodeJson(value: unknown): Uint8Array {
  return utf8fromString(JSON.stringify(value));
}

export function decodeJson(bytes: Uint8Array): unknown {
  return JSON.parse(utf8toString(bytes));
}
