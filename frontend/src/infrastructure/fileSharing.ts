import { truncateText } from '@reading-focus/domain/text';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { FileSharing } from '../services/device/fileSharing';

/** Reserved in paths or file URLs. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%[\]\p{Cc}]/gu;
/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;

/** `name` can come from a book title. */
function sanitizeFileName(name: string): string {
  const { name: baseName, ext } = Paths.parse(
    name.replace(RESERVED_CHARACTERS, '-'),
  );
  return truncateText(baseName, MAX_BASE_NAME_LENGTH) + ext;
}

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
    const file = new File(resetExportDirectory(), sanitizeFileName(name));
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
