/** A browser hands over the file itself, and has no file system to read it from. */
import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(maxBytes: number): Promise<Uint8Array | 'cancelled' | 'tooLarge'> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return 'cancelled';
  URL.revokeObjectURL(asset.uri);
  return asset.file.size > maxBytes ? 'tooLarge' : new Uint8Array(await asset.file.arrayBuffer());
}
