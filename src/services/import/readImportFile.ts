import { MAX_IMPORT_BYTES } from '@/constants/limits';
import { readCsv, type CsvTable } from '@/services/csv/readCsv';
import { isKnownHeader } from '@/services/import/targets';
import type { PickedFile } from '@/types/documentAdapters';
import { UserError } from '@/utils/errors';

/** The first bytes of a zip archive (xlsx, ods, numbers) and of an OLE file (xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** Throws a `UserError` that names the cause if `file` cannot be imported. */
export async function readImportFile(file: PickedFile): Promise<CsvTable> {
  if (file.name.toLowerCase().endsWith('.zip')) {
    throw new UserError('This is a zip file. Unzip it and choose a CSV file from inside.');
  }
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    throw new UserError(
      'This file is larger than 10 MB. Remove the columns you do not need, or split it into smaller files.',
    );
  }

  const bytes = await file.readBytes();
  const hasSignature = (signature: number[]) =>
    signature.every((byte, index) => bytes[index] === byte);
  if (WORKBOOK_SIGNATURES.some(hasSignature)) {
    throw new UserError(
      'This is a workbook, not a CSV. Open it in your spreadsheet app, save the sheet as CSV and choose that file.',
    );
  }

  return readCsv(bytes, isKnownHeader);
}
