import {mkdtempSync} from 'node:fs';
import {mkdir, readdir, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {describe, expect, onTestFinished, test} from 'vitest';
import {describeMediaStorageContract} from '../../test/mediaStorageContract.ts';
import {createDiskMediaStorage} from './diskMediaStorage.ts';

function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'kabidhi-media-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  return directory;
}

describe('disk media storage', () => {
  describeMediaStorageContract(() => createDiskMediaStorage(createTemporaryDirectory()));

  test('makes files readable by their owner only', async () => {
    const directory = createTemporaryDirectory();

    await createDiskMediaStorage(directory).write('photo.jpg', Buffer.from('photo'));

    expect((await stat(join(directory, 'photo.jpg'))).mode & 0o777).toBe(0o600);
  });

  test('leaves no temporary file after a failed write', async () => {
    const directory = createTemporaryDirectory();
    await mkdir(join(directory, 'photo.jpg'));

    const write = createDiskMediaStorage(directory).write('photo.jpg', Buffer.from('photo'));

    await expect(write).rejects.toThrow('EISDIR');
    expect(await readdir(directory)).toEqual(['photo.jpg']);
  });
});
