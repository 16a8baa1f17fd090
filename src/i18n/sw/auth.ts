import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  title: 'Ushahidi wa kila makabidhiano',
  subtitle: 'Msafirishaji na mnunuzi hawahitaji programu. Simu yoyote inayopokea SMS inatosha.',
  chain: {
    seller: 'Wewe',
    carrier: 'Msafirishaji',
    buyer: 'Mnunuzi',
    photos: 'Picha',
    pin: 'Kwa SMS',
  },
  phoneLabel: 'Namba yako ya simu',
  phoneHint: 'Tutakutumia namba ya kuingia yenye tarakimu 6.',
  sendCode: 'Tuma namba ya kuingia',
  privacyPrefix: 'Ukiendelea unakubali',
  privacyLink: 'sera ya faragha',
  verify: {
    header: 'Ingia',
    title: 'Andika namba ya kuingia',
    sentTo: 'Tumeituma kwa SMS kwenda {{phone}}.',
    label: 'Namba yenye tarakimu 6',
    submit: 'Ingia',
    resendIn: 'Tuma tena baada ya {{wait}}',
    resend: 'Tuma tena',
    resent: 'Tumetuma namba mpya.',
    changeNumber: 'Badili namba ya simu',
    lockedTitle: 'Namba hii imefungwa kwa muda',
  },
};
