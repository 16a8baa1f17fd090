import {parcelMutation} from './changesApi';
import {parcelsApi} from './parcelsApi';

export const {useOpenDisputeMutation} = parcelsApi.enhanceEndpoints({
  endpoints: {openDispute: parcelMutation},
});
