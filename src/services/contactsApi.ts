import {OFFLINE_RETENTION_SECONDS} from './api';
import {generatedApi} from './generatedApi';

export const {useListContactsQuery} = generatedApi.enhanceEndpoints({
  endpoints: {listContacts: {keepUnusedDataFor: OFFLINE_RETENTION_SECONDS}},
});
