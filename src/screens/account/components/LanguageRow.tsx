import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet, ListRow, RadioRow, type IconName} from '../../../components';
import {useSingleFlight} from '../../../hooks/useSingleFlight';
import {LANGUAGES, type Language} from '../../../i18n';
import {ErrorNotice} from '../../errors/ErrorNotice';

type LanguageRowProps = {
  icon: IconName;
  title: string;
  description?: string;
  value: Language;
  /** The sheet stays open and shows the error when the returned promise rejects. */
  onSave: (language: Language) => unknown;
};

export function LanguageRow({icon, title, description, value, onSave}: LanguageRowProps) {
  const {t} = useTranslation('account');
  const [sheet, setSheet] = useState<{pendingLanguage?: Language; error?: unknown}>();

  const selectLanguage = useSingleFlight(async (language: Language) => {
    setSheet({pendingLanguage: language});
    try {
      await onSave(language);
      setSheet(undefined);
    } catch (error) {
      setSheet({error});
    }
  });

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={t(`languageName.${value}`)}
        onPress={() => setSheet({})}
      />
      {sheet && (
        <BottomSheet title={title} subtitle={description} onClose={() => setSheet(undefined)}>
          <View role="radiogroup" aria-label={title} className="gap-2">
            {LANGUAGES.map(language => (
              <RadioRow
                key={language}
                title={t(`languageName.${language}`)}
                isSelected={language === (sheet.pendingLanguage ?? value)}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </View>
          <ErrorNotice error={sheet.error} />
        </BottomSheet>
      )}
    </>
  );
}
