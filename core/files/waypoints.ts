/** What a file of waypoints gives, and how much of one is read. */
import { readName } from '../forms/fields';
import { LIMITS, type Place, type Spot, type Stand } from '../library/records';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_WAYPOINTS = 5000;
export const TOO_LARGE = 'This file is over 20 MB. Export it again without tracks or photos.';

/** A file's records become new ones, so they carry no id and no dates. */
export const UNSAVED = {
  id: '',
  createdAt: '1970-01-01T00:00:00.000Z',
  updatedAt: '1970-01-01T00:00:00.000Z',
};

export interface Waypoint extends Place {
  /** Always a valid name for a stand. */
  name: string;
  /** Why `name` may not be what the hunter called it. */
  nameNote?: string;
  /** The whole stand, when Stand Wind wrote the waypoint. */
  exported?: { spot: Spot; stand: Stand };
  /** It has Stand Wind's extension, with a value that the app would not store. */
  damagedExtension?: boolean;
}

export interface WaypointFile {
  waypoints: Waypoint[];
  /** The names of those whose position cannot be read. */
  unplaced: string[];
}

/** Work that pauses at each `yield`, so that its caller can let the screen paint. */
export type Steps<T> = Generator<void, T>;

/** A file that cannot be used. The message gives the cause in the hunter's words. */
export class FileError extends Error {}

/** Ends after a whole word, unless that would lose half of the room. */
export function shortenName(name: string): string {
  const most = LIMITS.nameLength;
  const letters = [...name.slice(0, 4 * most).normalize('NFC')];
  const space = letters.length > most ? letters.lastIndexOf(' ', most) : -1;
  return space > most / 2
    ? letters
        .slice(0, space)
        .join('')
        .replace(/[ ,;:-]+$/, '')
    : letters.slice(0, most).join('').trim();
}

/** `number` counts the file's waypoints from 1, and names one that has no name. */
export function mendName(text: string, number: number): Pick<Waypoint, 'name' | 'nameNote'> {
  const whole = readName(text);
  const read = whole.ok ? whole : readName(shortenName(text.replace(/\s+/g, ' ').trim()));
  if (!read.ok) return { name: `Waypoint ${number}`, nameNote: 'It had no name.' };
  const name = read.value;
  if (!whole.ok) return { name, nameNote: 'Its name was too long.' };
  return name.includes('\uFFFD') ? { name, nameNote: 'Some letters could not be read.' } : { name };
}
