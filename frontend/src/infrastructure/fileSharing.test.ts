import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { fileSharing } from './fileSharing';

// jest-expo supplies the in-memory file system that expo-file-system ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

async function shareFile(name) {
  await fileSharing.shareFile({
    name,
    mimeType: 'text/markdown',
    content: '# Notes',
  });
  return new File(Share.open.mock.lastCall[0].url);
}

test('shares a file with the given content', async () => {
  const file = await shareFile('Emma.md');

  expect(await file.text()).toBe('# Notes');
});

test('removes the previous export', async () => {
  const previousFile = await shareFile('Emma.md');
  await shareFile('Dune.md');

  expect(previousFile.exists).toBe(false);
});

test('does not treat a dismissed share sheet as a failure', async () => {
  await shareFile('Emma.md');

  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

test('reports the size and text of a picked file', async () => {
  const file = new File(Paths.cache, 'backup.json');
  file.write('{"version":1}');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri }],
  });
  const pickedFile = await fileSharing.pickFile();

  expect(pickedFile.byteCount).toBe(13);
  expect(await pickedFile.readText()).toBe('{"version":1}');
});

test('resolves with null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileSharing.pickFile()).toBeNull();
});
