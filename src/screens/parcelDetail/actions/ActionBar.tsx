import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components';
import type {ParcelDetail} from '../../../services/generatedApi';
import {getPrimaryAction} from './actionMenu';
import {ACTIONS, type DetailAction} from './actionTable';

type ActionBarProps = {
  parcel: ParcelDetail;
  onSelect: (action: DetailAction) => void;
  onShowMore: () => void;
};

export function ActionBar({parcel, onSelect, onShowMore}: ActionBarProps) {
  const {t} = useTranslation(['detail', 'common']);
  const action = getPrimaryAction(parcel);
  return (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        label={t('common:more')}
        onPress={onShowMore}
        className={action ? 'min-w-20' : 'flex-1'}
      />
      {action && (
        <Button
          icon={ACTIONS[action].icon}
          label={t(`action.${action}`)}
          onPress={() => onSelect(action)}
          className="flex-1"
        />
      )}
    </View>
  );
}
