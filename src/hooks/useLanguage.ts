import {useTranslation} from 'react-i18next';
import {languageChosen, toLanguage} from '../features/settings/settingsSlice';
import type {Language} from '../i18n';
import {useAppDispatch} from './useAppStore';

export function useLanguage() {
  const dispatch = useAppDispatch();
  const {i18n} = useTranslation();

  function setLanguage(language: Language) {
    dispatch(languageChosen(language));
  }

  return {language: toLanguage(i18n.language), setLanguage};
}
