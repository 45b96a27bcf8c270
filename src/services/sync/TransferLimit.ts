const SHRINK_FACTOR = 4;

/** A record count that shrinks after a failed request, so a slow link still makes progress. */
export class TransferLimit {
  private count: number;

  constructor(private readonly maxCount: number) {
    this.count = maxCount;
  }

  get value(): number {
    return this.count;
  }

  async trackRequest<Result>(request: Promise<Result>, recordCount = this.count): Promise<Result> {
    try {
      const result = await request;
      this.count = Math.min(this.maxCount, this.count * 2);
      return result;
    } catch (error) {
      this.count = Math.ceil(recordCount / SHRINK_FACTOR);
      throw error;
    }
  }
}
