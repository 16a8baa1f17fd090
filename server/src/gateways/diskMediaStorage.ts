import {randomUUID} from 'node:crypto';
import {mkdir, open, readFile, rename, rm} from 'node:fs/promises';
import {dirname, resolve} from 'node:path';
import {assertStoragePath, type MediaStorage} from './mediaStorage.ts';

export function createDiskMediaStorage(directory: string): MediaStorage {
  function resolveFilePath(path: string): string {
    assertStoragePath(path);
    return resolve(directory, path);
  }

  return {
    async write(path, bytes) {
      const filePath = resolveFilePath(path);
      await createDurableDirectory(dirname(filePath));
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      try {
        await writeDurableFile(temporaryPath, bytes);
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, {force: true});
        throw error;
      }
      await syncDirectory(dirname(filePath));
    },

    async read(path) {
      try {
        return await readFile(resolveFilePath(path));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    async delete(path) {
      await rm(resolveFilePath(path), {force: true});
    },
  };
}

async function writeDurableFile(filePath: string, bytes: Buffer): Promise<void> {
  const file = await open(filePath, 'wx', 0o600);
  try {
    await file.writeFile(bytes);
    await file.sync();
  } finally {
    await file.close();
  }
}

async function createDurableDirectory(directory: string): Promise<void> {
  const firstCreated = await mkdir(directory, {recursive: true, mode: 0o700});
  if (firstCreated === undefined) {
    return;
  }
  for (let created = directory; created.startsWith(firstCreated); created = dirname(created)) {
    await syncDirectory(dirname(created));
  }
}

/** A new or renamed entry survives a power failure only after its directory is flushed. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
