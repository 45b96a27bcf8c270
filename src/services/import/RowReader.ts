import { NO_FIX_ACCURACY_M } from '@/constants/records';
import type { CsvRow } from '@/services/csv/readCsv';
import { getCell, isMissingValue, readText } from '@/services/import/cells';
import type { ColumnFormats, FormatAnswers } from '@/services/import/columnFormats';
import type { UnmappedColumn } from '@/services/import/describeColumn';
import { EXPORTED_ID_COLUMN_INDEX } from '@/services/import/exportLayout';
import { parseCoordinate, type Axis } from '@/services/import/parseCoordinate';
import { parseFieldValue, parseNumberCell } from '@/services/import/parseFieldValue';
import type { DecimalSeparator } from '@/services/import/parseNumber';
import { quoteText } from '@/services/import/parseResult';
import {
  combineDateAndTime,
  parseTimestamp,
  type Timestamp,
} from '@/services/import/parseTimestamp';
import { isSwappedPosition } from '@/services/import/positionProblem';
import { getFieldKey, type ColumnMapping, type TargetKey } from '@/services/import/targets';
import type { RecordPosition, SampleField, SampleValue } from '@/types/records';
import { formatNumber } from '@/utils/formatNumber';

const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
/** `09:00-10:00`, whose end would be parsed as a UTC offset. */
const TIME_RANGE_PATTERN = /^\d\d?:\d\d ?[-–] ?\d\d?:\d\d$/;

interface ReadOptions {
  mapping: ColumnMapping;
  formats: ColumnFormats;
  /** Must answer every question in `formats`. */
  answers: FormatAnswers;
  isAppExport: boolean;
  /** The columns that `readNotes` appends. */
  noteColumns: readonly UnmappedColumn[];
}

/** Reads one row by target. A read that fails returns null and adds a sentence to `reasons`. */
export class RowReader {
  readonly reasons: string[] = [];
  hasLocalTime = false;

  constructor(
    private readonly row: CsvRow,
    private readonly options: ReadOptions,
  ) {}

  getCell(key: TargetKey): string {
    return getCell(this.row, this.options.mapping[key]);
  }

  /** Returns the record's id if this app exported the row. */
  findExportedId(): string | undefined {
    if (!this.options.isAppExport) return undefined;
    return getCell(this.row, EXPORTED_ID_COLUMN_INDEX) || undefined;
  }

  isMapped(key: TargetKey): boolean {
    return this.options.mapping[key] !== undefined;
  }

  hasValue(key: TargetKey): boolean {
    return !isMissingValue(this.getCell(key));
  }

  addReason(reason: string): null {
    this.reasons.push(reason);
    return null;
  }

  checkLength(label: string, text: string, maxLength: number): void {
    if (text.length > maxLength) {
      this.addReason(`${label} can have up to ${formatNumber(maxLength)} characters`);
    }
  }

  readNotes(): string {
    const columnLines = this.options.noteColumns.map(({ header, index }) => {
      const text = readText(getCell(this.row, index));
      return text && `${header}: ${text}`;
    });
    return [readText(this.getCell('notes')), ...columnLines].filter(Boolean).join('\n');
  }

  readPosition(): RecordPosition | null {
    const lat = this.readCoordinate('lat', 'Latitude');
    const lng = this.readCoordinate('lng', 'Longitude');
    if (lat === null && isSwappedPosition(this.getCell('lat'), this.getCell('lng'))) {
      this.addReason('Latitude and longitude look swapped');
    }

    const accuracyM = this.readAccuracy();
    return lat === null || lng === null || accuracyM === null ? null : { lat, lng, accuracyM };
  }

  readTimestamp(key: 'takenAt' | 'createdAt'): Timestamp | null {
    if (!this.hasValue(key)) return this.addReason('Date is missing');

    const timeText = this.getCell('timeOfDay');
    if (TIME_RANGE_PATTERN.test(timeText)) {
      return this.addReason(`Time ${quoteText(timeText)} looks like a range. Keep only one time`);
    }

    const { formats, answers } = this.options;
    const text = this.hasValue('timeOfDay')
      ? combineDateAndTime(this.getCell(key), timeText)
      : this.getCell(key);
    // Without a detected or an answered order, both orders give the same date.
    const timestamp = parseTimestamp(text, formats.dateOrder ?? answers.dateOrder ?? 'dayFirst');
    if (!timestamp) return this.addReason(`Date ${quoteText(text)} ${describeDateError(text)}`);

    this.hasLocalTime = timestamp.isLocalTime;
    return timestamp;
  }

  /** Also returns null for a blank cell. */
  readFieldValue(field: SampleField): SampleValue | null {
    const key = getFieldKey(field);
    const cell = this.getCell(key);
    const { value, error } = parseFieldValue(cell, field, this.getDecimalSeparator(key));

    if (error !== undefined) return this.addReason(`${field.label} ${quoteText(cell)} ${error}`);
    if (value === null && field.required) return this.addReason(`${field.label} is missing`);
    return value;
  }

  private readCoordinate(axis: Axis, label: string): number | null {
    const cell = this.hasValue(axis) ? this.getCell(axis) : '';
    const hemisphere = cell && this.options.formats.getHemisphere(this.row, axis);
    const { value, error } = parseCoordinate(cell + hemisphere, axis);
    if (error !== undefined) return this.addReason(error);

    if (cell.includes(',') && !this.options.formats.allowsCommaInCoordinates) {
      return this.addReason(
        `${label} ${quoteText(cell)} has a decimal comma, but the other rows use a point`,
      );
    }
    return value;
  }

  private readAccuracy(): number | null {
    if (!this.hasValue('accuracyM')) return NO_FIX_ACCURACY_M;

    const cell = this.getCell('accuracyM');
    const { value, error } = parseNumberCell(cell, this.getDecimalSeparator('accuracyM'));
    if (error !== undefined) return this.addReason(`Accuracy ${quoteText(cell)} ${error}`);
    return value < 0 ? NO_FIX_ACCURACY_M : value;
  }

  private getDecimalSeparator(key: TargetKey): DecimalSeparator | undefined {
    return this.options.formats.decimalSeparators[key] ?? this.options.answers.decimalSeparator;
  }
}

function describeDateError(text: string): string {
  return SERIAL_DATE_PATTERN.test(text)
    ? 'looks like a spreadsheet’s day number. Format the column as dates and save it again'
    : 'should be a real date, like 2027-01-31 or 2027-01-31 14:05';
}
