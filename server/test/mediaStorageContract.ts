import {randomBytes, randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import type {MediaStorage} from '../src/gateways/mediaStorage.ts';

const createPath = () => `photos/ab/${randomUUID()}.jpg`;

/** Declares the tests that every MediaStorage implementation must pass. */
export function describeMediaStorageContract(createStorage: () => MediaStorage): void {
  describe('MediaStorage contract', () => {
    test('reads back the bytes that were written', async () => {
      const storage = createStorage();
      const path = createPath();

      await storage.write(path, Buffer.from([0xff, 0xd8, 0x00, 0x80]));

      expect(await storage.read(path)).toEqual(Buffer.from([0xff, 0xd8, 0x00, 0x80]));
    });

    test('reads null from a path that was never written', async () => {
      expect(await createStorage().read(createPath())).toBeNull();
    });

    test('replaces the object on a second write', async () => {
      const storage = createStorage();
      const path = createPath();

      await storage.write(path, Buffer.from('first and longer'));
      await storage.write(path, Buffer.from('second'));

      expect(await storage.read(path)).toEqual(Buffer.from('second'));
    });

    test('keeps one whole version when writes to a path race', async () => {
      const storage = createStorage();
      const path = createPath();
      const versions = Array.from({length: 5}, () => randomBytes(300_000));

      await Promise.all(versions.map(version => storage.write(path, version)));

      const stored = await storage.read(path);
      expect(versions.filter(version => stored?.equals(version))).toHaveLength(1);
    });

    test('deletes only the named object', async () => {
      const storage = createStorage();
      const [deletedPath, keptPath] = [createPath(), createPath()];
      await storage.write(deletedPath, Buffer.from('deleted'));
      await storage.write(keptPath, Buffer.from('kept'));

      await storage.delete(deletedPath);

      expect(await storage.read(deletedPath)).toBeNull();
      expect(await storage.read(keptPath)).toEqual(Buffer.from('kept'));
    });

    test('accepts the deletion of a missing object', async () => {
      await expect(createStorage().delete(createPath())).resolves.toBeUndefined();
    });

    test.each(['../outside.jpg', 'photos/../../outside.jpg', '/outside.jpg', 'a.jpg?acl', ''])(
      'refuses the path %j',
      async path => {
        await expect(createStorage().read(path)).rejects.toThrow('Invalid storage path');
      },
    );
  });
}
