import { format } from 'date-fns';
import { trim } from 'es-toolkit';

/** Whitespace, control characters and ASCII punctuation. Other scripts are kept. */
const UNSAFE_CHARACTERS = /(?:[^a-z0-9\u00c0-\uffff]|\s)+/g;
/** At 4 bytes a character, the name stays within the file system's 255 bytes. */
const MAX_SLUG_LENGTH = 50;

/** Example: `alder-valley-fruit-fly_samples_20270109.csv`. */
export function buildFileName(projectName: string, subject: string, extension: string): string {
  const characters = [...projectName.toLowerCase().replace(UNSAFE_CHARACTERS, '-')];
  const slug = trim(characters.slice(0, MAX_SLUG_LENGTH).join(''), '-') || 'project';
  return `${slug}_${subject}_${format(Date.now(), 'yyyyMMdd')}.${extension}`;
}

/** The path of an image inside a zip file. */
export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}
