import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from '../services';

const getBackupDirectory = (): Directory => new Directory(Paths.cache, 'backups');

function clearCache(): void {
  const directory = getBackupDirectory();
  if (directory.exists) directory.delete();
}

export const deviceFiles: Files = {
  clearCache,

  // The file is kept after the share sheet closes, because the receiving app may read it later.
  async share(name, text) {
    clearCache();
    const file = new File(getBackupDirectory(), name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  // Accepts every MIME type, because chat and drive apps often change that of a JSON file.
  async pick() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return null;
    return {
      bytes: file.size,
      text: () => file.text(),
      release() {
        // iOS returns a temporary copy. Android returns the user's original file.
        if (Platform.OS === 'ios') file.delete();
      },
    };
  },
};
