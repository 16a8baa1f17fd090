import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon, Text} from '../components';
import {useSeller} from '../services/sellersApi';

const TABS = [
  {name: 'Parcels', icon: 'cube'},
  {name: 'Inbox', icon: 'notifications'},
  {name: 'Plan', icon: 'wallet'},
] as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation('account');
  const hasUnread = Boolean(useSeller().data?.unreadNotificationCount);

  function selectTab(name: string) {
    // A list scrolls to its top on this event.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({type: 'tabPress', target, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{paddingBottom: insets.bottom}}>
      {TABS.map(({name, icon}) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-70">
            <View
              className={`h-8 w-[60px] items-center justify-center rounded-full ${isSelected ? 'bg-accent-tint' : 'bg-card'}`}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              {name === 'Inbox' && hasUnread && (
                <View className="absolute right-4 top-0.5 h-3 w-3 rounded-full border-2 border-card bg-danger-fill" />
              )}
            </View>
            <Text variant="small" weight={isSelected ? 'bold' : 'semibold'} color={color}>
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
