import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Logo} from '../../../assets/Logo';
import {Chip, Text} from '../../../components';
import {useLanguage} from '../../../hooks/useLanguage';

/** The logo, and a switch that names the other language. */
export function BrandHeader() {
  const {t} = useTranslation(['common', 'account']);
  const {language, setLanguage} = useLanguage();
  const otherLanguage = language === 'en' ? 'sw' : 'en';
  return (
    <View className="flex-row items-center gap-2.5 px-4 py-3">
      <Logo />
      <Text variant="heading" className="flex-1">
        {t('appName')}
      </Text>
      <Chip
        icon="language"
        label={t(`account:languageName.${otherLanguage}`)}
        onPress={() => setLanguage(otherLanguage)}
      />
    </View>
  );
}
