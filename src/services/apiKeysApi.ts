import {generatedApi} from './generatedApi';

export const {useListApiKeysQuery, useCreateApiKeyMutation, useRevokeApiKeyMutation} =
  generatedApi.enhanceEndpoints({
    addTagTypes: ['ApiKeyList'],
    endpoints: {
      listApiKeys: {providesTags: ['ApiKeyList']},
      createApiKey: {invalidatesTags: ['ApiKeyList']},
      revokeApiKey: {invalidatesTags: ['ApiKeyList']},
    },
  });
