const ZERO_PREFIXED_UPC_A = /^0\d{12}$/;

/** Returns the form in which codes are compared. A UPC-A code equals its 13-digit EAN form. */
export function normalizeCode(code: string): string {
  const foldedCode = code.normalize('NFC').trim().toUpperCase().toLowerCase();
  return ZERO_PREFIXED_UPC_A.test(foldedCode) ? foldedCode.slice(1) : foldedCode;
}
