import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components';
import type {ParcelDetail} from '../../../services/generatedApi';
import {getPrimaryAction} from './actionMenu';
import {ACTIONS, type DetailAction} from './actionTable';

// In a narrower window, or with a longer label, the label needs the icon's space.
const MIN_WIDTH_FOR_ICON = 340;
const MAX_LABEL_LENGTH_FOR_ICON = 20;

type ActionBarProps = {
  parcel: ParcelDetail;
  onSelect: (action: DetailAction) => void;
  onShowMore: () => void;
};

export function ActionBar({parcel, onSelect, onShowMore}: ActionBarProps) {
  const {t} = useTranslation(['detail', 'common']);
  const {width, fontScale} = useWindowDimensions();
  const action = getPrimaryAction(parcel);
  const label = action ? t(`action.${action}`) : '';
  const hasIcon =
    width / fontScale >= MIN_WIDTH_FOR_ICON && label.length <= MAX_LABEL_LENGTH_FOR_ICON;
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
          icon={hasIcon ? ACTIONS[action].icon : undefined}
          label={label}
          onPress={() => onSelect(action)}
          className="flex-1"
        />
      )}
    </View>
  );
}
