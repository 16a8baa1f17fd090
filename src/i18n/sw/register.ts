import type {register as english} from '../en/register';

export const register: typeof english = {
  title: 'Sajili mzigo',
  draftSaved: 'Rasimu ipo',
  resumed: 'Endelea na rasimu',
  startOver: 'Anza upya',
  keepDraft: 'Baki na rasimu yangu',
  fields: {
    photos: 'Picha za bidhaa',
    description: 'Kilichomo ndani',
    buyerPhone: 'Simu ya mnunuzi',
    buyerName: 'Jina la mnunuzi (hiari)',
    declaredValueTzs: 'Thamani',
    destinationCity: 'Unakwenda',
    mode: 'Nani anasafirisha',
    carrierPhone: 'Simu ya msafirishaji (hiari)',
    carrierName: 'Jina la msafirishaji (hiari)',
    office: 'Ofisi (hiari)',
    etaDate: 'Tarehe ya kufika (hiari)',
  },
  placeholders: {
    description: 'Mfano: Viatu, jozi 2',
    buyerPhone: '0712 345 678',
    carrierPhone: 'Au iweke ukikabidhi',
    name: 'Ili umpate baadaye',
    office: 'Pa kupokelea mzigo',
    etaDate: 'Siku unayotarajiwa',
  },
  modes: {
    carrier: {
      title: 'Msafirishaji',
      description: 'Basi, bajaji, kampuni',
      addDetails: 'Ongeza msafirishaji, ofisi au tarehe',
    },
    self: {
      title: 'Mimi mwenyewe',
      description: 'Hadi kwa mnunuzi',
      addDetails: 'Ongeza tarehe ya kufika',
    },
  },
  errors: {
    photoRequired: 'Weka angalau picha moja ya bidhaa.',
    descriptionRequired: 'Eleza kilichomo kwenye mzigo.',
    cityRequired: 'Chagua mji.',
    buyerIsSeller: 'Hii ni namba yako mwenyewe. Weka ya mnunuzi.',
    carrierIsSeller: 'Hii ni namba yako mwenyewe. Chagua "Mimi mwenyewe".',
    carrierIsBuyer: 'Hii ni namba ya mnunuzi. Weka ya msafirishaji.',
    etaInPast: 'Siku hii imepita. Chagua leo au baadaye.',
  },
  submit: 'Sajili mzigo',
  submitting: 'Inasajili',
  uploading: 'Inapakia picha {{current}}/{{total}}',
  offline: 'Rasimu imehifadhiwa. Isajili mtandao ukirudi.',
  offlineWithPhotos_one: 'Rasimu imehifadhiwa. Picha {{count}} inasubiri mtandao.',
  offlineWithPhotos_other: 'Rasimu imehifadhiwa. Picha {{count}} zinasubiri mtandao.',
  networkError: 'Seva haipatikani. Rasimu imehifadhiwa. Jaribu tena.',
  alreadyRegistered: 'Mzigo wako umesajiliwa kwa namba {{code}}.',
  registeredBeforeEdits:
    'Mzigo huu ulishasajiliwa kabla ya mabadiliko yako ya mwisho. Kagua maelezo yake.',
  discard: {
    action: 'Futa rasimu',
    title: 'Ufute rasimu hii?',
    message: 'Ulichoandika na picha ulizoweka vitaondolewa. Huwezi kuvirudisha.',
    confirm: 'Futa',
  },
  replace: {
    title: 'Ubadili rasimu yako?',
    message:
      'Una mzigo ambao hujamaliza kuusajili. Kuanza mwingine kutaondoa maelezo na picha zake.',
    confirm: 'Badili rasimu',
  },
  quota: {
    free: {
      title: 'Umetumia mizigo yako {{limit}} ya bure',
      message: 'Chagua mpango ili usajili zaidi. Unalipa kwa pesa ya simu.',
      action: 'Angalia mipango',
    },
    pro: {
      title: 'Umetumia mizigo {{limit}} ya mwezi huu',
      message: 'Hamia mpango wa Biashara ili usajili zaidi sasa, au subiri hadi {{date}}.',
      action: 'Angalia mipango',
    },
    business: {
      title: 'Umetumia mizigo {{limit}} ya mwezi huu',
      message: 'Utaweza kusajili tena tarehe {{date}}.',
      action: 'Angalia mpango wako',
    },
    draftKept: 'Rasimu yako imehifadhiwa, na itafunguka hapa utakapoweza kusajili tena.',
    handoversWork: 'Mizigo iliyo njiani inaendelea kama kawaida.',
  },
};
