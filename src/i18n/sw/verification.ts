import type {verification as english} from '../en/verification';

export const verification: typeof english = {
  intro: {
    title: 'Jitambulishe kwa wanunuzi',
    message:
      'Uhakiki ni bure na wa hiari. Huongeza beji ya Amehakikiwa kwenye kurasa zako za umma.',
    needed: 'Unachohitaji',
    idNumber: 'Namba yako ya NIDA',
    idNumberNote: 'Huhifadhiwa kwa usimbaji hadi ufute akaunti',
    photos: 'Picha ya uso na leseni ya biashara',
    photosNote: 'Hufutwa siku {{dayCount}} baada ya ukaguzi',
    consent:
      'Nakubali Kabidhi ihifadhi taarifa hizi na wakaguzi wake wazikague. Wanunuzi hawazioni kamwe.',
    consentRequired: 'Weka tiki ili kuendelea.',
    privacy: 'Soma sera ya faragha',
  },
  form: {
    title: 'Weka taarifa zako',
    message: 'Wakaguzi wa Kabidhi pekee huziona.',
    idNumber: 'Namba ya NIDA',
    idNumberHint: 'Tarakimu 20. Haihifadhiwi kwenye simu hii.',
    idNumberRequired: 'Weka namba yako ya NIDA.',
    idNumberCharacters: 'Tumia tarakimu tu. Vistari si lazima.',
    idNumberLength: 'Namba ya NIDA ina tarakimu 20. Hii ina {{digitCount}}.',
    selfie: 'Picha ya uso',
    selfieHint: 'Uso wako wote, kwenye mwanga mzuri.',
    selfieRequired: 'Ongeza picha ya uso wako.',
    licence: 'Leseni ya biashara',
    licenceHint: 'Ukurasa mzima, jina na namba visomeke.',
    licenceRequired: 'Ongeza picha ya leseni yako.',
    submit: 'Tuma kwa ukaguzi',
    offline: 'Unaweza kujaza sasa, na kutuma mtandao ukirudi.',
    discardTitle: 'Uondoke bila kutuma?',
    discardMessage: 'Namba na picha ulizoweka zitafutwa.',
    discard: 'Futa',
    keepEditing: 'Endelea kujaza',
  },
  pending: {
    title: 'Taarifa zako zinakaguliwa',
    message: 'Tutakujulisha majibu. Unaweza kuendelea kutuma mizigo.',
    received: 'Imepokelewa',
  },
  verified: {
    title: 'Utambulisho wako umehakikiwa',
    message: 'Kurasa zako za umma sasa zinaonyesha beji.',
  },
  rejected: {
    title: 'Bado haujakubaliwa',
    message: 'Rekebisha alichoona mkaguzi, kisha tuma taarifa zako tena.',
    reason: 'Sababu ya mkaguzi',
    resubmit: 'Tuma tena',
  },
  submittedAt: 'Zimetumwa',
  reviewedAt: 'Zimekaguliwa',
  retention: 'Picha ya uso na ya leseni hufutwa siku {{dayCount}} baada ya ukaguzi.',
};
