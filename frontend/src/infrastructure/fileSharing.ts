import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { FileSharing } from '../services/device/fileSharing';

/** The receiving app may read a file after the sheet closes, so each export removes the previous one. */
function resetExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'export');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}

export const fileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(resetExportDirectory(), name);
    file.create();
    file.write(content);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
  async pickFile() {
    // No type filter: mail and cloud apps often label a JSON file as text or binary.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
