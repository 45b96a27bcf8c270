import { sumBy } from 'es-toolkit';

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

interface RecordGroup {
  changeCount: number;
  recordsById: Map<string, ProjectRecord>;
}

/** Largest first, which is the order in which an id is most likely to be found. */
const COLLECTIONS: Collection[] = ['sample', 'photo', 'asset', 'shape', 'sample_field', 'project'];

/**
 * Queries over a project's visible records. A list keeps its identity until one of its inputs
 * changes, so it can be a React snapshot or a memo dependency. Lists exclude deleted records.
 */
export class RecordIndex {
  /** Keyed by collection, and by asset id for an asset's samples and photos. */
  private readonly groups = new Map<string, RecordGroup>();
  private readonly results = new Map<string, { changeCount: number; value: unknown }>();

  /** Includes deleted records. */
  findById(id: string): ProjectRecord | undefined {
    for (const collection of COLLECTIONS) {
      const record = this.findRecord(collection, id);
      if (record) return record;
    }
    return undefined;
  }

  /** Includes deleted records. */
  findRecord<C extends Collection>(collection: C, id: string): RecordOf<C> | undefined {
    return this.groups.get(collection)?.recordsById.get(id) as RecordOf<C> | undefined;
  }

  findAssetByCode(code: string): Asset | undefined {
    return this.getCodeLookup()(code);
  }

  /** Indexes the codes now, so that the returned function takes constant time. */
  getCodeLookup(): (code: string) => Asset | undefined {
    return this.memoize('codeLookup', ['asset'], () => {
      const owners = this.getAssets().filter((asset) => asset.code && !asset.hasCodeConflict);
      const assetsByCode = new Map(owners.map((asset) => [normalizeCode(asset.code ?? ''), asset]));
      return (code) => assetsByCode.get(normalizeCode(code));
    });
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
    return this.memoize('samples', ['asset', 'sample'], () => {
      const samples = this.listLive('sample');
      if (!this.hasOrphans()) return samples;
      return samples.filter((sample) => this.isLive('asset', sample.assetId));
    });
  }

  /** Unordered. Excludes the photos of a deleted asset or sample. */
  getPhotos(): readonly Photo[] {
    return this.memoize('photos', ['asset', 'sample', 'photo'], () =>
      this.listLive('photo').filter(
        ({ assetId, sampleId }) =>
          this.isLive('asset', assetId) && (!sampleId || this.isLive('sample', sampleId)),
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
      this.listRecords()
        .filter((record) => record.deleted)
        .sort((a, b) => b.updatedAt - a.updatedAt),
    );
  }

  /** Includes deleted records. */
  protected listRecords(): ProjectRecord[] {
    return COLLECTIONS.flatMap((collection) => this.listGroup(collection));
  }

  protected getChangeCount(groupKeys: string[] = COLLECTIONS): number {
    return sumBy(groupKeys, (key) => this.groups.get(key)?.changeCount ?? 0);
  }

  /** Stores `version` as the visible version of `record`, or removes `record` if it is undefined. */
  protected setVisibleVersion(record: ProjectRecord, version: ProjectRecord | undefined): void {
    if (this.findRecord(record.collection, record.id) === version) return;

    this.updateGroup(record.collection, record.id, version);
    if (record.collection === 'sample' || record.collection === 'photo') {
      this.updateGroup(record.assetId, record.id, version);
    }
  }

  private updateGroup(groupKey: string, id: string, record: ProjectRecord | undefined): void {
    let group = this.groups.get(groupKey);
    if (!group) {
      group = { changeCount: 0, recordsById: new Map() };
      this.groups.set(groupKey, group);
    }

    if (record) group.recordsById.set(id, record);
    else group.recordsById.delete(id);
    group.changeCount += 1;
  }

  /** True if a sample or photo has no live asset. It takes one lookup per asset, not per sample. */
  private hasOrphans(): boolean {
    const getSize = (groupKey: string) => this.groups.get(groupKey)?.recordsById.size ?? 0;
    return sumBy(this.getAssets(), ({ id }) => getSize(id)) < getSize('sample') + getSize('photo');
  }

  private isLive(collection: Collection, id: string): boolean {
    return this.findRecord(collection, id)?.deleted === false;
  }

  private listGroup(groupKey: string): ProjectRecord[] {
    return Array.from(this.groups.get(groupKey)?.recordsById.values() ?? []);
  }

  private listLive<C extends Collection>(
    collection: C,
    groupKey: string = collection,
  ): RecordOf<C>[] {
    return this.listGroup(groupKey).filter(
      (record): record is RecordOf<C> => record.collection === collection && !record.deleted,
    );
  }

  private memoize<Value>(name: string, groupKeys: string[], computeValue: () => Value): Value {
    const changeCount = this.getChangeCount(groupKeys);
    const result = this.results.get(name);
    if (result?.changeCount === changeCount) return result.value as Value;

    const value = computeValue();
    this.results.set(name, { changeCount, value });
    return value;
  }
}
