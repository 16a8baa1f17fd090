import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from './IconButton';
import {Text} from './Text';

type BarHeaderProps = {
  title: string;
  /** Shown beside the title, or whole on the next line when both do not fit. */
  caption?: string;
  /** Shows a back chevron. */
  onBack?: () => void;
  /** Shows a cross, for a screen that is a task. */
  onClose?: () => void;
  trailing?: ReactNode;
};

export function BarHeader({title, caption, onBack, onClose, trailing}: BarHeaderProps) {
  const {t} = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
      {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('close')} onPress={onClose} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="bar" className="shrink">
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" weight="bold">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
