export function toStyleUrl(styleId: string): string {
  return `mapbox://styles/${styleId}`;
}
