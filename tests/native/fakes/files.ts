/** Stand-ins for the file picker, the file system and the share sheet, over one set of files. */
import type * as Picker from 'expo-document-picker';
import type * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

const CACHE = 'file:///cache';

export const device = {
  files: new Map<string, Uint8Array>(),
  /** While the picker is open: ends it with a file, a failure, or null for Cancel. */
  endPicker: null as ((choice: Uint8Array | Error | null) => void) | null,
  /** The open share sheets. Sending and cancelling close one alike. */
  sheets: [] as { uri: string; mimeType?: string; close: () => void }[],
  diskFull: false,
};

export function resetFiles() {
  Object.assign(device, { files: new Map(), endPicker: null, sheets: [], diskFull: false });
}

export const picker = {
  async getDocumentAsync({ copyToCacheDirectory = true } = {}) {
    if (device.endPicker) throw new Error('Different document picking in progress.');
    const choice = await new Promise<Uint8Array | Error | null>((end) => (device.endPicker = end));
    device.endPicker = null;
    if (!choice) return { canceled: true, assets: null };
    if (choice instanceof Error) throw choice;
    const uri = copyToCacheDirectory ? `${CACHE}/DocumentPicker/1.GPX` : 'content://downloads/1';
    device.files.set(uri, choice);
    const asset = { uri, name: 'STANDS.GPX', size: choice.length, lastModified: 0 };
    return { canceled: false, assets: [asset] };
  },
} satisfies Partial<typeof Picker>;

export const sharing = {
  async shareAsync(uri, { mimeType } = {}) {
    if (!device.files.has(uri)) throw new Error("You don't have access to the provided file.");
    if (Platform.OS === 'android' && device.sheets.length)
      throw new Error('Another share request is being processed now.');
    await new Promise<void>((close) => device.sheets.push({ uri, mimeType, close }));
    device.sheets.shift();
  },
} satisfies Partial<typeof Sharing>;

class File {
  uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  get size() {
    return device.files.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}) {
    if (device.files.has(this.uri) && !overwrite) throw new Error('The file already exists.');
    device.files.set(this.uri, new Uint8Array());
  }

  write(text: string) {
    if (device.diskFull) throw new Error('No space left on device.');
    device.files.set(this.uri, Uint8Array.from(Buffer.from(text)));
  }

  async bytes() {
    const bytes = device.files.get(this.uri);
    if (!bytes) throw new Error('The file does not exist.');
    return bytes;
  }

  delete() {
    if (!device.files.delete(this.uri)) throw new Error('The file does not exist.');
  }
}

export const fileSystem = { File, Paths: { cache: CACHE } };
