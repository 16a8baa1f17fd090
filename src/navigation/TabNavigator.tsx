import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ParcelsScreen} from '../screens/parcels/ParcelsScreen';
import {PlanScreen} from '../screens/plan/PlanScreen';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Parcels" component={ParcelsScreen} />

      <Tab.Screen name="Inbox">{() => null}</Tab.Screen>

      <Tab.Screen name="Plan" component={PlanScreen} />
    </Tab.Navigator>
  );
}
