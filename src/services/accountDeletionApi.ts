import {generatedApi} from './generatedApi';

// The server erases every parcel before it answers, which takes longer than the default timeout.
const DELETION_TIMEOUT_MS = 120_000;

export const {useDeleteAccountMutation, useSendDeletionCodeMutation} =
  generatedApi.enhanceEndpoints({
    endpoints: {
      deleteAccount: {
        query: ({body}) => ({url: '/me', method: 'DELETE', body, timeout: DELETION_TIMEOUT_MS}),
      },
    },
  });
