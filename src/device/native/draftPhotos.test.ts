import {getContents, mkdir, storedFiles, storeFile} from '../../../test/mockFileSystem';
import {draftPhotos} from './draftPhotos';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/mockFileSystem'));

beforeEach(() => {
  storedFiles.clear();
  storeFile('/caches/shot.jpg', 'pixels');
});

test('refers to a saved photo by a name without a directory', async () => {
  const fileName = await draftPhotos.save('file:///caches/shot.jpg');

  expect(fileName).toMatch(/^[\w-]+\.jpg$/);
  expect(getContents(draftPhotos.getUri(fileName))).toBe('pixels');
});

test('keeps photos in the documents directory, outside backups', async () => {
  await draftPhotos.save('file:///caches/shot.jpg');

  expect(mkdir).toHaveBeenCalledWith('/documents/draft-photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('removes a photo, and accepts a repeated removal', async () => {
  const fileName = await draftPhotos.save('file:///caches/shot.jpg');

  await draftPhotos.remove(fileName);
  await draftPhotos.remove(fileName);

  expect([...storedFiles.keys()]).toEqual(['/caches/shot.jpg']);
});
