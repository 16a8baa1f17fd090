import {AccountScreen} from '../screens/account/AccountScreen';
import {EditProfileScreen} from '../screens/profile/EditProfileScreen';
import {RegisterScreen} from '../screens/register/RegisterScreen';
import {StickerScreen} from '../screens/sticker/StickerScreen';
import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

/** The screens of a signed-in seller who has a profile. */
export function SellerNavigator() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="Sticker" component={StickerScreen} />
    </Stack.Navigator>
  );
}
