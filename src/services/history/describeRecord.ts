import { capitalize } from 'es-toolkit';

import type { RecordIndex } from '@/services/records/RecordIndex';
import { describeSample } from '@/services/samples/describeSample';
import type { Asset, Photo, Sample, Shape } from '@/types/records';
import { formatDateTime } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';

export type DeletableRecord = Asset | Sample | Photo | Shape;

/** The subject of a sentence. Examples: `Packhouse east`, `Sample`. */
export function getRecordName(record: DeletableRecord): string {
  return 'name' in record ? record.name : capitalize(record.collection);
}

/** Identifies a record outside its own screen. Example: `Sample · Packhouse east`. */
export function getRecordTitle(record: DeletableRecord, records: RecordIndex): string {
  const asset = 'assetId' in record ? records.findRecord('asset', record.assetId) : undefined;
  return asset ? `${getRecordName(record)} · ${asset.name}` : getRecordName(record);
}

/** The line below the title. Example: `Asset with 12 samples`. */
export function getRecordDetail(record: DeletableRecord, records: RecordIndex): string {
  switch (record.collection) {
    case 'asset': {
      const sampleCount = records.getAssetSamples(record.id).length;
      return sampleCount > 0 ? `Asset with ${formatCount(sampleCount, 'sample')}` : 'Asset';
    }
    case 'sample':
      return `${describeSample(record, records.getFields())} · ${formatDateTime(record.takenAt)}`;
    case 'photo':
      return formatDateTime(record.takenAt);
    case 'shape':
      return capitalize(record.kind);
  }
}

/** The text of the confirmation that precedes a delete. */
export function describeDeletion(
  record: DeletableRecord,
  records: RecordIndex,
): { title: string; message: string } {
  const subject = 'name' in record ? record.name : `this ${record.collection}`;
  const sampleCount = record.collection === 'asset' ? records.getAssetSamples(record.id).length : 0;
  const samples = sampleCount > 0 ? `, with its ${formatCount(sampleCount, 'sample')}` : '';

  return {
    title: `Delete ${subject}?`,
    message: `It will be removed for the whole team${samples}. You can restore it from Recently deleted.`,
  };
}
