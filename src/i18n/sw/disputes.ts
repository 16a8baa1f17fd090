import type {disputes as english} from '../en/disputes';

export const disputes: typeof english = {
  explanation:
    'Mkaguzi wa Kabidhi huangalia historia na picha, na anaweza kuonyesha picha kwenye ukurasa wa umma. Kabidhi hairudishi pesa wala haitoi bima.',
  reason: 'Tatizo ni nini?',
  reasonPlaceholder: 'Ofisi inasema haujafika…',
  reasonRequired: 'Mweleze mkaguzi tatizo ni nini.',
  submit: 'Fungua mgogoro',
  opened: 'Mgogoro umefunguliwa. Uamuzi utakuja kwenye taarifa zako.',
  card: {
    title: 'Mgogoro unachunguzwa',
    openedBy: {
      seller: 'Umeufungua wewe',
      buyer: 'Umefunguliwa na mnunuzi',
      carrier: 'Umefunguliwa na msafirishaji',
    },
    message: 'Mkaguzi wa Kabidhi anaangalia historia na picha. Uamuzi utakuja kwenye taarifa zako.',
  },
};
