/** Hands a file to the share sheet. It resolves on a cancel too, so it proves no export. */
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

export async function shareFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  const { width, height } = Dimensions.get('window');
  await shareAsync(file.uri, {
    mimeType,
    anchor: { x: width / 4, y: height / 2, width: 1, height: 1 },
  });
}
