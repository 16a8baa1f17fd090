/** Private object storage. A `path` is relative and its segments are separated by `/`. */
export interface MediaStorage {
  /** Replaces any object at `path` atomically, and resolves once `bytes` are durable. */
  write(path: string, bytes: Buffer): Promise<void>;
  /** Resolves to null when no object exists at `path`. */
  read(path: string): Promise<Buffer | null>;
  /** Succeeds when no object exists at `path`. */
  delete(path: string): Promise<void>;
}

const STORAGE_PATH_PATTERN = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

/** Throws unless `path` stays inside the storage root and needs no escaping in a URL. */
export function assertStoragePath(path: string): void {
  if (!STORAGE_PATH_PATTERN.test(path)) {
    throw new Error(`Invalid storage path ${JSON.stringify(path)}`);
  }
}
