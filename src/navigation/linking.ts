import type {LinkingOptions} from '@react-navigation/native';
import type {RootStackParamList} from './types';

/** Deep links such as `kabidhi://parcels/<id>`. The same paths are the preview's URLs. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['kabidhi://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      VerifyCode: {path: 'sign-in/code', parse: {resendInSeconds: Number}},
      ProfileSetup: 'profile-setup',
      Tabs: {screens: {Parcels: '', Inbox: 'inbox', Plan: 'plan'}},
      Register: 'register',
      Scan: 'scan',
      ParcelDetail: 'parcels/:parcelId',
      Sticker: {path: 'parcels/:parcelId/sticker', parse: {isNew: value => value === 'true'}},
      Handover: 'parcels/:parcelId/handover/:purpose',
      Receipt: {path: 'parcels/:parcelId/receipt/:eventId', parse: {eventId: Number}},
      Payment: 'plan/payment',
      Account: 'account',
      EditProfile: 'account/profile',
      Verification: 'account/verification',
      Export: 'account/export',
      ApiKeys: 'account/api-keys',
      DeleteAccount: 'account/delete',
    },
  },
};
