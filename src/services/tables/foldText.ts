const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents. ASCII text skips `normalize`, which is a platform call on Hermes. */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toUpperCase().toLowerCase();
}
