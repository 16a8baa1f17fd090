import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../i18n';

interface SettingsState {
  /** Null until the seller chooses one; the app then follows the phone's language. */
  language: Language | null;
}

const initialState: SettingsState = {language: null};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChosen(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
});

export const {languageChosen} = settingsSlice.actions;

export function toLanguage(languageCode: string): Language {
  return languageCode === 'sw' ? 'sw' : 'en';
}
