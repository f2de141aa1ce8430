/** Unpacks a KMZ a little at a time, since an archive can lie about how large it will grow. */
import { Unzip, UnzipInflate } from 'fflate';
import { FileError, MAX_FILE_BYTES, type Steps } from './waypoints';

/** Deflate grows data at most 1,032 times, so one step unpacks at most 4 MB. */
const STEP_BYTES = 4096;

/** macOS adds a "._" twin of each file. */
const MAP_FILE = /(^|\/)(?!\._)[^/]*\.(kml|gpx)$/i;

export const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b;

/** The text of each KML or GPX file in the archive. Photos and icons are never unpacked. */
export function* unzipMapFiles(bytes: Uint8Array): Steps<string[]> {
  const texts: string[] = [];
  let size = 0;
  let tooLarge = false;
  const archive = new Unzip((file) => {
    if (!MAP_FILE.test(file.name)) return;
    tooLarge ||= size + (file.originalSize ?? 0) > MAX_FILE_BYTES;
    if (tooLarge) return;
    const decoder = new TextDecoder();
    const index = texts.push('') - 1;
    file.ondata = (error, chunk, final) => {
      if (error) throw error;
      size += chunk.length;
      tooLarge ||= size > MAX_FILE_BYTES;
      if (!tooLarge) texts[index] += decoder.decode(chunk, { stream: !final });
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    try {
      archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    } catch {
      throw new FileError('This archive is damaged. Export it again.');
    }
    if (tooLarge)
      throw new FileError('Unpacked, this file is over 20 MB. Export it again without tracks.');
    yield;
  }
  return texts;
}
