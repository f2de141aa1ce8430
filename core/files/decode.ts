/** Turns a file's bytes into text, however it was saved. The phones' `TextDecoder` knows only UTF-8. */
import type { Steps } from './waypoints';

/** Even, for UTF-16, and few enough to pass as arguments. */
const STEP_BYTES = 4096;

/** Windows-1252 is Latin-1 with these in place of the codes from 0x80. */
const WINDOWS_SIGNS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

const windows1252 = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes).replace(/[\x80-\x9f]/g, (sign) =>
    WINDOWS_SIGNS.charAt(sign.charCodeAt(0) - 0x80),
  );

const utf16 = (littleEndian: boolean) => (bytes: Uint8Array) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const unit = (_: unknown, index: number) => view.getUint16(2 * index, littleEndian);
  return String.fromCharCode(...Array.from({ length: bytes.length >> 1 }, unit));
};

function* inSteps(bytes: Uint8Array, decode: (part: Uint8Array) => string): Steps<string> {
  const parts: string[] = [];
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    parts.push(decode(bytes.subarray(at, at + STEP_BYTES)));
    yield;
  }
  return parts.join('');
}

/** Goes by the bytes, since an editor that saves in another encoding leaves the declaration alone. */
export function* decodeText(bytes: Uint8Array): Steps<string> {
  const [first, second] = bytes;
  if (first === 0xff && second === 0xfe) return yield* inSteps(bytes, utf16(true));
  if (first === 0xfe && second === 0xff) return yield* inSteps(bytes, utf16(false));
  const decoder = new TextDecoder();
  let [hasBadBytes, hasUtf8Letters] = [false, false];
  const text = yield* inSteps(bytes, (part) => {
    const decoded = decoder.decode(part, { stream: true });
    hasBadBytes ||= decoded.includes('\uFFFD');
    hasUtf8Letters ||= /[\x80-\uFFFC]/.test(decoded);
    return decoded;
  });
  return hasBadBytes && !hasUtf8Letters ? yield* inSteps(bytes, windows1252) : text;
}
