import type {LinkingOptions} from '@react-navigation/native';
import type {RootStackParamList} from './types';

/**
 * The paths of notification targets, which are also the preview's URLs. The native projects
 * register no URL scheme: a link from a web page could open a handover, which sends an SMS.
 */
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
