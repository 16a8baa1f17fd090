import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from './IconButton';
import {Text} from './Text';

type BarHeaderProps = {
  title: string;
  /** Shows a back chevron. */
  onBack?: () => void;
  /** Shows a cross, for a screen that is a task. */
  onClose?: () => void;
  trailing?: ReactNode;
};

export function BarHeader({title, onBack, onClose, trailing}: BarHeaderProps) {
  const {t} = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
      {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('close')} onPress={onClose} />}
      <Text role="heading" variant="bar" className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
