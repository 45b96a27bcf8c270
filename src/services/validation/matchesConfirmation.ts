/** Ignores what a phone keyboard changes by itself: case, spacing, and the style of quotes and dashes. */
export function matchesConfirmation(typedText: string, expectedText: string): boolean {
  return normalizeText(typedText) === normalizeText(expectedText);
}

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[-–—]+/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
