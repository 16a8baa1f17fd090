import {useEffect} from 'react';
import {useAppDispatch} from '../hooks/useAppStore';
import {AccountScreen} from '../screens/account/AccountScreen';
import {ApiKeysScreen} from '../screens/apiKeys/ApiKeysScreen';
import {DeleteAccountScreen} from '../screens/deleteAccount/DeleteAccountScreen';
import {ExportScreen} from '../screens/export/ExportScreen';
import {discardAbandonedDrafts} from '../screens/handover/draftLifecycle';
import {HandoverScreen} from '../screens/handover/HandoverScreen';
import {ReceiptScreen} from '../screens/handover/ReceiptScreen';
import {InboxWatcher} from '../screens/inbox/InboxWatcher';
import {ParcelDetailScreen} from '../screens/parcelDetail/ParcelDetailScreen';
import {PaymentScreen} from '../screens/payment/PaymentScreen';
import {EditProfileScreen} from '../screens/profile/EditProfileScreen';
import {RegisterScreen} from '../screens/register/RegisterScreen';
import {ScanScreen} from '../screens/scan/ScanScreen';
import {StickerScreen} from '../screens/sticker/StickerScreen';
import {VerificationScreen} from '../screens/verification/VerificationScreen';
import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

/** The screens of a signed-in seller who has a profile. */
export function SellerNavigator() {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(discardAbandonedDrafts()), [dispatch]);

  return (
    <>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="Sticker" component={StickerScreen} />
        <Stack.Screen name="ParcelDetail" component={ParcelDetailScreen} />
        <Stack.Screen name="Handover" component={HandoverScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} options={{animation: 'fade'}} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="ApiKeys" component={ApiKeysScreen} />
        <Stack.Screen name="Verification" component={VerificationScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      <InboxWatcher />
    </>
  );
}
