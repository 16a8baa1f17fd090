import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {InboxScreen} from '../screens/inbox/InboxScreen';
import {ParcelsScreen} from '../screens/parcels/ParcelsScreen';
import {PlanScreen} from '../screens/plan/PlanScreen';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Parcels" component={ParcelsScreen} />

      <Tab.Screen name="Inbox" component={InboxScreen} />

      <Tab.Screen name="Plan" component={PlanScreen} />
    </Tab.Navigator>
  );
}
