const MAX_QUOTED_LENGTH = 40;

/** `error` is written for the user. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

/** Formats a cell for a message. */
export function quoteText(text: string): string {
  return `“${shortenText(text)}”`;
}

export function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}
