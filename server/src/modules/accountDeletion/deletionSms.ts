import type {Language} from '../../lib/language.ts';

export const deletionCodeSms: Record<Language, (code: string) => string> = {
  en: code =>
    `${code} is the code that deletes your Kabidhi account for good. It is valid for 10 minutes. Do not share it.`,
  sw: code =>
    `${code} ni namba ya kufuta akaunti yako ya Kabidhi kabisa. Inatumika kwa dakika 10. Usimpe mtu yeyote.`,
};
