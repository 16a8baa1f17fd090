import type {scan as english} from '../en/scan';

export const scan: typeof english = {
  title: 'Skani stika',
  instruction: 'Elekeza kamera kwenye QR ya stika',
  checkInstruction: 'Skani stika kuhakiki kuwa ni\n{{code}}',
  searching: 'Inatafuta {{code}}',
  torchOn: 'Washa tochi',
  torchOff: 'Zima tochi',
  typeCode: 'Andika namba',
  codeLabel: 'Namba ya mzigo',
  codeHint: 'Imeandikwa juu ya QR, kama MWZ-\u20607K4Q.',
  codeRequired: 'Weka namba ya mzigo.',
  codeInvalid: 'Namba ina herufi 3 kisha alama 4, kama MWZ-\u20607K4Q.',
  find: 'Tafuta mzigo',
  check: 'Hakiki namba',
  scanAgain: 'Skani tena',
  denied: {
    title: 'Kamera haijaruhusiwa',
    message: 'Ruhusu kamera ili kuskani stika, au andika namba ya mzigo.',
    allow: 'Ruhusu kamera',
  },
  foreign: {
    title: 'Si stika ya Kabidhi',
    message: 'QR hii ni ya kitu kingine. Tafuta stika yenye namba kama MWZ-\u20607K4Q.',
  },
  unknown: {
    title: 'Si mzigo wako',
    message:
      'Namba hii haimo kwenye akaunti yako. Huenda ni mzigo wa muuzaji mwingine, hivyo angalia jina kwenye stika.',
  },
  match: {title: 'Stika inalingana', message: 'Huu ndio mzigo sahihi.'},
  mismatch: {
    title: 'Stika hailingani',
    message: 'Unatafuta {{expectedCode}}. Stika hii ni ya mzigo mwingine.',
  },
  failure: {title: 'Imeshindwa kutafuta'},
};
