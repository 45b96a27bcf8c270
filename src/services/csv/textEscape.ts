/** Text that a spreadsheet would run or an import would read as blank, and its escaped forms. */
const UNSAFE_TEXT_PATTERN = /^'*(?:[=+\-@\t\r]|NA$)/;
/** `="007"`, which some programs write to keep leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

/** Prefixes an apostrophe where needed. `unescapeText` is the exact inverse. */
export function escapeText(text: string): string {
  return UNSAFE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeText(cell: string): string {
  if (cell.startsWith("'") && UNSAFE_TEXT_PATTERN.test(cell)) return cell.slice(1);
  return cell.replace(TEXT_FORMULA_PATTERN, '$1');
}
