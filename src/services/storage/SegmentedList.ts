import { Mutex } from 'async-mutex';
import { chunk, partition } from 'es-toolkit';

import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { CorruptValueError } from '@/utils/errors';

const MANIFEST_KEY = 'manifest';
const SEGMENT_TARGET_LENGTH = 256 * 1024;
/** An append rewrites the last segment only while it is this small, which bounds a save's cost. */
const MAX_REWRITTEN_LENGTH = 32 * 1024;
const MAX_SEGMENTS_PER_WRITE = 16;

interface Segment<Item> {
  id: number;
  items: Item[];
  /** An upper bound of the JSON length of `items`. */
  jsonLength: number;
}

interface Manifest<Metadata> {
  segments: { id: number; jsonLength: number }[];
  nextSegmentId: number;
  metadata: Metadata;
}

/**
 * A list of any length in a store whose values are limited in size. Every change is atomic: new
 * segments are unreachable until the manifest is written, and rewritten ones are written with it.
 */
export class SegmentedList<Item, Metadata = null> {
  private segments: Segment<Item>[] = [];
  private nextSegmentId: number;
  private readonly mutex = new Mutex();

  private constructor(
    private readonly storage: EncryptedStorage,
    private manifest: Manifest<Metadata>,
  ) {
    this.nextSegmentId = manifest.nextSegmentId;
  }

  /** Reads only the metadata. Call `loadItems` before any other method. */
  static async open<Item, Metadata>(
    storage: EncryptedStorage,
    metadata: Metadata,
  ): Promise<SegmentedList<Item, Metadata>> {
    const manifest = await storage.getValue<Manifest<Metadata>>(MANIFEST_KEY);
    return new SegmentedList(storage, manifest ?? { segments: [], nextSegmentId: 0, metadata });
  }

  get metadata(): Metadata {
    return this.manifest.metadata;
  }

  getItems(): Item[] {
    return this.segments.flatMap((segment) => segment.items);
  }

  async loadItems(): Promise<void> {
    this.segments = await Promise.all(
      this.manifest.segments.map(async (segment) => {
        const items = await this.storage.getValue<Item[]>(String(segment.id));
        if (!items) throw new CorruptValueError(`Segment ${segment.id} is missing`);
        return { ...segment, items };
      }),
    );
  }

  appendItems(items: readonly Item[], metadata?: Metadata): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const lastSegment = this.segments.at(-1);
      const canExtend =
        items.length > 0 && lastSegment && lastSegment.jsonLength < MAX_REWRITTEN_LENGTH;
      const segments = canExtend
        ? [...this.segments.slice(0, -1), ...this.packItems(items, lastSegment)]
        : [...this.segments, ...this.packItems(items)];
      await this.commitSegments(segments, metadata);
    });
  }

  /** `mapItem` returns the same item to keep it, another to replace it, or null to remove it. */
  updateItems(mapItem: (item: Item) => Item | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const segments = this.segments
        .map((segment) => {
          const items = segment.items.map(mapItem).filter((item) => item !== null);
          const isUnchanged = segment.items.every((item, index) => item === items[index]);
          return isUnchanged ? segment : { ...segment, items };
        })
        .filter((segment) => segment.items.length > 0);
      await this.commitSegments(segments);
    });
  }

  replaceItems(getNextItems: () => readonly Item[], metadata?: Metadata): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.commitSegments(this.packItems(getNextItems()), metadata),
    );
  }

  private packItems(items: readonly Item[], firstSegment?: Segment<Item>): Segment<Item>[] {
    const segments = firstSegment ? [{ ...firstSegment, items: [...firstSegment.items] }] : [];
    for (const item of items) {
      const jsonLength = JSON.stringify(item).length;
      const segment = segments.at(-1);
      if (segment && segment.jsonLength + jsonLength <= SEGMENT_TARGET_LENGTH) {
        segment.items.push(item);
        segment.jsonLength += jsonLength;
      } else {
        segments.push({ id: this.nextSegmentId++, items: [item], jsonLength });
      }
    }
    return segments;
  }

  private async commitSegments(segments: Segment<Item>[], metadata = this.metadata): Promise<void> {
    const storedSegments = new Map(this.segments.map((segment) => [segment.id, segment]));
    const changedSegments = segments.filter(
      (segment) => storedSegments.get(segment.id) !== segment,
    );
    const [rewrittenSegments, newSegments] = partition(changedSegments, ({ id }) =>
      storedSegments.has(id),
    );
    const manifest = {
      segments: segments.map(({ id, jsonLength }) => ({ id, jsonLength })),
      nextSegmentId: this.nextSegmentId,
      metadata,
    };

    const [lastWrite = [], ...earlierWrites] = chunk(newSegments, MAX_SEGMENTS_PER_WRITE);
    for (const write of earlierWrites) await this.storage.setValues(indexById(write));
    await this.storage.setValues({
      ...indexById([...lastWrite, ...rewrittenSegments]),
      [MANIFEST_KEY]: manifest,
    });
    this.segments = segments;
    this.manifest = manifest;

    const hasDroppedSegments = segments.length - newSegments.length < storedSegments.size;
    if (hasDroppedSegments) await this.removeUnreachableSegments();
  }

  private async removeUnreachableSegments(): Promise<void> {
    const reachableKeys = new Set([MANIFEST_KEY, ...this.segments.map(({ id }) => String(id))]);
    const keys = await this.storage.listKeys();
    await this.storage.removeValues(keys.filter((key) => !reachableKeys.has(key)));
  }
}

function indexById<Item>(segments: Segment<Item>[]): Record<string, Item[]> {
  return Object.fromEntries(segments.map(({ id, items }) => [id, items]));
}
