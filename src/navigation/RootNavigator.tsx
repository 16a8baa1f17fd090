import {useState} from 'react';
import {useAppSelector} from '../hooks/useAppStore';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {VerifyCodeScreen} from '../screens/auth/VerifyCodeScreen';
import {ProfileSetupScreen} from '../screens/profile/ProfileSetupScreen';
import {StartupScreen} from '../screens/startup/StartupScreen';
import {refetchOptions} from '../services/api';
import {useGetSellerQuery} from '../services/sellersApi';
import {SellerNavigator} from './SellerNavigator';
import {Stack} from './Stack';

function SignedInNavigator() {
  const sellerQuery = useGetSellerQuery(undefined, refetchOptions);
  // Setup stays open after the handle is saved, to show the public link.
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  if (sellerQuery.data?.handle === null && !isSetupOpen) setIsSetupOpen(true);

  if (!sellerQuery.data) return <StartupScreen sellerQuery={sellerQuery} />;
  if (!isSetupOpen) return <SellerNavigator />;
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="ProfileSetup">
        {() => <ProfileSetupScreen onFinish={() => setIsSetupOpen(false)} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const isSignedIn = useAppSelector(state => state.auth.isSignedIn);
  if (isSignedIn) return <SignedInNavigator />;
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </Stack.Navigator>
  );
}
