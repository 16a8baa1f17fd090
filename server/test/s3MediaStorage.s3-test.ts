import {AwsClient} from 'aws4fetch';
import {beforeAll, describe, expect, test} from 'vitest';
import {describeMediaStorageContract} from './mediaStorageContract.ts';
import {createS3MediaStorage} from '../src/gateways/s3MediaStorage.ts';

// These values match the SeaweedFS server that .ci/with-seaweedfs starts.
const options = {
  endpoint: `http://127.0.0.1:${process.env.S3_TEST_PORT ?? 4140}`,
  bucket: 'kabidhi-test',
  region: 'us-east-1',
  accessKeyId: 'test-access-key',
  secretAccessKey: 'test-secret-key',
};

describe('S3 media storage', () => {
  beforeAll(async () => {
    const client = new AwsClient({service: 's3', ...options});
    await client.fetch(`${options.endpoint}/${options.bucket}`, {method: 'PUT'});
  });

  describeMediaStorageContract(() => createS3MediaStorage(options));

  test('rejects a write signed with the wrong secret', async () => {
    const storage = createS3MediaStorage({...options, secretAccessKey: 'wrong-secret-key'});

    await expect(storage.write('photo.jpg', Buffer.from('photo'))).rejects.toThrow(
      '403 SignatureDoesNotMatch',
    );
  });

  test('rejects a read from a missing bucket', async () => {
    const storage = createS3MediaStorage({...options, bucket: 'missing-bucket'});

    await expect(storage.read('photo.jpg')).rejects.toThrow('404 NoSuchBucket');
  });
});
