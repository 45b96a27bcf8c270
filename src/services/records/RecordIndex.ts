import { normalizeCode } from '@/services/records/codes';
import { DEFAULT_MARKER_COLOR } from '@/theme/colors';
import type {
  Asset,
  Collection,
  Photo,
  ProjectRecord,
  ProjectSettings,
  RecordOf,
  Sample,
  SampleField,
  Shape,
} from '@/types/records';

/**
 * Queries over a project's visible records. A list keeps its identity until one of its inputs
 * changes, so it can be a React snapshot or a memo dependency. Lists exclude deleted records.
 */
export class RecordIndex {
  private readonly recordsById = new Map<string, ProjectRecord>();
  /** Keyed by collection, and by asset id for an asset's samples and photos. */
  private readonly groups = new Map<
    string,
    { version: number; records: Map<string, ProjectRecord> }
  >();
  private readonly results = new Map<string, { version: number; value: unknown }>();

  /** Includes deleted records. */
  findById(id: string): ProjectRecord | undefined {
    return this.recordsById.get(id);
  }

  /** Includes deleted records. */
  findRecord<C extends Collection>(collection: C, id: string): RecordOf<C> | undefined {
    const record = this.recordsById.get(id);
    return record?.collection === collection ? (record as RecordOf<C>) : undefined;
  }

  findAssetByCode(code: string): Asset | undefined {
    const assetsByCode = this.memoize('assetsByCode', ['asset'], () => {
      const owners = this.getAssets().filter((asset) => asset.code && !asset.hasCodeConflict);
      return new Map(owners.map((asset) => [normalizeCode(asset.code ?? ''), asset]));
    });
    return assetsByCode.get(normalizeCode(code));
  }

  findSettings(): ProjectSettings | undefined {
    return this.listLive('project')[0];
  }

  getDefaultMarkerColor(): string {
    return this.findSettings()?.defaultMarkerColor ?? DEFAULT_MARKER_COLOR;
  }

  /** In form order, archived fields included. */
  getFields(): readonly SampleField[] {
    return this.memoize('fields', ['sample_field'], () =>
      this.listLive('sample_field').sort(
        (a, b) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1),
      ),
    );
  }

  getActiveFields(): readonly SampleField[] {
    return this.memoize('activeFields', ['sample_field'], () =>
      this.getFields().filter((field) => !field.isArchived),
    );
  }

  getAssets(): readonly Asset[] {
    return this.memoize('assets', ['asset'], () => this.listLive('asset'));
  }

  getShapes(): readonly Shape[] {
    return this.memoize('shapes', ['shape'], () => this.listLive('shape'));
  }

  /** Unordered. Excludes the samples of a deleted asset. */
  getSamples(): readonly Sample[] {
    return this.memoize('samples', ['asset', 'sample'], () =>
      this.listLive('sample').filter((sample) => this.isLive(sample.assetId)),
    );
  }

  /** Unordered. Excludes the photos of a deleted asset or sample. */
  getPhotos(): readonly Photo[] {
    return this.memoize('photos', ['asset', 'sample', 'photo'], () =>
      this.listLive('photo').filter(
        (photo) => this.isLive(photo.assetId) && this.isLive(photo.sampleId ?? photo.assetId),
      ),
    );
  }

  /** Newest first. */
  getAssetSamples(assetId: string): readonly Sample[] {
    return this.memoize(`samples/${assetId}`, [assetId], () =>
      this.listLive('sample', assetId).sort((a, b) => b.takenAt - a.takenAt),
    );
  }

  /** The photos of the asset and of its samples, oldest first. */
  getAssetPhotos(assetId: string): readonly Photo[] {
    return this.memoize(`photos/${assetId}`, [assetId], () =>
      this.listLive('photo', assetId).sort((a, b) => a.takenAt - b.takenAt),
    );
  }

  /** Keyed by asset id. An asset that was never sampled has no entry. */
  getLatestSamples(): ReadonlyMap<string, Sample> {
    return this.memoize('latestSamples', ['asset', 'sample'], () => {
      const latestSamples = new Map<string, Sample>();
      for (const { id } of this.getAssets()) {
        const [latestSample] = this.getAssetSamples(id);
        if (latestSample) latestSamples.set(id, latestSample);
      }
      return latestSamples;
    });
  }

  /** Most recently deleted first. */
  getDeletedRecords(): readonly ProjectRecord[] {
    return this.memoize('deleted', ['asset', 'sample', 'photo', 'shape'], () =>
      [...this.recordsById.values()]
        .filter((record) => record.deleted)
        .sort((a, b) => b.updatedAt - a.updatedAt),
    );
  }

  /** Returns true if the index changed. An undefined `record` removes the id. */
  protected setRecord(id: string, record: ProjectRecord | undefined): boolean {
    const previous = this.recordsById.get(id);
    const subject = record ?? previous;
    if (!subject || previous === record) return false;

    setOrDelete(this.recordsById, id, record);
    this.updateGroup(subject.collection, id, record);
    if (subject.collection === 'sample' || subject.collection === 'photo') {
      this.updateGroup(subject.assetId, id, record);
    }
    return true;
  }

  private updateGroup(groupKey: string, id: string, record: ProjectRecord | undefined): void {
    let group = this.groups.get(groupKey);
    if (!group) {
      group = { version: 0, records: new Map() };
      this.groups.set(groupKey, group);
    }

    setOrDelete(group.records, id, record);
    group.version += 1;
  }

  private isLive(id: string): boolean {
    return this.recordsById.get(id)?.deleted === false;
  }

  private listLive<C extends Collection>(
    collection: C,
    groupKey: string = collection,
  ): RecordOf<C>[] {
    const records = [...(this.groups.get(groupKey)?.records.values() ?? [])];
    return records.filter(
      (record): record is RecordOf<C> => record.collection === collection && !record.deleted,
    );
  }

  private memoize<Value>(name: string, groupKeys: string[], computeValue: () => Value): Value {
    const version = groupKeys.reduce((sum, key) => sum + (this.groups.get(key)?.version ?? 0), 0);
    const result = this.results.get(name);
    if (result?.version === version) return result.value as Value;

    const value = computeValue();
    this.results.set(name, { version, value });
    return value;
  }
}

function setOrDelete<Value>(map: Map<string, Value>, key: string, value: Value | undefined): void {
  if (value) map.set(key, value);
  else map.delete(key);
}
