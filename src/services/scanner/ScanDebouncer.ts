const DEBOUNCE_INTERVAL_MS = 2_000;

/** The decoder reports a tag in every frame. A tag counts again only after 2 s out of view. */
export class ScanDebouncer {
  private readonly detectedAtByText = new Map<string, number>();

  /** Returns true if the detection is a new scan. */
  registerDetection(text: string, nowMs: number): boolean {
    for (const [detectedText, detectedAtMs] of this.detectedAtByText) {
      if (nowMs - detectedAtMs >= DEBOUNCE_INTERVAL_MS) this.detectedAtByText.delete(detectedText);
    }

    const isNewScan = !this.detectedAtByText.has(text);
    this.detectedAtByText.set(text, nowMs);
    return isNewScan;
  }

  /** Call when the camera starts: time with the camera off is not time out of view. */
  restartInterval(nowMs: number): void {
    for (const text of this.detectedAtByText.keys()) this.detectedAtByText.set(text, nowMs);
  }
}
