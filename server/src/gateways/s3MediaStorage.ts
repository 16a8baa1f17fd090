import {AwsClient} from 'aws4fetch';
import {assertStoragePath, type MediaStorage} from './mediaStorage.ts';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;

export interface S3MediaStorageOptions {
  /** Service URL without the bucket; objects are addressed in path style. */
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3MediaStorage({
  endpoint,
  bucket,
  region,
  accessKeyId,
  secretAccessKey,
}: S3MediaStorageOptions): MediaStorage {
  const client = new AwsClient({
    service: 's3',
    region,
    accessKeyId,
    secretAccessKey,
    retries: RETRY_COUNT,
  });
  const bucketUrl = `${endpoint.replace(/\/$/, '')}/${bucket}`;

  /** Resolves to the response body, or to null when the bucket has no object at `path`. */
  async function requestObject(method: string, path: string, bytes?: Buffer) {
    assertStoragePath(path);
    const response = await client.fetch(`${bucketUrl}/${path}`, {
      method,
      body: bytes && new Uint8Array(bytes),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) {
      return body;
    }
    // A missing bucket also answers 404, and must not be mistaken for a deleted photo.
    const errorCode = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1] ?? 'no error code';
    if (errorCode === 'NoSuchKey') {
      return null;
    }
    throw new Error(`S3 ${method} in bucket ${bucket} failed: ${response.status} ${errorCode}`);
  }

  return {
    async write(path, bytes) {
      await requestObject('PUT', path, bytes);
    },
    read: path => requestObject('GET', path),
    async delete(path) {
      await requestObject('DELETE', path);
    },
  };
}
