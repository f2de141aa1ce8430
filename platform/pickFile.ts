/** The system's file picker. It offers every file, since phones know no type for GPX. */
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export async function pickFile(maxBytes: number): Promise<Uint8Array | 'cancelled' | 'tooLarge'> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return 'cancelled';
  // The picker leaves a copy in the cache, and it holds the hunter's places.
  const copy = new File(asset.uri);
  try {
    return copy.size > maxBytes ? 'tooLarge' : await copy.bytes();
  } finally {
    copy.delete();
  }
}
