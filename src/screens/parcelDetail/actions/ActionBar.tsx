import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, useWindowSize} from '../../../components';
import type {ParcelDetail} from '../../../services/generatedApi';
import {getPrimaryAction} from './actionMenu';
import {ACTIONS, type DetailAction} from './actionTable';

/** A longer label needs the icon's space. */
const MAX_LABEL_LENGTH_FOR_ICON = 20;
/** A longer label would wrap. */
const MAX_LABEL_LENGTH = {narrow: 15, regular: 24};

type ActionBarProps = {
  parcel: ParcelDetail;
  onSelect: (action: DetailAction) => void;
  onShowMore: () => void;
};

export function ActionBar({parcel, onSelect, onShowMore}: ActionBarProps) {
  const {t} = useTranslation(['detail', 'common']);
  const {isNarrow} = useWindowSize();
  const action = getPrimaryAction(parcel);
  const label = getLabel();
  const hasIcon = !isNarrow && label.length <= MAX_LABEL_LENGTH_FOR_ICON;

  function getLabel(): string {
    if (!action) return '';
    const fullLabel = t(`action.${action}`);
    const isTooLong = fullLabel.length > MAX_LABEL_LENGTH[isNarrow ? 'narrow' : 'regular'];
    return isTooLong && action !== 'share_proof' ? t(`shortAction.${action}`) : fullLabel;
  }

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
