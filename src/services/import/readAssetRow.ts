import { MAX_CODE_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/constants/limits';
import { unescapeText } from '@/services/csv/textEscape';
import { readText } from '@/services/import/cells';
import { quoteText } from '@/services/import/parseResult';
import type { RowReader } from '@/services/import/RowReader';
import { MARKER_COLORS } from '@/theme/colors';
import type { AssetContent } from '@/types/records';

/** `9.31234E+12`, which is how a spreadsheet saves a barcode that it took for a number. */
const ROUNDED_CODE_PATTERN = /^\d[.,]\d+E\+\d\d$/;

/** The result is valid only if `reader.reasons` is empty. */
export function readAssetRow(reader: RowReader): AssetContent | null {
  // `NA` is a valid name.
  const name = unescapeText(reader.getCell('name'));
  if (name === '') reader.addReason('Name is missing');
  reader.checkLength('Name', name, MAX_NAME_LENGTH);

  const position = reader.readPosition();

  const code = readText(reader.getCell('code'));
  reader.checkLength('Code', code, MAX_CODE_LENGTH);
  if (ROUNDED_CODE_PATTERN.test(code)) {
    reader.addReason(
      `Code ${quoteText(code)} was rounded by a spreadsheet. Format the column as text and enter it again`,
    );
  }

  const notes = reader.readNotes();
  reader.checkLength('Notes', notes, MAX_TEXT_LENGTH);

  const color = reader.hasValue('color') ? readColor(reader) : null;
  const timestamp = reader.hasValue('createdAt') ? reader.readTimestamp('createdAt') : null;
  const createdAt = timestamp?.timestampMs ?? Date.now();

  if (!position) return null;
  return {
    collection: 'asset',
    name,
    code: code || null,
    ...position,
    color,
    notes,
    createdAt,
    sourceId: reader.findExportedId(),
  };
}

/** Accepts `#RRGGBB` or the name of a marker colour. */
export function parseColor(text: string): string | null {
  if (/^#[0-9A-F]{6}$/i.test(text)) return text.toUpperCase();
  return MARKER_COLORS.find(({ name }) => name.toLowerCase() === text.toLowerCase())?.hex ?? null;
}

function readColor(reader: RowReader): string | null {
  const cell = reader.getCell('color');
  return (
    parseColor(cell) ??
    reader.addReason(`Marker colour ${quoteText(cell)} should look like Blue or #1F5FD6`)
  );
}
