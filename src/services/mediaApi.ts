import type {UploadPart} from '../device/types';
import {generatedApi, type UploadMediaApiArg, type UploadMediaApiResponse} from './generatedApi';
import type {Upload} from './sendUpload';

// A resized photo of 400 kB takes about a minute on a 2G connection.
const UPLOAD_TIMEOUT_MS = 90_000;

type UploadFields = Required<Omit<UploadMediaApiArg['body'], 'file'>>;
type PhotoUpload = UploadFields & Pick<Upload, 'onProgress'> & {file: UploadPart};

export type PhotoSource = UploadFields['source'];

/** The generated upload endpoint would send JSON, so this one builds the multipart body. */
export const mediaApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation<UploadMediaApiResponse, PhotoUpload>({
      query({file, source, uploadId, onProgress}) {
        const body = new FormData();
        body.append('source', source);
        body.append('uploadId', uploadId);
        body.append('file', file);
        return {
          url: '/media',
          method: 'POST',
          upload: {body, onProgress},
          timeout: UPLOAD_TIMEOUT_MS,
        };
      },
    }),
  }),
});
