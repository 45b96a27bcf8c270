import { Mutex } from 'async-mutex';
import { chunk, noop, partition } from 'es-toolkit';

import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { CorruptValueError, ignoreCorruption } from '@/utils/errors';
import { groupByKey } from '@/utils/groupByKey';

const MANIFEST_KEY = 'manifest';
const SEGMENT_TARGET_LENGTH = 256 * 1024;
/** An append rewrites the last segment only while it is this small, which bounds a save's cost. */
const MAX_REWRITTEN_LENGTH = 32 * 1024;
const MAX_SEGMENTS_PER_WRITE = 16;

interface SegmentHeader {
  id: number;
  /** Undefined in a list without groups. */
  group?: string;
  /** An upper bound of the JSON length of the segment's items. */
  jsonLength: number;
}

interface Segment<Item> extends SegmentHeader {
  /** Undefined until the segment is loaded. */
  items?: Item[];
}

interface Manifest<Metadata> {
  segments: SegmentHeader[];
  nextSegmentId: number;
  metadata: Metadata;
}

/**
 * A list of any length in a store whose values are limited in size. Every change is atomic: new
 * segments are unreachable until the manifest is written, and rewritten ones are written with it.
 */
export class SegmentedList<Item, Metadata = null> {
  private segments: Segment<Item>[];
  private nextSegmentId: number;
  private storedMetadata: Metadata;
  private readonly mutex = new Mutex();

  private constructor(
    private readonly storage: EncryptedStorage,
    manifest: Manifest<Metadata>,
    private readonly getGroup: (item: Item) => string | undefined,
  ) {
    this.segments = manifest.segments;
    this.nextSegmentId = manifest.nextSegmentId;
    this.storedMetadata = manifest.metadata;
  }

  /**
   * Reads only the metadata. Items with different `getGroup` results are stored in different
   * segments, so each group loads separately. Order is kept only within a group.
   */
  static async open<Item, Metadata>(
    storage: EncryptedStorage,
    metadata: Metadata,
    getGroup: (item: Item) => string | undefined = () => undefined,
  ): Promise<SegmentedList<Item, Metadata>> {
    const manifest = await storage.getValue<Manifest<Metadata>>(MANIFEST_KEY);
    const emptyManifest = { segments: [], nextSegmentId: 0, metadata };
    return new SegmentedList(storage, manifest ?? emptyManifest, getGroup);
  }

  get metadata(): Metadata {
    return this.storedMetadata;
  }

  /** Throws unless every group is loaded. */
  getItems(): Item[] {
    return this.segments.flatMap(getLoadedItems);
  }

  /** Reads one segment at a time, so a large group never blocks the JavaScript thread for long. */
  async loadItems(group?: string, onSegment: (items: Item[]) => void = noop): Promise<void> {
    for (const segment of this.segments.filter((header) => header.group === group)) {
      const items = await this.storage.getValue<Item[]>(String(segment.id));
      if (!items) throw new CorruptValueError(`Segment ${segment.id} is missing`);

      segment.items = items;
      onSegment(items);
    }
  }

  appendItems(items: readonly Item[], metadata?: Metadata): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.commitSegments(this.packItems(this.segments, items), metadata),
    );
  }

  /** `mapItem` returns the same item to keep it, another to replace it, or null to remove it. */
  updateItems(mapItem: (item: Item) => Item | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const segments = this.segments.flatMap((segment) => {
        const storedItems = getLoadedItems(segment);
        const items = storedItems.map(mapItem).filter((item) => item !== null);
        if (items.length === 0) return [];

        const isUnchanged = storedItems.every((item, index) => item === items[index]);
        return isUnchanged ? segment : { ...segment, items };
      });
      await this.commitSegments(segments);
    });
  }

  replaceItems(getNextItems: () => readonly Item[], metadata?: Metadata): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.commitSegments(this.packItems([], getNextItems()), metadata),
    );
  }

  /** Returns `segments` with each of `items` appended to its group. */
  private packItems(segments: Segment<Item>[], items: readonly Item[]): Segment<Item>[] {
    const segmentsById = new Map(segments.map((segment) => [segment.id, segment]));

    for (const [group, groupItems] of groupByKey(items, this.getGroup)) {
      const lastSegment = segments.filter((segment) => segment.group === group).at(-1);
      let openSegment =
        lastSegment && lastSegment.jsonLength < MAX_REWRITTEN_LENGTH
          ? { ...lastSegment, items: [...getLoadedItems(lastSegment)] }
          : null;

      for (const item of groupItems) {
        const jsonLength = JSON.stringify(item).length;
        if (!openSegment || openSegment.jsonLength + jsonLength > SEGMENT_TARGET_LENGTH) {
          openSegment = { id: this.nextSegmentId++, group, items: [], jsonLength: 0 };
        }
        openSegment.items.push(item);
        openSegment.jsonLength += jsonLength;
        segmentsById.set(openSegment.id, openSegment);
      }
    }
    return [...segmentsById.values()];
  }

  private async commitSegments(segments: Segment<Item>[], metadata = this.metadata): Promise<void> {
    const storedSegments = new Map(this.segments.map((segment) => [segment.id, segment]));
    const changedSegments = segments.filter(
      (segment) => storedSegments.get(segment.id) !== segment,
    );
    const [rewrittenSegments, newSegments] = partition(changedSegments, ({ id }) =>
      storedSegments.has(id),
    );
    const manifest: Manifest<Metadata> = {
      segments: segments.map(({ id, group, jsonLength }) => ({ id, group, jsonLength })),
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
    this.storedMetadata = metadata;

    const hasDroppedSegments = segments.length - newSegments.length < storedSegments.size;
    if (hasDroppedSegments) await this.removeUnreachableSegments();
  }

  private async removeUnreachableSegments(): Promise<void> {
    const reachableKeys = new Set([MANIFEST_KEY, ...this.segments.map(({ id }) => String(id))]);
    const keys = await this.storage.listKeys();
    await this.storage.removeValues(keys.filter((key) => !reachableKeys.has(key)));
  }
}

/** Rewrites the manifest of a list without groups, so that it names only the readable segments. */
export async function dropCorruptSegments(
  storage: EncryptedStorage,
  metadata: unknown,
): Promise<void> {
  const storedIds = (await storage.listKeys())
    .map(Number)
    .filter(Number.isInteger)
    .sort((a, b) => a - b);
  const storedManifest = await ignoreCorruption(storage.getValue<Manifest<unknown>>(MANIFEST_KEY));

  const segments: SegmentHeader[] = [];
  for (const id of storedManifest?.segments.map((segment) => segment.id) ?? storedIds) {
    const items = await ignoreCorruption(storage.getValue(String(id)));
    if (items) segments.push({ id, jsonLength: JSON.stringify(items).length });
  }

  const manifest: Manifest<unknown> = {
    segments,
    nextSegmentId: (storedIds.at(-1) ?? 0) + 1,
    metadata,
  };
  await storage.setValues({ [MANIFEST_KEY]: manifest });
}

function getLoadedItems<Item>({ id, items }: Segment<Item>): Item[] {
  if (!items) throw new Error(`Segment ${id} is not loaded`);
  return items;
}

function indexById<Item>(segments: Segment<Item>[]): Record<string, Item[]> {
  return Object.fromEntries(segments.map((segment) => [segment.id, getLoadedItems(segment)]));
}
