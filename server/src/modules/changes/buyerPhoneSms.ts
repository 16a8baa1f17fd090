import type {Language} from '../../lib/language.ts';

interface Values {
  handle: string;
  code: string;
  url: string;
  replyNumber: string;
}

export const buyerPhoneSms = {
  previousBuyer: {
    en: ({handle, code, replyNumber}) =>
      `Kabidhi: ${handle} has changed the buyer of parcel ${code} to another number. If this parcel is yours and you did not ask for that, send PROBLEM ${code} to ${replyNumber}`,
    sw: ({handle, code, replyNumber}) =>
      `Kabidhi: ${handle} amebadilisha namba ya mnunuzi wa mzigo ${code}. Kama mzigo ni wako na hukuomba hivyo, tuma TATIZO ${code} kwenda ${replyNumber}`,
  },
  newBuyer: {
    en: ({handle, code, url}) =>
      `Kabidhi: ${handle} has named this number as the buyer of parcel ${code}. When you collect it, you will get a PIN by SMS. Follow the parcel: ${url}`,
    sw: ({handle, code, url}) =>
      `Kabidhi: ${handle} ameweka namba hii kuwa ya mnunuzi wa mzigo ${code}. Wakati wa kuupokea utatumiwa namba ya uthibitisho kwa SMS. Fuatilia mzigo: ${url}`,
  },
} satisfies Record<string, Record<Language, (values: Values) => string>>;
