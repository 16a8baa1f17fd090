import {
  downloadFile,
  getContents,
  mockDownload,
  storedFiles,
  storeFile,
} from '../../../test/mockFileSystem';
import {photoCache} from './photoCache';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/mockFileSystem'));

const url = 'https://kabidhi.example/media/a';

beforeEach(() => {
  storedFiles.clear();
  mockDownload(200, 'pixels');
});

test('finds a downloaded photo by its key', async () => {
  await photoCache.download('a/full', url);

  expect(await photoCache.findUri('a/full')).toBe('file:///caches/photos/a_47_full.jpg');
});

test('finds a saved local photo by its key', async () => {
  storeFile('/documents/draft.jpg', 'draft pixels');

  await photoCache.save('a', 'file:///documents/draft.jpg');

  expect(getContents(await photoCache.findUri('a'))).toBe('draft pixels');
});

test('never caches a partial download', async () => {
  downloadFile.mockImplementation(({toFile}) => {
    storeFile(toFile, 'pix');
    return {promise: Promise.reject(new Error('timeout'))};
  });

  await expect(photoCache.download('a', url)).rejects.toThrow('timeout');
  expect(await photoCache.findUri('a')).toBeNull();
});

test('resolves both of two concurrent downloads of one key', async () => {
  const uris = await Promise.all([photoCache.download('a', url), photoCache.download('a', url)]);

  expect(uris).toEqual(['file:///caches/photos/a.jpg', 'file:///caches/photos/a.jpg']);
});

test('evicts the oldest photo above 50 MB', async () => {
  storeFile('/caches/photos/oldest.jpg', '', {size: 25_000_000, mtime: new Date(1000)});
  storeFile('/caches/photos/older.jpg', '', {size: 25_000_000, mtime: new Date(2000)});

  await photoCache.download('newest', url);

  expect([...storedFiles.keys()]).toEqual([
    '/caches/photos/older.jpg',
    '/caches/photos/newest.jpg',
  ]);
});
