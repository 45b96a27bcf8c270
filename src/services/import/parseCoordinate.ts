import { quoteText, type ParseResult } from '@/services/import/parseResult';

export type Axis = 'lat' | 'lng';

const AXES = {
  lat: { label: 'Latitude', maxDegrees: 90, hemispheres: 'NS', example: '−36.42 or 36°25′12″S' },
  lng: { label: 'Longitude', maxDegrees: 180, hemispheres: 'EW', example: '145.35 or 145°21′0″E' },
};

const MIN_PROJECTED_METERS = 10_000;
const MAX_TEXT_LENGTH = 60;

const HEMISPHERE_PATTERN = /^[NSEW]|[NSEW]$/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(E[+-]?\d+)?°?$/;
/** Degrees and minutes, with optional seconds. Only the last part may have a fraction. */
const SEXAGESIMAL_PATTERN =
  /^[+-]?(\d{1,3})[° :](?:(\d\d?(?:\.\d+)?)'?|(\d\d?)[' :](\d\d?(?:\.\d+)?)"?)$/;

/**
 * Parses decimal degrees, or degrees, minutes and seconds, with a sign or N/S/E/W and either
 * decimal separator. `error` is a sentence that starts with the name of the axis.
 */
export function parseCoordinate(text: string, axis: Axis): ParseResult<number> {
  const { label, maxDegrees, hemispheres, example } = AXES[axis];
  if (text.trim() === '') return { error: `${label} is missing` };

  const subject = `${label} ${quoteText(text.trim())}`;
  const notation = text.length > MAX_TEXT_LENGTH ? '' : normalizeNotation(text);
  const hemisphere = HEMISPHERE_PATTERN.exec(notation)?.[0];
  const degrees = parseDegrees(notation.replace(HEMISPHERE_PATTERN, '').trim());

  if (degrees === null) return { error: `${subject} should look like ${example}` };
  if (Math.abs(degrees) >= MIN_PROJECTED_METERS) {
    return { error: `${subject} looks like projected metres (such as UTM), not degrees` };
  }
  if (Math.abs(degrees) > maxDegrees) {
    return { error: `${subject} must be between −${maxDegrees} and ${maxDegrees}` };
  }
  if (hemisphere && !hemispheres.includes(hemisphere)) {
    return { error: `${subject} should be ${hemispheres[0]} or ${hemispheres[1]}` };
  }
  if (hemisphere === hemispheres[0] && degrees < 0) {
    return { error: `${subject} has both a minus sign and ${hemisphere}. Remove one` };
  }

  // Adding 0 turns −0 into 0.
  return { value: (hemisphere === hemispheres[1] ? -Math.abs(degrees) : degrees) + 0 };
}

export function isProjectedCoordinate(text: string): boolean {
  return Math.abs(Number(text.replace(',', '.'))) >= MIN_PROJECTED_METERS;
}

function normalizeNotation(text: string): string {
  return text
    .toUpperCase()
    .replace(',', '.')
    .replace(/[−–]/, '-')
    .replace(/[º˚]|DEG/, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/''|[″”“]/, '"')
    .replace(/\s+/g, ' ')
    .replace(/ ?([°'"]) ?/g, '$1')
    .trim();
}

function parseDegrees(numeral: string): number | null {
  if (DECIMAL_PATTERN.test(numeral)) return parseFloat(numeral);

  const match = SEXAGESIMAL_PATTERN.exec(numeral);
  if (!match) return null;

  const [, degrees, decimalMinutes, wholeMinutes, decimalSeconds] = match;
  const minutes = Number(decimalMinutes ?? wholeMinutes);
  const seconds = Number(decimalSeconds ?? 0);
  if (minutes >= 60 || seconds >= 60) return null;

  const magnitude = Number(degrees) + minutes / 60 + seconds / 3600;
  return numeral.startsWith('-') ? -magnitude : magnitude;
}
