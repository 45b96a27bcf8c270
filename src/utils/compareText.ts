const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders digit runs by value, so T-2 precedes T-10. */
export function compareText(left: string, right: string): number {
  return collator.compare(left, right);
}
