import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, useWindowSize} from '../../../components';
import type {ParcelDetail} from '../../../services/generatedApi';
import {getPrimaryAction} from './actionMenu';
import {ACTIONS, type DetailAction} from './actionTable';
import {usePrimaryActionLabel} from './usePrimaryActionLabel';

/** A longer label needs the icon's space. */
const MAX_LABEL_LENGTH_FOR_ICON = 20;

type ActionBarProps = {
  parcel: ParcelDetail;
  onSelect: (action: DetailAction) => void;
  onShowMore: () => void;
};

export function ActionBar({parcel, onSelect, onShowMore}: ActionBarProps) {
  const {t} = useTranslation();
  const {isNarrow} = useWindowSize();
  const getLabel = usePrimaryActionLabel();
  const action = getPrimaryAction(parcel);
  const label = action ? getLabel(action) : '';
  const hasIcon = !isNarrow && label.length <= MAX_LABEL_LENGTH_FOR_ICON;

  return (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        label={t('more')}
        onPress={onShowMore}
        className={action ? 'min-w-20' : 'flex-1'}
      />
      {action && (
        <Button
          icon={hasIcon ? ACTIONS[action].icon : undefined}
          label={label}
          onPress={() => onSelect(action)}
          className="flex-1"
        />
      )}
    </View>
  );
}
