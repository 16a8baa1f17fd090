import {
  downloadFile,
  getContents,
  mockDownload,
  storedFiles,
  storeFile,
  writeFile,
} from '../../../test/mockFileSystem';
import {files} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/mockFileSystem'));

const sticker = {
  fileName: 'MWZ-7K4Q.png',
  mimeType: 'image/png',
  contents: 'AAAA',
  encoding: 'base64',
};
const proof = {
  fileName: 'proof.pdf',
  mimeType: 'application/pdf',
  url: 'https://kabidhi.example/proof',
  headers: {authorization: 'Bearer token'},
};

beforeEach(() => storedFiles.clear());

test('writes a temporary file with its name and encoding', async () => {
  const file = await files.writeTemporary(sticker);

  expect(file.uri).toMatch(/^file:\/\/\/caches\/temporary\/[\w-]+\/MWZ-7K4Q\.png$/);
  expect(writeFile).toHaveBeenLastCalledWith(expect.any(String), 'AAAA', 'base64');
});

test('replaces the characters of a file name that a path or URI would interpret', async () => {
  const file = await files.writeTemporary({...sticker, fileName: '../a b%.png'});

  expect(file.uri).toMatch(/\/\.\._a_b_\.png$/);
});

test('downloads a file with the given headers', async () => {
  mockDownload(200, '%PDF');

  const file = await files.downloadTemporary(proof);

  expect(getContents(file.uri)).toBe('%PDF');
  expect(downloadFile.mock.lastCall[0].headers).toEqual({authorization: 'Bearer token'});
});

test('rejects a refused download with its status code', async () => {
  mockDownload(401, '');

  await expect(files.downloadTemporary(proof)).rejects.toMatchObject({
    name: 'DownloadError',
    statusCode: 401,
  });
});

test('rejects a download that iOS offers to resume', async () => {
  downloadFile.mockImplementation(({resumable}) => {
    resumable();
    return {promise: new Promise(() => {})};
  });

  await expect(files.downloadTemporary(proof)).rejects.toThrow('Download interrupted');
});

test('describes an upload as a JPEG file', async () => {
  expect(await files.createUploadPart('file:///a.jpg')).toEqual({
    uri: 'file:///a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('clears drafts, cached photos and temporary files, and nothing else', async () => {
  storeFile('/documents/draft-photos/a.jpg', 'draft');
  storeFile('/caches/photos/b.jpg', 'cached');
  storeFile('/caches/temporary/1/c.csv', 'export');
  storeFile('/documents/settings.db', 'settings');

  await files.clearAll();

  expect([...storedFiles.keys()]).toEqual(['/documents/settings.db']);
});
