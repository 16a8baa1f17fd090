import type {FastifyRequest} from 'fastify';
import {Type} from 'typebox';
import {Value} from 'typebox/value';
import {photoSourceEnum} from '../../db/schema/media.ts';
import {ApiError} from '../../errors.ts';
import {defineEnum, Uuid} from '../../lib/schemas.ts';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const PhotoSource = defineEnum(photoSourceEnum.enumValues);

export const UploadBody = Type.Object({
  file: Type.String({
    format: 'binary',
    description: 'JPEG, PNG or WebP; 10 MB and 50 megapixels at most.',
  }),
  source: Type.Optional(PhotoSource),
  uploadId: Type.Optional(Uuid),
});

/** Spools the file to disk, so that concurrent uploads take no memory while they wait. */
async function saveParts(request: FastifyRequest) {
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw new ApiError('media_too_large', {field: 'file'});
  }
  try {
    return await request.saveRequestFiles({
      limits: {fileSize: MAX_FILE_BYTES, files: 1, fields: 2, fieldSize: 100},
    });
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('media_too_large', {field: 'file'});
    }
    // A system error, such as a full disk, is the server's fault. Any other is a malformed body.
    if (error instanceof Error && 'syscall' in error) throw error;
    throw new ApiError('validation_failed', {field: 'file'});
  }
}

/** Reads an `UploadBody`. `image` is the path of a file that is deleted after the response. */
export async function readUpload(request: FastifyRequest) {
  const {files, values} = await saveParts(request);
  const file = files.find(({fieldname}) => fieldname === 'file');
  if (!file) throw new ApiError('validation_failed', {field: 'file'});

  function readField(name: string): unknown {
    const part = values[name];
    return part instanceof Object && 'value' in part ? part.value : part;
  }
  // An unknown origin is recorded as the weaker evidence.
  const source = readField('source') ?? 'gallery';
  const uploadId = readField('uploadId');
  if (!Value.Check(PhotoSource, source)) throw new ApiError('validation_failed', {field: 'source'});
  if (uploadId !== undefined && !Value.Check(Uuid, uploadId)) {
    throw new ApiError('validation_failed', {field: 'uploadId'});
  }
  return {image: file.filepath, source, uploadId};
}
