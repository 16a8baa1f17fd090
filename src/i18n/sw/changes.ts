import type {changes as english} from '../en/changes';

export const changes: typeof english = {
  current: 'Sasa: {{value}}',
  phonePlaceholder: '0712 345 678',
  unchanged: 'Tayari iko hivyo, hakuna kilichobadilika',
  notNow: 'Si sasa',
  discard: {
    title: 'Uache ulichoandika?',
    message: 'Mzigo utabaki kama ulivyokuwa.',
    confirm: 'Acha',
    keepEditing: 'Endelea kuhariri',
  },
  counter: {
    title: 'Mabadiliko',
    shared: 'Kubadili msafirishaji na ofisi kunahesabiwa pamoja.',
    firstCarrier: 'Kuweka msafirishaji wa kwanza hakuhesabiwi.',
    firstOffice: 'Kuweka ofisi ya kwanza hakuhesabiwi.',
  },
  carrier: {
    field: 'Simu ya msafirishaji mpya',
    needsPin:
      'Mzigo unabaki kwa msafirishaji wa sasa hadi uweke namba ya uthibitisho ya mpya na picha. Hapo ndipo badiliko linahesabiwa.',
    saved: 'Msafirishaji amehifadhiwa',
    started: 'Sasa thibitisha msafirishaji mpya',
  },
  pendingCarrier: {
    title: 'Tunasubiri msafirishaji mpya',
    message: 'Mzigo uko kwa msafirishaji wa sasa hadi mpya atoe namba ya uthibitisho.',
    abandon: 'Acha badiliko hili',
  },
  abandon: {
    title: 'Uache badiliko hili?',
    message:
      'Mzigo unabaki kwa msafirishaji wa sasa, na badiliko halihesabiwi. Namba ya uthibitisho aliyotumiwa msafirishaji mpya haitafanya kazi.',
  },
  office: {
    field: 'Ofisi mpya',
    placeholder: 'Jina la ofisi',
    required: 'Andika jina la ofisi.',
    saved: 'Ofisi imehifadhiwa',
  },
  eta: {
    field: 'Tarehe ya kufika',
    placeholder: 'Chagua tarehe',
    required: 'Chagua tarehe.',
    unlimited:
      'Unaweza kubadili tarehe mara nyingi upendavyo. Kila badiliko linabaki kwenye historia.',
    saved: 'Tarehe imehifadhiwa',
  },
  buyerPhone: {
    field: 'Namba sahihi',
    onceTitle: 'Unaweza kufanya hivi mara moja tu',
    once: 'Namba zote mbili zitapata SMS, na ukurasa wa umma utaonyesha badiliko. Namba ya uthibitisho iliyotumwa awali haitafanya kazi.',
    saved: 'Namba ya mnunuzi imehifadhiwa',
  },
  cancel: {
    title: 'Uombe kusitisha?',
    message: 'Mnunuzi pekee ndiye anayeweza kukubali kusitisha. Tutamuuliza {{phone}} kwa SMS.',
    yesTitle: 'Akikubali',
    yes: 'Mzigo unasitishwa kabisa.',
    yesInTransit: 'Mzigo unasitishwa kabisa, na tunamjulisha msafirishaji.',
    noTitle: 'Akikataa',
    no: 'Mzigo unaendelea. Ni hivyo pia asipojibu ndani ya saa 48.',
    confirm: 'Muulize mnunuzi',
    sent: 'Tunamuuliza mnunuzi kwa SMS',
  },
  pendingCancel: {
    title: 'Tunasubiri jibu la mnunuzi',
    timeLeft: 'Zimebaki {{duration}}',
    timeUp: 'Muda wa kujibu umeisha',
    message: 'Tumemuuliza {{phone}} kwa SMS kuhusu kusitisha. Asipokubali, mzigo unaendelea.',
  },
  noShow: {
    field: 'Nini kimetokea',
    required: 'Chagua kilichotokea.',
    finalTitle: 'Hatua hii haibadiliki',
    final: 'Mzigo utarekodiwa kuwa haujafikishwa, na hautaweza kukabidhiwa tena.',
    confirm: 'Rekodi haujafikishwa',
    saved: 'Kutofika kumerekodiwa',
    needsEta:
      'Unaweza kurekodi kutofika kuanzia siku inayofuata tarehe ya kufika. Weka siku ambayo mzigo unatarajiwa.',
    availableFrom: 'Unaweza kurekodi kutofika kuanzia {{date}}',
  },
  delete: {
    title: 'Ufute mzigo huu?',
    message: '{{code}} na picha zake zitafutwa kabisa. Stika na kiungo chake havitafanya kazi.',
    quotaTitle: 'Bado unahesabiwa kwenye mpango wako',
    quota: 'Kuufuta hakukupi nafasi ya kusajili mzigo mwingine.',
    keep: 'Usifute',
    deleted: '{{code}} umefutwa',
  },
};
