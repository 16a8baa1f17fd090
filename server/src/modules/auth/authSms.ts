import type {Language} from '../../lib/language.ts';

export const signInSms: Record<Language, (code: string) => string> = {
  en: code => `${code} is your Kabidhi sign-in code. It is valid for 10 minutes. Do not share it.`,
  sw: code =>
    `${code} ni namba yako ya kuingia Kabidhi. Inatumika kwa dakika 10. Usimpe mtu yeyote.`,
};
