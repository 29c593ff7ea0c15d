import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from '../services';

const outbox = (): Directory => new Directory(Paths.cache, 'backups');

function clearCache(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}

export const deviceFiles: Files = {
  clearCache,

  // The file outlives the share sheet, because the receiving app may read it later.
  async share(name, text) {
    clearCache();
    const file = new File(outbox(), name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  // Any type: chat and drive apps often relabel a JSON file.
  async pick() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return null;
    return {
      bytes: file.size,
      text: () => file.text(),
      release() {
        // iOS hands over a temporary copy. Android hands over his own file.
        if (Platform.OS === 'ios') file.delete();
      },
    };
  },
};
