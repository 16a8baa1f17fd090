import type {Language} from '../../lib/language.ts';
import {privacyEnglish} from './privacyEnglish.ts';
import {privacySwahili} from './privacySwahili.ts';

export const privacyTexts: Record<Language, typeof privacyEnglish> = {
  en: privacyEnglish,
  sw: privacySwahili,
};
