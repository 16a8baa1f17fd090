import type {inbox as english} from '../en/inbox';

export const inbox: typeof english = {
  title: 'Taarifa',
  markAllRead: 'Soma zote',
  unread: 'Haijasomwa',
  section: {today: 'Leo', earlier: 'Za awali'},
  empty: {
    title: 'Hakuna jipya',
    message: 'Majibu ya wanunuzi, namba zilizoisha muda na habari za mpango wako zitaonekana hapa.',
  },
  loadMoreError: 'Taarifa za zamani hazikupakiwa.',

  cancel_confirmed: {title: 'Mnunuzi amekubali kusitisha', body: '{{code}} umesitishwa.'},
  cancel_denied: {title: 'Mnunuzi amekataa kusitisha', body: '{{code}} unaendelea.'},
  cancel_expired: {
    title: 'Mnunuzi hakujibu',
    body: '{{code}} haujasitishwa. Unaweza kuomba tena.',
  },
  pin_expired: {
    title: 'Namba ya uthibitisho imeisha muda',
    pickup: '{{code}}: mtumie msafirishaji namba mpya.',
    collection: '{{code}}: mtumie mnunuzi namba mpya.',
    carrier_change: '{{code}}: mtumie msafirishaji mpya namba nyingine.',
  },
  sms_failed: {
    title: 'SMS haikutumwa',
    pickup: '{{code}}: mtumie tena msafirishaji namba ya uthibitisho.',
    collection: '{{code}}: mtumie tena mnunuzi namba ya uthibitisho.',
    carrier_change: '{{code}}: mtumie tena msafirishaji mpya namba ya uthibitisho.',
  },
  dispute_opened: {
    seller: 'Umefungua mgogoro',
    buyer: 'Mnunuzi ameripoti tatizo',
    carrier: 'Msafirishaji ameripoti tatizo',
    body: '{{code}} utachunguzwa na mkaguzi.',
  },
  dispute_closed: {title: 'Mgogoro umefungwa', body: '{{code}}: {{outcome}}.'},
  quota_warning: {
    free_one: 'Umebaki mzigo {{count}} wa bure',
    free_other: 'Imebaki mizigo {{count}} ya bure',
    monthly_one: 'Umebaki mzigo {{count}} mwezi huu',
    monthly_other: 'Imebaki mizigo {{count}} mwezi huu',
  },
  quota_reached: {free: 'Mizigo ya bure imeisha', monthly: 'Mizigo ya mwezi huu imeisha'},
  quotaAdvice: {
    free: 'Chagua mpango ili uendelee kutuma.',
    monthly: 'Hesabu itaanza upya {{date}}.',
  },
  plan_activated: {title: 'Mpango wa {{plan}} umeanza', body: 'Unadumu hadi {{date}}.'},
  plan_expiring: {
    title: 'Mpango wa {{plan}} unaisha {{date}}',
    body: 'Ulipie tena ili uendelee kutuma.',
  },
  plan_expired: {
    title: 'Mpango wa {{plan}} umeisha',
    body: 'Umerudi kwenye mpango wa bure. Makabidhiano yanaendelea.',
  },
  payment_failed: {
    title: 'Malipo hayakufanikiwa',
    body: 'Angalia malipo yako ya {{plan}} kabla ya kujaribu tena.',
  },
  trusted_earned: {title: 'Sasa unaaminika', body: 'Ukurasa wako wa umma unaonyesha beji.'},
  verification_approved: {
    title: 'Utambulisho wako umehakikiwa',
    body: 'Ukurasa wako wa umma sasa unaonyesha beji.',
  },
  verification_rejected: {title: 'Uhakiki haukukubaliwa', body: 'Soma sababu kisha utume tena.'},
};
