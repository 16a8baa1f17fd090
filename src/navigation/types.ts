import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PaidPlan, PinPurpose} from '../services/generatedApi';

export type TabParamList = {
  Parcels: undefined;
  Inbox: undefined;
  Plan: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: {phone: string; resendInSeconds: number};
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Account: undefined;
  EditProfile: undefined;
  Register: {copyFromParcelId?: string} | undefined;
  Sticker: {parcelId: string; isNew?: boolean};
  ParcelDetail: {parcelId: string};
  Handover: {parcelId: string; purpose: PinPurpose};
  Receipt: {parcelId: string; eventId: number};
  Scan: {expectedCode?: string} | undefined;
  Payment: {plan: PaidPlan} | undefined;
  Export: undefined;
  ApiKeys: undefined;
  Verification: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
