import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {IconBox, Text} from '../../../components';
import type {InboxItem} from '../../../services/generatedApi';
import {describeItem} from '../describeItem';
import {ITEM_KINDS} from '../itemKinds';

type InboxRowProps = {item: InboxItem; time: string; onPress: () => void};

export function InboxRow({item, time, onPress}: InboxRowProps) {
  const {t} = useTranslation('inbox');
  const {title, body} = describeItem(item);
  const {icon, tone} = ITEM_KINDS[item.kind];
  return (
    <Pressable
      role="button"
      aria-label={[!item.read && t('unread'), title, body, time].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 p-3.5 active:bg-muted">
      <IconBox icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <Text weight={item.read ? 'medium' : 'bold'} className="flex-1">
            {title}
          </Text>
          {!item.read && <View className="mt-1.5 h-2 w-2 rounded-full bg-accent" />}
        </View>
        <Text variant="caption">{body}</Text>
        <Text variant="small">{time}</Text>
      </View>
    </Pressable>
  );
}
