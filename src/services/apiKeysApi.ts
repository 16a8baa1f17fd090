import {generatedApi} from './generatedApi';

export const {useListApiKeysQuery, useCreateApiKeyMutation, useRevokeApiKeyMutation} =
  generatedApi.enhanceEndpoints({
    endpoints: {
      listApiKeys: {providesTags: ['ApiKeyList']},
      createApiKey: {invalidatesTags: ['ApiKeyList']},
      revokeApiKey: {invalidatesTags: ['ApiKeyList']},
    },
  });
